import { useReconnectEffect } from "@/hooks/useReconnectEffect"
import { isApiError } from "@/services/api"

/** The fields of an RTK Query hook's result that the containers read. */
export type QueryState<Data = unknown> = {
  currentData?: Data
  error?: unknown
  isError: boolean
  isFetching: boolean
  fulfilledTimeStamp?: number
  refetch: () => unknown
}

/** Reports that the record no longer exists, so that its cached copy must not be shown. */
export function isNotFound({ error }: QueryState): boolean {
  return isApiError(error) && error.status === 404
}

export function useRetryOnReconnect(query?: QueryState): void {
  useReconnectEffect(() => {
    if (query?.isError) query.refetch()
  })
}
