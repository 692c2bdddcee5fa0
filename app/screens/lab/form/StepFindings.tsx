import { Card } from "@/components"
import { FindingRow } from "@/components/order"
import { checkStep } from "@/domain/checks/orderChecks"
import type { OrderStep } from "@/domain/orderSteps"

import { FindingCallout } from "./FindingCallout"
import type { StepProps } from "./useOrderForm"

interface StepFindingsProps extends StepProps {
  step: OrderStep
  showsOnlyWarnings?: boolean
}

/** The step's warnings with their corrections, then its notes and passed checks. */
export function StepFindings({ form, step, showsOnlyWarnings }: StepFindingsProps) {
  const findings = checkStep(form.design, step)
  const warnings = findings.filter(({ severity }) => severity === "warning")
  const otherFindings = showsOnlyWarnings
    ? []
    : findings.filter(({ severity }) => severity !== "warning")

  return (
    <>
      {warnings.map((finding, index) => (
        <FindingCallout
          key={finding.kind + index}
          finding={finding}
          onCorrect={form.applyChanges}
        />
      ))}
      {otherFindings.length > 0 && (
        <Card>
          {otherFindings.map((finding, index) => (
            <FindingRow key={finding.kind + index} finding={finding} />
          ))}
        </Card>
      )}
    </>
  )
}
