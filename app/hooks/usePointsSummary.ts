import { useGetPointsQuery } from "@/services/api"

/** Queries the balance and the prices, with the smallest page of the ledger. */
export function usePointsSummary() {
  return useGetPointsQuery({ limit: 1 }, { refetchOnFocus: true, refetchOnReconnect: true })
}
