import { useMemo, useState } from "react"
import { ScrollView, useWindowDimensions, View } from "react-native"
import MoveHorizontal from "lucide-react-native/icons/move-horizontal"
import { useTranslation } from "react-i18next"

import { createStyles } from "@/theme"

import {
  CELL_PADDING,
  type ColumnLayout,
  computeColumnLayouts,
  type TableColumn,
} from "./tableLayout"
import { Icon } from "../base/Icon"
import { MAX_FONT_SCALE, Text } from "../base/Text"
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
}

/** A table that wraps its text to fit its card and otherwise scrolls horizontally inside it. */
export function DataTable({ columns, rows, title, collapsedRowCount = Infinity }: DataTableProps) {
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
        <View
          role="table"
          aria-label={title}
          style={{ width: Math.max(minTableWidth, viewportWidth) }}
        >
          <TableRow cells={columns.map((column) => column.label)} layouts={layouts} isHeader />
          {(isExpanded ? rows : rows.slice(0, collapsedRowCount)).map((cells, index) => (
            <TableRow key={index} cells={cells} layouts={layouts} />
          ))}
        </View>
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

interface TableRowProps {
  cells: readonly string[]
  layouts: ColumnLayout[]
  isHeader?: boolean
}

function TableRow({ cells, layouts, isHeader }: TableRowProps) {
  const styles = useStyles()

  return (
    <View role="row" style={[styles.row, isHeader ? styles.headerRow : styles.bodyRow]}>
      {layouts.map(({ isNumeric, preferredWidth, minWidth }, index) => (
        <View
          key={index}
          role={isHeader ? "columnheader" : "cell"}
          style={[styles.cell, { flexBasis: preferredWidth, minWidth }]}
        >
          {isHeader ? (
            <Text
              variant="caption"
              weight="semiBold"
              color="muted"
              align={isNumeric ? "right" : "left"}
            >
              {cells[index]}
            </Text>
          ) : (
            <Text
              variant={isNumeric ? "monoSmall" : "small"}
              style={isNumeric ? styles.figure : styles.text}
            >
              {cells[index]}
            </Text>
          )}
        </View>
      ))}
    </View>
  )
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  title: { paddingHorizontal: sizes.cardPadding, paddingVertical: 10 },
  row: { flexDirection: "row", paddingHorizontal: CELL_PADDING },
  headerRow: { alignItems: "center", paddingVertical: 1, backgroundColor: colors.field },
  bodyRow: { borderTopWidth: 1, borderTopColor: colors.border },
  cell: { flexGrow: 1, flexShrink: 1, padding: CELL_PADDING },
  text: { fontSize: 14, lineHeight: 20 },
  figure: { textAlign: "right" },
  footer: { padding: spacing.sm, borderTopWidth: 1, borderTopColor: colors.border },
}))
