import { useState } from "react"
import FlaskConical from "lucide-react-native/icons/flask-conical"
import { useTranslation } from "react-i18next"

import { Column, EmptyState, FilterChipRow, Screen, SectionHeader, TabHeader } from "@/components"
import { OrderCard } from "@/components/order"
import { ConnectionBanner } from "@/containers/ConnectionBanner"
import { PagedList } from "@/containers/PagedList"
import { PROGRESS_STATUSES } from "@/domain/orderTimeline"
import { useAutoRefresh } from "@/hooks/useAutoRefresh"
import type { TabScreenProps } from "@/navigators/routes"
import type { OrderStatus } from "@/services/api"
import { orderApi } from "@/services/api/orderApi"

import { DraftBanners } from "./home/DraftBanners"
import { ServiceCards } from "./home/ServiceCards"

const FILTER_STATUSES: OrderStatus[] = [...PROGRESS_STATUSES, "cancelled"]

export function LabScreen({ navigation }: TabScreenProps<"Lab">) {
  const { t } = useTranslation()
  const [status, setStatus] = useState<OrderStatus>()
  const query = orderApi.useOrderPagesInfiniteQuery({ status })
  useAutoRefresh(query, { isPolling: true })

  const filters = [
    { value: undefined, label: t("lab.history.all") },
    ...FILTER_STATUSES.map((value) => ({ value, label: t(`order.statuses.${value}`) })),
  ]

  return (
    <Screen
      isTab
      header={<TabHeader title={t("common.tabs.lab")} />}
      banner={<ConnectionBanner query={query} />}
    >
      <PagedList
        query={query}
        variant="cards"
        header={
          <Column gap="md">
            <ServiceCards />
            <DraftBanners />
            <SectionHeader title={t("lab.history.title")} />
            <FilterChipRow
              label={t("lab.history.filter")}
              options={filters}
              value={status}
              onChange={setStatus}
            />
          </Column>
        }
        renderItem={(order) => (
          <OrderCard
            order={order}
            onPress={() => navigation.navigate("OrderDetail", { orderId: order.id })}
          />
        )}
        empty={
          <EmptyState
            icon={FlaskConical}
            title={t("lab.history.emptyTitle")}
            message={t("lab.history.emptyMessage")}
          />
        }
        isFiltered={status !== undefined}
        noResults={
          <EmptyState
            title={t("lab.history.noResults")}
            action={{ label: t("lab.history.showAll"), onPress: () => setStatus(undefined) }}
          />
        }
      />
    </Screen>
  )
}
