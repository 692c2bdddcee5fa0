import type { Page } from "@/services/api"

const DEFAULT_PAGE_SIZE = 30

/** Returns the page of `items` that `query` selects. The cursor is an index. */
export function createPage<Item>(items: Item[], query: Record<string, string>): Page<Item> {
  const start = Number(query.cursor ?? 0)
  const end = start + Number(query.limit ?? DEFAULT_PAGE_SIZE)
  return { items: items.slice(start, end), nextCursor: end < items.length ? String(end) : null }
}
