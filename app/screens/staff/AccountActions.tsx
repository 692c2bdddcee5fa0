import { useState } from "react"
import LogOut from "lucide-react-native/icons/log-out"
import { useTranslation } from "react-i18next"

import { IconButton, Row } from "@/components"
import { LanguageButton } from "@/containers/LanguageButton"
import { SignOutSheet } from "@/containers/SignOutSheet"

export function AccountActions() {
  const { t } = useTranslation()
  const [isSignOutSheetOpen, setIsSignOutSheetOpen] = useState(false)

  return (
    <Row>
      <LanguageButton />
      <IconButton
        icon={LogOut}
        isAtRightEdge
        label={t("common.signOut.action")}
        onPress={() => setIsSignOutSheetOpen(true)}
      />
      <SignOutSheet isOpen={isSignOutSheetOpen} onClose={() => setIsSignOutSheetOpen(false)} />
    </Row>
  )
}
