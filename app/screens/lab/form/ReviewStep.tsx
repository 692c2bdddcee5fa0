import ReceiptText from "lucide-react-native/icons/receipt-text"
import { useTranslation } from "react-i18next"

import { type ButtonAction, Callout } from "@/components"
import { ChecksCard, ConstructCard, getCorrectionActions, OrderSections } from "@/components/order"
import type { StepFinding } from "@/domain/checks/orderChecks"
import type { OrderStep } from "@/domain/orderSteps"
import { convertValuesToRequest } from "@/domain/orderValues"

import { StepTitle } from "./StepTitle"
import type { StepProps } from "./useOrderForm"

export function ReviewStep({ form, onEdit }: StepProps & { onEdit: (step: OrderStep) => void }) {
  const { t } = useTranslation()
  const { values, options, design } = form
  const hasSites = values.fivePrimeSite !== ""

  function getActions(finding: StepFinding): ButtonAction[] {
    const corrections = getCorrectionActions(finding, form.applyChanges)
    if (corrections.length > 0 || finding.severity !== "warning") return corrections
    return [{ label: t("order.checks.open"), onPress: () => onEdit(finding.step) }]
  }

  return (
    <>
      <StepTitle step="review" />
      {hasSites && <ConstructCard design={design} />}
      <ChecksCard design={design} getActions={getActions} />
      {/* Without sites the card only says why there is no preview. */}
      {!hasSites && <ConstructCard design={design} />}
      <OrderSections
        order={convertValuesToRequest(values, options)}
        options={options}
        attachmentNames={values.attachments.map(({ name }) => name)}
        onEdit={onEdit}
      />
      <Callout
        tone="accent"
        icon={ReceiptText}
        title={t("lab.review.quoteTitle")}
        message={t("lab.review.quoteMessage")}
      />
    </>
  )
}
