import { useState } from "react"

/** Tracks only the refetch that the user started, so that background ones show no spinner. */
export function usePullToRefresh(refetch: () => unknown) {
  const [isRefreshing, setIsRefreshing] = useState(false)

  async function onRefresh() {
    setIsRefreshing(true)
    try {
      await refetch()
    } finally {
      setIsRefreshing(false)
    }
  }

  return { isRefreshing, onRefresh }
}
