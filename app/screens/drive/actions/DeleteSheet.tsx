import Trash from "lucide-react-native/icons/trash"
import { useTranslation } from "react-i18next"

import { Column, ConfirmationSheet, getRowPosition, LinkButton } from "@/components"
import { type DriveEntry, isFolder } from "@/hooks/useDriveEntries"
import { useSheetSubmit } from "@/hooks/useSheetSubmit"
import {
  type FileLink,
  getErrorMessage,
  useDeleteFileMutation,
  useDeleteFolderMutation,
  useListFileLinksQuery,
  useListFolderLinksQuery,
} from "@/services/api"

import { FileLinkRow } from "./FileLinkRow"
import type { EntrySheetProps } from "./sheetProps"

interface DeleteSheetProps extends EntrySheetProps {
  onDeleted?: () => void
}

function getWarningKey(entry: DriveEntry, links: FileLink[]) {
  if (isFolder(entry)) return links.length > 0 ? "linkedFolder" : "folder"
  if (links.length > 1) return "linkedToSeveral"
  if (!links[0]) return "file"
  return links[0].kind === "order" ? "linkedToOrder" : "linkedToConsultation"
}

export function DeleteSheet({ entry, isOpen, onClose, onDeleted }: DeleteSheetProps) {
  const { t } = useTranslation()
  const { id, name } = entry
  const [deleteFile] = useDeleteFileMutation()
  const [deleteFolder] = useDeleteFolderMutation()
  const { error, closeSheet, submitSheet } = useSheetSubmit(onClose)
  const fileLinksQuery = useListFileLinksQuery({ id }, { skip: !isOpen || isFolder(entry) })
  const folderLinksQuery = useListFolderLinksQuery({ id }, { skip: !isOpen || !isFolder(entry) })
  const linksQuery = isFolder(entry) ? folderLinksQuery : fileLinksQuery
  const links = linksQuery.currentData?.items ?? []

  async function deleteEntry() {
    await (isFolder(entry) ? deleteFolder({ id }) : deleteFile({ id })).unwrap()
    onDeleted?.()
    return t(isFolder(entry) ? "drive.deletion.folderDeleted" : "drive.deletion.fileDeleted")
  }

  return (
    <ConfirmationSheet
      isOpen={isOpen}
      onClose={closeSheet}
      icon={Trash}
      title={t("drive.deletion.title", { name })}
      message={t(`drive.deletion.${getWarningKey(entry, links)}`)}
      cancelLabel={t("common.keep")}
      confirmLabel={t("common.delete")}
      // The warning must be current before the user can confirm.
      isConfirmDisabled={linksQuery.isFetching || !linksQuery.isSuccess}
      error={linksQuery.isError ? getErrorMessage(linksQuery.error) : error}
      onConfirm={() => submitSheet(deleteEntry)}
    >
      {links.length > 0 && (
        <Column gap="none">
          {links.map((link, index) => (
            <FileLinkRow
              key={link.fileId + link.recordId}
              link={link}
              showsFileName={isFolder(entry)}
              position={getRowPosition(index, links.length)}
            />
          ))}
        </Column>
      )}
      {linksQuery.isError && (
        <LinkButton label={t("common.retry")} onPress={() => void linksQuery.refetch()} />
      )}
    </ConfirmationSheet>
  )
}
