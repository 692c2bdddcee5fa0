import { StyleSheet } from "react-native"
import { startOfToday } from "date-fns/startOfToday"
import { useTranslation } from "react-i18next"

import { FieldError, FieldFrame, FormTextField, Select } from "@/components"
import { AttachmentsField } from "@/containers/AttachmentsField"
import { DateField } from "@/containers/DateField"
import { OTHER_OPTION_ID } from "@/domain/orderOptions"
import { MAX_TEXT_LENGTHS } from "@/domain/orderSchema"
import { formatCalendarDate } from "@/domain/orderValues"
import { parseDate } from "@/utils/formatDate"

import { AmountField } from "./AmountField"
import { convertToSelectOption } from "./selectOptions"
import { StepFindings } from "./StepFindings"
import { StepTitle } from "./StepTitle"
import type { StepProps } from "./useOrderForm"

export function DeliveryStep({ form }: StepProps) {
  const { t } = useTranslation()
  const { values, control } = form
  const { formats, usualDays } = form.options.services[values.service]
  const requiresNotes = [values.host, values.vector].includes(OTHER_OPTION_ID)
  const deadlineLabel = t("order.fields.deadline")
  const deadlineError = form.getError("deadline")

  return (
    <>
      <StepTitle step="delivery" />
      <AmountField form={form} />
      <Select
        label={t("order.fields.format")}
        options={formats.map(convertToSelectOption)}
        {...form.bindField("format")}
      />
      <FieldFrame
        label={deadlineLabel}
        error={deadlineError}
        hint={t("lab.delivery.usualTime", { dayCount: usualDays })}
      >
        <DateField
          mode="date"
          label={deadlineLabel}
          placeholder={deadlineLabel}
          value={parseDate(values.deadline)}
          minimumDate={startOfToday()}
          hasError={Boolean(deadlineError)}
          onChange={(date) => form.applyChanges({ deadline: formatCalendarDate(date) })}
        />
      </FieldFrame>
      <StepFindings form={form} step="delivery" showsOnlyWarnings />
      <FormTextField
        control={control}
        name="address"
        label={t("lab.delivery.address")}
        placeholder={t("lab.delivery.addressPlaceholder")}
        multiline
        autoComplete="street-address"
        error={form.getError("address")}
        style={styles.textArea}
      />
      <FormTextField
        control={control}
        name="notes"
        label={t(requiresNotes ? "order.fields.notes" : "lab.delivery.notes")}
        placeholder={t(
          requiresNotes ? "lab.delivery.otherPlaceholder" : "lab.delivery.notesPlaceholder",
        )}
        multiline
        maxCount={MAX_TEXT_LENGTHS.notes}
        error={form.getError("notes")}
        style={styles.textArea}
      />
      <AttachmentsField label={t("order.fields.attachments")} {...form.bindField("attachments")} />
      <FieldError message={form.getError("attachments")} />
    </>
  )
}

const styles = StyleSheet.create({
  textArea: { minHeight: 72 },
})
