import { useTranslation } from "react-i18next"

import type { FileCategory } from "@/services/api"

import { FILE_CATEGORIES } from "./fileCategories"
import { FilterChipRow } from "../buttons/FilterChipRow"

interface CategoryFilterProps {
  /** `undefined` stands for all categories. */
  value: FileCategory | undefined
  onChange: (category: FileCategory | undefined) => void
}

export function CategoryFilter({ value, onChange }: CategoryFilterProps) {
  const { t } = useTranslation()
  const options = [undefined, ...FILE_CATEGORIES].map((category) => ({
    value: category,
    label: category ? t(`drive.categories.${category}`) : t("drive.all"),
  }))

  return (
    <FilterChipRow
      label={t("drive.detail.category")}
      options={options}
      value={value}
      onChange={onChange}
    />
  )
}
