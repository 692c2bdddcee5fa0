import LogOut from "lucide-react-native/icons/log-out"
import { useTranslation } from "react-i18next"

import { ConfirmationSheet, type SheetVisibilityProps } from "@/components"
import { useAppDispatch } from "@/store/hooks"
import { signOut } from "@/store/sessionThunks"

export function SignOutSheet(props: SheetVisibilityProps) {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()

  return (
    <ConfirmationSheet
      {...props}
      icon={LogOut}
      isDestructive={false}
      title={t("common.signOut.title")}
      message={t("common.signOut.message")}
      confirmLabel={t("common.signOut.action")}
      onConfirm={() => dispatch(signOut())}
    />
  )
}
