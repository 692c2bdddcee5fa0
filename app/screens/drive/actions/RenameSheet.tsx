import { useTranslation } from "react-i18next"

import { TextPromptSheet } from "@/components"
import { isFolder } from "@/hooks/useDriveEntries"
import { useSheetSubmit } from "@/hooks/useSheetSubmit"
import { useUpdateFileMutation, useUpdateFolderMutation } from "@/services/api"

import { restoreExtension } from "./restoreExtension"
import { type EntrySheetProps, MAX_NAME_LENGTH } from "./sheetProps"

export function RenameSheet({ entry, isOpen, onClose }: EntrySheetProps) {
  const { t } = useTranslation()
  const [updateFile] = useUpdateFileMutation()
  const [updateFolder] = useUpdateFolderMutation()
  const { error, closeSheet, submitSheet } = useSheetSubmit(onClose)

  async function renameEntry(name: string) {
    const request = isFolder(entry)
      ? updateFolder({ id: entry.id, folderUpdate: { name } })
      : updateFile({ id: entry.id, fileUpdate: { name: restoreExtension(name, entry.name) } })
    const renamedEntry = await request.unwrap()
    return t("drive.actions.renamed", { name: renamedEntry.name })
  }

  return (
    <TextPromptSheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={t("common.rename")}
      label={t("drive.actions.name")}
      initialValue={entry.name}
      maxCount={MAX_NAME_LENGTH}
      submitLabel={t("common.save")}
      error={error}
      onSubmit={(name) => submitSheet(() => renameEntry(name))}
    />
  )
}
