import { Appearance, Platform } from "react-native"
import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from "expo-secure-store"

import { AndroidDatePicker } from "./AndroidDatePicker"
import { IosDatePicker } from "./IosDatePicker"
import { nativeFiles } from "./nativeFiles"
import { nativeNotifications } from "./nativeNotifications"
import type { DeviceServices } from "./types"

export const nativeDevice: DeviceServices = {
  secureStorage: {
    getItem: getItemAsync,
    // iOS can launch the app while the phone is locked, and an unreadable token ends the session.
    setItem: (key, value) =>
      setItemAsync(key, value, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
    deleteItem: deleteItemAsync,
  },
  files: nativeFiles,
  notifications: nativeNotifications,
  DatePicker: Platform.OS === "android" ? AndroidDatePicker : IosDatePicker,
  setColorScheme(colorScheme) {
    Appearance.setColorScheme(colorScheme === "system" ? "unspecified" : colorScheme)
  },
}
