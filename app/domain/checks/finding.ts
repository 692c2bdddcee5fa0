import type { SequenceRange } from "../orderTypes"
import type { OrderValues } from "../orderValues"

/** An error blocks its step. Nothing else does. */
export type Severity = "error" | "warning" | "note" | "passed"

const SEVERITY_BY_KIND = {
  noSequence: "error",
  headerOnly: "error",
  multipleRecords: "error",
  numberingMismatch: "error",
  invalidBases: "error",
  invalidResidues: "error",
  proteinInDnaField: "error",
  dnaInProteinField: "error",
  tooShort: "error",
  tooLong: "error",
  inputTooLarge: "error",

  unknownBases: "warning",
  unknownResidues: "warning",
  proteinLooksLikeDna: "warning",
  structureChain: "warning",
  gcContent: "warning",
  gcWindow: "warning",
  homopolymer: "warning",
  directRepeat: "warning",
  invertedRepeat: "warning",
  partialCodon: "warning",
  internalStop: "warning",
  missingStartCodon: "warning",
  incompatibleHost: "warning",
  noPromoter: "warning",
  siteCutsInsert: "warning",
  avoidedSitePresent: "warning",
  siteNotInVector: "warning",
  reversedSites: "warning",
  identicalSites: "warning",
  bluntEnds: "warning",
  compatibleEnds: "warning",
  ncoIChangesResidue: "warning",
  temperatureOutOfRange: "warning",
  hoursOutOfRange: "warning",
  concentrationOutOfRange: "warning",
  wrongInducer: "warning",
  tagRemovedBySite: "warning",
  tagNotKept: "warning",
  tagAfterInternalStop: "warning",
  methodNeedsTag: "warning",
  earlyDeadline: "warning",

  flanksDetected: "note",
  flankPresent: "note",
  insertTrimmed: "note",
  labChoosesSites: "note",
  labAvoidsSites: "note",
  labAddsTag: "note",

  synthesizable: "passed",
  frameIntact: "passed",
  residuesValid: "passed",
  hostCompatible: "passed",
  sitesAbsent: "passed",
  directionalSites: "passed",
  usualConditions: "passed",
  tagPresent: "passed",
  usualDeadline: "passed",
} as const satisfies Record<string, Severity>

export type FindingKind = keyof typeof SEVERITY_BY_KIND

export type CorrectionKind =
  | "convertRna"
  | "removeFinalStop"
  | "removeEndLabels"
  | "switchToDna"
  | "switchToProtein"
  | "switchToExpression"
  | "useOpenFrame"
  | "useReverseFrame"
  | "addStartCodon"
  | "swapSites"
  | "replaceFlank"
  | "keepCTerminalTag"
  | "useUsualDeadline"
  | "useInducer"
  | "useOption"

/** A one-tap fix: merging `changes` into the order values resolves the finding. */
export interface Correction {
  kind: CorrectionKind
  /** The enzyme, host, vector, record, range or value that the button names. */
  name?: string
  changes: Partial<OrderValues>
}

export interface Finding {
  kind: FindingKind
  severity: Severity
  /** Positions in the cleaned sequence. */
  ranges: SequenceRange[]
  /** The values that the finding's message interpolates. */
  parameters: Record<string, string | number>
  corrections: Correction[]
}

export function createFinding(
  kind: FindingKind,
  details: Partial<Pick<Finding, "ranges" | "parameters" | "corrections">> = {},
): Finding {
  return {
    kind,
    severity: SEVERITY_BY_KIND[kind],
    ranges: [],
    parameters: {},
    corrections: [],
    ...details,
  }
}

/** Returns `findings`, or the one `passedKind` finding when there are none. */
export function reportOutcome(findings: Finding[], passedKind: FindingKind): Finding[] {
  return findings.length > 0 ? findings : [createFinding(passedKind)]
}
