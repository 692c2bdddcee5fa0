import { useTranslation } from "react-i18next"

import { TextPromptSheet } from "@/components"
import { useSheetSubmit } from "@/hooks/useSheetSubmit"
import { type DriveFile, useUpdateFileMutation } from "@/services/api"
import { countCharacters } from "@/utils/countCharacters"

import type { EntrySheetProps } from "./sheetProps"

const MAX_TAG_COUNT = 20
const MAX_TAG_LENGTH = 40
const TAG_SEPARATOR_PATTERN = /[,;，；、]/

export function TagsSheet({ entry, isOpen, onClose }: EntrySheetProps<DriveFile>) {
  const { t } = useTranslation()
  const [updateFile] = useUpdateFileMutation()
  const { error, setError, closeSheet, submitSheet } = useSheetSubmit(onClose)

  function saveTags(text: string) {
    const tags = text.split(TAG_SEPARATOR_PATTERN).flatMap((tag) => tag.trim() || [])
    if (tags.length > MAX_TAG_COUNT) {
      return setError(t("drive.tags.tooMany", { count: MAX_TAG_COUNT }))
    }
    if (tags.some((tag) => countCharacters(tag) > MAX_TAG_LENGTH)) {
      return setError(t("drive.tags.tooLong", { count: MAX_TAG_LENGTH }))
    }
    return submitSheet(async () => {
      await updateFile({ id: entry.id, fileUpdate: { tags } }).unwrap()
      return t("drive.tags.saved")
    })
  }

  return (
    <TextPromptSheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={t("drive.actions.editTags")}
      label={t("drive.detail.tags")}
      hint={t("drive.tags.hint")}
      initialValue={entry.tags.join(", ")}
      isEmptyAllowed
      submitLabel={t("common.save")}
      error={error}
      onSubmit={saveTags}
    />
  )
}
