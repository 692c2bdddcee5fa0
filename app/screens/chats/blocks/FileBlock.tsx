import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"

import { ListRow } from "@/components"
import { FileCategoryIcon } from "@/components/files"
import type { Attachment } from "@/services/api"
import { formatBytes } from "@/utils/formatNumber"

export function FileBlock({
  file: { id, name, category, sizeBytes, isDeleted },
}: {
  file: Attachment
}) {
  const { t } = useTranslation()
  const navigation = useNavigation()

  return (
    <ListRow
      title={isDeleted ? t("drive.picker.deletedAttachment", { name }) : name}
      subtitle={`${t(`drive.categories.${category}`)} · ${formatBytes(sizeBytes)}`}
      leading={<FileCategoryIcon category={category} />}
      isDisabled={isDeleted}
      onPress={isDeleted ? undefined : () => navigation.navigate("FileDetail", { fileId: id })}
    />
  )
}
