import { hasInternalStop } from "../construct"
import { CODON_LENGTH } from "../dna"
import type { Insert } from "../insert"
import type { OrderDesign } from "../orderDesign"
import { findPatternRanges, matchesAlphabet } from "../sequence"
import { createFinding, type Finding, reportOutcome } from "./finding"
import { detectFlanks } from "./flankDetection"
import { suggestOpenFrame } from "./openFrame"
import { describeSequenceError } from "./sequenceErrors"
import { checkSynthesizability } from "./synthesisChecks"

export function checkSequence(design: OrderDesign): Finding[] {
  const { parsed, values, insert } = design
  const error = describeSequenceError(design)
  if (error) return [error]
  if (values.seqType === "protein") return checkResidues(design)

  const unknownRanges = findPatternRanges(parsed.sequence, /N+/g)
  return [
    ...detectFlanks(design),
    ...(insert && values.service !== "synthesis" ? checkReadingFrame(design, insert) : []),
    ...(unknownRanges.length > 0 ? [createFinding("unknownBases", { ranges: unknownRanges })] : []),
    ...checkSynthesizability(parsed.sequence),
  ]
}

function checkResidues({ parsed: { sequence: protein }, values }: OrderDesign): Finding[] {
  const findings = values.isStructureChain ? [createFinding("structureChain")] : []
  if (matchesAlphabet(protein, "dna")) {
    findings.push(
      createFinding("proteinLooksLikeDna", {
        corrections: [{ kind: "switchToDna", changes: { seqType: "dna" } }],
      }),
    )
  }
  const ranges = findPatternRanges(protein, /X+/g)
  if (ranges.length > 0) findings.push(createFinding("unknownResidues", { ranges }))
  return reportOutcome(findings, "residuesValid")
}

function checkReadingFrame(design: OrderDesign, insert: Insert): Finding[] {
  const { range, protein, translation } = insert
  const findings: Finding[] = []

  const length = range.end - range.start + 1
  const extraBaseCount = length % CODON_LENGTH
  if (extraBaseCount > 0) {
    findings.push(
      createFinding("partialCodon", {
        ranges: [{ start: range.end - extraBaseCount + 1, end: range.end }],
        parameters: { length },
      }),
    )
  }
  if (hasInternalStop(insert)) {
    const start = range.start + protein.length * CODON_LENGTH
    findings.push(
      createFinding("internalStop", {
        ranges: [{ start, end: start + CODON_LENGTH - 1 }],
        parameters: { residueCount: protein.length, codonCount: translation.length },
        corrections: suggestOpenFrame(design),
      }),
    )
  }
  return reportOutcome(findings, "frameIntact")
}
