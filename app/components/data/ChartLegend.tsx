import { useTranslation } from "react-i18next"
import Svg, { Line } from "react-native-svg"

import { useTheme } from "@/theme"

import { computeRange, roundChartValue } from "./chartGeometry"
import { Text } from "../base/Text"
import { Row } from "../layout/Flex"

export const THRESHOLD_DASHES = "3 4"

interface ChartLegendProps {
  values: readonly number[]
  thresholdLabel?: string
}

/** Gives the range of `values` in place of a y axis, and names the threshold line. */
export function ChartLegend({ values, thresholdLabel }: ChartLegendProps) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { min, max } = computeRange(values)

  return (
    <Row gap="xs" justify="space-between" isWrapping>
      <Text variant="caption" weight="regular" color="muted">
        {t("components.chartRange", { min: roundChartValue(min), max: roundChartValue(max) })}
      </Text>
      {!!thresholdLabel && (
        <Row gap="xs">
          <Svg width={18} height={2}>
            <Line
              x2={18}
              y1={1}
              y2={1}
              stroke={colors.textMuted}
              strokeDasharray={THRESHOLD_DASHES}
            />
          </Svg>
          <Text variant="caption" weight="regular" color="muted">
            {thresholdLabel}
          </Text>
        </Row>
      )}
    </Row>
  )
}
