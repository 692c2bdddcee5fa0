import { StackActions, useNavigation } from "@react-navigation/native"
import Ellipsis from "lucide-react-native/icons/ellipsis"
import { useTranslation } from "react-i18next"

import { IconButton, type RowPosition } from "@/components"
import { FileRow, FolderRow } from "@/components/files"
import { type DriveEntry, isFolder } from "@/hooks/useDriveEntries"

interface EntryRowProps {
  entry: DriveEntry
  position: RowPosition
  onOpenMenu: () => void
}

export function EntryRow({ entry, position, onOpenMenu }: EntryRowProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { id, name } = entry
  const rowProps = {
    position,
    onLongPress: onOpenMenu,
    action: (
      <IconButton
        icon={Ellipsis}
        color="muted"
        label={t("drive.actions.more", { name })}
        onPress={onOpenMenu}
      />
    ),
  }

  return isFolder(entry) ? (
    <FolderRow
      folder={entry}
      onPress={() => navigation.dispatch(StackActions.push("Folder", { folderId: id, name }))}
      {...rowProps}
    />
  ) : (
    <FileRow
      file={entry}
      onPress={() => navigation.navigate("FileDetail", { fileId: id })}
      {...rowProps}
    />
  )
}
