import { useTranslation } from "react-i18next"

import { Card, StatRow, Text } from "@/components"
import type { StructurePreview } from "@/services/api"
import { formatNumber } from "@/utils/formatNumber"

export function StructureSummary({ structure }: { structure: StructurePreview }) {
  const { t } = useTranslation()
  const { title, chainCount, residueCount, resolutionAngstrom } = structure
  const stats = [
    { value: formatNumber(chainCount), label: t("drive.preview.chains", { count: chainCount }) },
    { value: formatNumber(residueCount), label: t("drive.preview.residues") },
  ]
  if (resolutionAngstrom) {
    stats.push({
      value: `${formatNumber(resolutionAngstrom)} Å`,
      label: t("drive.preview.resolution"),
    })
  }

  return (
    <Card>
      <StatRow stats={stats} />
      {!!title && (
        <Text variant="caption" color="muted">
          {title}
        </Text>
      )}
    </Card>
  )
}
