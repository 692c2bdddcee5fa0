import type { DriveEntry } from "@/hooks/useDriveEntries"

export interface EntrySheetProps<Entry = DriveEntry> {
  entry: Entry
  isOpen: boolean
  onClose: () => void
}

export type EntrySheetName = "menu" | "rename" | "move" | "category" | "tags" | "delete"

export const MAX_NAME_LENGTH = 255
