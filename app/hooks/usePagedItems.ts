import { useMemo } from "react"

import type { Page } from "@/services/api"

type PagedData<Item> = { pages: Page<Item>[] }

export type PagedResult<Item> = {
  data?: PagedData<Item>
  currentData?: PagedData<Item>
  isFetching: boolean
}

/**
 * Returns the items of all loaded pages, or undefined when there is no result. While a new search
 * or filter loads, the previous items remain, so that the list does not flash on each keystroke.
 */
export function usePagedItems<Item>({
  data,
  currentData,
  isFetching,
}: PagedResult<Item>): Item[] | undefined {
  const hasPreviousItems = isFetching && Boolean(data?.pages[0]?.items.length)
  const pages = (currentData ?? (hasPreviousItems ? data : undefined))?.pages
  return useMemo(() => pages?.flatMap((page) => page.items), [pages])
}
