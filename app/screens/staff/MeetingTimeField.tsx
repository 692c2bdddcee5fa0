import { isEqual } from "date-fns/isEqual"
import { isFuture } from "date-fns/isFuture"
import type { Control } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { Chip, FieldFrame, Row, useBoundField } from "@/components"
import { DateField } from "@/containers/DateField"
import type { MeetingSchedule } from "@/services/api"
import { formatDateTime } from "@/utils/formatDate"

interface MeetingTimeFieldProps {
  control: Control<MeetingSchedule>
  preferredSlots: string[]
}

export function MeetingTimeField({ control, preferredSlots }: MeetingTimeFieldProps) {
  const { t } = useTranslation()
  const { value, onChange, error } = useBoundField({ control, name: "meetingAt" })
  const futureSlots = preferredSlots.filter(isFuture)

  return (
    <>
      {futureSlots.length > 0 && (
        <FieldFrame label={t("experts.form.slots")}>
          <Row isWrapping>
            {futureSlots.map((slot) => (
              <Chip
                key={slot}
                label={formatDateTime(slot)}
                isSelected={isEqual(slot, value)}
                onPress={() => onChange(slot)}
              />
            ))}
          </Row>
        </FieldFrame>
      )}
      <FieldFrame
        label={t("staff.meeting.time")}
        labelDetail={t("experts.form.timeZone")}
        error={error}
      >
        <DateField
          mode="datetime"
          label={t("staff.meeting.time")}
          placeholder={t("staff.meeting.timePlaceholder")}
          value={value ? new Date(value) : null}
          minimumDate={new Date()}
          hasError={error !== undefined}
          onChange={(date) => onChange(date.toISOString())}
        />
      </FieldFrame>
    </>
  )
}
