import { type ButtonAction, Callout } from "@/components"
import { describeFinding, getCorrectionActions, SEVERITY_TONES } from "@/components/order"
import type { Finding } from "@/domain/checks/finding"

import type { ApplyChanges } from "./useOrderForm"

interface FindingCalloutProps {
  finding: Finding
  onCorrect: ApplyChanges
  /** Buttons after those of the finding's corrections. */
  extraActions?: ButtonAction[]
}

export function FindingCallout({ finding, onCorrect, extraActions = [] }: FindingCalloutProps) {
  return (
    <Callout
      tone={SEVERITY_TONES[finding.severity]}
      {...describeFinding(finding)}
      actions={[...getCorrectionActions(finding, onCorrect), ...extraActions]}
    />
  )
}
