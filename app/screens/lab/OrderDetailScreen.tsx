import { useState } from "react"
import { useTranslation } from "react-i18next"

import { Button, Column, Row, Screen, StackHeader } from "@/components"
import { getOrderTitle, OrderDetails, OrderStatusBadge, OrderTimeline } from "@/components/order"
import { ConnectionBanner } from "@/containers/ConnectionBanner"
import { QueryView } from "@/containers/QueryView"
import { useAutoRefresh } from "@/hooks/useAutoRefresh"
import { useIsOnline } from "@/hooks/useIsOnline"
import { usePullToRefresh } from "@/hooks/usePullToRefresh"
import type { ScreenProps } from "@/navigators/routes"
import { useGetOrderOptionsQuery } from "@/services/api"
import { orderApi } from "@/services/api/orderApi"

import { CancelOrderSheet } from "./CancelOrderSheet"

export function OrderDetailScreen({ route, navigation }: ScreenProps<"OrderDetail">) {
  const { t } = useTranslation()
  const { orderId } = route.params
  const isOnline = useIsOnline()
  const [isCancelSheetOpen, setIsCancelSheetOpen] = useState(false)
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
  const footer = order && (
    <Row>
      {order.status === "submitted" && (
        <Column isFlexible>
          <Button
            variant="secondary"
            label={t("lab.detail.cancel")}
            isDisabled={!isOnline}
            onPress={() => setIsCancelSheetOpen(true)}
          />
        </Column>
      )}
      <Column isFlexible>
        <Button
          variant="secondary"
          label={t("lab.detail.orderAgain")}
          onPress={() => navigation.navigate("OrderForm", { prefill: { kind: "order", orderId } })}
        />
      </Column>
    </Row>
  )

  return (
    <Screen
      isScrollable
      header={header}
      banner={<ConnectionBanner query={query} />}
      footer={footer}
      {...refreshProps}
    >
      <QueryView query={query}>
        {(loadedOrder) => (
          <>
            <OrderTimeline timeline={loadedOrder.timeline} />
            <QueryView query={optionsQuery}>
              {(options) => (
                <OrderDetails
                  order={loadedOrder}
                  options={options}
                  onOpenAttachment={(fileId) => navigation.navigate("FileDetail", { fileId })}
                />
              )}
            </QueryView>
            <CancelOrderSheet
              order={loadedOrder}
              isOpen={isCancelSheetOpen}
              onClose={() => setIsCancelSheetOpen(false)}
            />
          </>
        )}
      </QueryView>
    </Screen>
  )
}
