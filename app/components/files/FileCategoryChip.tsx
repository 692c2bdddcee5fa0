import { useTranslation } from "react-i18next"

import type { FileCategory } from "@/services/api"

import { CATEGORY_APPEARANCE } from "./fileCategories"
import { Badge } from "../base/Badge"

interface FileCategoryChipProps {
  category: FileCategory
  isCompact?: boolean
}

export function FileCategoryChip({ category, isCompact }: FileCategoryChipProps) {
  const { t } = useTranslation()
  const { tone } = CATEGORY_APPEARANCE[category]

  return <Badge label={t(`drive.categories.${category}`)} tone={tone} isCompact={isCompact} />
}
