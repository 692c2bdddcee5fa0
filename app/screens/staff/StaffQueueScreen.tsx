import { useState } from "react"
import CircleCheck from "lucide-react-native/icons/circle-check"
import { useTranslation } from "react-i18next"

import { EmptyState, Screen, SearchField, SegmentedControl, TabHeader } from "@/components"
import { ConsultationCard } from "@/components/consult"
import { OrderCard } from "@/components/order"
import { ConnectionBanner } from "@/containers/ConnectionBanner"
import { PagedList } from "@/containers/PagedList"
import { useAutoRefresh } from "@/hooks/useAutoRefresh"
import { useSearchQuery } from "@/hooks/useSearchQuery"
import type { ScreenProps } from "@/navigators/routes"
import {
  type OrderStatus,
  type RequestKind,
  type StaffQueueItem,
  useStaffQueuePagesInfiniteQuery,
} from "@/services/api"
import { formatNumber } from "@/utils/formatNumber"

import { AccountActions } from "./AccountActions"
import { OpenStatusFilter } from "./OpenStatusFilter"

export function StaffQueueScreen({ navigation }: ScreenProps<"StaffQueue">) {
  const { t } = useTranslation()
  const [kind, setKind] = useState<RequestKind>("order")
  const [orderStatus, setOrderStatus] = useState<OrderStatus>()
  const search = useSearchQuery()
  const status = kind === "order" ? orderStatus : undefined
  const query = useStaffQueuePagesInfiniteQuery({ kind, status, query: search.query })
  const counts = query.data?.pages[0]
  useAutoRefresh(query, { isPolling: true })

  // A status filter would hide a match that the segment counts.
  function changeSearchText(text: string) {
    setOrderStatus(undefined)
    search.setSearchText(text)
  }

  function buildSegment(value: RequestKind, count?: number) {
    const name = t(`staff.kinds.${value}`)
    return { value, label: count === undefined ? name : `${name} · ${formatNumber(count)}` }
  }

  function renderItem({ id, order, consultation, requester }: StaffQueueItem) {
    return (
      <>
        {order && (
          <OrderCard
            order={order}
            showsDeadline
            onPress={() => navigation.navigate("StaffOrder", { orderId: id })}
          />
        )}
        {consultation && (
          <ConsultationCard
            consultation={consultation}
            requesterName={requester?.displayName || requester?.email}
            onPress={() => navigation.navigate("StaffConsult", { consultationId: id })}
          />
        )}
      </>
    )
  }

  return (
    <Screen
      header={<TabHeader title={t("staff.title")} trailing={<AccountActions />} />}
      banner={<ConnectionBanner query={query} />}
    >
      <SearchField
        value={search.searchText}
        onChangeText={changeSearchText}
        placeholder={t("staff.search")}
      />
      <SegmentedControl
        label={t("staff.title")}
        options={[
          buildSegment("order", counts?.orderCount),
          buildSegment("consultation", counts?.consultationCount),
        ]}
        value={kind}
        onChange={setKind}
      />
      <PagedList
        key={kind}
        query={query}
        variant="cards"
        header={kind === "order" && <OpenStatusFilter value={status} onChange={setOrderStatus} />}
        isFiltered={Boolean(search.query ?? status)}
        renderItem={renderItem}
        empty={
          <EmptyState
            icon={CircleCheck}
            title={t(`staff.emptyTitles.${kind}`)}
            message={t("staff.emptyMessage")}
          />
        }
      />
    </Screen>
  )
}
