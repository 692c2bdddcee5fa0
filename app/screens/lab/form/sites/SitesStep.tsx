import { useTranslation } from "react-i18next"

import { Card, Chip, Column, LinkButton, Row, SwitchRow } from "@/components"
import { ConstructCard } from "@/components/order"
import { SITE_FIELDS } from "@/domain/checks/siteAlternatives"
import { findVectorSite } from "@/domain/orderOptions"
import { getFeatureNames } from "@/domain/vectorFeatures"

import { StepFindings } from "../StepFindings"
import { StepTitle } from "../StepTitle"
import type { StepProps } from "../useOrderForm"
import { EnzymeSelect } from "./EnzymeSelect"
import { InsertCard } from "./InsertCard"

export function SitesStep({ form }: StepProps) {
  const { t } = useTranslation()
  const { values, options, design, applyChanges } = form
  const { fivePrimeSite, threePrimeSite, avoidedSites } = values
  const hasSites = Boolean(fivePrimeSite || threePrimeSite || avoidedSites.length)
  const cTerminalTags = getFeatureNames(
    findVectorSite(design.vector, threePrimeSite)?.cTerminalPeptide,
    options,
  )

  const clearSites = () => applyChanges({ fivePrimeSite: "", threePrimeSite: "", avoidedSites: [] })
  const addAvoidedSite = (name: string) =>
    applyChanges({ avoidedSites: [...new Set([...avoidedSites, name])] })
  const removeAvoidedSite = (name: string) =>
    applyChanges({ avoidedSites: avoidedSites.filter((site) => site !== name) })

  return (
    <>
      <StepTitle
        step="sites"
        trailing={hasSites && <LinkButton label={t("lab.sites.clear")} onPress={clearSites} />}
      />
      <Row align="flex-start">
        {SITE_FIELDS.map((field) => (
          <Column key={field} isFlexible>
            <EnzymeSelect
              design={design}
              field={field}
              label={t(`lab.sites.${field}`)}
              {...form.bindField(field)}
            />
          </Column>
        ))}
      </Row>
      <InsertCard design={design} />
      <StepFindings form={form} step="sites" />
      {values.service !== "synthesis" && cTerminalTags.length > 0 && (
        <Card>
          <SwitchRow
            label={t("lab.sites.keepTag", { tag: cTerminalTags.join(" + ") })}
            description={t(values.keepsCTerminalTag ? "lab.sites.tagKept" : "lab.sites.tagNotKept")}
            {...form.bindField("keepsCTerminalTag")}
          />
        </Card>
      )}
      {hasSites && (
        <EnzymeSelect
          design={design}
          label={t("lab.sites.avoid")}
          placeholder={t("lab.sites.addEnzyme")}
          onChange={addAvoidedSite}
        />
      )}
      {avoidedSites.length > 0 && (
        <Row isWrapping>
          {avoidedSites.map((name) => (
            <Chip key={name} label={name} onRemove={() => removeAvoidedSite(name)} />
          ))}
        </Row>
      )}
      {Boolean(fivePrimeSite && threePrimeSite) && <ConstructCard design={design} />}
    </>
  )
}
