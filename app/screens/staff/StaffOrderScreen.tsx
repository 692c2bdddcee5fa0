import { useState } from "react"
import { useTranslation } from "react-i18next"

import { Button, Column, Row } from "@/components"
import { OrderView } from "@/containers/OrderView"
import { getUpcomingStatuses } from "@/domain/orderTimeline"
import { useIsOnline } from "@/hooks/useIsOnline"
import type { ScreenProps } from "@/navigators/routes"
import type { Order } from "@/services/api"

import { RequesterRow } from "./RequesterRow"
import { type TargetStatus, UpdateOrderSheet } from "./UpdateOrderSheet"

export function StaffOrderScreen({ route }: ScreenProps<"StaffOrder">) {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  // Fixed when the sheet opens, so a colleague's change cannot alter what its button does.
  const [targetStatus, setTargetStatus] = useState<TargetStatus>()

  function renderActions({ status }: Order) {
    const nextStatus = getUpcomingStatuses(status).find((upcoming) => upcoming !== "submitted")
    if (!nextStatus) return null
    return (
      <Row>
        {status !== "shipped" && (
          <Button
            variant="secondary"
            label={t("staff.order.actions.cancelled")}
            isDisabled={!isOnline}
            onPress={() => setTargetStatus("cancelled")}
          />
        )}
        <Column isFlexible>
          <Button
            label={t("staff.order.update")}
            isDisabled={!isOnline}
            onPress={() => setTargetStatus(nextStatus)}
          />
        </Column>
      </Row>
    )
  }

  return (
    <OrderView orderId={route.params.orderId} isForStaff renderFooter={renderActions}>
      {(order) => (
        <>
          <RequesterRow requester={order.requester} />
          <UpdateOrderSheet
            order={order}
            targetStatus={targetStatus}
            onClose={() => setTargetStatus(undefined)}
          />
        </>
      )}
    </OrderView>
  )
}
