import type { ReactNode } from "react"
import { type StyleProp, View, type ViewStyle } from "react-native"

import { createStyles } from "@/theme"

import { Touchable } from "../base/Touchable"

interface CardProps {
  children: ReactNode
  onPress?: () => void
  accessibilityLabel?: string
  isSelected?: boolean
  hasPadding?: boolean
  style?: StyleProp<ViewStyle>
}

export function Card({
  children,
  onPress,
  accessibilityLabel,
  isSelected,
  hasPadding = true,
  style,
}: CardProps) {
  const styles = useStyles()
  const cardStyle = [styles.card, hasPadding && styles.padded, isSelected && styles.selected, style]

  if (!onPress) {
    return (
      <View aria-label={accessibilityLabel} style={cardStyle}>
        {children}
      </View>
    )
  }
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={onPress}
      style={cardStyle}
    >
      {children}
    </Touchable>
  )
}

const useStyles = createStyles(({ colors, tones, radii, sizes, spacing }) => ({
  card: {
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  padded: { gap: spacing.sm, padding: sizes.cardPadding },
  selected: { borderColor: colors.accent, backgroundColor: tones.accent.soft },
}))
