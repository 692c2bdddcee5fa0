import { useTranslation } from "react-i18next"

import { TabHeader } from "@/components"

import { NewFolderButton } from "./actions/NewFolderButton"
import { FolderView } from "./FolderView"

export function DriveScreen() {
  const { t } = useTranslation()

  return (
    <FolderView header={<TabHeader title={t("drive.title")} trailing={<NewFolderButton />} />} />
  )
}
