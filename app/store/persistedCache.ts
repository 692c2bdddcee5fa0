import { QueryStatus } from "@reduxjs/toolkit/query"

/** The fields of an RTK Query cache entry that persistence reads. */
export type CacheEntry = {
  status: QueryStatus
  endpointName?: string
  originalArgs?: unknown
  data?: unknown
  error?: unknown
  fulfilledTimeStamp?: number
}

export type CacheEntries = Record<string, CacheEntry | undefined>

// Android's AsyncStorage cannot read a value above 2 MB, and a character takes up to 3 bytes.
export const MAX_CACHE_LENGTH = 600_000
const MAX_PERSISTED_PAGE_COUNT = 3

const TRANSIENT_ENDPOINTS = new Set([
  "getFilePreview",
  "getUpload",
  "listFileLinks",
  "listFolderLinks",
])

// Cache entries are immutable, so each is measured once.
const preparedEntries = new WeakMap<CacheEntry, { entry: CacheEntry; length: number }>()

function isSearch(args: unknown): boolean {
  return typeof args === "object" && args !== null && "query" in args && Boolean(args.query)
}

function isPersistable({ data, endpointName = "", originalArgs }: CacheEntry): boolean {
  return data !== undefined && !TRANSIENT_ENDPOINTS.has(endpointName) && !isSearch(originalArgs)
}

function isPagedData(data: unknown): data is { pages: unknown[]; pageParams: unknown[] } {
  return typeof data === "object" && data !== null && "pages" in data && "pageParams" in data
}

function limitPages(data: unknown): unknown {
  if (!isPagedData(data)) return data
  return {
    pages: data.pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
  }
}

function prepareEntry(source: CacheEntry) {
  let prepared = preparedEntries.get(source)
  if (!prepared) {
    // A restored entry that is still `pending` would block every later request for it.
    const status = QueryStatus.fulfilled
    const entry = { ...source, status, error: undefined, data: limitPages(source.data) }
    prepared = { entry, length: JSON.stringify(entry).length }
    preparedEntries.set(source, prepared)
  }
  return prepared
}

function hasArguments({ originalArgs }: CacheEntry): boolean {
  return Object.values(originalArgs ?? {}).some(Boolean)
}

/** Orders queries without arguments (the tabs' lists, the order options) first, then by recency. */
function compareEntries(first: CacheEntry, second: CacheEntry): number {
  return (
    Number(hasArguments(first)) - Number(hasArguments(second)) ||
    (second.fulfilledTimeStamp ?? 0) - (first.fulfilledTimeStamp ?? 0)
  )
}

/** Returns the entries to keep for offline use, within `maxLength` characters of JSON. */
export function selectPersistedEntries(entries: CacheEntries, maxLength: number): CacheEntries {
  const candidates = Object.entries(entries)
    .flatMap(([key, entry]) =>
      entry && isPersistable(entry) ? { key, ...prepareEntry(entry) } : [],
    )
    .sort((first, second) => compareEntries(first.entry, second.entry))

  const selectedEntries: CacheEntries = {}
  let remainingLength = maxLength
  for (const { key, entry, length } of candidates) {
    if (key.length + length > remainingLength) continue
    selectedEntries[key] = entry
    remainingLength -= key.length + length
  }
  return selectedEntries
}
