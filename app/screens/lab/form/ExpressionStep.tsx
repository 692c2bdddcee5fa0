import { useTranslation } from "react-i18next"

import { Column, FormTextField, Row, Select } from "@/components"
import { SpeciesText } from "@/components/order"
import { containsFields } from "@/domain/orderChanges"
import { findInducerRange, NONE_OPTION_ID } from "@/domain/orderOptions"
import { getDefaultConditions } from "@/domain/orderValues"
import type { UsualRange } from "@/services/api"

import { PresetCards } from "./PresetCards"
import { convertToSelectOption } from "./selectOptions"
import { StepFindings } from "./StepFindings"
import { StepTitle } from "./StepTitle"
import type { StepProps } from "./useOrderForm"

export function ExpressionStep({ form }: StepProps) {
  const { t } = useTranslation()
  const { values, options, control } = form
  const { host } = form.design
  const inducerRange = findInducerRange(options, values.host, values.inducer)
  const hasDefaults = containsFields(values, getDefaultConditions(options, values.host))

  function getNumberProps(unit = "", usualRange?: UsualRange) {
    const hint = usualRange && t("lab.expression.usualRange", { ...usualRange, unit })
    return { control, unit, hint, inputMode: "decimal" } as const
  }

  return (
    <>
      <Column gap="none">
        <StepTitle step="expression" />
        {host && (
          <SpeciesText variant="small" color="muted">
            {t(hasDefaults ? "lab.expression.prefilled" : "lab.expression.edited", {
              host: host.name,
            })}
          </SpeciesText>
        )}
      </Column>
      {host && <PresetCards form={form} host={host} />}
      <Row align="flex-start">
        <Column isFlexible>
          <FormTextField
            name="temperatureC"
            label={t("lab.expression.temperature")}
            error={form.getError("temperatureC", options.hardLimits.temperatureC)}
            {...getNumberProps("°C", host?.temperatureC)}
          />
        </Column>
        <Column isFlexible>
          <FormTextField
            name="hours"
            label={t("lab.expression.duration")}
            error={form.getError("hours", options.hardLimits.hours)}
            {...getNumberProps(t("lab.expression.hours"), host?.hours)}
          />
        </Column>
      </Row>
      <Select
        label={t("lab.expression.inducer")}
        options={options.inducers.map(convertToSelectOption)}
        {...form.bindField("inducer")}
      />
      {values.inducer !== NONE_OPTION_ID && (
        <FormTextField
          name="inducerConc"
          label={t("lab.expression.concentration")}
          error={form.getError("inducerConc")}
          {...getNumberProps(inducerRange?.unit, inducerRange)}
        />
      )}
      <StepFindings form={form} step="expression" showsOnlyWarnings />
    </>
  )
}
