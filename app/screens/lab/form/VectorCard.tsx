import { useTranslation } from "react-i18next"

import { Badge, Card, KeyValueRow, SectionHeader } from "@/components"
import { getFeatureLabel, getFeatureTone, SpeciesText } from "@/components/order"
import { findHost } from "@/domain/orderOptions"
import { getVectorFeatures } from "@/domain/vectorFeatures"
import { i18n } from "@/i18n"
import type { OrderOptions, Vector } from "@/services/api"

interface VectorCardProps {
  vector: Vector
  options: OrderOptions
  showsHosts: boolean
}

export function formatResistance({ resistance }: Vector): string {
  return i18n.t(`lab.hostVector.antibiotics.${resistance}`, { defaultValue: resistance })
}

export function VectorCard({ vector, options, showsHosts }: VectorCardProps) {
  const { t } = useTranslation()
  const features = getVectorFeatures(vector, options)
  const hostNames = vector.compatibleHosts.flatMap((id) => findHost(options, id)?.name ?? [])
  const none = t("lab.hostVector.none")

  return (
    <Card>
      <SectionHeader title={vector.name} />
      <KeyValueRow label={t("lab.hostVector.promoter")} value={vector.promoter ?? none} />
      <KeyValueRow label={t("lab.hostVector.resistance")} value={formatResistance(vector)} />
      {(["nTerminal", "cTerminal"] as const).map((terminus) => (
        <KeyValueRow
          key={terminus}
          label={t(`lab.hostVector.${terminus}`)}
          value={
            features[terminus].length > 0
              ? features[terminus].map((name) => (
                  <Badge
                    key={name}
                    label={getFeatureLabel(name)}
                    tone={getFeatureTone(name, options)}
                  />
                ))
              : none
          }
        />
      ))}
      {showsHosts && (
        <KeyValueRow
          label={t("lab.hostVector.worksIn")}
          value={
            <SpeciesText variant="small" weight="semiBold" align="right">
              {hostNames.join("\n") || none}
            </SpeciesText>
          }
        />
      )}
    </Card>
  )
}
