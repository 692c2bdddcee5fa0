import { useMemo, useState } from "react"
import { ScrollView, useWindowDimensions, View } from "react-native"
import MoveHorizontal from "lucide-react-native/icons/move-horizontal"
import { useTranslation } from "react-i18next"

import { createStyles } from "@/theme"

import { CELL_PADDING, computeColumnLayouts, type TableColumn } from "./tableLayout"
import { TableRow } from "./TableRow"
import { MAX_FONT_SCALE } from "../base/fontScale"
import { Icon } from "../base/Icon"
import { LongPressArea } from "../base/LongPressArea"
import { Text } from "../base/Text"
import { LinkButton } from "../buttons/LinkButton"
import { Card } from "../layout/Card"
import { Row } from "../layout/Flex"

/** Screen margins plus card borders, assumed until the first layout event. */
const ESTIMATED_MARGINS_WIDTH = 34

interface DataTableProps {
  columns: readonly TableColumn[]
  rows: readonly (readonly string[])[]
  title?: string
  /** Hides the rows past this count behind a "Show all" button. */
  collapsedRowCount?: number
  /** Splits each row's first cell into a title and a muted second line. */
  detailSeparator?: string
}

/** A table that wraps its text to fit its card and otherwise scrolls horizontally inside it. */
export function DataTable({
  columns,
  rows,
  title,
  collapsedRowCount = Infinity,
  detailSeparator,
}: DataTableProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const { width: windowWidth, fontScale } = useWindowDimensions()
  const [viewportWidth, setViewportWidth] = useState(windowWidth - ESTIMATED_MARGINS_WIDTH)
  const [isExpanded, setIsExpanded] = useState(false)
  const layouts = useMemo(
    () => computeColumnLayouts(columns, rows, Math.min(fontScale, MAX_FONT_SCALE)),
    [columns, rows, fontScale],
  )
  const minTableWidth = layouts.reduce((sum, layout) => sum + layout.minWidth, 2 * CELL_PADDING)
  const isScrollable = minTableWidth > viewportWidth

  return (
    <Card hasPadding={false}>
      {!!title && (
        <Text variant="label" style={styles.title}>
          {title}
        </Text>
      )}
      <ScrollView
        horizontal
        scrollEnabled={isScrollable}
        onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width || viewportWidth)}
      >
        <LongPressArea
          role="table"
          aria-label={title}
          style={{ width: Math.max(minTableWidth, viewportWidth) }}
        >
          <TableRow cells={columns.map((column) => column.label)} layouts={layouts} isHeader />
          {(isExpanded ? rows : rows.slice(0, collapsedRowCount)).map((cells, index) => (
            <TableRow
              key={index}
              cells={cells}
              layouts={layouts}
              detailSeparator={detailSeparator}
            />
          ))}
        </LongPressArea>
      </ScrollView>
      {isScrollable && (
        <Row aria-hidden gap="xs" justify="center" style={styles.footer}>
          <Icon icon={MoveHorizontal} size={14} color="muted" />
          <Text variant="caption" color="muted">
            {t("components.scrollColumns", { columnCount: columns.length })}
          </Text>
        </Row>
      )}
      {rows.length > collapsedRowCount && (
        <View style={styles.footer}>
          <LinkButton
            label={
              isExpanded
                ? t("components.showLess")
                : t("components.showAllRows", { rowCount: rows.length })
            }
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </View>
      )}
    </Card>
  )
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  title: { paddingHorizontal: sizes.cardPadding, paddingVertical: 10 },
  footer: { padding: spacing.sm, borderTopWidth: 1, borderTopColor: colors.border },
}))
