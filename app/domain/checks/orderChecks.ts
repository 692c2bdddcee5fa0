import type { OrderDesign } from "../orderDesign"
import { ORDER_STEPS, type OrderStep } from "../orderSteps"
import { getUsualDeadline } from "../orderValues"
import { checkConditions, checkHostAndVector } from "./expressionChecks"
import { createFinding, type Finding, type Severity } from "./finding"
import { checkPurification } from "./purificationChecks"
import { checkSequence } from "./sequenceChecks"
import { checkSites } from "./siteChecks"

export interface StepFinding extends Finding {
  step: OrderStep
}

const SEVERITY_ORDER: Severity[] = ["error", "warning", "note", "passed"]

const CHECK_BY_STEP: Record<OrderStep, (design: OrderDesign) => Finding[]> = {
  sequence: checkSequence,
  hostVector: checkHostAndVector,
  sites: checkSites,
  expression: checkConditions,
  purification: checkPurification,
  delivery: checkDeadline,
  review: () => [],
}

/** Runs every check of the order's service and returns the findings, most severe first. */
export function checkOrder(design: OrderDesign): StepFinding[] {
  return sortBySeverity(
    ORDER_STEPS[design.values.service].flatMap((step) => checkStep(design, step)),
  )
}

/** Runs the checks of one `step` and returns the findings, most severe first. */
export function checkStep(design: OrderDesign, step: OrderStep): StepFinding[] {
  return sortBySeverity(CHECK_BY_STEP[step](design).map((finding) => ({ ...finding, step })))
}

function sortBySeverity(findings: StepFinding[]): StepFinding[] {
  return SEVERITY_ORDER.flatMap((severity) =>
    findings.filter((finding) => finding.severity === severity),
  )
}

function checkDeadline({ values, options, orderDate }: OrderDesign): Finding[] {
  const deadline = getUsualDeadline(values.service, options, orderDate)
  const parameters = { dayCount: options.services[values.service].usualDays }
  if (values.deadline >= deadline) return [createFinding("usualDeadline", { parameters })]
  return [
    createFinding("earlyDeadline", {
      parameters,
      corrections: [{ kind: "useUsualDeadline", changes: { deadline } }],
    }),
  ]
}
