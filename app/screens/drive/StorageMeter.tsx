import { useTranslation } from "react-i18next"

import { Column, ProgressBar, Row, Text } from "@/components"
import { useAutoRefresh } from "@/hooks/useAutoRefresh"
import { useGetStorageUsageQuery } from "@/services/api"
import { formatBytes } from "@/utils/formatNumber"

const WARNING_FRACTION = 0.9

export function StorageMeter() {
  const { t } = useTranslation()
  const query = useGetStorageUsageQuery()
  useAutoRefresh(query)

  if (!query.data) return null
  const { usedBytes, quotaBytes } = query.data
  const fraction = usedBytes / quotaBytes
  const label = t("drive.storageUsed", {
    used: formatBytes(usedBytes),
    quota: formatBytes(quotaBytes),
  })

  return (
    <Row gap="md">
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Column isFlexible>
        <ProgressBar
          fraction={fraction}
          label={label}
          tone={fraction >= WARNING_FRACTION ? "warning" : "accent"}
        />
      </Column>
    </Row>
  )
}
