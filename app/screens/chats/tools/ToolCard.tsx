import { useState } from "react"
import { StyleSheet } from "react-native"
import ChevronDown from "lucide-react-native/icons/chevron-down"
import ChevronUp from "lucide-react-native/icons/chevron-up"
import { useTranslation } from "react-i18next"
import Animated, { FadeIn } from "react-native-reanimated"

import {
  AccessoryRow,
  Badge,
  Card,
  Divider,
  Icon,
  IconTile,
  Row,
  Text,
  Touchable,
} from "@/components"
import type { ToolCall } from "@/services/api"
import { spacing, TRANSITION_DURATION_MS } from "@/theme"

import { ToolDetails } from "./ToolDetails"
import { getToolIcon } from "./toolIcons"
import { ToolStatus } from "./ToolStatus"

export function ToolCard({ call }: { call: ToolCall }) {
  const { t } = useTranslation()
  const [isExpanded, setIsExpanded] = useState(false)
  const summary = call.outputSummary || call.inputRows.map(({ value }) => value).join(" · ")

  return (
    <Card hasPadding={false}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <IconTile
          icon={getToolIcon(call.tool)}
          size="small"
          tone={call.status === "error" ? "muted" : "accent"}
        />
        <AccessoryRow isFlexible accessory={<ToolStatus call={call} />}>
          <Text variant="label">{call.title}</Text>
          {!!summary && !isExpanded && (
            <Text variant="caption" color="muted" numberOfLines={2}>
              {summary}
            </Text>
          )}
          {call.confidence === "low" && !isExpanded && (
            <Row style={styles.confidence}>
              <Badge isCompact tone="warning" label={t("chats.tool.confidence.low")} />
            </Row>
          )}
        </AccessoryRow>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} color="muted" />
      </Touchable>
      {isExpanded && (
        <Animated.View entering={FadeIn.duration(TRANSITION_DURATION_MS)}>
          <Divider />
          <ToolDetails call={call} />
        </Animated.View>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    minHeight: 54,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  confidence: { marginTop: spacing.xs },
})
