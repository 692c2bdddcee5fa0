import { useState } from "react"
import { StyleSheet, View } from "react-native"
import Svg, { Line, Path, Rect } from "react-native-svg"

import { type Tone, useTheme } from "@/theme"

import { buildLinePath, computeDomain, scaleValue, type ValueRange } from "./chartGeometry"
import { ChartLegend, THRESHOLD_DASHES } from "./ChartLegend"
import { Text } from "../base/Text"
import { Column, Row } from "../layout/Flex"

interface LineChartProps {
  values: readonly number[]
  /** The accessibility label. */
  label: string
  /** The x of the first value. Each further value adds 1. */
  startX?: number
  xLabel?: string
  threshold?: { value: number; label: string }
  /** A shaded range of values, which replaces the fill under the line. */
  band?: ValueRange
  domain?: ValueRange
  tone?: Tone
  height?: number
  hasAxis?: boolean
}

export function LineChart({
  values,
  label,
  startX = 1,
  xLabel,
  threshold,
  band,
  domain,
  tone = "accent",
  height = 76,
  hasAxis = true,
}: LineChartProps) {
  const { colors, tones } = useTheme()
  const [width, setWidth] = useState(0)
  const range = domain ?? computeDomain(threshold ? [...values, threshold.value] : values)
  const getY = (value: number) => scaleValue(value, range, height)
  const linePath = width > 0 && values.length > 0 && buildLinePath(values, range, width, height)

  return (
    <Column accessible role="img" aria-label={label} gap="xs">
      {hasAxis && <ChartLegend values={values} thresholdLabel={threshold?.label} />}
      <View style={{ height }} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        {linePath && (
          <Svg width={width} height={height}>
            {band ? (
              <Rect
                y={getY(band.max)}
                width={width}
                height={getY(band.min) - getY(band.max)}
                rx={6}
                fill={tones[tone].soft}
              />
            ) : (
              <Path d={`${linePath}V${height}H0Z`} fill={tones[tone].soft} />
            )}
            {threshold && (
              <Line
                x1={0}
                x2={width}
                y1={getY(threshold.value)}
                y2={getY(threshold.value)}
                stroke={colors.textMuted}
                strokeDasharray={THRESHOLD_DASHES}
              />
            )}
            <Path
              d={linePath}
              fill="none"
              stroke={tones[tone].color}
              strokeWidth={1.7}
              strokeLinejoin="round"
            />
          </Svg>
        )}
      </View>
      {hasAxis && (
        <Row justify="space-between">
          {[startX, xLabel, startX + values.length - 1].map((text, index) => (
            <Text
              key={index}
              variant="caption"
              weight="regular"
              color="muted"
              style={index === 1 && styles.label}
            >
              {text}
            </Text>
          ))}
        </Row>
      )}
    </Column>
  )
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
})
