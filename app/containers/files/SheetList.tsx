import type { ReactElement } from "react"
import type { ListRenderItemInfo } from "react-native"
import { BottomSheetFlatList } from "@gorhom/bottom-sheet"

import { getRowPosition, type RowPosition, SkeletonList } from "@/components"
import { createStyles } from "@/theme"

import { NextPageFooter, type NextPageState } from "../NextPageFooter"
import type { QueryState } from "../queryState"
import { QueryPlaceholder } from "../QueryView"

interface SheetListProps<Item> {
  query: QueryState & NextPageState
  items: Item[] | undefined
  renderItem: (item: Item, position: RowPosition) => ReactElement
  header?: ReactElement | null
  empty: ReactElement
}

/** A paged list that fills a full-height `Sheet` and shares its gestures. */
export function SheetList<Item extends { id: string }>({
  query,
  items,
  renderItem,
  header,
  empty,
}: SheetListProps<Item>) {
  const styles = useStyles()

  return (
    <BottomSheetFlatList
      data={items}
      keyExtractor={(item: Item) => item.id}
      renderItem={({ item, index }: ListRenderItemInfo<Item>) =>
        renderItem(item, getRowPosition(index, items?.length ?? 0))
      }
      ListHeaderComponent={header}
      ListEmptyComponent={
        items ? empty : <QueryPlaceholder query={query} skeleton={<SkeletonList count={4} />} />
      }
      ListFooterComponent={<NextPageFooter query={query} />}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      style={styles.list}
    />
  )
}

const useStyles = createStyles(({ colors }) => ({
  list: { flex: 1, borderBottomWidth: 1, borderBottomColor: colors.border },
}))
