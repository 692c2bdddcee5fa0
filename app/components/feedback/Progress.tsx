import { View } from "react-native"

import { createStyles, type Tone, useTheme } from "@/theme"

interface ProgressBarProps {
  /** Completed part, from 0 to 1. */
  fraction: number
  label: string
  tone?: Tone
}

export function ProgressBar({ fraction, label, tone = "accent" }: ProgressBarProps) {
  const styles = useStyles()
  const { tones } = useTheme()
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100)

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: tones[tone].color }]} />
    </View>
  )
}

interface StepSegmentsProps {
  count: number
  completedCount: number
  /** Without a label the segments are decorative and hidden from screen readers. */
  label?: string
  tone?: Tone
}

export function StepSegments({ count, completedCount, label, tone = "accent" }: StepSegmentsProps) {
  const styles = useStyles()
  const completedStyle = { backgroundColor: useTheme().tones[tone].color }

  return (
    <View
      accessible={!!label}
      aria-hidden={!label}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={count}
      aria-valuenow={completedCount}
      style={styles.segments}
    >
      {Array.from({ length: count }, (_, index) => (
        <View
          key={index}
          style={[styles.track, styles.segment, index < completedCount && completedStyle]}
        />
      ))}
    </View>
  )
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  track: { height: 4, borderRadius: radii.pill, backgroundColor: colors.border },
  segments: { flexDirection: "row", gap: spacing.xs },
  segment: { flex: 1 },
}))
