import { useEffect, useEffectEvent } from "react"
import { AppState } from "react-native"
import { useNavigation } from "@react-navigation/native"

import { useIsOnline } from "./useIsOnline"

type RefreshableQuery = { isUninitialized: boolean; refetch: () => unknown }

type AutoRefreshOptions = { isPolling?: boolean; intervalMs?: number }

const POLLING_INTERVAL_MS = 15_000

/** Refetches `query` when its screen regains focus and, with `isPolling`, while it is visible. */
export function useAutoRefresh(
  query: RefreshableQuery,
  { isPolling = false, intervalMs = POLLING_INTERVAL_MS }: AutoRefreshOptions = {},
): void {
  const navigation = useNavigation()
  const isOnline = useIsOnline()

  const refetchIfVisible = useEffectEvent(() => {
    const isVisible = navigation.isFocused() && AppState.currentState !== "background"
    if (isVisible && isOnline && !query.isUninitialized) query.refetch()
  })

  useEffect(() => navigation.addListener("focus", () => refetchIfVisible()), [navigation])

  useEffect(() => {
    if (!isPolling) return
    const timer = setInterval(() => refetchIfVisible(), intervalMs)
    return () => clearInterval(timer)
  }, [isPolling, intervalMs])
}
