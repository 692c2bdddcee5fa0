import { useTranslation } from "react-i18next"

import { Card, Column, KeyValueRow, LinkButton, SectionHeader, Text } from "@/components"
import { ORDER_STEPS } from "@/domain/orderSteps"
import type { NewOrder, OrderOptions } from "@/services/api"

import { getSectionFields, type SectionField, type SectionStep } from "./sectionFields"
import { SpeciesText } from "./SpeciesText"

interface OrderSectionsProps {
  order: NewOrder
  options: OrderOptions
  attachmentNames?: string[]
  onEdit?: (step: SectionStep) => void
}

/** One card for each step of the order form, with the values that it sets. */
export function OrderSections({ order, options, attachmentNames, onEdit }: OrderSectionsProps) {
  const { t } = useTranslation()
  const fieldsByStep = getSectionFields(order, options)
  fieldsByStep.delivery.push(["attachments", attachmentNames?.join("\n")])

  return ORDER_STEPS[order.service]
    .filter((step) => step !== "review")
    .map((step) => {
      const section = t(`order.sections.${step}`)
      const editButton = onEdit && (
        <LinkButton
          label={t("common.edit")}
          accessibilityLabel={t("order.editSection", { section })}
          onPress={() => onEdit(step)}
        />
      )
      return (
        <Card key={step}>
          <SectionHeader title={section} trailing={editButton} />
          {fieldsByStep[step].map((field) => (
            <FieldRow key={field[0]} field={field} />
          ))}
        </Card>
      )
    })
}

function FieldRow({ field: [name, value] }: { field: SectionField }) {
  const { t } = useTranslation()
  const label = t(`order.fields.${name}`)
  if (!value) return null

  if (name === "address" || name === "notes") {
    return (
      <Column gap="none">
        <Text variant="small" color="muted">
          {label}
        </Text>
        <Text variant="small" selectable>
          {value}
        </Text>
      </Column>
    )
  }
  if (name !== "host") return <KeyValueRow label={label} value={value} />
  return (
    <KeyValueRow
      label={label}
      value={
        <SpeciesText variant="small" weight="semiBold">
          {value}
        </SpeciesText>
      }
    />
  )
}
