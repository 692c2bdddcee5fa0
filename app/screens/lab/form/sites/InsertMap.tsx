import { useState } from "react"
import { StyleSheet, useWindowDimensions, View } from "react-native"
import { useTranslation } from "react-i18next"
import Svg, { Path } from "react-native-svg"

import { Badge, Column, Row, Text } from "@/components"
import { formatSequenceLength } from "@/components/order"
import type { OrderDesign } from "@/domain/orderDesign"
import type { SequenceRange } from "@/services/api"
import { useTheme } from "@/theme"

export interface Cut extends SequenceRange {
  enzyme: string
}

/** The width of the vector that is drawn beyond each end of the insert. */
export const BACKBONE_WIDTH = 12
const MAP_HEIGHT = 40
const CENTER_Y = MAP_HEIGHT / 2
const INSERT_HEIGHT = 24
const ARROW_WIDTH = 10
const CUT_LABEL_WIDTH = 92
const CUT_LABEL_HEIGHT = 22

export function InsertMap({
  design: { values, parsed },
  cuts,
}: {
  design: OrderDesign
  cuts: Cut[]
}) {
  const { t } = useTranslation()
  const { colors, tones } = useTheme()
  const { fontScale } = useWindowDimensions()
  const [width, setWidth] = useState(0)
  const { length } = parsed.sequence
  const left = BACKBONE_WIDTH
  const right = width - BACKBONE_WIDTH
  const marks = cuts.map((cut) => ({ ...cut, x: left + ((right - left) * cut.start) / length }))
  const labelWidth = CUT_LABEL_WIDTH * fontScale
  const top = CENTER_Y - INSERT_HEIGHT / 2
  const arrowPath = `M${left} ${top}H${right - ARROW_WIDTH}L${right} ${CENTER_Y}L${right - ARROW_WIDTH} ${top + INSERT_HEIGHT}H${left}Z`

  return (
    <Column
      accessible
      role="img"
      aria-label={t("lab.sites.map")}
      gap="xxs"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Row>
        <Text variant="label" color="accent">{`5′ ${values.fivePrimeSite}`}</Text>
        <Text
          variant="caption"
          color="muted"
          align="center"
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.name}
        >
          {[values.name, formatSequenceLength(length, values.seqType)].filter(Boolean).join(" · ")}
        </Text>
        <Text variant="label" color="accent">{`${values.threePrimeSite} 3′`}</Text>
      </Row>
      <Svg width={width} height={MAP_HEIGHT}>
        <Path
          d={`M3 ${CENTER_Y}H${width - 3}`}
          stroke={colors.border}
          strokeWidth={6}
          strokeLinecap="round"
        />
        <Path d={arrowPath} fill={tones.accent.soft} stroke={colors.accent} />
        <Path d={buildTickPath([left, right])} stroke={colors.accent} strokeWidth={2} />
        <Path
          d={buildTickPath(marks.map(({ x }) => x))}
          stroke={tones.warning.color}
          strokeWidth={2}
        />
      </Svg>
      {cuts.length > 0 && (
        <View style={{ height: CUT_LABEL_HEIGHT * fontScale }}>
          {layOutLabels(marks, labelWidth, width).map(({ text, offset }) => (
            <Row
              key={text}
              justify="center"
              style={[styles.cutLabel, { left: offset, width: labelWidth }]}
            >
              <Badge isCompact tone="warning" label={text} />
            </Row>
          ))}
        </View>
      )}
    </Column>
  )
}

function buildTickPath(offsets: number[]): string {
  return offsets.map((x) => `M${x} 0V${MAP_HEIGHT}`).join("")
}

/** Centers a label under each of the ascending `marks`, omitting those that would overlap. */
function layOutLabels(marks: (Cut & { x: number })[], labelWidth: number, mapWidth: number) {
  const labels: { text: string; offset: number }[] = []
  for (const { enzyme, start, x } of marks) {
    const offset = Math.max(0, Math.min(x - labelWidth / 2, mapWidth - labelWidth))
    const previousOffset = labels.at(-1)?.offset ?? -Infinity
    if (offset >= previousOffset + labelWidth) labels.push({ text: `${enzyme} ${start}`, offset })
  }
  return labels
}

const styles = StyleSheet.create({
  name: { flex: 1 },
  cutLabel: { position: "absolute" },
})
