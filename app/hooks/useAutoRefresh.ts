import { useEffect, useEffectEvent } from "react"
import { AppState } from "react-native"
import { useNavigation } from "@react-navigation/native"

import { addForegroundListener } from "@/utils/addForegroundListener"

import { useIsOnline } from "./useIsOnline"
import { useReconnectEffect } from "./useReconnectEffect"

type RefreshableQuery = { isUninitialized: boolean; refetch: () => unknown }

type AutoRefreshOptions = { isPolling?: boolean; intervalMs?: number }

const POLLING_INTERVAL_MS = 15_000

/**
 * Refetches `query` while its screen is visible: when the screen or the app regains focus, on
 * reconnection and, with `isPolling`, periodically.
 */
export function useAutoRefresh(
  query: RefreshableQuery,
  { isPolling = false, intervalMs = POLLING_INTERVAL_MS }: AutoRefreshOptions = {},
): void {
  const navigation = useNavigation()
  const isOnline = useIsOnline()

  function refetchIfVisible() {
    const isVisible = navigation.isFocused() && AppState.currentState !== "background"
    if (isVisible && isOnline && !query.isUninitialized) query.refetch()
  }
  const handleTrigger = useEffectEvent(refetchIfVisible)

  useReconnectEffect(refetchIfVisible)

  useEffect(() => navigation.addListener("focus", () => handleTrigger()), [navigation])

  useEffect(() => addForegroundListener(() => handleTrigger()), [])

  useEffect(() => {
    if (!isPolling) return
    const timer = setInterval(() => handleTrigger(), intervalMs)
    return () => clearInterval(timer)
  }, [isPolling, intervalMs])
}
