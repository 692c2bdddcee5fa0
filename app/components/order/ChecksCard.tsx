import { useMemo } from "react"
import { useTranslation } from "react-i18next"

import { Badge, type ButtonAction, Card, SectionHeader } from "@/components"
import { checkOrder, type StepFinding } from "@/domain/checks/orderChecks"
import type { OrderDesign } from "@/domain/orderDesign"

import { FindingRow } from "./FindingRow"

interface ChecksCardProps {
  design: OrderDesign
  /** Returns the buttons of a finding. Omitted for an order that is already submitted. */
  getActions?: (finding: StepFinding) => ButtonAction[]
}

/** Every check of the order with its outcome. */
export function ChecksCard({ design, getActions }: ChecksCardProps) {
  const { t } = useTranslation()
  const findings = useMemo(() => checkOrder(design), [design])

  return (
    <Card>
      <SectionHeader
        title={t("order.checks.title")}
        trailing={<OutcomeBadge findings={findings} />}
      />
      {findings.map((finding, index) => (
        <FindingRow
          key={finding.kind + index}
          finding={finding}
          actions={getActions?.(finding)}
          isSubmitted={!getActions}
        />
      ))}
    </Card>
  )
}

function OutcomeBadge({ findings }: { findings: StepFinding[] }) {
  const { t } = useTranslation()
  const errorCount = findings.filter(({ severity }) => severity === "error").length
  const warningCount = findings.filter(({ severity }) => severity === "warning").length

  if (errorCount > 0)
    return <Badge tone="danger" label={t("order.checks.toFix", { total: errorCount })} />
  if (warningCount > 0)
    return <Badge tone="warning" label={t("order.checks.toConsider", { total: warningCount })} />
  return <Badge tone="success" label={t("order.checks.allPassed")} />
}
