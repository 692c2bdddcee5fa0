import { addDays } from "date-fns/addDays"
import { formatISO } from "date-fns/formatISO"

import { parseDecimal } from "./decimal"
import {
  findHost,
  findInducerRange,
  findVector,
  findVectorSite,
  NONE_OPTION_ID,
} from "./orderOptions"
import type { Attachment, NewOrder, Order, OrderOptions, OrderService, SeqType } from "./orderTypes"
import { parseSequence } from "./sequence"
import { getVectorFeatures } from "./vectorFeatures"

/** The fields of the order form. Numbers are kept as typed, and an unset choice is empty. */
export interface OrderValues {
  service: OrderService
  name: string
  sequenceText: string
  seqType: SeqType
  optimizesCodons: boolean
  host: string
  vector: string
  fivePrimeSite: string
  threePrimeSite: string
  avoidedSites: string[]
  keepsCTerminalTag: boolean
  temperatureC: string
  hours: string
  inducer: string
  inducerConc: string
  method: string
  tag: string
  buffer: string
  purityTargetPct: number
  /** One of the service's amounts, or a number of milligrams where it has `amountRangeMg`. */
  amount: string
  format: string
  /** A calendar date, `yyyy-MM-dd`. */
  deadline: string
  address: string
  notes: string
  attachments: Attachment[]
  /** The attachment from which `sequenceText` was imported. */
  sourceFileId: string
  /** The source file is a structure, whose chains can be tagged, mutated or truncated. */
  isStructureChain: boolean
}

export function formatCalendarDate(date: Date): string {
  return formatISO(date, { representation: "date" })
}

export function getUsualDeadline(service: OrderService, options: OrderOptions, orderDate: Date) {
  return formatCalendarDate(addDays(orderDate, options.services[service].usualDays))
}

export function createDefaultValues(
  service: OrderService,
  options: OrderOptions,
  today: Date,
): OrderValues {
  const { defaultHost, defaultVector, amounts, amountRangeMg, formats } = options.services[service]
  return {
    service,
    name: "",
    sequenceText: "",
    seqType: service === "synthesis" ? "dna" : "protein",
    optimizesCodons: false,
    host: defaultHost,
    vector: defaultVector,
    fivePrimeSite: "",
    threePrimeSite: "",
    avoidedSites: [],
    keepsCTerminalTag: false,
    ...getDefaultConditions(options, defaultHost),
    ...getDefaultPurification(options, defaultVector),
    buffer: options.buffers[0],
    purityTargetPct: options.purityTargetsPct[Math.floor(options.purityTargetsPct.length / 2)],
    amount: amountRangeMg ? removeUnit(amounts[0], "mg") : amounts[0],
    format: formats[0].id,
    deadline: getUsualDeadline(service, options, today),
    address: "",
    notes: "",
    attachments: [],
    sourceFileId: "",
    isStructureChain: false,
  }
}

/** Returns the host's usual expression conditions, or empty fields for an unlisted host. */
export function getDefaultConditions(options: OrderOptions, hostId: string) {
  const host = findHost(options, hostId)
  return {
    temperatureC: String(host?.temperatureC.default ?? ""),
    hours: String(host?.hours.default ?? ""),
    ...getDefaultInduction(options, hostId, host?.inducer ?? NONE_OPTION_ID),
  }
}

export function getDefaultInduction(options: OrderOptions, hostId: string, inducer: string) {
  return { inducer, inducerConc: String(findInducerRange(options, hostId, inducer)?.default ?? "") }
}

/** Returns the first method whose tag the vector carries, or else the first method. */
export function getDefaultPurification(options: OrderOptions, vectorId: string) {
  const vector = findVector(options, vectorId)
  const features = vector ? Object.values(getVectorFeatures(vector, options)).flat() : []
  const methods = options.purificationMethods
  const method =
    methods.find(({ requiredTag = "" }) => features.includes(requiredTag)) ?? methods[0]
  return { method: method.id, tag: method.requiredTag ?? NONE_OPTION_ID }
}

