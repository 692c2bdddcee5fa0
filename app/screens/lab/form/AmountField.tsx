import { useTranslation } from "react-i18next"

import { Chip, FieldFrame, FormTextField, Row, SegmentedControl } from "@/components"
import { removeUnit } from "@/domain/orderValues"

import type { StepProps } from "./useOrderForm"

export function AmountField({ form }: StepProps) {
  const { t } = useTranslation()
  const { values, options } = form
  const { amounts, amountRangeMg } = options.services[values.service]
  const label = t(`lab.delivery.amounts.${values.service}`)

  if (!amountRangeMg) {
    return (
      <FieldFrame label={label} error={form.getError("amount")}>
        <SegmentedControl
          label={label}
          options={amounts.map((value) => ({ value, label: value }))}
          {...form.bindField("amount")}
        />
      </FieldFrame>
    )
  }
  return (
    <>
      <FormTextField
        control={form.control}
        name="amount"
        label={label}
        labelDetail={`${amountRangeMg.min}–${amountRangeMg.max} mg`}
        unit="mg"
        inputMode="decimal"
        error={form.getError("amount", amountRangeMg)}
      />
      <Row isWrapping>
        {amounts.map((quantity) => {
          const amount = removeUnit(quantity, "mg")
          return (
            <Chip
              key={quantity}
              label={quantity}
              isSelected={values.amount === amount}
              onPress={() => form.applyChanges({ amount })}
            />
          )
        })}
      </Row>
    </>
  )
}
