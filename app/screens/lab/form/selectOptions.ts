import type { SelectOption } from "@/components"
import { getLanguage } from "@/i18n"
import type { LabeledOption } from "@/services/api"

export function convertToSelectOption({ id, label }: LabeledOption): SelectOption {
  return { value: id, label: label[getLanguage()] }
}
