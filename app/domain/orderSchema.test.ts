import { buildValues, ORDER_DATE, orderOptions } from "@dev/fixtures/orders"

import { parseDecimal } from "./decimal"
import { createOrderSchema } from "./orderSchema"
import type { OrderValues } from "./orderValues"

const schema = createOrderSchema(orderOptions, () => ORDER_DATE)

function getIssues(overrides: Partial<OrderValues>) {
  const issues = schema.safeParse(buildValues(overrides)).error?.issues ?? []
  return issues.map(({ path, message }) => `${path.join(".")}: ${message}`)
}

describe("order schema", () => {
  it.each<[string, Partial<OrderValues>]>([
    ["the synthesis defaults", { service: "synthesis" }],
    ["the expression defaults", { service: "expression" }],
    ["the purification defaults", { service: "purification" }],
    ["a site that cuts the target", { fivePrimeSite: "NdeI", threePrimeSite: "XhoI" }],
    ["a deadline of today", { deadline: "2027-01-04" }],
    ["no concentration without an inducer", { inducer: "none", inducerConc: "" }],
    ["an invalid field that the service does not use", { service: "synthesis", hours: "" }],
    ["another vector described in the notes", { vector: "other", notes: "pET-SUMO" }],
  ])("accepts %s", (_description, overrides) => {
    expect(getIssues(overrides)).toEqual([])
  })

  it.each<[string, Partial<OrderValues>]>([
    ["sequenceText: invalidSequence", { sequenceText: "ATGZ" }],
    ["name: tooLong", { name: "x".repeat(121) }],
    ["host: required", { host: "retired-host" }],
    ["threePrimeSite: bothEnds", { fivePrimeSite: "NdeI" }],
    ["temperatureC: numberRange", { temperatureC: "46" }],
    ["hours: numberRange", { hours: "overnight" }],
    ["inducerConc: positiveNumber", { inducerConc: "500 µM" }],
    ["buffer: required", { buffer: " " }],
    ["amount: numberRange", { amount: "51" }],
    ["deadline: pastDate", { deadline: "2027-01-03" }],
    ["notes: describeOther", { host: "other" }],
  ])("reports %s", (expectedIssue, overrides) => {
    expect(getIssues(overrides)).toEqual([expectedIssue])
  })
})

describe("parseDecimal", () => {
  it.each([
    ["0.5", 0.5],
    [" 0,5 ", 0.5],
    [",5", 0.5],
    ["0,125", 0.125],
    ["１８。５", 18.5],
    ["1,000", NaN],
    ["1e3", NaN],
    ["-1", NaN],
    ["", NaN],
  ])("parses %j as %d", (text, expectedValue) => {
    expect(parseDecimal(text)).toBe(expectedValue)
  })
})
