import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { FlashList } from "@shopify/flash-list"
import SearchX from "lucide-react-native/icons/search-x"
import { useTranslation } from "react-i18next"

import { Column, EmptyState, getRowPosition, type RowPosition, SkeletonList } from "@/components"
import { useIsOnline } from "@/hooks/useIsOnline"
import { type PagedResult, usePagedItems } from "@/hooks/usePagedItems"
import { usePullToRefresh } from "@/hooks/usePullToRefresh"
import { sizes, spacing } from "@/theme"

import { NextPageFooter, type NextPageState } from "./NextPageFooter"
import type { QueryState } from "./queryState"
import { QueryPlaceholder } from "./QueryView"

export type PagedQuery<Item> = PagedResult<Item> & NextPageState & QueryState

interface PagedListProps<Item> {
  query: PagedQuery<Item>
  /** Replaces the rows of `query`, for a list that merges several sources. */
  items?: Item[]
  renderItem: (item: Item, position: RowPosition) => ReactElement
  /** Rows are joined into one card. Cards are separated by a gap. */
  variant?: "rows" | "cards"
  header?: ReactNode
  empty: ReactNode
  /** With a search or filter active, an empty list shows `noResults` instead of `empty`. */
  isFiltered?: boolean
  noResults?: ReactNode
  hasFloatingButton?: boolean
  /** Replaces `query.refetch` on pull to refresh. */
  onRefresh?: () => unknown
}

/** A virtualized list of an infinite query in all its states. It fills a non-scrolling `Screen`. */
export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>) {
  const { query, renderItem, variant = "rows", header } = props
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  const queryItems = usePagedItems(query)
  const { isRefreshing, onRefresh } = usePullToRefresh(props.onRefresh ?? query.refetch)
  const loadedItems = "items" in props ? props.items : queryItems
  const items = loadedItems ?? []

  function renderEmptyState() {
    if (loadedItems === undefined) {
      return <QueryPlaceholder query={query} skeleton={<SkeletonList variant={variant} />} />
    }
    if (!props.isFiltered) return props.empty
    return (
      props.noResults ?? (
        <EmptyState
          icon={SearchX}
          tone="muted"
          title={t("common.list.noResultsTitle")}
          message={t("common.list.noResultsMessage")}
        />
      )
    )
  }

  function loadNextPage() {
    if (isOnline && query.hasNextPage && !query.isFetching && !query.isError) query.fetchNextPage()
  }

  return (
    <View style={styles.viewport}>
      <FlashList
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item, index }) => renderItem(item, getRowPosition(index, items.length))}
        ItemSeparatorComponent={variant === "cards" ? CardGap : undefined}
        ListHeaderComponent={
          header ? (
            <Column gap="md" style={styles.header}>
              {header}
            </Column>
          ) : null
        }
        ListEmptyComponent={<View>{renderEmptyState()}</View>}
        ListFooterComponent={<NextPageFooter query={query} />}
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        refreshing={isRefreshing}
        onRefresh={onRefresh}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={props.hasFloatingButton ? styles.contentAboveButton : styles.content}
      />
    </View>
  )
}

function CardGap() {
  return <View style={styles.cardGap} />
}

const styles = StyleSheet.create({
  // Spans the screen's margins, so that the scroll indicator is at the edge.
  viewport: { flex: 1, marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  contentAboveButton: {
    paddingHorizontal: spacing.lg,
    paddingBottom: sizes.floatingButtonClearance,
  },
  header: { paddingBottom: spacing.md },
  cardGap: { height: spacing.sm },
})
