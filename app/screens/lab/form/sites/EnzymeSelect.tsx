import { useTranslation } from "react-i18next"

import { Badge, Column, Row, Select, type SelectOption, Text } from "@/components"
import { findInternalCuts, type SiteField } from "@/domain/checks/siteAlternatives"
import { findSiteRanges } from "@/domain/insert"
import type { OrderDesign } from "@/domain/orderDesign"
import { findEnzyme, getVectorEnzymes } from "@/domain/orderOptions"

interface EnzymeSelectProps {
  design: OrderDesign
  /** The end that the enzyme is for. Omitted for a site to avoid. */
  field?: SiteField
  label: string
  placeholder?: string
  value?: string
  error?: string
  onChange: (enzymeName: string) => void
}

/** A searchable enzyme list. For a cloning site it starts with the vector's own, from 5′ to 3′. */
export function EnzymeSelect({ design, field, ...selectProps }: EnzymeSelectProps) {
  const { t } = useTranslation()
  const { options } = design
  const vector = field && design.vector
  const vectorEnzymes = vector ? getVectorEnzymes(options, vector) : []
  const enzymeOptions = [...new Set([...vectorEnzymes, ...options.enzymes])].map((enzyme) => ({
    value: enzyme.name,
    label: enzyme.name,
    detail: enzyme.site,
    description:
      vector &&
      t(vectorEnzymes.includes(enzyme) ? "lab.sites.inVector" : "lab.sites.notInVector", {
        vector: vector.name,
      }),
  }))

  return (
    <Select
      {...selectProps}
      isSearchable
      options={enzymeOptions}
      renderOption={(option) => <EnzymeOption option={option} design={design} field={field} />}
    />
  )
}

function EnzymeOption({
  option,
  design,
  field,
}: Pick<EnzymeSelectProps, "design" | "field"> & { option: SelectOption }) {
  const { t } = useTranslation()
  const count = countCuts(design, option.value, field)

  return (
    <Row>
      <Column gap="none" isFlexible>
        <Text>
          {option.label}{" "}
          <Text variant="monoSmall" color="muted">
            {option.detail}
          </Text>
        </Text>
        {!!option.description && (
          <Text variant="caption" weight="regular" color="muted">
            {option.description}
          </Text>
        )}
      </Column>
      {count !== null && (
        <Badge
          tone={count > 0 ? "warning" : "success"}
          label={count > 0 ? t("lab.sites.cuts", { count }) : t("lab.sites.noCuts")}
        />
      )}
    </Row>
  )
}

/** Returns null for a protein, which has no DNA to search. */
function countCuts(design: OrderDesign, enzymeName: string, field?: SiteField): number | null {
  const enzyme = findEnzyme(design.options, enzymeName)
  if (!enzyme || design.values.seqType !== "dna") return null
  return (
    field ? findInternalCuts(design, field, enzyme) : findSiteRanges(design.parsed.sequence, enzyme)
  ).length
}
