import { Children, createContext, type PropsWithChildren } from "react"
import { View } from "react-native"

export type RowPosition = "first" | "middle" | "last" | "only"

export const RowPositionContext = createContext<RowPosition>("only")

export function getRowPosition(index: number, rowCount: number): RowPosition {
  if (rowCount === 1) return "only"
  if (index === 0) return "first"
  return index === rowCount - 1 ? "last" : "middle"
}

/** Joins its `ListRow` children into one card by giving each its position. */
export function ListGroup({ children }: PropsWithChildren) {
  const rows = Children.toArray(children)

  return (
    <View>
      {Children.map(rows, (row, index) => (
        <RowPositionContext value={getRowPosition(index, rows.length)}>{row}</RowPositionContext>
      ))}
    </View>
  )
}
