import { useEffect, useEffectEvent } from "react"
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker"

import type { DatePickerProps } from "./types"

/** Android has no combined picker, so `datetime` opens the date dialog and then the time dialog. */
export function AndroidDatePicker(props: DatePickerProps) {
  const { isOpen, mode, initialValue, minimumDate, onConfirm, onCancel } = props

  function openTimeDialog(date: Date) {
    DateTimePickerAndroid.open({
      mode: "time",
      value: date,
      is24Hour: true,
      onValueChange: (_event, dateTime) => onConfirm(dateTime),
      onDismiss: onCancel,
    })
  }

  const openDateDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: "date",
      value: initialValue,
      minimumDate,
      onValueChange: (_event, date) => (mode === "date" ? onConfirm(date) : openTimeDialog(date)),
      onDismiss: onCancel,
    })
  })

  useEffect(() => {
    if (isOpen) openDateDialog()
  }, [isOpen])

  return null
}
