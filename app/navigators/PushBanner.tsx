import { useEffect } from "react"
import { AccessibilityInfo } from "react-native"
import Bell from "lucide-react-native/icons/bell"
import X from "lucide-react-native/icons/x"
import { useTranslation } from "react-i18next"
import Animated, { FadeInUp } from "react-native-reanimated"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { Column, IconButton, IconTile, Text, Touchable } from "@/components"
import type { Push } from "@/services/device"
import { createStyles, spacing, TRANSITION_DURATION_MS } from "@/theme"

const DISPLAY_DURATION_MS = 8000

interface PushBannerProps {
  push: Push
  onPress: () => void
  onDismiss: () => void
}

export function PushBanner({ push, onPress, onDismiss }: PushBannerProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const insets = useSafeAreaInsets()

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${push.title}\n${push.body}`)
    const timer = setTimeout(onDismiss, DISPLAY_DURATION_MS)
    return () => clearTimeout(timer)
  }, [push, onDismiss])

  return (
    <Animated.View
      role="alert"
      aria-label={t("common.notification")}
      entering={FadeInUp.duration(TRANSITION_DURATION_MS)}
      style={[styles.banner, { top: insets.top + spacing.sm }]}
    >
      <Touchable onPress={onPress} style={styles.content}>
        <IconTile icon={Bell} />
        <Column gap="none" isFlexible>
          <Text variant="bodyStrong" numberOfLines={2}>
            {push.title}
          </Text>
          <Text variant="small" color="muted" numberOfLines={2}>
            {push.body}
          </Text>
        </Column>
      </Touchable>
      <IconButton
        icon={X}
        iconSize={18}
        color="muted"
        label={t("common.dismissNotification")}
        onPress={onDismiss}
      />
    </Animated.View>
  )
}

const useStyles = createStyles(({ colors, radii }) => ({
  banner: {
    position: "absolute",
    left: spacing.sm,
    right: spacing.sm,
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.lg,
  },
}))
