import { useTranslation } from "react-i18next"

import type { Attachment } from "@/services/api"

import { CATEGORY_APPEARANCE } from "./fileCategories"
import { Chip } from "../buttons/Chip"

interface AttachmentChipProps {
  attachment: Attachment
  onPress?: () => void
  onRemove?: () => void
}

export function AttachmentChip({ attachment, onPress, onRemove }: AttachmentChipProps) {
  const { t } = useTranslation()
  const { name, category, isDeleted } = attachment
  const { icon, tone } = CATEGORY_APPEARANCE[category]

  return (
    <Chip
      shape="rounded"
      label={isDeleted ? t("drive.picker.deletedAttachment", { name }) : name}
      icon={icon}
      iconColor={tone}
      isDisabled={isDeleted}
      onPress={onPress}
      onRemove={onRemove}
    />
  )
}
