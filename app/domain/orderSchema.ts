import { z } from "zod"

import { MAX_ATTACHMENT_COUNT } from "./attachments"
import { isInRange, parseDecimal } from "./decimal"
import { findHost, findVector, NONE_OPTION_ID, OTHER_OPTION_ID } from "./orderOptions"
import { ORDER_SERVICES, type OrderStep } from "./orderSteps"
import type { Attachment, OrderOptions } from "./orderTypes"
import { formatCalendarDate, type OrderValues } from "./orderValues"
import { parseSequence } from "./sequence"
import { MAX_LABEL_LENGTH } from "./sequenceRecords"

export type OrderField = keyof OrderValues

/** The `message` of each issue that the order schema reports. */
export type FieldErrorCode =
  | "invalidSequence"
  | "tooLong"
  | "required"
  | "bothEnds"
  | "numberRange"
  | "positiveNumber"
  | "pastDate"
  | "describeOther"
  | "tooManyFiles"

export const MAX_TEXT_LENGTHS = { name: MAX_LABEL_LENGTH, buffer: 200, address: 500, notes: 2000 }

/** The fields that must be valid before the form leaves each step. */
export const STEP_FIELDS: Record<OrderStep, OrderField[]> = {
  sequence: ["sequenceText", "name"],
  hostVector: ["host", "vector"],
  sites: ["fivePrimeSite", "threePrimeSite"],
  expression: ["temperatureC", "hours", "inducer", "inducerConc"],
  purification: ["method", "tag", "buffer"],
  delivery: ["amount", "format", "deadline", "address", "notes", "attachments"],
  review: [],
}

type FieldRule = [field: OrderField, isValid: boolean, code: FieldErrorCode]

const fieldsSchema = z.object({
  service: z.enum(ORDER_SERVICES),
  name: z.string().max(MAX_TEXT_LENGTHS.name, "tooLong"),
  sequenceText: z.string(),
  seqType: z.enum(["dna", "protein"]),
  optimizesCodons: z.boolean(),
  host: z.string(),
  vector: z.string(),
  fivePrimeSite: z.string(),
  threePrimeSite: z.string(),
  avoidedSites: z.array(z.string()),
  keepsCTerminalTag: z.boolean(),
  temperatureC: z.string(),
  hours: z.string(),
  inducer: z.string(),
  inducerConc: z.string(),
  method: z.string(),
  tag: z.string(),
  buffer: z.string().max(MAX_TEXT_LENGTHS.buffer, "tooLong"),
  purityTargetPct: z.number(),
  amount: z.string(),
  format: z.string(),
  deadline: z.iso.date("required"),
  address: z.string().max(MAX_TEXT_LENGTHS.address, "tooLong"),
  notes: z.string().max(MAX_TEXT_LENGTHS.notes, "tooLong"),
  attachments: z.array(z.custom<Attachment>()).max(MAX_ATTACHMENT_COUNT, "tooManyFiles"),
  sourceFileId: z.string(),
  isStructureChain: z.boolean(),
})

/** `getToday` is called on each validation, because a form can stay open past midnight. */
export function createOrderSchema(options: OrderOptions, getToday: () => Date) {
  return fieldsSchema.superRefine((values, context) => {
    const rules = [
      ...getConstructRules(values, options),
      ...(values.service === "synthesis" ? [] : getExpressionRules(values, options)),
      ...(values.service === "purification" ? getPurificationRules(values, options) : []),
      ...getDeliveryRules(values, options, getToday()),
    ]
    for (const [field, isValid, code] of rules) {
      if (!isValid) context.addIssue({ code: "custom", path: [field], message: code })
    }
  })
}

function getConstructRules(values: OrderValues, options: OrderOptions): FieldRule[] {
  const { sequenceText, seqType, service, host, vector, fivePrimeSite, threePrimeSite } = values
  // The API lists sites to avoid after the two cloning sites, so they cannot be sent alone.
  const hasNoSites = !fivePrimeSite && !threePrimeSite && values.avoidedSites.length === 0
  return [
    [
      "sequenceText",
      parseSequence(sequenceText, seqType, service).error === null,
      "invalidSequence",
    ],
    ["host", host === OTHER_OPTION_ID || Boolean(findHost(options, host)), "required"],
    ["vector", vector === OTHER_OPTION_ID || Boolean(findVector(options, vector)), "required"],
    ["fivePrimeSite", hasNoSites || fivePrimeSite !== "", "bothEnds"],
    ["threePrimeSite", hasNoSites || threePrimeSite !== "", "bothEnds"],
  ]
}

function getExpressionRules(
  values: OrderValues,
  { hardLimits, inducers }: OrderOptions,
): FieldRule[] {
  const { temperatureC, hours, inducer, inducerConc } = values
  return [
    ["temperatureC", isInRange(parseDecimal(temperatureC), hardLimits.temperatureC), "numberRange"],
    ["hours", isInRange(parseDecimal(hours), hardLimits.hours), "numberRange"],
    ["inducer", includesId(inducers, inducer), "required"],
    ["inducerConc", inducer === NONE_OPTION_ID || parseDecimal(inducerConc) > 0, "positiveNumber"],
  ]
}

function getPurificationRules(values: OrderValues, options: OrderOptions): FieldRule[] {
  return [
    ["method", includesId(options.purificationMethods, values.method), "required"],
    ["tag", includesId(options.purificationTags, values.tag), "required"],
    ["buffer", values.buffer.trim() !== "", "required"],
  ]
}

function getDeliveryRules(values: OrderValues, options: OrderOptions, today: Date): FieldRule[] {
  const { amounts, amountRangeMg, formats } = options.services[values.service]
  const usesOther = values.host === OTHER_OPTION_ID || values.vector === OTHER_OPTION_ID
  return [
    amountRangeMg
      ? ["amount", isInRange(parseDecimal(values.amount), amountRangeMg), "numberRange"]
      : ["amount", amounts.includes(values.amount), "required"],
    ["format", includesId(formats, values.format), "required"],
    ["deadline", values.deadline >= formatCalendarDate(today), "pastDate"],
    ["notes", !usesOther || values.notes.trim() !== "", "describeOther"],
  ]
}

function includesId(items: { id: string }[], id: string): boolean {
  return items.some((item) => item.id === id)
}
