import { Appearance, Platform } from "react-native"
import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store"

import { AndroidDatePicker } from "./AndroidDatePicker"
import { IosDatePicker } from "./IosDatePicker"
import { nativeFiles } from "./nativeFiles"
import { nativeNotifications } from "./nativeNotifications"
import type { DeviceServices } from "./types"

export const nativeDevice: DeviceServices = {
  secureStorage: { getItem: getItemAsync, setItem: setItemAsync, deleteItem: deleteItemAsync },
  files: nativeFiles,
  notifications: nativeNotifications,
  DatePicker: Platform.OS === "android" ? AndroidDatePicker : IosDatePicker,
  setColorScheme(colorScheme) {
    Appearance.setColorScheme(colorScheme === "system" ? "unspecified" : colorScheme)
  },
}
