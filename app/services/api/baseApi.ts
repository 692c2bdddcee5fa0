import { createApi } from "@reduxjs/toolkit/query/react"

import { baseQuery } from "./baseQuery"

/**
 * Cached data is shown at once and revalidated, and stays in the cache for offline use.
 * `refetchOnFocus` and `refetchOnReconnect` must not be set here, where they would also delete
 * every entry without a subscriber. Screens call `useAutoRefresh` instead.
 */
export const baseApi = createApi({
  baseQuery,
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
})
