import { useState } from "react"
import { useTranslation } from "react-i18next"

import { Button, FieldError, Sheet, Text } from "@/components"
import { FolderPathBar, FolderRow } from "@/components/files"
import { SheetList } from "@/containers/files/SheetList"
import { isFolder } from "@/hooks/useDriveEntries"
import { useSheetSubmit } from "@/hooks/useSheetSubmit"
import {
  type Folder,
  useFolderPagesInfiniteQuery,
  useUpdateFileMutation,
  useUpdateFolderMutation,
} from "@/services/api"

import type { EntrySheetProps } from "./sheetProps"

export function MoveSheet(props: EntrySheetProps) {
  const { t } = useTranslation()

  return (
    <Sheet
      isOpen={props.isOpen}
      onClose={props.onClose}
      title={t("drive.move.title")}
      subtitle={props.entry.name}
      isFullHeight
    >
      <DestinationPicker {...props} />
    </Sheet>
  )
}

function DestinationPicker({ entry, onClose }: EntrySheetProps) {
  const { t } = useTranslation()
  const [updateFile] = useUpdateFileMutation()
  const [updateFolder] = useUpdateFolderMutation()
  const { error, submitSheet } = useSheetSubmit(onClose)
  const [path, setPath] = useState<Folder[]>([])
  const destination = path.at(-1)
  const destinationId = destination?.id ?? null
  const query = useFolderPagesInfiniteQuery({ parentId: destination?.id })

  async function moveEntry() {
    const request = isFolder(entry)
      ? updateFolder({ id: entry.id, folderUpdate: { parentId: destinationId } })
      : updateFile({ id: entry.id, fileUpdate: { folderId: destinationId } })
    await request.unwrap()
    return t("drive.move.finished", { name: destination?.name ?? t("drive.title") })
  }

  return (
    <>
      <FolderPathBar path={path} onChange={setPath} />
      <SheetList
        query={query}
        items={query.currentData?.pages.flatMap((page) => page.items)}
        renderItem={(folder, position) => (
          <FolderRow
            folder={folder}
            position={position}
            isDisabled={folder.id === entry.id}
            onPress={() => setPath([...path, folder])}
          />
        )}
        empty={
          <Text color="muted" align="center">
            {t("drive.move.noFolders")}
          </Text>
        }
      />
      <FieldError message={error} />
      <Button
        label={t("drive.move.confirm")}
        isDisabled={destinationId === (isFolder(entry) ? entry.parentId : entry.folderId)}
        onPress={() => submitSheet(moveEntry)}
      />
    </>
  )
}
