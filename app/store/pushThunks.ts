import { api } from "@/services/api"
import type { NotificationPermission } from "@/services/device"

import { selectPreferences } from "./preferences"

import type { AppThunk } from "."

/** Registers this phone's push token if the preference and permission allow, or removes it. */
export function syncPushRegistration(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device: { notifications } }) => {
    const isEnabled = () => selectPreferences(getState()).areNotificationsEnabled
    if (!isEnabled()) {
      await dispatch(api.endpoints.unregisterDevice.initiate(undefined, { track: false }))
      return
    }
    if ((await notifications.getPermission()) !== "granted") return

    const token = await notifications.getPushToken()
    if (token === null || !isEnabled()) return
    await dispatch(
      api.endpoints.registerDevice.initiate({ deviceRegistration: { token } }, { track: false }),
    )
  }
}

/** Shows the system prompt, unless the user has answered it, and registers the phone. */
export function requestPushPermission(): AppThunk<Promise<NotificationPermission>> {
  return async (dispatch, _getState, { device }) => {
    const permission = await device.notifications.requestPermission()
    void dispatch(syncPushRegistration())
    return permission
  }
}
