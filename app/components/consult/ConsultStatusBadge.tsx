import { useTranslation } from "react-i18next"

import { Badge } from "@/components"
import type { ConsultStatus } from "@/services/api"
import type { Tone } from "@/theme"

const STATUS_TONES: Record<ConsultStatus, Tone> = {
  open: "accent",
  answered: "success",
  scheduled: "violet",
  closed: "muted",
}

export function ConsultStatusBadge({ status }: { status: ConsultStatus }) {
  const { t } = useTranslation()

  return <Badge label={t(`experts.statuses.${status}`)} tone={STATUS_TONES[status]} />
}
