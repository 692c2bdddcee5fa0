import { QueryStatus } from "@reduxjs/toolkit/query"

import { type CacheEntry, MAX_CACHE_LENGTH, selectPersistedEntries } from "./persistedCache"

function createEntry(overrides: Partial<CacheEntry>): CacheEntry {
  return {
    status: QueryStatus.fulfilled,
    endpointName: "getOrderOptions",
    data: "x".repeat(1000),
    fulfilledTimeStamp: 1,
    ...overrides,
  }
}

function persistEntry(overrides: Partial<CacheEntry>) {
  return selectPersistedEntries({ key: createEntry(overrides) }, MAX_CACHE_LENGTH).key
}

it.each([QueryStatus.pending, QueryStatus.rejected])(
  "stores a %s entry that has data as fulfilled",
  (status) => {
    expect(persistEntry({ status, error: { code: "unreachable" } })).toEqual(createEntry({}))
  },
)

it.each([
  ["an entry without data", { data: undefined }],
  ["a search", { originalArgs: { query: "gfp" } }],
  ["a file preview", { endpointName: "getFilePreview" }],
])("omits %s", (_description, overrides) => {
  expect(persistEntry(overrides)).toBeUndefined()
})

it("keeps the first three pages with their cursors", () => {
  const entry = persistEntry({ data: { pages: [1, 2, 3, 4], pageParams: ["", "b", "c", "d"] } })

  expect(entry?.data).toEqual({ pages: [1, 2, 3], pageParams: ["", "b", "c"] })
})

it.each([
  ["the older entry", { fulfilledTimeStamp: 0 }],
  ["a newer entry with arguments", { fulfilledTimeStamp: 2, originalArgs: { id: "order-1" } }],
  ["a newer entry that exceeds it alone", { fulfilledTimeStamp: 2, data: "x".repeat(2000) }],
])("above the limit, drops %s", (_description, overrides) => {
  const entries = { dropped: createEntry(overrides), kept: createEntry({}) }

  expect(Object.keys(selectPersistedEntries(entries, 1500))).toEqual(["kept"])
})
