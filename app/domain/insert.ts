import { CODON_LENGTH, START_CODON, STOP_SYMBOL, translateDna } from "./dna"
import type { Enzyme, SeqType, SequenceRange } from "./orderTypes"
import { findRestrictionSites } from "./restrictionSites"

/** The part of the target sequence that is cloned, without flanks that the researcher added. */
export interface Insert {
  range: SequenceRange
  /** One letter for each codon or residue of `range`, with `*` for a stop codon. */
  translation: string
  /** The residues before the first stop codon. */
  protein: string
  fivePrimeFlank: SequenceRange | null
  threePrimeFlank: SequenceRange | null
}

/** The ATG of these recognition sequences (CATATG, CCATGG) is the start codon. */
const START_CODON_ENZYMES = ["NdeI", "NcoI"]
const MAX_FIVE_PRIME_FLANK_START = 12
/** Covers a Kozak sequence or a ribosome binding site between the 5′ flank and the ATG. */
const MAX_LEADER_LENGTH = 15
/** A longer gap between a stop codon and the 3′ flank can be coding sequence after a premature stop. */
const MAX_SPACER_LENGTH = 12
/** A site with a longer tail is a cut: digestion would discard sequence that was ordered. */
export const MAX_TAIL_LENGTH = 30
/** The bases added beyond a terminal site so that its enzyme can bind. */
const MAX_CLAMP_LENGTH = 6

export function suppliesStartCodon(enzymeName: string): boolean {
  return START_CODON_ENZYMES.includes(enzymeName)
}

/** Returns the range of each match of `enzyme` in `dna`. */
export function findSiteRanges(dna: string, enzyme: Enzyme): SequenceRange[] {
  return findRestrictionSites(dna, enzyme).map(({ start }) => ({
    start,
    end: start + enzyme.site.length - 1,
  }))
}

/** Trims the flanks of the two cloning enzymes from the valid `sequence` and translates the rest. */
export function extractInsert(
  sequence: string,
  seqType: SeqType,
  fivePrimeEnzyme?: Enzyme,
  threePrimeEnzyme?: Enzyme,
): Insert {
  if (seqType === "protein") {
    return {
      range: { start: 1, end: sequence.length },
      translation: sequence,
      protein: sequence,
      fivePrimeFlank: null,
      threePrimeFlank: null,
    }
  }

  const fivePrimeFlank = fivePrimeEnzyme ? findFivePrimeFlank(sequence, fivePrimeEnzyme) : null
  const startIndex =
    fivePrimeEnzyme && fivePrimeFlank
      ? findStartIndex(sequence, fivePrimeFlank, fivePrimeEnzyme)
      : 0
  const frame = translateDna(sequence.slice(startIndex))
  const stopRun = /\*+/.exec(frame)
  const stopCodons = stopRun && {
    start: startIndex + stopRun.index * CODON_LENGTH + 1,
    end: startIndex + (stopRun.index + stopRun[0].length) * CODON_LENGTH,
  }
  const threePrimeFlank = threePrimeEnzyme
    ? findThreePrimeFlank(sequence, threePrimeEnzyme, stopCodons)
    : null
  const endIndex = threePrimeFlank ? findEndIndex(threePrimeFlank, stopCodons) : sequence.length
  const translation = frame.slice(0, Math.floor((endIndex - startIndex) / CODON_LENGTH))

  return {
    range: { start: startIndex + 1, end: endIndex },
    translation,
    protein: translation.split(STOP_SYMBOL, 1)[0],
    fivePrimeFlank,
    threePrimeFlank,
  }
}

export function findFivePrimeFlank(dna: string, enzyme: Enzyme): SequenceRange | null {
  const head = dna.slice(0, MAX_FIVE_PRIME_FLANK_START + enzyme.site.length - 1)
  const site = findSiteRanges(head, enzyme).at(0)
  if (!site) return null
  const startCodonIndex = head.indexOf(START_CODON)
  return startCodonIndex >= 0 && startCodonIndex < site.start - 1 ? null : site
}

function findThreePrimeFlank(dna: string, enzyme: Enzyme, stopCodons: SequenceRange | null) {
  const site = findSiteRanges(dna, enzyme).at(-1)
  if (!site) return null
  const tailLength = dna.length - site.end
  // The site may overlap the stop codon, as in TAAGCTT (HindIII) and TCTAGA (XbaI).
  const isAfterStop = stopCodons !== null && site.end >= stopCodons.start + CODON_LENGTH - 1
  // An early stop belongs to a promoter or an untranslated region, and the gene can run to the end.
  const isGeneEnd = stopCodons !== null && stopCodons.start > dna.length / 2
  const maxTailLength = isGeneEnd ? MAX_TAIL_LENGTH : MAX_CLAMP_LENGTH
  return tailLength === 0 || (isAfterStop && tailLength <= maxTailLength) ? site : null
}

function findStartIndex(dna: string, flank: SequenceRange, enzyme: Enzyme): number {
  if (suppliesStartCodon(enzyme.name)) return dna.indexOf(START_CODON, flank.start - 1)

  const startCodonIndex = dna.indexOf(START_CODON, flank.end)
  if (startCodonIndex < 0 || startCodonIndex - flank.end > MAX_LEADER_LENGTH) return flank.end
  // A fusion insert has no start codon, but can have an out-of-frame ATG in its first codons.
  const isFusion = isFrameOpen(dna, flank.end) && !isFrameOpen(dna, startCodonIndex)
  return isFusion ? flank.end : startCodonIndex
}

/** Reports whether the frame of `startIndex` has no stop codon before the region of a 3′ flank. */
function isFrameOpen(dna: string, startIndex: number): boolean {
  return !translateDna(dna.slice(startIndex, -MAX_TAIL_LENGTH)).includes(STOP_SYMBOL)
}

function findEndIndex(flank: SequenceRange, stopCodons: SequenceRange | null): number {
  const flankIndex = flank.start - 1
  if (!stopCodons || stopCodons.start > flank.end) return flankIndex
  return flankIndex - stopCodons.end <= MAX_SPACER_LENGTH ? stopCodons.end : flankIndex
}
