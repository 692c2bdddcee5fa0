import { useState } from "react"
import { useTranslation } from "react-i18next"

import { FieldFrame, FormTextField, SegmentedControl, Select } from "@/components"
import { ConstructCard } from "@/components/order"

import { convertToSelectOption } from "./selectOptions"
import { StepFindings } from "./StepFindings"
import { StepTitle } from "./StepTitle"
import type { StepProps } from "./useOrderForm"

/** Choosing this option empties the buffer, for the researcher to type. */
const TYPED_BUFFER = ""

export function PurificationStep({ form }: StepProps) {
  const { t } = useTranslation()
  const { values, options } = form
  const [isBufferTyped, setIsBufferTyped] = useState(!options.buffers.includes(values.buffer))

  const methodOptions = options.purificationMethods.map((method) => ({
    ...convertToSelectOption(method),
    description: method.requiredTag
      ? t("lab.purification.needsTag", { tag: method.requiredTag })
      : t("lab.purification.needsNoTag"),
  }))
  const bufferOptions = [
    ...options.buffers.map((value) => ({ value, label: value })),
    { value: TYPED_BUFFER, label: t("lab.purification.otherBuffer") },
  ]

  function selectBuffer(buffer: string) {
    if (buffer === TYPED_BUFFER && isBufferTyped) return
    setIsBufferTyped(buffer === TYPED_BUFFER)
    form.applyChanges({ buffer })
  }

  return (
    <>
      <StepTitle step="purification" />
      <Select
        label={t("order.fields.method")}
        options={methodOptions}
        {...form.bindField("method")}
      />
      <FieldFrame label={t("order.fields.tag")} error={form.getError("tag")}>
        <SegmentedControl
          label={t("order.fields.tag")}
          options={options.purificationTags.map(convertToSelectOption)}
          {...form.bindField("tag")}
        />
      </FieldFrame>
      <StepFindings form={form} step="purification" />
      <Select
        label={t("lab.purification.buffer")}
        options={bufferOptions}
        value={isBufferTyped ? TYPED_BUFFER : values.buffer}
        onChange={selectBuffer}
      />
      {isBufferTyped && (
        <FormTextField
          control={form.control}
          name="buffer"
          label={t("lab.purification.bufferComposition")}
          placeholder={t("lab.purification.bufferPlaceholder")}
          autoCapitalize="none"
          autoCorrect={false}
          error={form.getError("buffer")}
        />
      )}
      <FieldFrame label={t("lab.purification.purity")}>
        <SegmentedControl
          label={t("lab.purification.purity")}
          options={options.purityTargetsPct.map((value) => ({ value, label: `${value}%` }))}
          {...form.bindField("purityTargetPct")}
        />
      </FieldFrame>
      {!!values.fivePrimeSite && <ConstructCard design={form.design} />}
    </>
  )
}
