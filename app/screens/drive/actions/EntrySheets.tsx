import type { Dispatch, SetStateAction } from "react"

import { type DriveEntry, isFolder } from "@/hooks/useDriveEntries"

import { CategorySheet } from "./CategorySheet"
import { DeleteSheet } from "./DeleteSheet"
import { MenuSheet } from "./MenuSheet"
import { MoveSheet } from "./MoveSheet"
import { RenameSheet } from "./RenameSheet"
import type { EntrySheetName } from "./sheetProps"
import { TagsSheet } from "./TagsSheet"

/** `entry` outlasts `sheet`, so that a closing sheet can finish its animation. */
export type EntryAction = { entry: DriveEntry; sheet: EntrySheetName | null }

interface EntrySheetsProps {
  action: EntryAction
  onChange: Dispatch<SetStateAction<EntryAction | null>>
  onDeleted?: () => void
}

/** The menu of a file or folder, and the sheet of each of its actions. */
export function EntrySheets({ action, onChange, onDeleted }: EntrySheetsProps) {
  const { entry } = action

  function getVisibilityProps(sheet: EntrySheetName) {
    return {
      isOpen: action.sheet === sheet,
      // A slow request must not close a sheet that was opened after its own.
      onClose: () => onChange((current) => (current === action ? { entry, sheet: null } : current)),
    }
  }

  return (
    <>
      <MenuSheet
        entry={entry}
        onSelect={(sheet) => onChange({ entry, sheet })}
        {...getVisibilityProps("menu")}
      />
      <RenameSheet entry={entry} {...getVisibilityProps("rename")} />
      <MoveSheet entry={entry} {...getVisibilityProps("move")} />
      <DeleteSheet entry={entry} onDeleted={onDeleted} {...getVisibilityProps("delete")} />
      {!isFolder(entry) && <CategorySheet entry={entry} {...getVisibilityProps("category")} />}
      {!isFolder(entry) && <TagsSheet entry={entry} {...getVisibilityProps("tags")} />}
    </>
  )
}
