import { useState } from "react"
import { StyleSheet } from "react-native"
import DateTimePicker from "@react-native-community/datetimepicker"
import { useTranslation } from "react-i18next"

import { Button, Sheet } from "@/components"
import { useTheme } from "@/theme"

import type { DatePickerProps } from "./types"

export function IosDatePicker(props: DatePickerProps) {
  return (
    <Sheet isOpen={props.isOpen} onClose={props.onCancel} title={props.title}>
      <InlineCalendar {...props} />
    </Sheet>
  )
}

function InlineCalendar({ mode, initialValue, minimumDate, onConfirm }: DatePickerProps) {
  const { t, i18n } = useTranslation()
  const { isDark, colors } = useTheme()
  const [value, setValue] = useState(initialValue)

  return (
    <>
      <DateTimePicker
        display="inline"
        mode={mode}
        value={value}
        minimumDate={minimumDate}
        locale={i18n.language === "zh" ? "zh-CN" : "en-GB"}
        accentColor={colors.accent}
        themeVariant={isDark ? "dark" : "light"}
        onValueChange={(_event, date) => setValue(date)}
        style={styles.calendar}
      />
      <Button label={t("common.done")} onPress={() => onConfirm(value)} />
    </>
  )
}

const styles = StyleSheet.create({
  calendar: { alignSelf: "center" },
})
