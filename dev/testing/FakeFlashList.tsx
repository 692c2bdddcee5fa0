import { FlatList, type FlatListProps } from "react-native"

const MAX_TIMEOUT_MS = 2 ** 31 - 1

/** Renders every row at once, and never updates from a timer. */
export function FakeFlashList<Item>(props: FlatListProps<Item>) {
  return (
    <FlatList
      {...props}
      initialNumToRender={Number.MAX_SAFE_INTEGER}
      updateCellsBatchingPeriod={MAX_TIMEOUT_MS}
      initialScrollIndex={undefined}
      maintainVisibleContentPosition={undefined}
    />
  )
}
