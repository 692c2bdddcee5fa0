import { useTranslation } from "react-i18next"

import { ActionSheet, useToast } from "@/components"
import { CATEGORY_APPEARANCE, FILE_CATEGORIES } from "@/components/files"
import {
  type DriveFile,
  type FileCategory,
  getErrorMessage,
  useUpdateFileMutation,
} from "@/services/api"

import type { EntrySheetProps } from "./sheetProps"

export function CategorySheet({ entry, isOpen, onClose }: EntrySheetProps<DriveFile>) {
  const { t } = useTranslation()
  const showToast = useToast()
  const [updateFile] = useUpdateFileMutation()

  async function changeCategory(category: FileCategory) {
    const { error } = await updateFile({ id: entry.id, fileUpdate: { category } })
    if (error) showToast(getErrorMessage(error), { tone: "danger" })
    else showToast(t("drive.actions.categoryChanged"))
  }

  const actions = FILE_CATEGORIES.map((category) => ({
    ...CATEGORY_APPEARANCE[category],
    label: t(`drive.categories.${category}`),
    isSelected: category === entry.category,
    onPress: () => changeCategory(category),
  }))

  return (
    <ActionSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t("drive.actions.changeCategory")}
      actions={actions}
    />
  )
}
