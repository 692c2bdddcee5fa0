import CircleX from "lucide-react-native/icons/circle-x"
import { useTranslation } from "react-i18next"

import { ConfirmationSheet, type SheetVisibilityProps } from "@/components"
import { useSheetSubmit } from "@/hooks/useSheetSubmit"
import type { Order } from "@/services/api"
import { orderApi } from "@/services/api/orderApi"

export function CancelOrderSheet({
  order,
  isOpen,
  onClose,
}: SheetVisibilityProps & { order: Order }) {
  const { t } = useTranslation()
  const [cancelOrder] = orderApi.useCancelOrderMutation()
  const { error, closeSheet, submitSheet } = useSheetSubmit(onClose)

  async function sendCancellation() {
    await cancelOrder({ id: order.id }).unwrap()
    return t("lab.detail.cancelled")
  }

  return (
    <ConfirmationSheet
      isOpen={isOpen}
      onClose={closeSheet}
      icon={CircleX}
      title={t("lab.detail.cancelTitle")}
      message={t("lab.detail.cancelMessage", { orderNumber: order.orderNumber })}
      confirmLabel={t("lab.detail.confirmCancel")}
      cancelLabel={t("lab.detail.keep")}
      isConfirmDisabled={order.status !== "submitted"}
      error={error}
      onConfirm={() => submitSheet(sendCancellation)}
    />
  )
}
