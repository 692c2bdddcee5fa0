import type { ReactNode } from "react"
import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"

import { Screen, StackHeader } from "@/components"
import { getOrderTitle, OrderDetails, OrderStatusBadge, OrderTimeline } from "@/components/order"
import { useAutoRefresh } from "@/hooks/useAutoRefresh"
import { usePullToRefresh } from "@/hooks/usePullToRefresh"
import { type Order, useGetOrderOptionsQuery } from "@/services/api"
import { orderApi } from "@/services/api/orderApi"

import { ConnectionBanner } from "./ConnectionBanner"
import { QueryView } from "./QueryView"

interface OrderViewProps {
  orderId: string
  isForStaff?: boolean
  renderFooter: (order: Order) => ReactNode
  /** Renders sheets, and any content above the timeline. */
  children: (order: Order) => ReactNode
}

/** The screen of one order, for its owner and for staff. */
export function OrderView({ orderId, isForStaff, renderFooter, children }: OrderViewProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const optionsQuery = useGetOrderOptionsQuery()
  const query = orderApi.useGetOrderQuery({ id: orderId })
  const order = query.currentData
  const refreshProps = usePullToRefresh(query.refetch)
  useAutoRefresh(query, { isPolling: true })

  const header = (
    <StackHeader
      title={order ? getOrderTitle(order) : t("lab.detail.title")}
      subtitle={order && `${order.orderNumber} · ${t(`order.services.${order.service}`)}`}
      trailing={order && <OrderStatusBadge status={order.status} />}
      onBack={navigation.goBack}
    />
  )

  return (
    <Screen
      isScrollable
      header={header}
      banner={<ConnectionBanner query={query} />}
      footer={order && renderFooter(order)}
      {...refreshProps}
    >
      <QueryView query={query}>
        {(loadedOrder) => (
          <>
            {children(loadedOrder)}
            <OrderTimeline timeline={loadedOrder.timeline} />
            <QueryView query={optionsQuery}>
              {(options) => (
                <OrderDetails
                  order={loadedOrder}
                  options={options}
                  isForStaff={isForStaff}
                  onOpenAttachment={(fileId) => navigation.navigate("FileDetail", { fileId })}
                />
              )}
            </QueryView>
          </>
        )}
      </QueryView>
    </Screen>
  )
}
