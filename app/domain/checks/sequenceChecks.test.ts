import { buildDesign, GFP_DNA, GFP_PROTEIN } from "@dev/fixtures/orders"

import { getReverseComplement } from "../dna"
import type { OrderValues } from "../orderValues"
import { checkSequence } from "./sequenceChecks"
import { checkSynthesizability } from "./synthesisChecks"

const runChecks = (overrides: Partial<OrderValues>) => checkSequence(buildDesign(overrides))
const getKinds = (overrides: Partial<OrderValues>) => runChecks(overrides).map(({ kind }) => kind)

/** Inserts `bases` into GFP at position 101. */
const insertIntoGfp = (bases: string) => GFP_DNA.slice(0, 100) + bases + GFP_DNA.slice(100)

function getRanges(dna: string, kind: string) {
  return checkSynthesizability(dna).find((finding) => finding.kind === kind)?.ranges
}

describe("sequence errors", () => {
  it.each<[string, Partial<OrderValues>]>([
    ["noSequence", { sequenceText: " " }],
    ["headerOnly", { sequenceText: `>gfp ${GFP_DNA}` }],
    ["numberingMismatch", { sequenceText: "61 atggtgagca" }],
    ["invalidBases", { sequenceText: "ATGZC" }],
    ["invalidResidues", { sequenceText: `${GFP_PROTEIN}B`, seqType: "protein" }],
    ["tooShort", { sequenceText: "ATG" }],
    ["tooLong", { sequenceText: GFP_DNA.repeat(13) }],
    ["inputTooLarge", { sequenceText: "A".repeat(5_000_000) }],
  ])("reports only %s", (expectedKind, overrides) => {
    expect(runChecks(overrides)).toMatchObject([{ kind: expectedKind, severity: "error" }])
  })

  it.each<[string, Partial<OrderValues>]>([
    ["convertRna", { sequenceText: GFP_DNA.replaceAll("T", "U") }],
    ["removeEndLabels", { sequenceText: `5'-${GFP_DNA}-3'` }],
    ["removeFinalStop", { sequenceText: `${GFP_PROTEIN}*`, seqType: "protein" }],
    ["switchToProtein", { sequenceText: GFP_PROTEIN }],
    ["switchToExpression", { sequenceText: GFP_PROTEIN, service: "synthesis" }],
    ["switchToDna", { sequenceText: GFP_DNA.repeat(5), seqType: "protein" }],
    ["useOption", { sequenceText: `>a\n${GFP_DNA}\n>b\n${GFP_DNA}` }],
  ])("offers %s, which makes the sequence valid", (expectedKind, overrides) => {
    const [correction] = runChecks(overrides)[0].corrections

    expect(correction.kind).toBe(expectedKind)
    expect(buildDesign({ ...overrides, ...correction.changes }).parsed.error).toBeNull()
  })

  it("keeps the FASTA header in a correction", () => {
    const [{ corrections }] = runChecks({ sequenceText: `>gfp\n5'-${GFP_DNA}` })

    expect(corrections[0].changes).toEqual({ sequenceText: `>gfp\n${GFP_DNA}` })
  })
})

