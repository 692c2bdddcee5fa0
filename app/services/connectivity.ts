import NetInfo from "@react-native-community/netinfo"

import { addForegroundListener } from "@/utils/addForegroundListener"

import type { Health } from "./api"
import { apiClient, getApiUrl } from "./api/client"

const PROBE_TIMEOUT_MS = 10_000
const ONLINE_PROBE_INTERVAL_MS = 30_000
export const OFFLINE_PROBE_INTERVAL_MS = 3_000

export type ConnectivityMonitor = { probeServer(): Promise<void>; stop(): void }

/**
 * Reports whether the API answers: after each network change, periodically, and on `probeServer`.
 * NetInfo's own `isInternetReachable` is not used, because on Android it reflects the system's
 * probe of a Google host, which fails on networks where the API is reachable.
 */
export function monitorConnectivity(onResult: (isOnline: boolean) => void): ConnectivityMonitor {
  let timer: ReturnType<typeof setTimeout> | undefined
  let activeProbe: AbortController | null = null

  function cancelProbe() {
    clearTimeout(timer)
    activeProbe?.abort()
    activeProbe = null
  }

  async function probeServer() {
    if (activeProbe) return
    clearTimeout(timer)
    activeProbe = new AbortController()
    const { signal } = activeProbe
    const response = await apiClient.get<Health>(
      "/health",
      {},
      { signal, timeout: PROBE_TIMEOUT_MS },
    )
    if (signal.aborted) return

    const isOnline = response.ok && typeof response.data?.status === "string"
    activeProbe = null
    timer = setTimeout(probeServer, isOnline ? ONLINE_PROBE_INTERVAL_MS : OFFLINE_PROBE_INTERVAL_MS)
    onResult(isOnline)
  }

  /** Discards a probe that was sent on the previous network or suspended in the background. */
  function restartProbe() {
    cancelProbe()
    void probeServer()
  }

  NetInfo.configure({ reachabilityUrl: getApiUrl("/health"), reachabilityShouldRun: () => false })
  const removeNetworkListener = NetInfo.addEventListener(restartProbe)
  const removeForegroundListener = addForegroundListener(restartProbe)

  return {
    probeServer,
    stop() {
      removeNetworkListener()
      removeForegroundListener()
      cancelProbe()
    },
  }
}
