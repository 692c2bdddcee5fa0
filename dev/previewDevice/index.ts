import type { DeviceServices } from "@/services/device"

import { PreviewDatePicker } from "./PreviewDatePicker"
import { previewFiles } from "./previewFiles"
import { previewNotifications } from "./previewNotifications"

/** Browser fakes of the phone's native capabilities. */
export const previewDevice: DeviceServices = {
  secureStorage: {
    getItem: async (key) => localStorage.getItem(`secure:${key}`),
    setItem: async (key, value) => localStorage.setItem(`secure:${key}`, value),
    deleteItem: async (key) => localStorage.removeItem(`secure:${key}`),
  },
  files: previewFiles,
  notifications: previewNotifications,
  DatePicker: PreviewDatePicker,
  setColorScheme(colorScheme) {
    document.documentElement.style.colorScheme =
      colorScheme === "system" ? "light dark" : colorScheme
  },
}
