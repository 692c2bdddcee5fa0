import { View } from "react-native"

import { createStyles, type Tone, useTheme } from "@/theme"

import { roundChartValue } from "./chartGeometry"
import { Text } from "../base/Text"
import { Column, Row } from "../layout/Flex"

export interface BarChartProps {
  values: readonly number[]
  /** One name for each value. */
  categories?: readonly string[]
  /** The accessibility label. */
  label: string
  xLabel?: string
  threshold?: { value: number; label: string }
  tone?: Tone
}

/** Horizontal bars from a zero baseline, which leave room for each name and value on a phone. */
export function BarChart({
  values,
  categories,
  label,
  xLabel,
  threshold,
  tone = "accent",
}: BarChartProps) {
  const styles = useStyles()
  const { tones } = useTheme()
  const min = Math.min(0, threshold?.value ?? 0, ...values)
  const span = Math.max(0, threshold?.value ?? 0, ...values) - min || 1
  const toPercent = (length: number) => `${(100 * length) / span}%` as const

  return (
    <Column aria-label={label} gap="xs">
      {!!xLabel && (
        <Text variant="caption" color="muted">
          {xLabel}
        </Text>
      )}
      {values.map((value, index) => (
        <Row key={index} accessible>
          <Text variant="small" numberOfLines={2} style={styles.category}>
            {categories?.[index] ?? index + 1}
          </Text>
          <View style={styles.track}>
            <View
              style={[
                styles.bar,
                {
                  left: toPercent(Math.min(0, value) - min),
                  width: toPercent(Math.abs(value)),
                  backgroundColor: tones[tone].color,
                },
              ]}
            />
            {threshold && (
              <View style={[styles.threshold, { left: toPercent(threshold.value - min) }]} />
            )}
          </View>
          <Text variant="monoSmall" style={styles.value}>
            {roundChartValue(value)}
          </Text>
        </Row>
      ))}
      {threshold && (
        <Text
          variant="caption"
          weight="regular"
          color="muted"
          align="right"
        >{`${threshold.label}: ${threshold.value}`}</Text>
      )}
    </Column>
  )
}

const useStyles = createStyles(({ colors, spacing }) => ({
  category: { width: "24%" },
  track: { flex: 1, height: 10, borderRadius: spacing.xs, backgroundColor: colors.field },
  bar: { height: "100%", minWidth: 2, borderRadius: spacing.xs },
  threshold: {
    position: "absolute",
    top: -spacing.xs,
    bottom: -spacing.xs,
    width: 1,
    backgroundColor: colors.text,
  },
  value: { minWidth: 46, textAlign: "right" },
}))
