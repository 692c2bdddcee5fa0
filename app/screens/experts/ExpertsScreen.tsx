import GraduationCap from "lucide-react-native/icons/graduation-cap"
import PencilLine from "lucide-react-native/icons/pencil-line"
import { useTranslation } from "react-i18next"

import { Banner, EmptyState, Screen, SectionHeader, TabHeader } from "@/components"
import { ConsultationCard } from "@/components/consult"
import { ConnectionBanner } from "@/containers/ConnectionBanner"
import { PagedList } from "@/containers/PagedList"
import { useAutoRefresh } from "@/hooks/useAutoRefresh"
import type { TabScreenProps } from "@/navigators/routes"
import { consultApi } from "@/services/api/consultApi"
import { selectConsultForm } from "@/store/consultDraft"
import { useAppSelector } from "@/store/hooks"

import { TopicCards } from "./TopicCards"

export function ExpertsScreen({ navigation }: TabScreenProps<"Experts">) {
  const { t } = useTranslation()
  const draftTopic = useAppSelector((state) => selectConsultForm(state)?.values.topic)
  const query = consultApi.useConsultationPagesInfiniteQuery()
  useAutoRefresh(query, { isPolling: true })

  return (
    <Screen
      isTab
      header={<TabHeader title={t("common.tabs.experts")} />}
      banner={<ConnectionBanner query={query} />}
    >
      <PagedList
        query={query}
        variant="cards"
        header={
          <>
            <TopicCards onSelect={(topic) => navigation.navigate("ConsultForm", { topic })} />
            {draftTopic && (
              <Banner
                tone="accent"
                icon={PencilLine}
                title={t("experts.list.draft")}
                detail={`· ${t(`experts.topics.${draftTopic}`)}`}
                action={{
                  label: t("common.continue"),
                  onPress: () => navigation.navigate("ConsultForm", {}),
                }}
              />
            )}
            <SectionHeader title={t("experts.list.title")} />
          </>
        }
        renderItem={(consultation) => (
          <ConsultationCard
            consultation={consultation}
            onPress={() =>
              navigation.navigate("ConsultThread", { consultationId: consultation.id })
            }
          />
        )}
        empty={
          <EmptyState
            icon={GraduationCap}
            title={t("experts.list.emptyTitle")}
            message={t("experts.list.emptyMessage")}
          />
        }
      />
    </Screen>
  )
}
