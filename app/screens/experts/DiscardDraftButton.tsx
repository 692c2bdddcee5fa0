import { useState } from "react"
import Trash from "lucide-react-native/icons/trash"
import { useTranslation } from "react-i18next"

import { ConfirmationSheet, IconButton } from "@/components"
import { consultFormCleared } from "@/store/consultDraft"
import { useAppDispatch } from "@/store/hooks"

export function DiscardDraftButton({ onDiscarded }: { onDiscarded: () => void }) {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  function discardDraft() {
    dispatch(consultFormCleared())
    onDiscarded()
  }

  return (
    <>
      <IconButton
        isAtRightEdge
        icon={Trash}
        color="muted"
        label={t("experts.form.discard")}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmationSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        icon={Trash}
        title={t("experts.form.discardTitle")}
        message={t("experts.form.discardMessage")}
        confirmLabel={t("common.discard")}
        cancelLabel={t("common.keep")}
        onConfirm={discardDraft}
      />
    </>
  )
}
