import { extractInsert, type Insert } from "./insert"
import { findEnzyme, findHost, findVector } from "./orderOptions"
import type { Enzyme, Host, OrderOptions, Vector } from "./orderTypes"
import type { OrderValues } from "./orderValues"
import { type ParsedSequence, parseSequence } from "./sequence"

/** Order values with their sequence parsed and their options looked up: the input of each check. */
export interface OrderDesign {
  values: OrderValues
  options: OrderOptions
  /** The date from which the deadline is measured. */
  orderDate: Date
  parsed: ParsedSequence
  /** Null while the sequence has an error. */
  insert: Insert | null
  host?: Host
  vector?: Vector
  fivePrimeEnzyme?: Enzyme
  threePrimeEnzyme?: Enzyme
}

export function buildOrderDesign(
  values: OrderValues,
  options: OrderOptions,
  orderDate: Date,
): OrderDesign {
  const parsed = parseSequence(values.sequenceText, values.seqType, values.service)
  const fivePrimeEnzyme = findEnzyme(options, values.fivePrimeSite)
  const threePrimeEnzyme = findEnzyme(options, values.threePrimeSite)
  return {
    values,
    options,
    orderDate,
    parsed,
    insert: parsed.error
      ? null
      : extractInsert(parsed.sequence, values.seqType, fivePrimeEnzyme, threePrimeEnzyme),
    host: findHost(options, values.host),
    vector: findVector(options, values.vector),
    fivePrimeEnzyme,
    threePrimeEnzyme,
  }
}
