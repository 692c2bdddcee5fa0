import type { OrderDesign } from "../orderDesign"
import type { OrderValues } from "../orderValues"
import { detectSequenceType, getLengthLimits, parseSequence } from "../sequence"
import {
  formatFasta,
  getRecordLabel,
  readSequenceRecords,
  replaceRecordSequence,
} from "../sequenceRecords"
import { type Correction, createFinding, type Finding } from "./finding"

const MAX_RECORD_CHOICES = 6

/** Describes `design.parsed.error` with its corrections. Returns null for a valid sequence. */
export function describeSequenceError(design: OrderDesign): Finding | null {
  const { parsed, values } = design
  switch (parsed.error) {
    case null:
      return null
    case "empty":
      return createFinding(
        readSequenceRecords(values.sequenceText).length > 0 ? "headerOnly" : "noSequence",
      )
    case "multiple_records":
      return describeMultipleRecords(values)
    case "numbering_mismatch": {
      const [{ numberingMismatch }] = readSequenceRecords(values.sequenceText)
      return createFinding("numberingMismatch", { parameters: { ...numberingMismatch } })
    }
    case "invalid_characters":
      return describeWrongType(design) ?? describeInvalidCharacters(design)
    case "too_short":
      return describeLength("tooShort", design)
    case "too_long":
      if (parsed.sequence === "") return createFinding("inputTooLarge")
      return describeWrongType(design) ?? describeLength("tooLong", design)
  }
}

function describeMultipleRecords({ sequenceText }: OrderValues): Finding {
  const records = readSequenceRecords(sequenceText)
  const corrections = records
    .filter((record) => record.name && record.sequence && !record.numberingMismatch)
    .slice(0, MAX_RECORD_CHOICES)
    .map(({ name, sequence }): Correction => ({
      kind: "useOption",
      name: getRecordLabel(name),
      changes: { sequenceText: formatFasta(name, sequence) },
    }))
  return createFinding("multipleRecords", {
    parameters: { recordCount: records.length },
    corrections,
  })
}

function describeWrongType({ parsed, values }: OrderDesign): Finding | null {
  const seqType = detectSequenceType(parsed.sequence)
  if (!seqType || seqType === values.seqType) return null
  const reparsed = parseSequence(parsed.sequence, seqType, values.service)
  if (reparsed.error === "invalid_characters" && !reparsed.suggestedSequence) return null

  const ranges = createPositionRanges(parsed.invalidPositions)
  if (seqType === "dna") {
    return createFinding("dnaInProteinField", {
      ranges,
      corrections: [{ kind: "switchToDna", changes: { seqType } }],
    })
  }
  const correction: Correction =
    values.service === "synthesis"
      ? { kind: "switchToExpression", changes: { service: "expression", seqType } }
      : { kind: "switchToProtein", changes: { seqType } }
  return createFinding("proteinInDnaField", { ranges, corrections: [correction] })
}

function describeInvalidCharacters({ parsed, values }: OrderDesign): Finding {
  const { sequence, suggestedSequence, invalidPositions } = parsed
  const corrections: Correction[] = []
  if (suggestedSequence) {
    corrections.push({
      kind: getSuggestionKind(sequence),
      changes: { sequenceText: replaceRecordSequence(values.sequenceText, suggestedSequence) },
    })
  }
  return createFinding(values.seqType === "dna" ? "invalidBases" : "invalidResidues", {
    ranges: createPositionRanges(invalidPositions),
    parameters: { count: invalidPositions.length },
    corrections,
  })
}

function getSuggestionKind(sequence: string): Correction["kind"] {
  if (sequence.includes("U")) return "convertRna"
  return sequence.endsWith("*") ? "removeFinalStop" : "removeEndLabels"
}

function describeLength(kind: "tooShort" | "tooLong", { parsed, values }: OrderDesign): Finding {
  return createFinding(kind, {
    parameters: {
      ...getLengthLimits(values.seqType, values.service),
      length: parsed.sequence.length,
      unit: values.seqType === "dna" ? "bp" : "aa",
    },
  })
}

function createPositionRanges(positions: number[]) {
  return positions.map((position) => ({ start: position, end: position }))
}
