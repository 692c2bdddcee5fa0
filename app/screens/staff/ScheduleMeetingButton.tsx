import { useState } from "react"
import { zodResolver } from "@hookform/resolvers/zod"
import CalendarClock from "lucide-react-native/icons/calendar-clock"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { Button, FieldError, FormTextField, Sheet } from "@/components"
import { meetingSchema } from "@/domain/consultSchemas"
import { useIsOnline } from "@/hooks/useIsOnline"
import { useSheetSubmit } from "@/hooks/useSheetSubmit"
import type { Consultation, MeetingSchedule } from "@/services/api"
import { consultApi } from "@/services/api/consultApi"

import { MeetingTimeField } from "./MeetingTimeField"

export function ScheduleMeetingButton({ consultation }: { consultation: Consultation }) {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const [scheduleMeeting] = consultApi.useScheduleMeetingMutation()
  const { error, closeSheet, submitSheet } = useSheetSubmit(() => setIsSheetOpen(false))
  const { control, handleSubmit } = useForm({
    values: {
      meetingAt: consultation.meetingAt ?? "",
      meetingLink: consultation.meetingLink ?? "",
    },
    resolver: zodResolver(meetingSchema),
  })
  const title = t(consultation.meetingAt ? "staff.meeting.reschedule" : "staff.meeting.schedule")

  const submitSchedule = (meetingSchedule: MeetingSchedule) =>
    submitSheet(async () => {
      await scheduleMeeting({ id: consultation.id, meetingSchedule }).unwrap()
      return t("staff.meeting.scheduled")
    })

  return (
    <>
      {consultation.status !== "closed" && (
        <Button
          variant="secondary"
          icon={CalendarClock}
          label={title}
          isDisabled={!isOnline}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <Sheet isOpen={isSheetOpen} onClose={closeSheet} title={title}>
        <MeetingTimeField control={control} preferredSlots={consultation.preferredSlots} />
        <FormTextField
          control={control}
          name="meetingLink"
          label={t("staff.meeting.link")}
          placeholder="https://"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <FieldError message={error} />
        <Button label={t("staff.meeting.confirm")} onPress={() => handleSubmit(submitSchedule)()} />
      </Sheet>
    </>
  )
}
