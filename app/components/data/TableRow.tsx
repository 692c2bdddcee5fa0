import { View } from "react-native"

import { createStyles } from "@/theme"

import { CELL_PADDING, type ColumnLayout } from "./tableLayout"
import { Text } from "../base/Text"

interface TableRowProps {
  cells: readonly string[]
  layouts: ColumnLayout[]
  isHeader?: boolean
  detailSeparator?: string
}

export function TableRow({ cells, layouts, isHeader, detailSeparator }: TableRowProps) {
  const styles = useStyles()

  function renderCell(text: string, isNumeric: boolean, separator?: string) {
    const align = isNumeric ? "right" : "left"
    if (isHeader)
      return (
        <Text variant="caption" weight="semiBold" color="muted" align={align}>
          {text}
        </Text>
      )
    if (isNumeric)
      return (
        <Text variant="monoSmall" align={align}>
          {text}
        </Text>
      )

    const [title, ...details] = separator ? text.split(separator) : [text]
    return (
      <>
        <Text weight={details.length > 0 ? "medium" : "regular"} style={styles.text}>
          {title}
        </Text>
        {details.length > 0 && (
          <Text variant="caption" weight="regular" color="muted">
            {details.join(separator)}
          </Text>
        )}
      </>
    )
  }

  return (
    <View role="row" style={[styles.row, isHeader ? styles.headerRow : styles.bodyRow]}>
      {layouts.map(({ isNumeric, preferredWidth, minWidth }, index) => (
        <View
          key={index}
          role={isHeader ? "columnheader" : "cell"}
          style={[styles.cell, { flexBasis: preferredWidth, minWidth }]}
        >
          {renderCell(cells[index] ?? "", isNumeric, index === 0 ? detailSeparator : undefined)}
        </View>
      ))}
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: "row", paddingHorizontal: CELL_PADDING },
  headerRow: { alignItems: "center", paddingVertical: 1, backgroundColor: colors.field },
  bodyRow: { borderTopWidth: 1, borderTopColor: colors.border },
  cell: { flexGrow: 1, flexShrink: 1, padding: CELL_PADDING },
  text: { fontSize: 14, lineHeight: 20 },
}))
