import { Linking, Platform } from "react-native"
import * as Notifications from "expo-notifications"

import { i18n } from "@/i18n"

import type { NotificationPermission, NotificationService, Push } from "./types"

function convertNotification({ request }: Notifications.Notification): Push {
  const { title, body, data } = request.content
  return { title: title ?? "", body: body ?? "", data: data ?? {} }
}

function convertPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return "granted"
  return canAskAgain ? "undetermined" : "denied"
}

/** Android needs a channel before it shows the permission prompt or a notification. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== "android") return
  await Notifications.setNotificationChannelAsync("default", {
    name: i18n.t("common.notificationChannel"),
    importance: Notifications.AndroidImportance.HIGH,
  })
}

// No notification handler is set, so the system leaves foreground pushes to the app's own banner.
export const nativeNotifications: NotificationService = {
  async getPermission() {
    return convertPermission(await Notifications.getPermissionsAsync())
  },

  async requestPermission() {
    await createAndroidChannel()
    const { granted } = await Notifications.requestPermissionsAsync()
    return granted ? "granted" : "denied"
  },

  async getPushToken() {
    try {
      await createAndroidChannel()
      return (await Notifications.getExpoPushTokenAsync()).data
    } catch (error) {
      console.warn("getExpoPushTokenAsync failed, so push is unavailable:", error)
      return null
    }
  },

  addReceiveListener(listener) {
    const subscription = Notifications.addNotificationReceivedListener((notification) =>
      listener(convertNotification(notification)),
    )
    return () => subscription.remove()
  },

  addTapListener(listener) {
    function handleResponse({ notification }: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse()
      listener(convertNotification(notification))
    }

    const launchResponse = Notifications.getLastNotificationResponse()
    if (launchResponse) handleResponse(launchResponse)
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse)
    return () => subscription.remove()
  },

  async unregisterDevice() {
    Notifications.clearLastNotificationResponse()
    await Notifications.dismissAllNotificationsAsync()
    await Notifications.unregisterForNotificationsAsync()
  },

  openSystemSettings: () => Linking.openSettings(),
}
