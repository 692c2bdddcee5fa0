import FileText from "lucide-react-native/icons/file-text"
import MessageCircleHeart from "lucide-react-native/icons/message-circle-heart"
import Settings2 from "lucide-react-native/icons/settings-2"
import ShieldCheck from "lucide-react-native/icons/shield-check"
import { useTranslation } from "react-i18next"

import { ListGroup, ListRow, Screen, TabHeader, Text } from "@/components"
import { APP_VERSION } from "@/config"
import { ConnectionBanner } from "@/containers/ConnectionBanner"
import { useAutoRefresh } from "@/hooks/useAutoRefresh"
import { usePointsSummary } from "@/hooks/usePointsSummary"
import { usePullToRefresh } from "@/hooks/usePullToRefresh"
import { useUser } from "@/hooks/useUser"
import type { TabScreenProps } from "@/navigators/routes"

import { Avatar } from "./Avatar"
import { BalanceCard } from "./BalanceCard"

const menuRowProps = { tone: "muted", iconSize: "small" } as const

export function MeScreen({ navigation }: TabScreenProps<"Me">) {
  const { t } = useTranslation()
  const user = useUser()
  const pointsQuery = usePointsSummary()
  const pullToRefresh = usePullToRefresh(pointsQuery.refetch)
  useAutoRefresh(pointsQuery)

  if (!user) return null
  const name = user.displayName || t("me.profile.addName")
  const affiliation = [user.jobTitle, user.org].filter(Boolean).join(" · ")

  return (
    <Screen
      isTab
      isScrollable
      header={<TabHeader title={t("common.tabs.me")} />}
      banner={<ConnectionBanner query={pointsQuery} />}
      {...pullToRefresh}
    >
      <ListRow
        leading={<Avatar name={user.displayName} />}
        title={name}
        subtitle={affiliation || t("me.profile.addDetails")}
        accessibilityLabel={t("me.profile.open", { name })}
        onPress={() => navigation.navigate("Profile")}
      />
      <BalanceCard
        label={t("me.points.pointsBalance")}
        balance={pointsQuery.data?.balance ?? user.pointsBalance}
        caption={t("me.points.seeUsage")}
        onPress={() => navigation.navigate("Points")}
      />
      <ListGroup>
        <ListRow
          {...menuRowProps}
          icon={Settings2}
          title={t("me.settings.title")}
          subtitle={t("me.settings.summary")}
          accessibilityLabel={t("me.settings.title")}
          onPress={() => navigation.navigate("Settings")}
        />
        <ListRow
          {...menuRowProps}
          icon={MessageCircleHeart}
          title={t("me.feedback.title")}
          onPress={() => navigation.navigate("Feedback", {})}
        />
        <ListRow
          {...menuRowProps}
          icon={FileText}
          title={t("agreement.title")}
          onPress={() => navigation.navigate("Agreement")}
        />
      </ListGroup>
      <ListRow
        {...menuRowProps}
        icon={ShieldCheck}
        title={t("me.account.title")}
        subtitle={user.email}
        accessibilityLabel={t("me.account.title")}
        onPress={() => navigation.navigate("Account")}
      />
      <Text variant="caption" color="muted" align="center">
        {t("me.version", { version: APP_VERSION })}
      </Text>
    </Screen>
  )
}
