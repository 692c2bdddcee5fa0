import { apiClient } from "@/services/api/client"
import type { NotificationPermission, NotificationService, Push } from "@/services/device"

const POLLING_INTERVAL_MS = 1000
const PERMISSION_KEY = "notifications:permission"
const TOKEN_KEY = "notifications:token"

async function getPermission(): Promise<NotificationPermission> {
  const permission = localStorage.getItem(PERMISSION_KEY)
  return permission === "granted" || permission === "denied" ? permission : "undetermined"
}

/** Returns the pushes that the development server's fake sender recorded since the last call. */
async function fetchPushes(): Promise<Push[]> {
  const token = localStorage.getItem(TOKEN_KEY)
  if (token === null) return []
  const response = await apiClient.get<{ items: Push[] }>("/dev/pushes", { token })
  return response.data?.items ?? []
}

/** Grants permission when asked, unless localStorage holds "denied" under PERMISSION_KEY. */
export const previewNotifications: NotificationService = {
  getPermission,

  async requestPermission() {
    if ((await getPermission()) === "undetermined") localStorage.setItem(PERMISSION_KEY, "granted")
    return getPermission()
  },

  async getPushToken() {
    const token = localStorage.getItem(TOKEN_KEY) ?? `ExponentPushToken[${crypto.randomUUID()}]`
    localStorage.setItem(TOKEN_KEY, token)
    return token
  },

  addReceiveListener(listener) {
    const timer = setInterval(async () => {
      for (const push of await fetchPushes()) listener(push)
    }, POLLING_INTERVAL_MS)
    return () => clearInterval(timer)
  },

  // The preview has no system notifications to tap.
  addTapListener: () => () => undefined,

  unregisterDevice: async () => localStorage.removeItem(TOKEN_KEY),

  openSystemSettings: async () => localStorage.setItem(PERMISSION_KEY, "granted"),
}
