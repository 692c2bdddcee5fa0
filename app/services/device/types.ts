import type { ComponentType } from "react"

export type SecureStorage = {
  getItem(key: string): Promise<string | null>
  setItem(key: string, value: string): Promise<void>
  deleteItem(key: string): Promise<void>
}

/** The app's own copy of a picked file. `uri` stays readable after a restart, until released. */
export type PickedFile = { uri: string; name: string; sizeBytes: number }

export type Download = { url: string; headers: Record<string, string>; name: string; mime: string }

export type FileService = {
  /** Returns an empty array when the user cancels. */
  pickDocuments(): Promise<PickedFile[]>
  /** Returns null when the user cancels. */
  pickImage(): Promise<PickedFile | null>
  /** Returns at most `length` bytes from `offset`. The result spans its whole `buffer`. */
  readChunk(uri: string, offset: number, length: number): Promise<Uint8Array<ArrayBuffer>>
  /** Deletes the copy at `uri`, if it exists. */
  releaseFile(uri: string): Promise<void>
  /** Downloads a file and opens the system share sheet. */
  shareDownload(download: Download): Promise<void>
  /** Deletes every picked copy, download and cached image. */
  clearFiles(): Promise<void>
}

export type NotificationPermission = "granted" | "denied" | "undetermined"

export type Push = { title: string; body: string; data: Record<string, unknown> }

type Unsubscribe = () => void

export type NotificationService = {
  getPermission(): Promise<NotificationPermission>
  requestPermission(): Promise<NotificationPermission>
  /** Returns null where push is unavailable, such as a build without a project id. */
  getPushToken(): Promise<string | null>
  /** Reports pushes that arrive while the app is in the foreground. */
  addReceiveListener(listener: (push: Push) => void): Unsubscribe
  /** Reports taps on system notifications, including the tap that launched the app. */
  addTapListener(listener: (push: Push) => void): Unsubscribe
  /** Removes delivered notifications and invalidates the push token. */
  unregisterDevice(): Promise<void>
  openSystemSettings(): Promise<void>
}

export type DatePickerProps = {
  isOpen: boolean
  mode: "date" | "datetime"
  title: string
  initialValue: Date
  minimumDate?: Date
  onConfirm: (value: Date) => void
  onCancel: () => void
}

/** The native capabilities that the entry point passes to the app. */
export type DeviceServices = {
  secureStorage: SecureStorage
  files: FileService
  notifications: NotificationService
  DatePicker: ComponentType<DatePickerProps>
  /** Applies the theme to system surfaces, such as the keyboard and dialogs. */
  setColorScheme(colorScheme: "light" | "dark" | "system"): void
}
