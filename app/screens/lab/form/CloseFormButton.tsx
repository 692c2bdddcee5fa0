import { useState } from "react"
import PencilLine from "lucide-react-native/icons/pencil-line"
import Trash from "lucide-react-native/icons/trash"
import X from "lucide-react-native/icons/x"
import { useTranslation } from "react-i18next"

import { ActionSheet, IconButton, useToast } from "@/components"
import { useAppDispatch } from "@/store/hooks"
import { type OrderDraft, orderDraftRemoved, orderDraftSaved } from "@/store/orderDrafts"

interface CloseFormButtonProps {
  /** Null for an empty form, which closes without a question. */
  draft: OrderDraft | null
  onClose: () => void
}

export function CloseFormButton({ draft, onClose }: CloseFormButtonProps) {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const showToast = useToast()
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  function discardDraft() {
    if (!draft) return
    dispatch(orderDraftRemoved(draft.values.service))
    onClose()
    showToast(t("lab.draft.discarded"), {
      action: { label: t("lab.draft.undo"), onPress: () => dispatch(orderDraftSaved(draft)) },
    })
  }

  return (
    <>
      <IconButton
        icon={X}
        color="muted"
        label={t("lab.form.close")}
        onPress={draft ? () => setIsSheetOpen(true) : onClose}
        isAtRightEdge
      />
      <ActionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t("lab.draft.closeTitle")}
        actions={[
          {
            label: t("lab.draft.keep"),
            description: t("lab.draft.keepDescription"),
            icon: PencilLine,
            tone: "accent",
            onPress: onClose,
          },
          { label: t("lab.draft.discard"), icon: Trash, tone: "danger", onPress: discardDraft },
        ]}
      />
    </>
  )
}
