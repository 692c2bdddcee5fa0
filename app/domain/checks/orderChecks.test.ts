import { buildDesign, GFP_DNA, GFP_PROTEIN, LYSOZYME_PROTEIN } from "@dev/fixtures/orders"

import type { OrderValues } from "../orderValues"
import { checkOrder } from "./orderChecks"

type Case = [kind: string, overrides: Partial<OrderValues>]

const SITES = { fivePrimeSite: "BamHI", threePrimeSite: "XhoI" }
const MAMMALIAN_EXPRESSION = {
  service: "expression",
  host: "hek293f",
  vector: "pcdna3-1",
  temperatureC: "37",
  hours: "96",
  inducer: "none",
} as const
const NCOI_COMPATIBLE_PROTEIN = {
  sequenceText: `MV${GFP_PROTEIN.slice(1)}`,
  seqType: "protein",
} as const

const runChecks = (overrides: Partial<OrderValues>) =>
  checkOrder(buildDesign({ ...SITES, ...overrides }))
const getKinds = (overrides: Partial<OrderValues>) => runChecks(overrides).map(({ kind }) => kind)
const getWarnings = (overrides: Partial<OrderValues>) =>
  runChecks(overrides).filter(({ severity }) => severity === "warning")

describe("checkOrder", () => {
  it("lists each passed check of a valid purification order", () => {
    expect(getKinds({})).toEqual([
      "frameIntact",
      "synthesizable",
      "hostCompatible",
      "sitesAbsent",
      "directionalSites",
      "usualConditions",
      "tagPresent",
      "usualDeadline",
    ])
  })

  it("runs no expression check for synthesis", () => {
    expect(getKinds({ service: "synthesis", threePrimeSite: "HindIII" })).toEqual([
      "synthesizable",
      "sitesAbsent",
      "directionalSites",
      "usualDeadline",
    ])
  })

  it("lists warnings first, each with its step", () => {
    expect(runChecks({ deadline: "2027-01-31" })[0]).toMatchObject({
      kind: "earlyDeadline",
      step: "delivery",
    })
  })

  it.each<Case>([
    ["incompatibleHost", { host: "bl21", service: "expression" }],
    ["noPromoter", { vector: "puc57", threePrimeSite: "HindIII" }],
    ["missingStartCodon", { ...MAMMALIAN_EXPRESSION, sequenceText: `GGATCC${GFP_DNA.slice(3)}` }],
    [
      "missingStartCodon",
      { ...MAMMALIAN_EXPRESSION, sequenceText: LYSOZYME_PROTEIN, seqType: "protein" },
    ],
    ["temperatureOutOfRange", { temperatureC: "37,5" }],
    ["hoursOutOfRange", { hours: "48" }],
    ["concentrationOutOfRange", { inducerConc: "5" }],
    ["wrongInducer", { inducer: "methanol" }],
    ["tagRemovedBySite", { ...NCOI_COMPATIBLE_PROTEIN, fivePrimeSite: "NcoI" }],
    ["tagNotKept", { vector: "pet-21a" }],
    [
      "tagNotKept",
      {
        ...NCOI_COMPATIBLE_PROTEIN,
        vector: "pet-21a",
        fivePrimeSite: "NdeI",
        threePrimeSite: "NheI",
      },
    ],
    ["methodNeedsTag", { tag: "none" }],
    ["earlyDeadline", { deadline: "2027-01-31" }],
  ])("warns of %s, and each correction resolves it", (expectedKind, overrides) => {
    const warnings = getWarnings(overrides)
    const { corrections } = warnings[0]

    expect(warnings.map(({ kind }) => kind)).toEqual([expectedKind])
    expect(corrections).not.toHaveLength(0)
    expect(corrections.flatMap(({ changes }) => getWarnings({ ...overrides, ...changes }))).toEqual(
      [],
    )
  })

  it.each<Case>([
    ["labAddsTag", { vector: "pgex-6p-1" }],
    ["tagPresent", { vector: "pet-21a", sequenceText: `${GFP_PROTEIN}HHHHHH`, seqType: "protein" }],
    [
      "tagAfterInternalStop",
      { vector: "pet-21a", keepsCTerminalTag: true, sequenceText: `${GFP_DNA}GGC` },
    ],
  ])("reports %s", (expectedKind, overrides) => {
    expect(getKinds(overrides)).toContain(expectedKind)
  })

  it("gives no tag warning without a construct preview", () => {
    expect(getWarnings({ vector: "pet-21a", fivePrimeSite: "", threePrimeSite: "" })).toEqual([])
  })

  it("leaves a temperature beyond the hard limits to the schema", () => {
    expect(getWarnings({ temperatureC: "95" })).toEqual([])
  })

  it("needs no start codon where the vector supplies it", () => {
    expect(getWarnings({ sequenceText: GFP_DNA.slice(3) })).toEqual([])
  })

  it.each([
    ["synthesis", "2027-01-17", "2027-01-18"],
    ["expression", "2027-01-24", "2027-01-25"],
    ["purification", "2027-01-31", "2027-02-01"],
  ] as const)(
    "%s ordered on 4 January is early on %s and usual on %s",
    (service, earlyDate, usualDate) => {
      expect(getKinds({ service, deadline: earlyDate })).toContain("earlyDeadline")
      expect(getKinds({ service, deadline: usualDate })).toContain("usualDeadline")
    },
  )
})
