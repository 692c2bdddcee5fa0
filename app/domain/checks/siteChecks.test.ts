import { buildDesign, GFP_DNA, GFP_PROTEIN, orderOptions } from "@dev/fixtures/orders"

import type { OrderValues } from "../orderValues"
import { findSiteAlternatives } from "./siteAlternatives"
import { checkSites } from "./siteChecks"

function runChecks(
  fivePrimeSite: string,
  threePrimeSite: string,
  overrides?: Partial<OrderValues>,
) {
  return checkSites(buildDesign({ fivePrimeSite, threePrimeSite, ...overrides }))
}

function getWarningKinds(...parameters: Parameters<typeof runChecks>) {
  return runChecks(...parameters)
    .filter(({ severity }) => severity === "warning")
    .map(({ kind }) => kind)
}

describe("sites in the target", () => {
  it("leaves the choice to the lab when no site is chosen", () => {
    expect(runChecks("", "")).toMatchObject([{ kind: "labChoosesSites" }])
  })

  it("passes a directional pair that does not cut", () => {
    expect(runChecks("BamHI", "XhoI")).toMatchObject([
      { kind: "sitesAbsent", parameters: { enzymes: "BamHI, XhoI" } },
      { kind: "directionalSites" },
    ])
  })

  it("locates a cut and offers the nearest vector sites that do not cut", () => {
    expect(runChecks("NdeI", "XhoI")[0]).toMatchObject({
      kind: "siteCutsInsert",
      severity: "warning",
      ranges: [{ start: 229, end: 234 }],
      corrections: [
        { changes: { fivePrimeSite: "NheI" } },
        { changes: { fivePrimeSite: "BamHI" } },
      ],
    })
  })

  it("does not offer a site that is to be avoided", () => {
    const [{ corrections }] = runChecks("NdeI", "XhoI", { avoidedSites: ["NheI"] })

    expect(corrections.map(({ name }) => name)).toEqual(["BamHI", "EcoRI"])
  })

  it("finds a site to avoid on the bottom strand", () => {
    expect(runChecks("BamHI", "XhoI", { avoidedSites: ["BsaI"] })[0]).toMatchObject({
      kind: "avoidedSitePresent",
      ranges: [{ start: 644, end: 649 }],
    })
  })

  it("reports flanks as notes instead of cuts", () => {
    const sequenceText = `GGATCC${GFP_DNA}CTCGAG`

    expect(runChecks("BamHI", "XhoI", { sequenceText }).map(({ kind }) => kind)).toEqual([
      "sitesAbsent",
      "flankPresent",
      "flankPresent",
      "insertTrimmed",
      "directionalSites",
    ])
  })

  it("still reports a cut by an enzyme that also flanks the gene", () => {
    expect(runChecks("NdeI", "XhoI", { sequenceText: `CAT${GFP_DNA}` })[0].ranges).toEqual([
      { start: 232, end: 237 },
    ])
  })

  it.each([
    ["an NdeI flank", "NdeI", `GGCAT${GFP_DNA}`, `GCTAGC${GFP_DNA}`],
    [
      "a flank before a Kozak sequence",
      "BamHI",
      `GGATCC CACC ATGGGATCC${GFP_DNA}`,
      `GAATTCCACCATGGGATCC${GFP_DNA}`,
    ],
    ["a 3′ flank", "BamHI", `ATGCTCGAG${GFP_DNA}CTCGAG CG`, `ATGCTCGAG${GFP_DNA}GCGGCCGC`],
  ])(
    "replaces %s together with its enzyme",
    (_description, fivePrimeSite, sequenceText, expectedText) => {
      const [{ corrections }] = runChecks(fivePrimeSite, "XhoI", { sequenceText })

      expect(corrections[0]).toMatchObject({
        kind: "replaceFlank",
        changes: { sequenceText: expectedText },
      })
    },
  )

  it("reports the 3′ enzyme at the 5′ end as a cut", () => {
    expect(getWarningKinds("BamHI", "XhoI", { sequenceText: `CTCGAG${GFP_DNA}` })).toEqual([
      "siteCutsInsert",
    ])
  })

  it("never reports a protein as free of sites", () => {
    const findings = runChecks("NdeI", "XhoI", { sequenceText: GFP_PROTEIN, seqType: "protein" })

    expect(findings.map(({ kind }) => kind)).toEqual(["labAvoidsSites", "directionalSites"])
  })
})

describe("enzyme pair", () => {
  it.each([
    ["siteNotInVector", "pet-28a", "KpnI", "XhoI"],
    ["reversedSites", "pet-28a", "XhoI", "BamHI"],
    ["identicalSites", "pet-28a", "BamHI", "BamHI"],
    ["identicalSites", "pgex-6p-1", "SmaI", "XmaI"],
    ["bluntEnds", "puc57", "EcoRV", "SmaI"],
    ["compatibleEnds", "pet-28a", "SalI", "XhoI"],
    ["compatibleEnds", "other", "BamHI", "BglII"],
  ])("warns of %s in %s with %s and %s", (expectedKind, vector, fivePrimeSite, threePrimeSite) => {
    expect(getWarningKinds(fivePrimeSite, threePrimeSite, { vector })).toEqual([expectedKind])
  })

  it("accepts the same overhang on opposite strands", () => {
    expect(getWarningKinds("SacI", "HindIII")).toEqual([])
  })

  it.each([
    ["MS", ["ncoIChangesResidue"]],
    ["K", ["ncoIChangesResidue"]],
    ["MV", []],
    ["A", []],
  ])("checks NcoI against a protein that starts with %s", (start, expectedKinds) => {
    const sequenceText = start + GFP_PROTEIN.slice(2)

    expect(getWarningKinds("NcoI", "XhoI", { sequenceText, seqType: "protein" })).toEqual(
      expectedKinds,
    )
  })

  it.each(orderOptions.vectors)("offers only warning-free pairs in $name", ({ id: vector }) => {
    const [{ name: fivePrimeSite = "" }] = findSiteAlternatives(
      buildDesign({ vector }),
      "fivePrimeSite",
    )
    const alternatives = findSiteAlternatives(
      buildDesign({ vector, fivePrimeSite }),
      "threePrimeSite",
    )

    expect(alternatives).not.toHaveLength(0)
    expect(
      alternatives.flatMap(({ name = "" }) => getWarningKinds(fivePrimeSite, name, { vector })),
    ).toEqual([])
  })
})
