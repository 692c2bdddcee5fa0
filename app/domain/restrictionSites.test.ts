import { orderOptions } from "@dev/fixtures/orders"

import { findRestrictionSites } from "./restrictionSites"

/** 25 bases without a site. */
const FILLER = "ACAACACAAACACCAACAAACACAA"

/** Returns "start strand" for each match, by name, of every enzyme that has one. */
function findAllSites(sequence: string) {
  const entries = orderOptions.enzymes.map((enzyme) => [
    enzyme.name,
    findRestrictionSites(sequence, enzyme).map(({ start, strand }) => `${start} ${strand}`),
  ])
  return Object.fromEntries(entries.filter(([, matches]) => matches.length > 0))
}

describe("findRestrictionSites", () => {
  it.each([
    ["nothing in a sequence without sites", `${FILLER}${FILLER}`, {}],
    ["a palindromic site once", `${FILLER}GAATTC${FILLER}`, { EcoRI: ["26 both"] }],
    [
      "sites on the first and last base",
      `CATATG${FILLER}${FILLER}CTCGAG`,
      { AvaI: ["57 both"], NdeI: ["1 both"], XhoI: ["57 both"] },
    ],
    [
      "type IIS sites on the top strand",
      `${FILLER}GGTCTCAAAACGTCTCAAAAGAAGACAAAAGCTCTTC${FILLER}`,
      { BbsI: ["46 +"], BsaI: ["26 +"], BsmBI: ["36 +"], SapI: ["56 +"] },
    ],
    [
      "type IIS sites on the bottom strand",
      `${FILLER}GAGACCAAAAGAGACGAAAAGTCTTCAAAAGAAGAGC${FILLER}`,
      { BbsI: ["46 -"], BsaI: ["26 -"], BsmBI: ["36 -"], SapI: ["56 -"] },
    ],
    [
      "type IIS sites that cut beyond the ends",
      `GAGACC${FILLER}${FILLER}GGTCTC`,
      { BsaI: ["1 -", "57 +"] },
    ],
    [
      "an inward-facing Golden Gate pair",
      `AAGGTCTCAAATG${FILLER}${FILLER}GCTTAGAGACCAA`,
      { BsaI: ["3 +", "69 -"], HindIII: ["62 both"] },
    ],
    [
      "overlapping matches",
      `${FILLER}GCATGCATGCATGC${FILLER}`,
      { SphI: ["26 both", "30 both", "34 both"] },
    ],
    [
      "every enzyme that shares a site",
      `${FILLER}CCCGGG${FILLER}`,
      { AvaI: ["26 both"], SmaI: ["26 both"], XmaI: ["26 both"] },
    ],
    [
      "each expansion of a degenerate site",
      `${FILLER}CCCGAGAACTCGGGAACTCGAGAACCCGGGAACACGTG${FILLER}`,
      {
        AvaI: ["26 both", "34 both", "42 both", "50 both"],
        SmaI: ["50 both"],
        XhoI: ["42 both"],
        XmaI: ["50 both"],
      },
    ],
    [
      "an interrupted site only at its spacer length",
      `${FILLER}GGCCATACAGGCC${FILLER}GGCCATACGGCC${FILLER}GGCCATACAAGGCC${FILLER}`,
      { SfiI: ["26 both"] },
    ],
    ["nothing in a run of N", "N".repeat(60), {}],
    [
      "nothing where N replaces a specific base, R or Y",
      `${FILLER}GAANTCAAGTNNACAACNCGNG${FILLER}`,
      {},
    ],
    [
      "an interrupted site with N in its spacer",
      `${FILLER}GGCCNNNNNGGCC${FILLER}`,
      { SfiI: ["26 both"] },
    ],
    ["nothing across the ends of a linear sequence", `TTC${FILLER}${FILLER}GAA`, {}],
  ])("finds %s", (_description, sequence, expectedSites) => {
    expect(findAllSites(sequence)).toEqual(expectedSites)
  })
})
