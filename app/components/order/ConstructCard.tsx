import { useState } from "react"
import Copy from "lucide-react-native/icons/copy"
import { useTranslation } from "react-i18next"

import { Card, LinkButton, Row, SectionHeader, SequenceView, Text, useCopyText } from "@/components"
import { hasInternalStop, lacksStartCodon, previewConstruct } from "@/domain/construct"
import type { OrderDesign } from "@/domain/orderDesign"
import { getFeatureNames } from "@/domain/vectorFeatures"

import { ConstructDiagram } from "./ConstructDiagram"
import { ConstructJunctions } from "./ConstructJunctions"
import { getConstructParts } from "./constructParts"
import { formatMass, getFeatureLabel } from "./orderText"

/** The protein that the order makes, or the reason that it cannot be predicted. */
export function ConstructCard({ design, title }: { design: OrderDesign; title?: string }) {
  const { t } = useTranslation()
  const copyText = useCopyText()
  const [isExpanded, setIsExpanded] = useState(false)
  const preview = previewConstruct(design)
  const heading = title ?? t("order.construct.title")

  if (preview.status === "unavailable") {
    if (preview.reason === "notExpressed") return null
    return (
      <Card>
        <SectionHeader title={heading} />
        <Text variant="small" color="muted">
          {t(`order.construct.unavailable.${preview.reason}`)}
        </Text>
      </Card>
    )
  }

  const { values, options, insert } = design
  const { protein, massDaltons, signalPeptide } = preview.construct
  const parts = getConstructParts(
    preview.construct,
    values.name || t("order.construct.insert"),
    options,
  )
  const [signalName = t("order.construct.signalPeptide")] = getFeatureNames(signalPeptide, options)

  return (
    <Card>
      <Row justify="space-between" gap="xxs" isWrapping>
        <Text role="heading" variant="heading">
          {heading}
        </Text>
        <Text variant="caption" color="muted">
          {t("order.construct.size", {
            length: protein.length,
            mass: formatMass(massDaltons),
          })}
        </Text>
      </Row>
      <ConstructDiagram
        parts={parts}
        signalLabel={
          signalPeptide && t("order.construct.cleaved", { name: getFeatureLabel(signalName) })
        }
      />
      {isExpanded ? (
        <SequenceView
          sequence={protein}
          highlights={parts.filter((part) => !part.isInsert)}
          isExpanded
        />
      ) : (
        <ConstructJunctions protein={protein} parts={parts} />
      )}
      {insert && hasInternalStop(insert) && (
        <Text variant="small" color="warning">
          {t("order.construct.truncated")}
        </Text>
      )}
      {lacksStartCodon(design) && (
        <Text variant="small" color="warning">
          {t("order.construct.noStartCodon")}
        </Text>
      )}
      <Row justify="space-between" isWrapping>
        <LinkButton
          label={t(isExpanded ? "components.showLess" : "order.construct.showAll")}
          onPress={() => setIsExpanded(!isExpanded)}
        />
        {isExpanded && (
          <LinkButton
            icon={Copy}
            label={t("order.construct.copy")}
            onPress={() => copyText(protein)}
          />
        )}
      </Row>
    </Card>
  )
}
