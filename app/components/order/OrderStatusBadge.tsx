import { useTranslation } from "react-i18next"

import { Badge } from "@/components"
import type { OrderStatus } from "@/services/api"
import type { Tone } from "@/theme"

const STATUS_TONES: Record<OrderStatus, Tone> = {
  submitted: "accent",
  accepted: "teal",
  in_progress: "warning",
  shipped: "violet",
  completed: "success",
  cancelled: "muted",
}

export function OrderStatusBadge({ status }: { status: OrderStatus }) {
  const { t } = useTranslation()

  return <Badge label={t(`order.statuses.${status}`)} tone={STATUS_TONES[status]} />
}
