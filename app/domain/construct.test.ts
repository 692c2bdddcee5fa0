import {
  buildDesign,
  GFP_DNA,
  GFP_PROTEIN,
  LYSOZYME_PROTEIN,
  orderOptions,
} from "@dev/fixtures/orders"

import { previewConstruct } from "./construct"
import { translateDna } from "./dna"
import { findEnzyme } from "./orderOptions"
import type { OrderValues } from "./orderValues"
import { getProteinMass } from "./proteinMass"

const LYSOZYME = { sequenceText: LYSOZYME_PROTEIN, seqType: "protein" } as const

function getPreview(overrides: Partial<OrderValues>) {
  return previewConstruct(
    buildDesign({ fivePrimeSite: "BamHI", threePrimeSite: "XhoI", ...overrides }),
  )
}

function getConstruct(overrides: Partial<OrderValues>) {
  const preview = getPreview(overrides)
  if (preview.status === "unavailable") throw new Error(`preview unavailable: ${preview.reason}`)
  return preview.construct
}

describe("previewConstruct", () => {
  it.each([
    ["pet-28a", "NcoI", ""],
    ["pet-28a", "NdeI", "MGSSHHHHHHSSGLVPRGSH"],
    ["pet-28a", "NheI", "MGSSHHHHHHSSGLVPRGSHMAS"],
    ["pet-28a", "BamHI", "MGSSHHHHHHSSGLVPRGSHMASMTGGQQMGRGS"],
    ["pet-21a", "NdeI", ""],
    ["pet-21a", "BamHI", "MASMTGGQQMGRGS"],
    ["pcdna3-1", "BamHI", ""],
  ])("%s with %s adds %j before the insert", (vector, fivePrimeSite, expectedPeptide) => {
    expect(getConstruct({ vector, fivePrimeSite }).protein).toBe(expectedPeptide + GFP_PROTEIN)
  })

  it.each([
    ["pgex-6p-1", "BamHI", "LEVLFQGPLGS"],
    ["pet-32a", "NcoI", "DDDDKA"],
    ["pmal-c5x", "NdeI", "IEGRISH"],
  ])("%s with %s joins its fusion partner through %s", (vector, fivePrimeSite, junction) => {
    const { protein } = getConstruct({ vector, fivePrimeSite, threePrimeSite: "EcoRI" })

    expect(protein).toMatch(new RegExp(`^M.+${junction}${GFP_PROTEIN}$`))
  })

  it.each([
    ["XhoI", "LEHHHHHH"],
    ["NotI", "AAALEHHHHHH"],
    ["HindIII", "KLAAALEHHHHHH"],
  ])("replaces the stop codon with the tag after %s", (threePrimeSite, expectedPeptide) => {
    const { protein } = getConstruct({
      fivePrimeSite: "NcoI",
      threePrimeSite,
      keepsCTerminalTag: true,
    })

    expect(protein).toBe(GFP_PROTEIN + expectedPeptide)
  })

  it.each([
    ["NdeI", `M${LYSOZYME_PROTEIN}`],
    ["NcoI", `M${LYSOZYME_PROTEIN}`],
    ["BamHI", LYSOZYME_PROTEIN],
  ])("adds a Met only where %s contains the ATG", (fivePrimeSite, expectedProtein) => {
    expect(getConstruct({ ...LYSOZYME, fivePrimeSite }).insertProtein).toBe(expectedProtein)
  })

  it.each([
    ["pet-22b", "NcoI", 22, ""],
    ["pet-22b", "NdeI", 0, ""],
    ["ppicz-alpha-a", "EcoRI", 89, "EF"],
  ])(
    "%s with %s loses a signal peptide of %i residues",
    (vector, fivePrimeSite, length, remainder) => {
      const construct = getConstruct({ vector, fivePrimeSite, threePrimeSite: "NotI" })

      expect(construct.signalPeptide).toHaveLength(length)
      expect(construct.protein).toBe(remainder + GFP_PROTEIN)
    },
  )

  it("ends at an internal stop codon, without the C-terminal tag", () => {
    const sequenceText = `${GFP_DNA.slice(0, 90)}TGA${GFP_DNA.slice(93)}`

    expect(getConstruct({ sequenceText, keepsCTerminalTag: true })).toMatchObject({
      insertProtein: GFP_PROTEIN.slice(0, 30),
      cTerminalPeptide: "",
    })
  })

  it.each<[string, Partial<OrderValues>]>([
    ["notExpressed", { service: "synthesis" }],
    ["invalidSequence", { sequenceText: "ATGZ" }],
    ["otherVector", { vector: "other" }],
    ["noPromoter", { vector: "puc57" }],
    ["noSites", { fivePrimeSite: "", threePrimeSite: "" }],
    ["reversedSites", { fivePrimeSite: "XhoI", threePrimeSite: "BamHI" }],
    ["unknownJunction", { fivePrimeSite: "XbaI" }],
  ])("is unavailable with reason %s", (reason, overrides) => {
    expect(getPreview(overrides)).toEqual({ status: "unavailable", reason })
  })
})

describe("previewConstruct against the DNA of pET-28a(+)", () => {
  /** From the NcoI site to the stop codon after the C-terminal His6. */
  const CLONING_REGION = [
    "CCATGGGCAGCAGCCATCATCATCATCATCACAGCAGCGGCCTGGTGCCGCGCGGCAGCCATATGGCTAGCATGACTGGTGG",
    "ACAGCAAATGGGTCGCGGATCCGAATTCGAGCTCCGTCGACAAGCTTGCGGCCGCACTCGAGCACCACCACCACCACCACTGA",
  ].join("")
  const START_INDEX = 2
  const SITES = ["NheI", "BamHI", "EcoRI", "SacI", "SalI", "HindIII", "NotI", "XhoI"]
  const SITE_PAIRS = SITES.flatMap((first, index) =>
    SITES.slice(index + 1).map((second) => [first, second]),
  )

  it.each(SITE_PAIRS)(
    "equals the translated ligation product for %s and %s",
    (fivePrimeSite, threePrimeSite) => {
      const [first, second] = [fivePrimeSite, threePrimeSite].map(
        (name) => findEnzyme(orderOptions, name)?.site ?? "",
      )
      const upstreamLength = CLONING_REGION.indexOf(first) + first.length - START_INDEX
      const upstream = CLONING_REGION.slice(
        START_INDEX,
        START_INDEX + Math.ceil(upstreamLength / 3) * 3,
      )
      const downstream = CLONING_REGION.slice(CLONING_REGION.indexOf(second))
      const padding = ["", "GC", "G"][downstream.length % 3]
      const expectedProtein = translateDna(upstream + GFP_DNA.slice(0, -3) + padding + downstream)

      const { protein } = getConstruct({ fivePrimeSite, threePrimeSite, keepsCTerminalTag: true })

      expect(`${protein}*`).toBe(expectedProtein)
    },
  )
})

describe("getProteinMass", () => {
  // Expected values are from Bio.SeqUtils.molecular_weight.
  it.each([
    ["GFP", GFP_PROTEIN, 26_886.0],
    ["lysozyme", LYSOZYME_PROTEIN, 14_313.0],
  ])("agrees with Biopython for %s", (_name, protein, expectedMass) => {
    expect(getProteinMass(protein)).toBeCloseTo(expectedMass, 1)
  })
})
