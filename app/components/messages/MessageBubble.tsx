import type { ReactNode } from "react"
import { Pressable } from "react-native"

import { createStyles } from "@/theme"

interface MessageBubbleProps {
  side: "own" | "other"
  children: ReactNode
  onLongPress?: () => void
}

export function MessageBubble({ side, children, onLongPress }: MessageBubbleProps) {
  const styles = useStyles()

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onLongPress={onLongPress}
      style={[styles.bubble, styles[side]]}
    >
      {children}
    </Pressable>
  )
}

const useStyles = createStyles(({ colors, tones, radii, sizes, spacing }) => ({
  bubble: {
    maxWidth: "86%",
    gap: 6,
    paddingHorizontal: sizes.cardPadding,
    paddingVertical: 10,
    borderRadius: radii.lg,
  },
  own: {
    alignSelf: "flex-end",
    borderBottomRightRadius: spacing.xs,
    backgroundColor: tones.accent.soft,
  },
  other: {
    alignSelf: "flex-start",
    borderWidth: 1,
    borderColor: colors.border,
    borderTopLeftRadius: spacing.xs,
    backgroundColor: colors.surface,
  },
}))
