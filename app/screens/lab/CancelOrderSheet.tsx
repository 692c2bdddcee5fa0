import CircleX from "lucide-react-native/icons/circle-x"
import { useTranslation } from "react-i18next"

import { ConfirmationSheet, type SheetVisibilityProps, useToast } from "@/components"
import { getErrorMessage, type Order } from "@/services/api"
import { orderApi } from "@/services/api/orderApi"

export function CancelOrderSheet({
  order,
  isOpen,
  onClose,
}: SheetVisibilityProps & { order: Order }) {
  const { t } = useTranslation()
  const showToast = useToast()
  const [cancelOrder, { error, reset }] = orderApi.useCancelOrderMutation()

  function closeSheet() {
    reset()
    onClose()
  }

  async function confirmCancellation() {
    const result = await cancelOrder({ id: order.id })
    if (result.error) return
    closeSheet()
    showToast(t("lab.detail.cancelled"))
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
      error={error && getErrorMessage(error)}
      onConfirm={confirmCancellation}
    />
  )
}
