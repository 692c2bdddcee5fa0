import { useMemo } from "react"
import { useTranslation } from "react-i18next"

import { buildOrderDesign } from "@/domain/orderDesign"
import { convertOrderToValues } from "@/domain/orderValues"
import type { Order, OrderOptions } from "@/services/api"

import { ChecksCard } from "./ChecksCard"
import { ConstructCard } from "./ConstructCard"
import { OrderAttachments } from "./OrderAttachments"
import { OrderSections } from "./OrderSections"
import { OrderSequenceCard } from "./OrderSequenceCard"

interface OrderDetailsProps {
  order: Order
  options: OrderOptions
  onOpenAttachment: (fileId: string) => void
  isForStaff?: boolean
}

/** The cards of a submitted order. Researchers and staff see the same fields and findings. */
export function OrderDetails({ order, options, onOpenAttachment, isForStaff }: OrderDetailsProps) {
  const { t } = useTranslation()
  const design = useMemo(
    () =>
      buildOrderDesign(convertOrderToValues(order, options), options, new Date(order.createdAt)),
    [order, options],
  )

  return (
    <>
      {isForStaff && <ChecksCard design={design} />}
      <OrderSequenceCard sequence={order.sequence} seqType={order.seqType} />
      <OrderAttachments attachments={order.attachments} onOpen={onOpenAttachment} />
      {order.sites.length > 0 && (
        <ConstructCard
          design={design}
          title={isForStaff ? t("order.construct.staffTitle") : undefined}
        />
      )}
      <OrderSections order={order} options={options} />
      {!isForStaff && <ChecksCard design={design} />}
    </>
  )
}
