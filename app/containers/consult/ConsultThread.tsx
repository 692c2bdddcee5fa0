import { type ReactNode, useState } from "react"
import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"

import { LinkButton, Screen, StackHeader } from "@/components"
import { useAutoRefresh } from "@/hooks/useAutoRefresh"
import { useIsOnline } from "@/hooks/useIsOnline"
import type { Consultation } from "@/services/api"
import { consultApi } from "@/services/api/consultApi"
import { formatShortDate } from "@/utils/formatDate"

import { ConnectionBanner } from "../ConnectionBanner"
import { QueryView } from "../QueryView"
import { CloseConsultationSheet } from "./CloseConsultationSheet"
import { ConsultMessageList } from "./ConsultMessageList"
import { ReplyBar } from "./ReplyBar"

interface ConsultThreadProps {
  consultationId: string
  /** Renders the cards above the messages. */
  renderSummary: (consultation: Consultation) => ReactNode
}

/** The screen of one consultation, for its owner and for staff. */
export function ConsultThread({ consultationId, renderSummary }: ConsultThreadProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isOnline = useIsOnline()
  const [isCloseSheetOpen, setIsCloseSheetOpen] = useState(false)
  const query = consultApi.useGetConsultationQuery({ id: consultationId })
  const consultation = query.currentData
  useAutoRefresh(query, { isPolling: true })

  const header = consultation ? (
    <StackHeader
      title={t(`experts.topics.${consultation.topic}`)}
      subtitle={t("experts.thread.subtitle", {
        mode: t(`experts.modes.${consultation.mode}`),
        date: formatShortDate(consultation.createdAt),
      })}
      onBack={navigation.goBack}
      trailing={
        consultation.status !== "closed" && (
          <LinkButton
            label={t("experts.closing.action")}
            isDisabled={!isOnline}
            onPress={() => setIsCloseSheetOpen(true)}
          />
        )
      }
    />
  ) : (
    <StackHeader title={t("experts.thread.title")} onBack={navigation.goBack} />
  )

  return (
    <Screen
      header={header}
      banner={<ConnectionBanner query={query} />}
      footer={consultation && <ReplyBar consultation={consultation} />}
    >
      <QueryView query={query}>
        {(loadedConsultation) => (
          <ConsultMessageList
            consultation={loadedConsultation}
            summary={renderSummary(loadedConsultation)}
            refetch={query.refetch}
          />
        )}
      </QueryView>
      <CloseConsultationSheet
        consultationId={consultationId}
        isOpen={isCloseSheetOpen}
        onClose={() => setIsCloseSheetOpen(false)}
      />
    </Screen>
  )
}
