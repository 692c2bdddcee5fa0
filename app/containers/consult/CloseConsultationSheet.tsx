import Lock from "lucide-react-native/icons/lock"
import { useTranslation } from "react-i18next"

import { ConfirmationSheet, type SheetVisibilityProps } from "@/components"
import { useSheetSubmit } from "@/hooks/useSheetSubmit"
import { consultApi } from "@/services/api/consultApi"

export function CloseConsultationSheet({
  consultationId,
  isOpen,
  onClose,
}: SheetVisibilityProps & { consultationId: string }) {
  const { t } = useTranslation()
  const [closeConsultation] = consultApi.useCloseConsultationMutation()
  const { error, closeSheet, submitSheet } = useSheetSubmit(onClose)

  async function sendRequest() {
    await closeConsultation({ id: consultationId }).unwrap()
    return t("experts.closing.done")
  }

  return (
    <ConfirmationSheet
      isOpen={isOpen}
      onClose={closeSheet}
      icon={Lock}
      title={t("experts.closing.title")}
      message={t("experts.closing.message")}
      confirmLabel={t("experts.closing.confirm")}
      cancelLabel={t("experts.closing.keep")}
      error={error}
      onConfirm={() => submitSheet(sendRequest)}
    />
  )
}
