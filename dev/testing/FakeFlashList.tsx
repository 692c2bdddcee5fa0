import { FlatList, type FlatListProps } from "react-native"

/** Renders every row at once. */
export function FakeFlashList<Item>(props: FlatListProps<Item>) {
  return (
    <FlatList
      {...props}
      initialNumToRender={Number.MAX_SAFE_INTEGER}
      maintainVisibleContentPosition={undefined}
    />
  )
}
