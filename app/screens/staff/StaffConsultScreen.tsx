import { MeetingCard } from "@/components/consult"
import { ConsultThread } from "@/containers/consult/ConsultThread"
import type { ScreenProps } from "@/navigators/routes"

import { RequesterRow } from "./RequesterRow"
import { ScheduleMeetingButton } from "./ScheduleMeetingButton"

export function StaffConsultScreen({ route }: ScreenProps<"StaffConsult">) {
  return (
    <ConsultThread
      consultationId={route.params.consultationId}
      renderSummary={(consultation) => (
        <>
          <RequesterRow requester={consultation.requester} />
          <MeetingCard consultation={consultation} />
          <ScheduleMeetingButton consultation={consultation} />
        </>
      )}
    />
  )
}
