import { useTranslation } from "react-i18next"

import { AccessoryRow, Card, Column, Row, StepSegments, Text } from "@/components"
import { PROGRESS_STATUSES } from "@/domain/orderTimeline"
import type { OrderSummary } from "@/services/api"
import { formatDay, formatShortDate } from "@/utils/formatDate"

import { OrderStatusBadge } from "./OrderStatusBadge"
import { formatSequenceLength, getOrderTitle } from "./orderText"
import { ServiceIcon } from "./ServiceIcon"

interface OrderCardProps {
  order: OrderSummary
  onPress: () => void
  /** Shows the deadline instead of the length and order date. */
  showsDeadline?: boolean
}

const NO_BREAK_SPACE = "\u00A0"

export function OrderCard({ order, onPress, showsDeadline }: OrderCardProps) {
  const { t } = useTranslation()
  const title = getOrderTitle(order)
  const details = showsDeadline
    ? [t("order.due", { date: formatShortDate(order.deadline) })]
    : [formatSequenceLength(order.sequenceLength, order.seqType), formatDay(order.createdAt)]
  const subtitle = [order.orderNumber, ...details]
    .map((part) => part.replaceAll(" ", NO_BREAK_SPACE))
    .join(" · ")

  return (
    <Card
      onPress={onPress}
      accessibilityLabel={[title, t(`order.statuses.${order.status}`), subtitle].join(", ")}
    >
      <Column gap="md">
        <Row gap="md">
          <ServiceIcon service={order.service} />
          <AccessoryRow isFlexible accessory={<OrderStatusBadge status={order.status} />}>
            <Text variant="bodyStrong" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="small" color="muted">
              {subtitle}
            </Text>
          </AccessoryRow>
        </Row>
        {order.status !== "cancelled" && (
          <StepSegments
            count={PROGRESS_STATUSES.length}
            completedCount={PROGRESS_STATUSES.indexOf(order.status) + 1}
            tone={order.status === "completed" ? "success" : "accent"}
          />
        )}
      </Column>
    </Card>
  )
}
