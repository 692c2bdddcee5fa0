import { MeetingCard } from "@/components/consult"
import { ConsultThread } from "@/containers/consult/ConsultThread"
import type { ScreenProps } from "@/navigators/routes"

export function ConsultThreadScreen({ route }: ScreenProps<"ConsultThread">) {
  return (
    <ConsultThread
      consultationId={route.params.consultationId}
      renderSummary={(consultation) => <MeetingCard consultation={consultation} />}
    />
  )
}
