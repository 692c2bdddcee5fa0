import { useRef, useState } from "react"
import { View } from "react-native"
import Pencil from "lucide-react-native/icons/pencil"
import Trash from "lucide-react-native/icons/trash"
import { useTranslation } from "react-i18next"
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable"

import { Icon, Text, Touchable, triggerHaptic } from "@/components"
import type { Conversation } from "@/services/api"
import { createStyles } from "@/theme"

import type { ConversationSheet } from "./ConversationSheets"
import { ConversationSummary } from "./ConversationSummary"

interface ConversationRowProps {
  conversation: Conversation
  onPress: () => void
  onOpenSheet: (kind: ConversationSheet["kind"]) => void
}

const SWIPE_ACTIONS = [
  { name: "rename", icon: Pencil, color: "text" },
  { name: "delete", icon: Trash, color: "onAccent" },
] as const

export function ConversationRow({ conversation, onPress, onOpenSheet }: ConversationRowProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const swipeableRef = useRef<SwipeableMethods>(null)
  // The release that ends a drag also arrives as a press, which must not open the chat.
  const [swipeState, setSwipeState] = useState<"closed" | "moving" | "open">("closed")

  function openSheet(kind: ConversationSheet["kind"]) {
    swipeableRef.current?.close()
    onOpenSheet(kind)
  }

  function handlePress() {
    if (swipeState === "closed") onPress()
    if (swipeState === "open") swipeableRef.current?.close()
  }

  function handleLongPress() {
    if (swipeState !== "closed") return
    triggerHaptic()
    onOpenSheet("actions")
  }

  const renderActions = () => (
    <View aria-hidden={swipeState === "closed"} style={styles.actions}>
      {SWIPE_ACTIONS.map(({ name, icon, color }) => (
        <Touchable
          key={name}
          isFilled={name === "delete"}
          onPress={() => openSheet(name)}
          style={[styles.action, styles[name]]}
        >
          <Icon icon={icon} color={color} />
          <Text variant="caption" color={color}>
            {t(`common.${name}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  )

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      rightThreshold={40}
      containerStyle={styles.container}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setSwipeState("moving")}
      onSwipeableOpen={() => setSwipeState("open")}
      onSwipeableClose={() => setSwipeState("closed")}
    >
      <Touchable
        accessibilityActions={SWIPE_ACTIONS.map(({ name }) => ({
          name,
          label: t(`common.${name}`),
        }))}
        onAccessibilityAction={({ nativeEvent }) =>
          openSheet(nativeEvent.actionName === "delete" ? "delete" : "rename")
        }
        onPress={handlePress}
        onLongPress={handleLongPress}
        style={styles.content}
      >
        <ConversationSummary conversation={conversation} />
      </Touchable>
    </Swipeable>
  )
}

const useStyles = createStyles(({ colors, tones, radii, sizes, spacing }) => ({
  container: { borderWidth: 1, borderColor: colors.border, borderRadius: radii.md },
  content: { padding: sizes.cardPadding, backgroundColor: colors.surface },
  actions: { flexDirection: "row" },
  action: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    minWidth: 76,
    padding: spacing.sm,
  },
  rename: { backgroundColor: colors.field },
  delete: { backgroundColor: tones.danger.color },
}))
