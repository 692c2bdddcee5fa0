import { useTranslation } from "react-i18next"

import { StatRow } from "@/components"
import { formatMass, formatSequenceLength } from "@/components/order"
import { getGcPercent } from "@/domain/dna"
import type { OrderDesign } from "@/domain/orderDesign"
import { getProteinMass } from "@/domain/proteinMass"
import { getLengthLimits } from "@/domain/sequence"
import { formatNumber } from "@/utils/formatNumber"

export function SequenceStats({ design, length }: { design: OrderDesign; length: number }) {
  const { t } = useTranslation()
  const { seqType, service } = design.values
  const { sequence } = design.parsed
  const { min, max } = getLengthLimits(seqType, service)

  return (
    <StatRow
      stats={[
        { label: t("lab.sequence.length"), value: formatSequenceLength(length, seqType) },
        seqType === "dna"
          ? { label: t("lab.sequence.gcContent"), value: formatPercent(getGcPercent(sequence)) }
          : { label: t("lab.sequence.mass"), value: formatMass(getProteinMass(sequence)) },
        {
          label: t("lab.sequence.allowedLength"),
          value: `${formatNumber(min)}–${formatNumber(max)}`,
        },
      ]}
    />
  )
}

function formatPercent(percent: number | null): string {
  return percent === null ? "–" : `${Math.round(percent)}%`
}
