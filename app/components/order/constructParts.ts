import type { SequenceHighlight } from "@/components"
import type { Construct } from "@/domain/construct"
import { findPeptideFeatures } from "@/domain/vectorFeatures"
import { i18n } from "@/i18n"
import type { OrderOptions } from "@/services/api"
import type { Tone } from "@/theme"

import { getFeatureLabel } from "./orderText"

/** A labeled range of the mature protein. */
export interface ConstructPart extends SequenceHighlight {
  label: string
  isInsert?: boolean
}

const PROTEASE_SITES = ["thrombin", "enterokinase", "HRV 3C", "Factor Xa"]

/** Returns the insert and the vector's features around it, from the N to the C terminus. */
export function getConstructParts(
  { nTerminalPeptide, insertProtein, cTerminalPeptide }: Construct,
  insertLabel: string,
  options: OrderOptions,
): ConstructPart[] {
  const insertEnd = nTerminalPeptide.length + insertProtein.length
  return [
    ...getPeptideParts(nTerminalPeptide, 0, options),
    {
      label: insertLabel,
      start: nTerminalPeptide.length + 1,
      end: insertEnd,
      tone: "accent",
      isInsert: true,
    },
    ...getPeptideParts(cTerminalPeptide, insertEnd, options),
  ]
}

function getPeptideParts(peptide: string, offset: number, options: OrderOptions): ConstructPart[] {
  const features = findPeptideFeatures(peptide, options)
  if (peptide !== "" && features.length === 0) {
    const label = i18n.t("order.construct.vectorResidues", { length: peptide.length })
    return [{ label, start: offset + 1, end: offset + peptide.length, tone: "muted" }]
  }
  return features.map(({ name, start, end }) => ({
    label: getFeatureLabel(name),
    start: offset + start,
    end: offset + end,
    tone: getFeatureTone(name, options),
  }))
}

export function getFeatureTone(name: string, options: OrderOptions): Tone {
  if (options.purificationTags.some(({ id }) => id === name)) return "violet"
  return PROTEASE_SITES.includes(name) ? "muted" : "teal"
}
