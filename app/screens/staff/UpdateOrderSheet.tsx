import { useState } from "react"
import { randomUUID } from "expo-crypto"
import ArrowRight from "lucide-react-native/icons/arrow-right"
import ShieldAlert from "lucide-react-native/icons/shield-alert"
import { useTranslation } from "react-i18next"

import { Button, Callout, Icon, Row, Sheet, TextField } from "@/components"
import { getOrderTitle, OrderStatusBadge } from "@/components/order"
import { useSheetSubmit } from "@/hooks/useSheetSubmit"
import {
  type Order,
  type OrderStatus,
  type TimelineUpdate,
  useUpdateOrderTimelineMutation,
} from "@/services/api"

const MAX_NOTE_LENGTH = 2000

export type TargetStatus = Exclude<OrderStatus, "submitted">

interface UpdateOrderSheetProps {
  order: Order
  /** The sheet is open while this is set. */
  targetStatus?: TargetStatus
  onClose: () => void
}

export function UpdateOrderSheet({ order, targetStatus, onClose }: UpdateOrderSheetProps) {
  const { t } = useTranslation()
  const [noteUpdate, setNoteUpdate] = useState<TimelineUpdate>({})
  const [updateTimeline, { isLoading }] = useUpdateOrderTimelineMutation()
  const { error, closeSheet, submitSheet } = useSheetSubmit(onClose)
  const { note = "" } = noteUpdate
  const isCancellation = targetStatus === "cancelled"
  const hasNote = note.trim() !== ""

  const submitUpdate = (timelineUpdate: TimelineUpdate) =>
    submitSheet(async () => {
      await updateTimeline({ id: order.id, timelineUpdate }).unwrap()
      setNoteUpdate({})
      return t("staff.order.updated")
    })

  return (
    <Sheet
      isOpen={targetStatus !== undefined}
      onClose={closeSheet}
      title={t(isCancellation ? "staff.order.cancelTitle" : "staff.order.updateTitle")}
      subtitle={`${order.orderNumber} · ${getOrderTitle(order)}`}
    >
      {targetStatus && (
        <>
          <Row>
            <OrderStatusBadge status={order.status} />
            <Icon icon={ArrowRight} size={16} color="muted" />
            <OrderStatusBadge status={targetStatus} />
          </Row>
          {targetStatus === "accepted" && (
            <Callout
              tone="warning"
              icon={ShieldAlert}
              title={t("staff.order.screeningTitle")}
              message={t("staff.order.screeningMessage")}
            />
          )}
          <TextField
            multiline
            label={t(isCancellation ? "staff.order.reason" : "staff.order.note")}
            value={note}
            onChangeText={(text) => setNoteUpdate({ note: text, idempotencyKey: randomUUID() })}
            maxCount={MAX_NOTE_LENGTH}
            error={error}
          />
          <Button
            variant={isCancellation ? "danger" : "primary"}
            label={t(`staff.order.actions.${targetStatus}`)}
            isDisabled={isCancellation && !hasNote}
            onPress={() => submitUpdate({ status: targetStatus, note })}
          />
          {!isCancellation && (
            <Button
              variant="secondary"
              label={t("staff.order.addNote")}
              isDisabled={!hasNote || isLoading}
              onPress={() => submitUpdate(noteUpdate)}
            />
          )}
        </>
      )}
    </Sheet>
  )
}
