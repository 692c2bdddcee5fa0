import type { ReactNode } from "react"

import { createStyles } from "@/theme"

import { LongPressArea } from "../base/LongPressArea"

interface MessageBubbleProps {
  side: "own" | "other"
  children: ReactNode
  onLongPress?: () => void
}

export function MessageBubble({ side, children, onLongPress }: MessageBubbleProps) {
  const styles = useStyles()

  return (
    <LongPressArea onLongPress={onLongPress} style={[styles.bubble, styles[side]]}>
      {children}
    </LongPressArea>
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
