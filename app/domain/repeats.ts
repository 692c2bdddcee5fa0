import { getReverseComplement } from "./dna"
import type { SequenceRange } from "./orderTypes"

/** The two copies of a repeat, in order of position. */
export type Repeat = [SequenceRange, SequenceRange]

/**
 * Finds exact repeats of at least `minLength` known bases in one pass over an index of k-mers.
 * The copies of a direct repeat may overlap (a tandem repeat); those of an inverted repeat do not.
 */
export function findRepeats(dna: string, minLength: number) {
  const reverseDna = getReverseComplement(dna)
  const firstIndexByKmer = new Map<string, number>()
  const direct: Repeat[] = []
  const inverted: Repeat[] = []
  let directEnd = 0
  let invertedEnd = 0
  let knownLength = 0

  for (let end = 1; end <= dna.length; end++) {
    knownLength = dna[end - 1] === "N" ? 0 : knownLength + 1
    if (knownLength < minLength) continue
    const index = end - minLength

    if (index >= invertedEnd) {
      const partnerIndex = firstIndexByKmer.get(
        reverseDna.slice(dna.length - end, dna.length - index),
      )
      if (partnerIndex !== undefined && partnerIndex + minLength <= index) {
        const partnerEnd = partnerIndex + minLength
        const length = countMatchingBases(dna, index, reverseDna, dna.length - partnerEnd)
        inverted.push([createRange(partnerEnd - length, length), createRange(index, length)])
        invertedEnd = index + length
      }
    }

    const kmer = dna.slice(index, end)
    const firstIndex = firstIndexByKmer.get(kmer)
    if (firstIndex === undefined) {
      firstIndexByKmer.set(kmer, index)
    } else if (index >= directEnd) {
      const length = countMatchingBases(dna, index, dna, firstIndex)
      direct.push([createRange(firstIndex, length), createRange(index, length)])
      directEnd = index + length
    }
  }
  return { direct, inverted }
}

function countMatchingBases(dna: string, index: number, otherDna: string, otherIndex: number) {
  let count = 0
  while (
    index + count < dna.length &&
    dna[index + count] !== "N" &&
    dna[index + count] === otherDna[otherIndex + count]
  ) {
    count++
  }
  return count
}

function createRange(index: number, length: number): SequenceRange {
  return { start: index + 1, end: index + length }
}
