import { useState } from "react"
import { useTranslation } from "react-i18next"

import { Button, Column, Row } from "@/components"
import { OrderView } from "@/containers/OrderView"
import { useIsOnline } from "@/hooks/useIsOnline"
import type { ScreenProps } from "@/navigators/routes"
import type { Order } from "@/services/api"

import { CancelOrderSheet } from "./CancelOrderSheet"

export function OrderDetailScreen({ route, navigation }: ScreenProps<"OrderDetail">) {
  const { t } = useTranslation()
  const { orderId } = route.params
  const isOnline = useIsOnline()
  const [isCancelSheetOpen, setIsCancelSheetOpen] = useState(false)

  function renderFooter({ status }: Order) {
    return (
      <Row>
        {status === "submitted" && (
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
            onPress={() =>
              navigation.navigate("OrderForm", { prefill: { kind: "order", orderId } })
            }
          />
        </Column>
      </Row>
    )
  }

  return (
    <OrderView orderId={orderId} renderFooter={renderFooter}>
      {(order) => (
        <CancelOrderSheet
          order={order}
          isOpen={isCancelSheetOpen}
          onClose={() => setIsCancelSheetOpen(false)}
        />
      )}
    </OrderView>
  )
}
