import FolderInput from "lucide-react-native/icons/folder-input"
import Pencil from "lucide-react-native/icons/pencil"
import Shapes from "lucide-react-native/icons/shapes"
import Share from "lucide-react-native/icons/share"
import Tag from "lucide-react-native/icons/tag"
import Trash from "lucide-react-native/icons/trash"
import { useTranslation } from "react-i18next"

import { ActionSheet, type SheetAction } from "@/components"
import { isFolder } from "@/hooks/useDriveEntries"
import { useIsOnline } from "@/hooks/useIsOnline"

import type { EntrySheetName, EntrySheetProps } from "./sheetProps"
import { useShareFile } from "./useShareFile"

interface MenuSheetProps extends EntrySheetProps {
  onSelect: (sheet: EntrySheetName) => void
}

export function MenuSheet({ entry, isOpen, onClose, onSelect }: MenuSheetProps) {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  const shareFile = useShareFile()

  const actions: SheetAction[] = [
    { label: t("common.rename"), icon: Pencil, onPress: () => onSelect("rename") },
    { label: t("drive.actions.move"), icon: FolderInput, onPress: () => onSelect("move") },
  ]
  if (!isFolder(entry)) {
    actions.push(
      {
        label: t("drive.actions.changeCategory"),
        icon: Shapes,
        onPress: () => onSelect("category"),
      },
      { label: t("drive.actions.editTags"), icon: Tag, onPress: () => onSelect("tags") },
      { label: t("drive.actions.share"), icon: Share, onPress: () => shareFile(entry) },
    )
  }
  actions.push({
    label: t("common.delete"),
    icon: Trash,
    tone: "danger",
    onPress: () => onSelect("delete"),
  })

  return (
    <ActionSheet
      isOpen={isOpen}
      onClose={onClose}
      title={entry.name}
      actions={actions.map((action) => ({ ...action, isDisabled: !isOnline }))}
    />
  )
}
