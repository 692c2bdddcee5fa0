import { findHost, findVector, findVectorSite, OTHER_OPTION_ID } from "@/domain/orderOptions"
import type { OrderStep } from "@/domain/orderSteps"
import { getLanguage, i18n } from "@/i18n"
import type { order as orderText } from "@/i18n/en/order"
import type { LabeledOption, NewOrder, OrderOptions } from "@/services/api"
import { formatDate } from "@/utils/formatDate"

import { formatCulture } from "./orderText"

export type SectionStep = Exclude<OrderStep, "review">
/** A field with a falsy value does not apply to the order. */
export type SectionField = [name: keyof typeof orderText.fields, value: string | false | undefined]

/** Returns the text of each field of `order`, grouped by the step that edits it. */
export function getSectionFields(
  order: NewOrder,
  options: OrderOptions,
): Record<SectionStep, SectionField[]> {
  const { t } = i18n
  const { seqType, sites = [], expressionConditions: conditions, purification, delivery } = order
  const vector = findVector(options, order.vector)
  const hasCTerminalTag =
    order.service !== "synthesis" && Boolean(findVectorSite(vector, sites[1])?.cTerminalPeptide)

  return {
    sequence: [
      ["name", order.name],
      ["sequence", t(`order.typedLength.${seqType}`, { length: order.sequence.length })],
      [
        "codons",
        seqType === "dna" && t(`order.values.${order.optimizesCodons ? "optimized" : "unchanged"}`),
      ],
    ],
    hostVector: [
      ["host", findHost(options, order.host)?.name ?? getUnlistedName(order.host)],
      ["vector", vector?.name ?? getUnlistedName(order.vector)],
    ],
    sites: [
      [
        "sites",
        sites.length > 0 ? `5′ ${sites[0]} · 3′ ${sites[1]}` : t("order.values.labChooses"),
      ],
      ["avoidedSites", sites.slice(2).join(", ")],
      [
        "cTerminalTag",
        hasCTerminalTag && t(`order.values.${order.keepsCTerminalTag ? "kept" : "notKept"}`),
      ],
    ],
    expression: conditions
      ? [
          [
            "induction",
            `${conditions.inducerConc} ${getLabel(options.inducers, conditions.inducer)}`.trim(),
          ],
          ["culture", formatCulture(conditions)],
        ]
      : [],
    purification: purification
      ? [
          ["method", getLabel(options.purificationMethods, purification.method)],
          ["tag", getLabel(options.purificationTags, purification.tag)],
          ["buffer", purification.buffer],
          ["purity", t("order.values.purity", { percent: purification.purityTargetPct })],
        ]
      : [],
    delivery: [
      ["amount", delivery.amount],
      ["format", getLabel(options.services[order.service].formats, delivery.format)],
      ["deadline", formatDate(delivery.deadline)],
      ["address", delivery.address],
      ["notes", delivery.notes],
    ],
  }
}

/** An option that the operator has since removed is shown by its id. */
function getLabel(labeledOptions: LabeledOption[], id: string): string {
  return labeledOptions.find((option) => option.id === id)?.label[getLanguage()] ?? id
}

function getUnlistedName(id: string): string {
  return id === OTHER_OPTION_ID ? i18n.t("order.values.other") : id
}
