import { useTranslation } from "react-i18next"

import { Select } from "@/components"
import { OTHER_OPTION_ID } from "@/domain/orderOptions"
import { getVectorFeatures } from "@/domain/vectorFeatures"
import type { Vector } from "@/services/api"

import { StepFindings } from "./StepFindings"
import { StepTitle } from "./StepTitle"
import type { StepProps } from "./useOrderForm"
import { formatResistance, VectorCard } from "./VectorCard"

export function HostVectorStep({ form }: StepProps) {
  const { t } = useTranslation()
  const { values, options, design } = form
  const isExpressed = values.service !== "synthesis"
  const otherDescription = t("lab.hostVector.otherDescription")
  const otherOption = {
    value: OTHER_OPTION_ID,
    label: t("lab.hostVector.other"),
    description: otherDescription,
  }

  function describeVector(vector: Vector) {
    const features = Object.values(getVectorFeatures(vector, options)).flat()
    const tags = options.purificationTags.map(({ id }) => id).filter((id) => features.includes(id))
    const isIncompatible =
      isExpressed && design.host && !vector.compatibleHosts.includes(design.host.id)
    return [
      isIncompatible && t("lab.hostVector.incompatible"),
      vector.promoter,
      formatResistance(vector),
      ...tags,
    ]
      .filter(Boolean)
      .join(" · ")
  }

  const hostOptions = options.hosts.map(({ id, name, hostType }) => ({
    value: id,
    label: name,
    description: t(`lab.hostVector.hostTypes.${hostType}`),
  }))
  const vectorOptions = options.vectors.map((vector) => ({
    value: vector.id,
    label: vector.name,
    description: describeVector(vector),
  }))

  return (
    <>
      <StepTitle step="hostVector" />
      <Select
        label={t("order.fields.host")}
        options={[...hostOptions, otherOption]}
        hint={values.host === OTHER_OPTION_ID ? otherDescription : undefined}
        {...form.bindField("host")}
      />
      <Select
        label={t("order.fields.vector")}
        options={[...vectorOptions, otherOption]}
        hint={values.vector === OTHER_OPTION_ID ? otherDescription : undefined}
        {...form.bindField("vector")}
      />
      <StepFindings form={form} step="hostVector" />
      {design.vector && (
        <VectorCard vector={design.vector} options={options} showsHosts={isExpressed} />
      )}
    </>
  )
}
