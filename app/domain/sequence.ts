import type { OrderService, SeqType, SequenceRange } from "./orderTypes"
import { readSequenceRecords } from "./sequenceRecords"

export type SequenceError =
  | "empty"
  | "multiple_records"
  | "numbering_mismatch"
  | "invalid_characters"
  | "too_short"
  | "too_long"

export interface ParsedSequence {
  error: SequenceError | null
  /** The cleaned, upper-case sequence. Empty when the input is not one readable record. */
  sequence: string
  /** 1-based code point indexes into `sequence`. */
  invalidPositions: number[]
  /** `sequence` without RNA letters, end labels or a final `*`, if that leaves a valid alphabet. */
  suggestedSequence: string | null
}

/** Longer input is rejected without parsing. An annotated 10,000 bp GenBank record fits. */
export const MAX_INPUT_LENGTH = 200_000

const ALPHABETS = { dna: "ACGTN", protein: "ACDEFGHIKLMNPQRSTVWYX" }
const ALPHABET_PATTERNS = {
  dna: new RegExp(`^[${ALPHABETS.dna}]+$`),
  protein: new RegExp(`^[${ALPHABETS.protein}]+$`),
}
const FIVE_PRIME_LABEL = /^5['`´ʹʼ‘’′\u2010-\u2015\u2212-]+/
const THREE_PRIME_LABEL = /[\u2010-\u2015\u2212-]{1,2}3['`´ʹʼ‘’′]?$|3['`´ʹʼ‘’′]$/
const MIN_NUCLEOTIDE_FRACTION = 0.9

/** Cleans `input` and validates it. Character errors take precedence over length errors. */
export function parseSequence(
  input: string,
  seqType: SeqType,
  service: OrderService,
): ParsedSequence {
  if (input.length > MAX_INPUT_LENGTH) return createResult("too_long")

  const records = readSequenceRecords(input)
  if (records.length > 1) return createResult("multiple_records")
  const [record] = records
  if (!record?.sequence) return createResult("empty")
  if (record.numberingMismatch) return createResult("numbering_mismatch")

  const { sequence } = record
  if (!matchesAlphabet(sequence, seqType)) {
    return {
      error: "invalid_characters",
      sequence,
      invalidPositions: findInvalidPositions(sequence, seqType),
      suggestedSequence: suggestSequence(sequence, seqType),
    }
  }

  const { min, max } = getLengthLimits(seqType, service)
  if (sequence.length < min) return createResult("too_short", sequence)
  return createResult(sequence.length > max ? "too_long" : null, sequence)
}

/** Returns the inclusive length limits, in bases for DNA and residues for protein. */
export function getLengthLimits(seqType: SeqType, service: OrderService) {
  if (service === "synthesis") return { min: 50, max: 10_000 }
  return seqType === "dna" ? { min: 90, max: 9_000 } : { min: 30, max: 3_000 }
}

export function matchesAlphabet(sequence: string, seqType: SeqType): boolean {
  return ALPHABET_PATTERNS[seqType].test(sequence)
}

/** Classifies the cleaned `sequence` by composition. Returns null when it is ambiguous. */
export function detectSequenceType(sequence: string): SeqType | null {
  const letters = sequence.replace(/[^A-Z]+/g, "")
  if (letters === "") return null
  const nucleotideCount = letters.replace(/[^ACGTUN]+/g, "").length
  if (nucleotideCount / letters.length >= MIN_NUCLEOTIDE_FRACTION) return "dna"
  // These residues are not IUPAC nucleotide codes, so degenerate DNA is not classified as protein.
  return /[EFILPQ]/.test(letters) ? "protein" : null
}

/** Returns the range of each match of the global `pattern` in `sequence`. */
export function findPatternRanges(sequence: string, pattern: RegExp): SequenceRange[] {
  return Array.from(sequence.matchAll(pattern), (match) => ({
    start: match.index + 1,
    end: match.index + match[0].length,
  }))
}

function createResult(error: SequenceError | null, sequence = ""): ParsedSequence {
  return { error, sequence, invalidPositions: [], suggestedSequence: null }
}

function findInvalidPositions(sequence: string, seqType: SeqType): number[] {
  const alphabet = new Set(ALPHABETS[seqType])
  const positions: number[] = []
  let position = 0
  for (const character of sequence) {
    position++
    if (!alphabet.has(character)) positions.push(position)
  }
  return positions
}

function suggestSequence(sequence: string, seqType: SeqType): string | null {
  const trimmedSequence = sequence
    .replace(FIVE_PRIME_LABEL, "")
    .replace(THREE_PRIME_LABEL, "")
    .replace(/\*$/, "")
  const suggestion = seqType === "dna" ? trimmedSequence.replaceAll("U", "T") : trimmedSequence
  return matchesAlphabet(suggestion, seqType) ? suggestion : null
}
