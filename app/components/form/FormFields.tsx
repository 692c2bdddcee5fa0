import { type Control, type FieldPath, type FieldValues, useController } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { Select, type SelectProps } from "./Select"
import { TextField, type TextFieldProps } from "./TextField"
import { SegmentedControl, type SegmentedControlProps } from "../buttons/SegmentedControl"

interface Binding<Values extends FieldValues, Output, Name = FieldPath<Values>> {
  control: Control<Values, unknown, Output>
  name: Name
}

type Unbound<Props> = Omit<Props, "value" | "onChange">

/** Binds one form field. An error message that is a translation key is translated. */
export function useBoundField<Values extends FieldValues, Output, Name extends FieldPath<Values>>(
  binding: Binding<Values, Output, Name>,
) {
  const { t, i18n } = useTranslation()
  const { field, fieldState } = useController(binding)
  const message = fieldState.error?.message
  const error = message && i18n.exists(message) ? t(message, { defaultValue: message }) : message

  return {
    value: field.value,
    onChange: field.onChange,
    onBlur: field.onBlur,
    registerInput: field.ref,
    error,
  }
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output> & Unbound<TextFieldProps>) {
  const { value, onChange, onBlur, registerInput, error } = useBoundField({ control, name })

  return (
    <TextField
      ref={registerInput}
      value={value ?? ""}
      onChangeText={onChange}
      onBlur={onBlur}
      {...props}
      error={props.error ?? error}
    />
  )
}

export function FormSelect<Values extends FieldValues, Output, Value extends string>({
  control,
  name,
  ...props
}: Binding<Values, Output> & Unbound<SelectProps<Value>>) {
  const { value, onChange, error } = useBoundField({ control, name })

  return <Select value={value} onChange={onChange} {...props} error={props.error ?? error} />
}

export function FormSegmentedControl<Values extends FieldValues, Output, Value>({
  control,
  name,
  ...props
}: Binding<Values, Output> & Unbound<SegmentedControlProps<Value>>) {
  const { value, onChange } = useBoundField({ control, name })

  return <SegmentedControl value={value} onChange={onChange} {...props} />
}
