import { useCallback, useEffect, useMemo } from "react"
import { zodResolver } from "@hookform/resolvers/zod"
import { useForm, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { addDependentChanges } from "@/domain/orderChanges"
import { buildOrderDesign } from "@/domain/orderDesign"
import { createOrderSchema, type FieldErrorCode, type OrderField } from "@/domain/orderSchema"
import type { OrderValues } from "@/domain/orderValues"
import type { NumberRange, OrderOptions } from "@/services/api"

export type ApplyChanges = (changes: Partial<OrderValues>) => void
export type OrderFormState = ReturnType<typeof useOrderForm>

export interface StepProps {
  form: OrderFormState
}

export function useOrderForm(defaultValues: OrderValues, options: OrderOptions) {
  const { t } = useTranslation()
  const resolver = useMemo(
    () => zodResolver(createOrderSchema(options, () => new Date())),
    [options],
  )
  const { control, formState, getFieldState, getValues, setValues, trigger, handleSubmit } =
    useForm<OrderValues>({ defaultValues, resolver, mode: "onBlur" })
  const { errors } = formState
  const values = useWatch({
    control,
    compute: (currentValues: OrderValues) => ({ ...currentValues }),
  })
  const design = useMemo(() => buildOrderDesign(values, options, new Date()), [values, options])

  // Rules span fields, so a change to any field can resolve an error that is shown on another.
  useEffect(() => {
    const fields = Object.keys(values) as OrderField[]
    const invalidFields = fields.filter((name) => getFieldState(name).invalid)
    if (invalidFields.length > 0) void trigger(invalidFields)
  }, [values, getFieldState, trigger])

  const applyChanges = useCallback<ApplyChanges>(
    (changes) => setValues(addDependentChanges(getValues(), changes, options)),
    [getValues, setValues, options],
  )

  function getError(name: OrderField, limits?: NumberRange) {
    const code = errors[name]?.message as FieldErrorCode | undefined
    return code && t(`lab.errors.${code}`, { ...limits })
  }

  /** Returns the props that connect a select, switch or segmented control to the field `name`. */
  function bindField<Name extends OrderField>(name: Name) {
    return {
      value: values[name],
      error: getError(name),
      onChange: (value: OrderValues[Name]) => applyChanges({ [name]: value }),
    }
  }

  return {
    values,
    options,
    design,
    control,
    getValues,
    trigger,
    handleSubmit,
    applyChanges,
    getError,
    bindField,
  }
}
