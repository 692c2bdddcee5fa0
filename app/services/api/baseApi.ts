import { createApi } from "@reduxjs/toolkit/query/react"

import { baseQuery } from "./baseQuery"

/** Cached data is shown at once and revalidated. It stays in the cache for offline use. */
export const baseApi = createApi({
  baseQuery,
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
})
