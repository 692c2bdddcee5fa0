import { useRef } from "react"
import { useTranslation } from "react-i18next"

import { Button, Sheet } from "@/components"
import type { DatePickerProps } from "@/services/device"
import { useTheme } from "@/theme"
import { formatDatePattern, parseDate } from "@/utils/formatDate"

const inputFormats = {
  date: { type: "date", pattern: "yyyy-MM-dd" },
  datetime: { type: "datetime-local", pattern: "yyyy-MM-dd'T'HH:mm" },
}

export function PreviewDatePicker(props: DatePickerProps) {
  const { isOpen, mode, title, initialValue, minimumDate, onConfirm, onCancel } = props
  const { t } = useTranslation()
  const { colors, fonts, radii, sizes } = useTheme()
  const inputRef = useRef<HTMLInputElement>(null)
  const { type, pattern } = inputFormats[mode]

  function confirmValue() {
    if (inputRef.current?.reportValidity()) onConfirm(parseDate(inputRef.current.value))
  }

  return (
    <Sheet isOpen={isOpen} onClose={onCancel} title={title}>
      <input
        ref={inputRef}
        required
        type={type}
        aria-label={title}
        defaultValue={formatDatePattern(initialValue, pattern)}
        min={minimumDate && formatDatePattern(minimumDate, pattern)}
        style={{
          height: sizes.control,
          padding: `0 ${sizes.cardPadding}px`,
          border: `1px solid ${colors.border}`,
          borderRadius: radii.md,
          background: colors.surface,
          color: colors.text,
          font: `15px ${fonts.regular}`,
        }}
      />
      <Button label={t("common.done")} onPress={confirmValue} />
    </Sheet>
  )
}
