import { useNavigation } from "@react-navigation/native"
import { isToday } from "date-fns/isToday"
import Coins from "lucide-react-native/icons/coins"
import Gift from "lucide-react-native/icons/gift"
import GraduationCap from "lucide-react-native/icons/graduation-cap"
import MessageSquareText from "lucide-react-native/icons/message-square-text"
import { useTranslation } from "react-i18next"

import { type IconComponent, ListRow, type RowPosition, Text } from "@/components"
import type { PointsEntry, PointsReason } from "@/services/api"
import type { Tone } from "@/theme"
import { formatDateTime, formatDay } from "@/utils/formatDate"
import { formatNumber } from "@/utils/formatNumber"

const reasonIcons: Record<PointsReason, { icon: IconComponent; tone: Tone }> = {
  signup: { icon: Gift, tone: "success" },
  chat: { icon: MessageSquareText, tone: "accent" },
  consult: { icon: GraduationCap, tone: "violet" },
  admin: { icon: Coins, tone: "teal" },
}

export function PointsEntryRow({ entry, position }: { entry: PointsEntry; position: RowPosition }) {
  const { reason, delta, refId, conversationId, conversationTitle, toolCallCount, createdAt } =
    entry
  const { t } = useTranslation()
  const navigation = useNavigation()
  const details = [
    isToday(createdAt) ? formatDateTime(createdAt) : formatDay(createdAt),
    toolCallCount && t("me.points.toolCount", { count: toolCallCount }),
  ]

  function getPressHandler() {
    if (conversationId) return () => navigation.navigate("Chat", { conversationId })
    if (reason === "consult")
      return () => navigation.navigate("ConsultThread", { consultationId: refId })
    return undefined
  }

  return (
    <ListRow
      {...reasonIcons[reason]}
      position={position}
      title={conversationTitle || t(`me.points.reasons.${reason}`)}
      subtitle={details.filter(Boolean).join(" · ")}
      onPress={getPressHandler()}
      trailing={
        <Text variant="heading" color={delta > 0 ? "success" : "text"}>
          {(delta > 0 ? "+" : "−") + formatNumber(Math.abs(delta))}
        </Text>
      }
    />
  )
}
