import { randomUUID } from "node:crypto"

import { TextField } from "@/components/form/TextField"
import type {
  DatePickerProps,
  DeviceServices,
  FileService,
  NotificationPermission,
  PickedFile,
  Push,
} from "@/services/device"
import { parseDate } from "@/utils/formatDate"

import { createFakeSecureStorage } from "./createFakeSecureStorage"

/** While open, a field labelled "Date picker" that confirms the ISO date that it receives. */
function FakeDatePicker({ isOpen, onConfirm }: DatePickerProps) {
  return (
    isOpen && <TextField label="Date picker" onChangeText={(text) => onConfirm(parseDate(text))} />
  )
}

function createFakeFiles() {
  const contents = new Map<string, Uint8Array>()
  const selection: PickedFile[] = []

  return {
    /** The bytes of each picked file that is not yet released, by URI. */
    contents,
    /** Adds a file to what the next picker returns. */
    selectFile(name: string, content: string | Uint8Array): PickedFile {
      const bytes = Buffer.from(content)
      const file = { uri: `file:///uploads/${randomUUID()}`, name, sizeBytes: bytes.length }
      contents.set(file.uri, bytes)
      selection.push(file)
      return file
    },
    pickDocuments: async () => selection.splice(0),
    pickImage: async () => selection.shift() ?? null,
    async readChunk(uri: string, offset: number, length: number) {
      const bytes = contents.get(uri)
      if (!bytes) throw new Error(`no picked file has uri ${uri}`)
      return new Uint8Array(bytes.subarray(offset, offset + length))
    },
    releaseFile: async (uri: string) => void contents.delete(uri),
    shareDownload: jest
      .fn<Promise<void>, Parameters<FileService["shareDownload"]>>()
      .mockResolvedValue(),
    clearFiles: async () => contents.clear(),
  }
}

function createPushChannel() {
  const listeners = new Set<(push: Push) => void>()
  return {
    addListener(listener: (push: Push) => void) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
    emitPush: (push: Push) => listeners.forEach((listener) => listener(push)),
  }
}

function createFakeNotifications() {
  const receipts = createPushChannel()
  const taps = createPushChannel()
  const notifications = {
    permission: "undetermined" as NotificationPermission,
    receivePush: receipts.emitPush,
    tapPush: taps.emitPush,
    getPermission: async (): Promise<NotificationPermission> => notifications.permission,
    async requestPermission(): Promise<NotificationPermission> {
      if (notifications.permission === "undetermined") notifications.permission = "granted"
      return notifications.permission
    },
    getPushToken: async () => "ExponentPushToken[fake]",
    addReceiveListener: receipts.addListener,
    addTapListener: taps.addListener,
    unregisterDevice: jest.fn(async () => undefined),
    openSystemSettings: jest.fn(async () => undefined),
  }
  return notifications
}

export function createFakeDevice() {
  return {
    secureStorage: createFakeSecureStorage(),
    files: createFakeFiles(),
    notifications: createFakeNotifications(),
    DatePicker: FakeDatePicker,
    setColorScheme: jest.fn(),
  } satisfies DeviceServices
}

export type FakeDevice = ReturnType<typeof createFakeDevice>
