import {
  buildOrderFromRequest,
  buildValues,
  GFP_DNA,
  GFP_PROTEIN,
  orderOptions,
} from "@dev/fixtures/orders"

import { addDependentChanges } from "./orderChanges"
import { convertOrderToValues, convertValuesToRequest, type OrderValues } from "./orderValues"

const buildRequest = (overrides: Partial<OrderValues>) =>
  convertValuesToRequest(buildValues(overrides), orderOptions)

describe("convertValuesToRequest", () => {
  it("sends the cleaned sequence", () => {
    expect(buildRequest({ sequenceText: `>gfp\n${GFP_DNA.toLowerCase()}\n` }).sequence).toBe(
      GFP_DNA,
    )
  })

  it("reads decimal commas and adds units", () => {
    expect(
      buildRequest({ temperatureC: "18,5", inducerConc: "0,25", amount: "2,5" }),
    ).toMatchObject({
      expressionConditions: { temperatureC: 18.5, inducerConc: "0.25 mM" },
      delivery: { amount: "2.5 mg" },
    })
  })

  it("omits the fields that synthesis does not use", () => {
    const request = buildRequest({ service: "synthesis" })

    expect(request).not.toHaveProperty("expressionConditions")
    expect(request).not.toHaveProperty("purification")
  })

  it("lists the cloning sites first and does not repeat them as sites to avoid", () => {
    const { sites } = buildRequest({
      fivePrimeSite: "NdeI",
      threePrimeSite: "XhoI",
      avoidedSites: ["XhoI", "BsaI"],
    })

    expect(sites).toEqual(["NdeI", "XhoI", "BsaI"])
  })

  it("does not keep a C-terminal tag that the vector lacks", () => {
    const request = buildRequest({
      vector: "pgex-6p-1",
      fivePrimeSite: "BamHI",
      threePrimeSite: "XhoI",
      keepsCTerminalTag: true,
    })

    expect(request.keepsCTerminalTag).toBe(false)
  })
})

describe("convertOrderToValues", () => {
  it("restores the values from which the order was made", () => {
    const values = buildValues({
      fivePrimeSite: "NdeI",
      threePrimeSite: "XhoI",
      avoidedSites: ["BsaI"],
      keepsCTerminalTag: true,
      inducerConc: "0.25",
      buffer: "50 mM Tris pH 7.5",
      amount: "2.5",
      notes: "Keep on ice.",
    })
    const order = buildOrderFromRequest(convertValuesToRequest(values, orderOptions))

    expect(convertOrderToValues(order, orderOptions)).toEqual(values)
  })
})

describe("addDependentChanges", () => {
  const EMPTY = { sequenceText: "", name: "", seqType: "protein" } as const

  it.each<[string, Partial<OrderValues>, Partial<OrderValues>, Partial<OrderValues>]>([
    [
      "presets name and type on the first paste",
      EMPTY,
      { sequenceText: `>gfp\n${GFP_DNA}` },
      { name: "gfp", seqType: "dna" },
    ],
    ["keeps the type while typing", EMPTY, { sequenceText: "A" }, { seqType: "protein" }],
    ["keeps the type on a later paste", {}, { sequenceText: GFP_PROTEIN }, { seqType: "dna" }],
    [
      "keeps DNA for synthesis",
      { service: "synthesis", sequenceText: "" },
      { sequenceText: GFP_PROTEIN },
      { seqType: "dna" },
    ],
    [
      "keeps an edited name",
      { name: "Mine" },
      { sequenceText: `>other\n${GFP_DNA}` },
      { name: "Mine" },
    ],
    [
      "fills in a new host's conditions",
      {},
      { host: "pichia-gs115" },
      { temperatureC: "28", inducer: "methanol" },
    ],
    [
      "keeps edited conditions",
      { temperatureC: "25" },
      { host: "shuffle-t7" },
      { temperatureC: "25" },
    ],
    [
      "selects the method for a new vector's tag",
      {},
      { vector: "pgex-6p-1" },
      { method: "glutathione", tag: "GST" },
    ],
    [
      "resets the concentration for a new inducer",
      {},
      { inducer: "galactose" },
      { inducerConc: "2" },
    ],
  ])("%s", (_description, overrides, changes, expectedValues) => {
    const values = buildValues(overrides)

    expect({ ...values, ...addDependentChanges(values, changes, orderOptions) }).toMatchObject(
      expectedValues,
    )
  })
})
