import { isInRange } from "../decimal"
import { getGcPercent, getGcProfile } from "../dna"
import type { SequenceRange } from "../orderTypes"
import { findRepeats } from "../repeats"
import { findPatternRanges } from "../sequence"
import { createFinding, type Finding, reportOutcome } from "./finding"

export const GC_WINDOW_LENGTH = 50
export const WINDOW_GC_RANGE = { min: 20, max: 80 }
const OVERALL_GC_RANGE = { min: 25, max: 65 }
const HOMOPOLYMER = /A{10,}|T{10,}|G{8,}|C{8,}/g
const MIN_REPEAT_LENGTH = 20

/** This is the slowest check, and an edit of any other field repeats it on the same DNA. */
let lastResult: { dna: string; findings: Finding[] } | undefined

/** Checks `dna` for the features that make oligonucleotide assembly slow or error-prone. */
export function checkSynthesizability(dna: string): Finding[] {
  if (lastResult?.dna !== dna) lastResult = { dna, findings: findSynthesisProblems(dna) }
  return lastResult.findings
}

function findSynthesisProblems(dna: string): Finding[] {
  const { direct, inverted } = findRepeats(dna, MIN_REPEAT_LENGTH)
  const repeatParameters = { length: MIN_REPEAT_LENGTH }
  const findings = [
    createFinding("gcWindow", {
      ranges: findExtremeGcRanges(dna),
      parameters: { ...WINDOW_GC_RANGE, length: GC_WINDOW_LENGTH },
    }),
    createFinding("homopolymer", { ranges: findPatternRanges(dna, HOMOPOLYMER) }),
    createFinding("directRepeat", { ranges: direct.flat(), parameters: repeatParameters }),
    createFinding("invertedRepeat", { ranges: inverted.flat(), parameters: repeatParameters }),
  ].filter((finding) => finding.ranges.length > 0)

  const gcPercent = getGcPercent(dna)
  if (gcPercent !== null && !isInRange(gcPercent, OVERALL_GC_RANGE)) {
    const parameters = { ...OVERALL_GC_RANGE, percent: Number(gcPercent.toFixed(1)) }
    findings.unshift(createFinding("gcContent", { parameters }))
  }
  return reportOutcome(findings, "synthesizable")
}

/** Returns the union of the windows whose GC content is outside `WINDOW_GC_RANGE`. */
function findExtremeGcRanges(dna: string): SequenceRange[] {
  const ranges: SequenceRange[] = []
  getGcProfile(dna, GC_WINDOW_LENGTH).forEach((percent, index) => {
    if (isInRange(percent, WINDOW_GC_RANGE)) return
    const lastRange = ranges.at(-1)
    const end = index + GC_WINDOW_LENGTH
    if (lastRange && index <= lastRange.end) lastRange.end = end
    else ranges.push({ start: index + 1, end })
  })
  return ranges
}
