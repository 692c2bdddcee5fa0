import { DateTimePickerAndroid } from "@react-native-community/datetimepicker"
import { render } from "@testing-library/react-native"

import { AndroidDatePicker } from "./AndroidDatePicker"
import type { DatePickerProps } from "./types"

jest.mock("@react-native-community/datetimepicker", () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}))

const pickedDate = new Date(2027, 0, 12, 9, 0)
const pickedDateTime = new Date(2027, 0, 12, 14, 30)
const changeEvent = { nativeEvent: { timestamp: 0, utcOffset: 0 } }
const getOpenDialog = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0]

function pickDate(mode: DatePickerProps["mode"]) {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() }
  render(<AndroidDatePicker isOpen mode={mode} title="" initialValue={new Date()} {...handlers} />)
  getOpenDialog()?.onValueChange?.(changeEvent, pickedDate)
  return handlers
}

it("confirms a date after one dialog", () => {
  expect(pickDate("date").onConfirm.mock.calls).toEqual([[pickedDate]])
})

it("confirms a date and time after a time dialog for the picked date", () => {
  const { onConfirm } = pickDate("datetime")
  expect(getOpenDialog()).toMatchObject({ mode: "time", value: pickedDate })

  getOpenDialog()?.onValueChange?.(changeEvent, pickedDateTime)

  expect(onConfirm.mock.calls).toEqual([[pickedDateTime]])
})

it("cancels when the time dialog is dismissed", () => {
  const { onConfirm, onCancel } = pickDate("datetime")

  getOpenDialog()?.onDismiss?.()

  expect(onCancel).toHaveBeenCalled()
  expect(onConfirm).not.toHaveBeenCalled()
})