describe("coding sequence", () => {
  it("passes GFP", () => {
    expect(getKinds({})).toEqual(["frameIntact", "synthesizable"])
  })

  it("locates a partial codon", () => {
    expect(runChecks({ sequenceText: `${GFP_DNA}GC` })[0]).toMatchObject({
      kind: "partialCodon",
      ranges: [{ start: 718, end: 719 }],
    })
  })

  it("locates an internal stop codon", () => {
    const sequenceText = `${GFP_DNA.slice(0, 90)}TAG${GFP_DNA.slice(93)}`

    expect(runChecks({ sequenceText })[0]).toMatchObject({
      kind: "internalStop",
      ranges: [{ start: 91, end: 93 }],
      parameters: { residueCount: 30 },
      corrections: [],
    })
  })

  it.each([
    ["useOpenFrame", "11–727", `CTTGACTACC${GFP_DNA}GCCTTAGC`],
    ["useReverseFrame", "3–719", `CC${getReverseComplement(GFP_DNA)}`],
  ])("offers %s for the gene at %s", (kind, name, sequenceText) => {
    expect(runChecks({ sequenceText }).flatMap(({ corrections }) => corrections)).toEqual([
      { kind, name, changes: { sequenceText: GFP_DNA } },
    ])
  })

  it("accepts two final stop codons", () => {
    expect(getKinds({ sequenceText: `${GFP_DNA}TGA` })).toContain("frameIntact")
  })

  it("does not check the frame for synthesis", () => {
    expect(getKinds({ service: "synthesis", sequenceText: `C${GFP_DNA}` })).toEqual([
      "synthesizable",
    ])
  })

  it("offers the sites that already flank the gene, which resolves the frame warnings", () => {
    const sequenceText = `CG GGATCC${GFP_DNA}CTCGAG CG`
    const [{ changes }] = runChecks({ sequenceText })[0].corrections

    expect(changes).toEqual({ fivePrimeSite: "BamHI", threePrimeSite: "XhoI" })
    expect(getKinds({ sequenceText, ...changes })).toEqual(["frameIntact", "synthesizable"])
  })
})

describe("ambiguous input", () => {
  it.each<[string, Partial<OrderValues>]>([
    ["unknownBases", { sequenceText: insertIntoGfp("NNN") }],
    ["unknownResidues", { sequenceText: `${GFP_PROTEIN}X`, seqType: "protein" }],
    ["proteinLooksLikeDna", { seqType: "protein" }],
  ])("warns of %s", (expectedKind, overrides) => {
    expect(getKinds(overrides)).toContain(expectedKind)
  })

  it("reads N in a protein as asparagine", () => {
    expect(getKinds({ sequenceText: GFP_PROTEIN, seqType: "protein" })).toEqual(["residuesValid"])
  })
})

describe("synthesizability", () => {
  it.each([
    [24, true],
    [25, false],
    [65, false],
    [66, true],
  ])("GC content of %i%% is flagged: %s", (gcCount, isFlagged) => {
    const dna = "G".repeat(gcCount) + "A".repeat(100 - gcCount)

    expect(getRanges(dna, "gcContent") !== undefined).toBe(isFlagged)
  })

  it("merges overlapping extreme GC windows", () => {
    const dna = "ACGT".repeat(25) + "GC".repeat(25) + "ACGT".repeat(25)

    expect(getRanges(dna, "gcWindow")).toEqual([{ start: 82, end: 169 }])
  })

  it.each([
    ["A", 10, "C"],
    ["T", 10, "C"],
    ["G", 8, "T"],
    ["C", 8, "T"],
  ])("flags a run of %s from length %i", (base, length, boundary) => {
    const findRun = (count: number) =>
      getRanges(insertIntoGfp(boundary + base.repeat(count) + boundary), "homopolymer")

    expect(findRun(length - 1)).toBeUndefined()
    expect(findRun(length)).toEqual([{ start: 102, end: 101 + length }])
  })

  it.each([
    ["directRepeat", (length: number) => GFP_DNA.slice(0, length)],
    ["invertedRepeat", (length: number) => getReverseComplement(GFP_DNA.slice(0, length))],
  ])("flags both copies of a %s from 20 bp", (kind, createCopy) => {
    expect(getRanges(`${GFP_DNA}N${createCopy(19)}`, kind)).toBeUndefined()
    expect(getRanges(`${GFP_DNA}N${createCopy(20)}`, kind)).toEqual([
      { start: 1, end: 20 },
      { start: 719, end: 738 },
    ])
  })

  it("reports a long repeat once, at its full length", () => {
    expect(getRanges(GFP_DNA + GFP_DNA.slice(0, 60), "directRepeat")).toEqual([
      { start: 1, end: 60 },
      { start: 718, end: 777 },
    ])
  })

  it("does not report a run of N as a repeat or a GC extreme", () => {
    expect(checkSynthesizability(insertIntoGfp("N".repeat(60)))).toMatchObject([
      { kind: "synthesizable" },
    ])
  })
})