/** Converts valid `values` to a request without the fields that the service does not use. */
export function convertValuesToRequest(values: OrderValues, options: OrderOptions): NewOrder {
  const { service, seqType, host, vector, fivePrimeSite, threePrimeSite, inducer } = values
  const isExpressed = service !== "synthesis"
  const threePrimeVectorSite = findVectorSite(findVector(options, vector), threePrimeSite)
  const inducerUnit = findInducerRange(options, host, inducer)?.unit

  return {
    service,
    name: values.name.trim(),
    sequence: parseSequence(values.sequenceText, seqType, service).sequence,
    seqType,
    host,
    vector,
    sites: fivePrimeSite ? [fivePrimeSite, threePrimeSite, ...getAvoidedSites(values)] : [],
    optimizesCodons: seqType === "dna" && values.optimizesCodons,
    keepsCTerminalTag:
      isExpressed && values.keepsCTerminalTag && Boolean(threePrimeVectorSite?.cTerminalPeptide),
    ...(isExpressed && {
      expressionConditions: {
        temperatureC: parseDecimal(values.temperatureC),
        hours: parseDecimal(values.hours),
        inducer,
        inducerConc: inducer === NONE_OPTION_ID ? "" : appendUnit(values.inducerConc, inducerUnit),
      },
    }),
    ...(service === "purification" && {
      purification: {
        method: values.method,
        tag: values.tag,
        buffer: values.buffer.trim(),
        purityTargetPct: values.purityTargetPct,
      },
    }),
    delivery: {
      amount: options.services[service].amountRangeMg
        ? appendUnit(values.amount, "mg")
        : values.amount,
      format: values.format,
      deadline: values.deadline,
      address: values.address.trim(),
      notes: values.notes.trim(),
    },
    attachmentFileIds: values.attachments.map((attachment) => attachment.id),
  }
}

export function convertOrderToValues(order: Order, options: OrderOptions): OrderValues {
  const { service, delivery, expressionConditions: conditions } = order
  const [fivePrimeSite = "", threePrimeSite = "", ...avoidedSites] = order.sites

  return {
    ...createDefaultValues(service, options, new Date(order.createdAt)),
    name: order.name,
    sequenceText: order.sequence,
    seqType: order.seqType,
    optimizesCodons: order.optimizesCodons,
    host: order.host,
    vector: order.vector,
    fivePrimeSite,
    threePrimeSite,
    avoidedSites,
    keepsCTerminalTag: order.keepsCTerminalTag,
    ...(conditions && {
      temperatureC: String(conditions.temperatureC),
      hours: String(conditions.hours),
      inducer: conditions.inducer,
      inducerConc: removeUnit(
        conditions.inducerConc,
        findInducerRange(options, order.host, conditions.inducer)?.unit,
      ),
    }),
    ...order.purification,
    amount: options.services[service].amountRangeMg
      ? removeUnit(delivery.amount, "mg")
      : delivery.amount,
    format: delivery.format,
    deadline: delivery.deadline,
    address: delivery.address ?? "",
    notes: delivery.notes ?? "",
    attachments: order.attachments,
  }
}

/** Reports whether submitting `values` asks for exactly what `order` holds. */
export function matchesOrder(values: OrderValues, order: Order, options: OrderOptions): boolean {
  const orderRequest = convertValuesToRequest(convertOrderToValues(order, options), options)
  return JSON.stringify(convertValuesToRequest(values, options)) === JSON.stringify(orderRequest)
}

/** Reports whether `values` hold anything that the researcher typed or attached. */
export function hasEnteredContent({
  sequenceText,
  name,
  address,
  notes,
  attachments,
}: OrderValues) {
  return [sequenceText, name, address, notes, attachments].some((value) => value.length > 0)
}

/** Returns the further sites to avoid, without the two cloning sites. */
export function getAvoidedSites({ avoidedSites, fivePrimeSite, threePrimeSite }: OrderValues) {
  return avoidedSites.filter((name) => name !== fivePrimeSite && name !== threePrimeSite)
}

/** A quantity in another unit stays as it is, so validation rejects it instead of rescaling it. */
export function removeUnit(quantity: string, unit = ""): string {
  return unit && quantity.endsWith(unit) ? quantity.slice(0, -unit.length).trim() : quantity
}

function appendUnit(numberText: string, unit = ""): string {
  return `${parseDecimal(numberText)} ${unit}`.trim()
}
