import { CODON_LENGTH, getReverseComplement, translateDna } from "../dna"
import type { OrderDesign } from "../orderDesign"
import { getLengthLimits } from "../sequence"
import { replaceRecordSequence } from "../sequenceRecords"
import type { Correction } from "./finding"

/**
 * Offers the open reading frame that covers at least half of the DNA, for an mRNA with its
 * untranslated regions or a gene on the bottom strand. An insert that starts with ATG gets no
 * offer: its stop codon is more likely a mutation, which trimming would hide.
 */
export function suggestOpenFrame({
  parsed: { sequence },
  insert,
  values,
}: OrderDesign): Correction[] {
  if (insert?.protein.startsWith("M")) return []

  const minLength = Math.max(sequence.length / 2, getLengthLimits("dna", values.service).min)
  for (const strand of [sequence, getReverseComplement(sequence)]) {
    const gene = findOpenFrame(strand, minLength)
    if (!gene) continue

    const isReversed = strand !== sequence
    const index = isReversed ? strand.length - gene.index - gene.dna.length : gene.index
    return [
      {
        kind: isReversed ? "useReverseFrame" : "useOpenFrame",
        name: `${index + 1}–${index + gene.dna.length}`,
        changes: { sequenceText: replaceRecordSequence(values.sequenceText, gene.dna) },
      },
    ]
  }
  return []
}

/** Returns a stretch of `strand` from an ATG to a stop codon that has at least `minLength` bases. */
function findOpenFrame(strand: string, minLength: number) {
  for (let offset = 0; offset < CODON_LENGTH; offset++) {
    for (const match of translateDna(strand.slice(offset)).matchAll(/M[^*]*(\*)?/g)) {
      const index = offset + match.index * CODON_LENGTH
      const length = match[0].length * CODON_LENGTH
      if (match[1] && length >= minLength)
        return { index, dna: strand.slice(index, index + length) }
    }
  }
  return null
}
