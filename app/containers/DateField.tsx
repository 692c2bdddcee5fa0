import { useState } from "react"
import { Keyboard } from "react-native"
import { max } from "date-fns/max"
import { startOfMinute } from "date-fns/startOfMinute"
import Calendar from "lucide-react-native/icons/calendar"
import CalendarClock from "lucide-react-native/icons/calendar-clock"

import { type IconComponent, PickerField } from "@/components"
import { type DatePickerProps, useDevice } from "@/services/device"
import { formatDate, formatDateTime } from "@/utils/formatDate"

interface DateFieldProps {
  /** The accessibility label and the picker's title. */
  label: string
  mode: DatePickerProps["mode"]
  value: Date | null
  onChange: (value: Date) => void
  placeholder: string
  minimumDate?: Date
  /** What the picker shows while `value` is null. The default is the current time. */
  initialValue?: Date
  icon?: IconComponent
  onClear?: () => void
  hasError?: boolean
}

export function DateField({
  mode,
  value,
  onChange,
  minimumDate,
  initialValue,
  icon,
  ...fieldProps
}: DateFieldProps) {
  const { DatePicker } = useDevice()
  const [isOpen, setIsOpen] = useState(false)
  const formatValue = mode === "date" ? formatDate : formatDateTime
  const pickerValue = value ?? initialValue ?? new Date()

  function openPicker() {
    Keyboard.dismiss()
    setIsOpen(true)
  }

  function confirmValue(pickedValue: Date) {
    setIsOpen(false)
    onChange(startOfMinute(pickedValue))
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        text={value ? formatValue(value) : undefined}
        icon={icon ?? (mode === "date" ? Calendar : CalendarClock)}
        onPress={openPicker}
      />
      <DatePicker
        isOpen={isOpen}
        mode={mode}
        title={fieldProps.label}
        initialValue={max([pickerValue, minimumDate ?? pickerValue])}
        minimumDate={minimumDate}
        onConfirm={confirmValue}
        onCancel={() => setIsOpen(false)}
      />
    </>
  )
}
