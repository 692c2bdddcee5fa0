import { useTranslation } from "react-i18next"

import { FilterChipRow } from "@/components"
import { PROGRESS_STATUSES } from "@/domain/orderTimeline"
import type { OrderStatus } from "@/services/api"

const OPEN_STATUSES = PROGRESS_STATUSES.filter((status) => status !== "completed")

interface OpenStatusFilterProps {
  /** Undefined selects every open order. */
  value?: OrderStatus
  onChange: (status?: OrderStatus) => void
}

export function OpenStatusFilter({ value, onChange }: OpenStatusFilterProps) {
  const { t } = useTranslation()

  return (
    <FilterChipRow
      label={t("lab.history.filter")}
      options={[
        { value: undefined, label: t("lab.history.all") },
        ...OPEN_STATUSES.map((status) => ({ value: status, label: t(`order.statuses.${status}`) })),
      ]}
      value={value}
      onChange={onChange}
    />
  )
}
