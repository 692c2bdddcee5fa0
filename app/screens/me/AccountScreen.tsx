import { useState } from "react"
import LogOut from "lucide-react-native/icons/log-out"
import Trash from "lucide-react-native/icons/trash"
import { useTranslation } from "react-i18next"

import { Card, KeyValueRow, ListRow, Screen, StackHeader } from "@/components"
import { ConnectionBanner } from "@/containers/ConnectionBanner"
import { SignOutSheet } from "@/containers/SignOutSheet"
import { useIsOnline } from "@/hooks/useIsOnline"
import { useUser } from "@/hooks/useUser"
import type { ScreenProps } from "@/navigators/routes"
import { formatDate } from "@/utils/formatDate"

import { DeleteAccountSheet } from "./DeleteAccountSheet"

export function AccountScreen({ navigation }: ScreenProps<"Account">) {
  const { t } = useTranslation()
  const user = useUser()
  const isOnline = useIsOnline()
  const [openSheet, setOpenSheet] = useState<"signOut" | "delete" | null>(null)
  const closeSheet = () => setOpenSheet(null)

  if (!user) return null
  return (
    <Screen
      isScrollable
      header={<StackHeader title={t("me.account.title")} onBack={navigation.goBack} />}
      banner={<ConnectionBanner />}
    >
      <Card>
        <KeyValueRow label={t("me.account.email")} value={user.email} />
        <KeyValueRow label={t("me.account.memberSince")} value={formatDate(user.createdAt)} />
      </Card>
      <ListRow
        icon={LogOut}
        tone="muted"
        iconSize="small"
        title={t("common.signOut.action")}
        onPress={() => setOpenSheet("signOut")}
      />
      <ListRow
        icon={Trash}
        tone="danger"
        iconSize="small"
        title={t("me.account.delete")}
        subtitle={t("me.account.deleteSummary")}
        accessibilityLabel={t("me.account.delete")}
        isDisabled={!isOnline}
        onPress={() => setOpenSheet("delete")}
      />
      <SignOutSheet isOpen={openSheet === "signOut"} onClose={closeSheet} />
      <DeleteAccountSheet isOpen={openSheet === "delete"} onClose={closeSheet} />
    </Screen>
  )
}
