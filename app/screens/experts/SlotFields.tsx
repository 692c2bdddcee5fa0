import { addHours } from "date-fns/addHours"
import { startOfHour } from "date-fns/startOfHour"
import Plus from "lucide-react-native/icons/plus"
import { useTranslation } from "react-i18next"

import { Column, FieldError, FieldFrame } from "@/components"
import { DateField } from "@/containers/DateField"
import { MEETING_LEAD_HOURS } from "@/domain/consultSchemas"

const SLOT_NAMES = ["first", "second", "third"] as const

interface SlotFieldsProps {
  value: string[]
  onChange: (slots: string[]) => void
  error?: string
}

export function SlotFields({ value: slots, onChange, error }: SlotFieldsProps) {
  const { t } = useTranslation()
  const now = new Date()
  const errorIndex = Math.max(0, slots.length - 1)

  function setSlot(index: number, date: Date) {
    onChange([
      ...new Set([...slots.slice(0, index), date.toISOString(), ...slots.slice(index + 1)]),
    ])
  }

  return (
    <FieldFrame label={t("experts.form.slots")} labelDetail={t("experts.form.timeZone")}>
      {SLOT_NAMES.map((name, index) => {
        const slot = slots.at(index)
        return (
          <Column key={name}>
            <DateField
              mode="datetime"
              label={t("experts.form.slotLabel", { number: index + 1 })}
              placeholder={t(`experts.form.addSlot.${name}`)}
              icon={slot ? undefined : Plus}
              value={slot ? new Date(slot) : null}
              minimumDate={now}
              initialValue={startOfHour(addHours(now, MEETING_LEAD_HOURS + 2))}
              hasError={error !== undefined && index <= errorIndex}
              onChange={(date) => setSlot(index, date)}
              onClear={slot ? () => onChange(slots.filter((other) => other !== slot)) : undefined}
            />
            {index === errorIndex && <FieldError message={error} />}
          </Column>
        )
      })}
    </FieldFrame>
  )
}
