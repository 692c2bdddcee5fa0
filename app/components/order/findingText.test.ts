import { createFinding } from "@/domain/checks/finding"
import { checkOrder } from "@/domain/checks/orderChecks"
import { getReverseComplement } from "@/domain/dna"
import type { OrderValues } from "@/domain/orderValues"
import { i18n } from "@/i18n"
import { buildDesign, GFP_DNA, GFP_PROTEIN } from "@dev/fixtures/orders"

import { describeFinding } from "./findingText"

const FLAWED_ORDERS: Partial<OrderValues>[] = [
  ...["", ">gfp", ">a\nA\n>b\nA", "61 atg", "ATGZ", "ATG", GFP_PROTEIN, GFP_DNA.repeat(13)].map(
    (sequenceText) => ({ sequenceText }),
  ),
  { sequenceText: `${GFP_DNA}N${"A".repeat(900)}${getReverseComplement(GFP_DNA)}` },
  { sequenceText: `GGATCC${GFP_DNA}CTCGAG` },
  {
    sequenceText: `GGATCC${GFP_DNA}`,
    fivePrimeSite: "BamHI",
    threePrimeSite: "XhoI",
    vector: "pet-21a",
  },
  {
    sequenceText: `X${GFP_PROTEIN}`,
    seqType: "protein",
    vector: "pcdna3-1",
    fivePrimeSite: "SalI",
    threePrimeSite: "XhoI",
  },
  { fivePrimeSite: "NcoI", threePrimeSite: "XhoI", avoidedSites: ["BsaI"] },
  { fivePrimeSite: "XhoI", threePrimeSite: "BamHI", tag: "GST" },
  { fivePrimeSite: "EcoRV", threePrimeSite: "SmaI", vector: "puc57" },
  { temperatureC: "42", hours: "90", inducerConc: "9", deadline: "2027-01-05" },
]

describe("describeFinding", () => {
  it.each(["en", "zh"])(
    "gives each open finding a complete title and message in %s",
    async (language) => {
      await i18n.changeLanguage(language)

      const descriptions = FLAWED_ORDERS.flatMap((overrides) => checkOrder(buildDesign(overrides)))
        .filter(({ severity }) => severity !== "passed")
        .map((finding) => ({ kind: finding.kind, ...describeFinding(finding) }))

      expect(descriptions.length).toBeGreaterThanOrEqual(FLAWED_ORDERS.length)
      expect(
        descriptions.filter(
          ({ title, message }) => !title || !message || /\{\{|NaN/.test(title + message),
        ),
      ).toEqual([])
    },
  )

  it("does not address the reader of a submitted order as its owner", () => {
    const finding = createFinding("sitesAbsent", { parameters: { enzymes: "XhoI", count: 1 } })

    expect(describeFinding(finding, true).title).toBe("The target has no site for XhoI")
  })

  it("lists four positions and counts the others", () => {
    const ranges = [10, 20, 30, 4000, 5000, 6000].map((start) => ({ start, end: start }))

    expect(describeFinding(createFinding("unknownBases", { ranges })).message).toContain(
      "At 10, 20, 30, 4000 and 2 more.",
    )
  })

  it("omits the advice to submit from a submitted order's finding", () => {
    const [finding] = checkOrder(buildDesign({ fivePrimeSite: "NdeI", threePrimeSite: "XhoI" }))

    expect(describeFinding(finding).message).toContain("You can still submit")
    expect(describeFinding(finding, true).message).not.toContain("submit")
  })
})
