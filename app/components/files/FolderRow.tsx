import type { ComponentProps } from "react"
import FolderIcon from "lucide-react-native/icons/folder"
import { useTranslation } from "react-i18next"

import type { Folder } from "@/services/api"

import { ListRow } from "../layout/ListRow"

type FolderRowProps = { folder: Folder } & Omit<ComponentProps<typeof ListRow>, "title">

export function FolderRow({ folder, ...rowProps }: FolderRowProps) {
  const { t } = useTranslation()
  const counts = [t("drive.fileCount", { count: folder.fileCount })]
  if (folder.folderCount > 0) counts.push(t("drive.folderCount", { count: folder.folderCount }))

  return (
    <ListRow
      title={folder.name}
      subtitle={counts.join(" · ")}
      icon={FolderIcon}
      tone="muted"
      {...rowProps}
    />
  )
}
