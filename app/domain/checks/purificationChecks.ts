import { hasInternalStop, previewConstruct } from "../construct"
import type { OrderDesign } from "../orderDesign"
import { findVectorSite, NONE_OPTION_ID } from "../orderOptions"
import type { Vector } from "../orderTypes"
import { getFeatureNames, getVectorFeatures } from "../vectorFeatures"
import { type Correction, createFinding, type Finding } from "./finding"
import { findSiteAlternatives, MAX_ALTERNATIVE_COUNT } from "./siteAlternatives"

export function checkPurification(design: OrderDesign): Finding[] {
  return [...checkMethod(design), ...checkTag(design)]
}

function checkMethod({ values, options }: OrderDesign): Finding[] {
  const tag = options.purificationMethods.find(({ id }) => id === values.method)?.requiredTag
  if (!tag || tag === values.tag) return []
  return [
    createFinding("methodNeedsTag", {
      parameters: { tag },
      corrections: [{ kind: "useOption", name: tag, changes: { tag } }],
    }),
  ]
}

function checkTag(design: OrderDesign): Finding[] {
  const { values, options, vector, insert } = design
  const { tag } = values
  if (tag === NONE_OPTION_ID || !vector || !insert) return []

  const parameters = { tag, vector: vector.name }
  const preview = previewConstruct(design)
  const protein = preview.status === "available" ? preview.construct.protein : insert.protein
  if (getFeatureNames(protein, options).includes(tag)) {
    return [createFinding("tagPresent", { parameters })]
  }
  const { nTerminal, cTerminal } = getVectorFeatures(vector, options)
  if (![...nTerminal, ...cTerminal].includes(tag)) {
    return [createFinding("labAddsTag", { parameters })]
  }
  return preview.status === "available" ? [describeMissingTag(design, vector)] : []
}

function describeMissingTag(design: OrderDesign, vector: Vector): Finding {
  const { values, options, insert } = design
  const containsTag = (peptide?: string) => getFeatureNames(peptide, options).includes(values.tag)
  const parameters = { tag: values.tag, vector: vector.name, enzyme: values.fivePrimeSite }
  const isTruncated = insert !== null && hasInternalStop(insert)

  const corrections: Correction[] = []
  if (
    !isTruncated &&
    containsTag(findVectorSite(vector, values.threePrimeSite)?.cTerminalPeptide)
  ) {
    corrections.push({ kind: "keepCTerminalTag", changes: { keepsCTerminalTag: true } })
  }

  if (containsTag(vector.nTerminalPeptide)) {
    const taggedSites = findSiteAlternatives(design, "fivePrimeSite").filter(({ name = "" }) =>
      containsTag(
        vector.nTerminalPeptide.slice(0, findVectorSite(vector, name)?.nTerminalLength ?? 0),
      ),
    )
    corrections.unshift(...taggedSites.slice(0, MAX_ALTERNATIVE_COUNT))
    return createFinding("tagRemovedBySite", { parameters, corrections })
  }
  if (isTruncated) return createFinding("tagAfterInternalStop", { parameters })

  if (corrections.length === 0) {
    const taggedSites = findSiteAlternatives(design, "threePrimeSite")
      .filter(({ name = "" }) => containsTag(findVectorSite(vector, name)?.cTerminalPeptide))
      .map((site) => ({ ...site, changes: { ...site.changes, keepsCTerminalTag: true } }))
    corrections.push(...taggedSites.slice(0, MAX_ALTERNATIVE_COUNT))
  }
  return createFinding("tagNotKept", { parameters, corrections })
}
