import { useState } from "react"
import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native"
import { useTranslation } from "react-i18next"

import { ConfirmationSheet } from "@/components"

/** While `hasChanges`, asks before the screen is left by any back button or gesture. */
export function UnsavedChangesSheet({ hasChanges }: { hasChanges: boolean }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null)
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action))

  function discardChanges() {
    setBlockedAction(null)
    if (blockedAction) navigation.dispatch(blockedAction)
  }

  return (
    <ConfirmationSheet
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      title={t("common.unsavedChanges.title")}
      message={t("common.unsavedChanges.message")}
      cancelLabel={t("common.unsavedChanges.keepEditing")}
      confirmLabel={t("common.discard")}
      onConfirm={discardChanges}
    />
  )
}
