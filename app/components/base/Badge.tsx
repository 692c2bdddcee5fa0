import { StyleSheet, View } from "react-native"

import { radii, spacing, type Tone, useTheme } from "@/theme"

import { Icon, type IconComponent } from "./Icon"
import { Spinner } from "./Spinner"
import { Text } from "./Text"

interface BadgeProps {
  label: string
  tone?: Tone
  icon?: IconComponent
  isBusy?: boolean
  isCompact?: boolean
}

export function Badge({ label, tone = "muted", icon, isBusy, isCompact }: BadgeProps) {
  const { tones } = useTheme()

  return (
    <View
      style={[styles.badge, isCompact && styles.compact, { backgroundColor: tones[tone].soft }]}
    >
      {isBusy && <Spinner size={13} color={tone} />}
      {icon && <Icon icon={icon} size={13} color={tone} />}
      <Text variant="caption" weight="semiBold" color={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    maxWidth: "100%",
    paddingHorizontal: 9,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  compact: { paddingHorizontal: 7, paddingVertical: 1 },
  label: { flexShrink: 1 },
})
