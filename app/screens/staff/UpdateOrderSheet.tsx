import { randomUUID } from "expo-crypto"
import { zodResolver } from "@hookform/resolvers/zod"
import ArrowRight from "lucide-react-native/icons/arrow-right"
import ShieldAlert from "lucide-react-native/icons/shield-alert"
import { useForm, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { z } from "zod"

import { Button, Callout, FormTextField, Icon, Row, Sheet } from "@/components"
import { getOrderTitle, OrderStatusBadge } from "@/components/order"
import { createTextSchema } from "@/domain/textSchema"
import { useSheetSubmit } from "@/hooks/useSheetSubmit"
import {
  type Order,
  type OrderStatus,
  type TimelineUpdate,
  useUpdateOrderTimelineMutation,
} from "@/services/api"

const MAX_NOTE_LENGTH = 2000

const noteSchema = z.object({
  note: createTextSchema(MAX_NOTE_LENGTH, "staff.order.noteTooLong"),
  idempotencyKey: z.string().optional(),
})

export type TargetStatus = Exclude<OrderStatus, "submitted">

interface UpdateOrderSheetProps {
  order: Order
  /** The sheet is open while this is set. */
  targetStatus?: TargetStatus
  onClose: () => void
}

export function UpdateOrderSheet({ order, targetStatus, onClose }: UpdateOrderSheetProps) {
  const { t } = useTranslation()
  // The field subscribes inside the sheet. A value prop crosses its portal one render late, which
  // moves the cursor and interrupts IME composition.
  const { control, handleSubmit, reset, setValue } = useForm({
    defaultValues: { note: "" },
    resolver: zodResolver(noteSchema),
  })
  const [updateTimeline, { isLoading }] = useUpdateOrderTimelineMutation()
  const { error, closeSheet, submitSheet } = useSheetSubmit(onClose)
  const isCancellation = targetStatus === "cancelled"
  const hasNote = useWatch({ control, name: "note" }).trim() !== ""

  function changeNote(note: string) {
    setValue("idempotencyKey", randomUUID())
    setValue("note", note, { shouldValidate: true })
  }

  const submitUpdate = (timelineUpdate: TimelineUpdate) =>
    submitSheet(async () => {
      await updateTimeline({ id: order.id, timelineUpdate }).unwrap()
      reset()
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
          <FormTextField
            control={control}
            name="note"
            multiline
            label={t(isCancellation ? "staff.order.reason" : "staff.order.note")}
            onChangeText={changeNote}
            maxCount={MAX_NOTE_LENGTH}
            error={error}
          />
          <Button
            variant={isCancellation ? "danger" : "primary"}
            label={t(`staff.order.actions.${targetStatus}`)}
            isDisabled={isLoading || (isCancellation && !hasNote)}
            onPress={handleSubmit(({ note }) => submitUpdate({ status: targetStatus, note }))}
          />
          {!isCancellation && (
            <Button
              variant="secondary"
              label={t("staff.order.addNote")}
              isDisabled={!hasNote || isLoading}
              onPress={handleSubmit(submitUpdate)}
            />
          )}
        </>
      )}
    </Sheet>
  )
}
