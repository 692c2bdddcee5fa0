import fc from "fast-check"

import { detectSequenceType, MAX_INPUT_LENGTH, parseSequence } from "./sequence"
import { getRecordLabel } from "./sequenceRecords"

const FIRST_HALF = "ATGGTGAGCAAGGGCGAGGAGCTGTTCACC"
const SECOND_HALF = "GGGGTGGTGCCCATCCTGGTCGAGCTGGAC"
const DNA = FIRST_HALF + SECOND_HALF
const PROTEIN = "KVFGRCELAAAMKRHGLDNYRGYSLGNWVCAAKFESNFNT"
const GENBANK_DNA = `${DNA}GGCGACGTAAACGGCCACAAGTTCAGCGTG`
const LINE_1 = "        1 atggtgagca agggcgagga gctgttcacc ggggtggtgc ccatcctggt cgagctggac"
const LINE_61 = "       61 ggcgacgtaa acggccacaa gttcagcgtg"
const GENBANK_RECORD = `LOCUS       demo                      90 bp    DNA     linear   SYN 01-JAN-2027
DEFINITION  GFP fragment.
FEATURES             Location/Qualifiers
     CDS             1..>90
                     /note="far from the
                     origin of replication"
ORIGIN      start of gene
${LINE_1}
${LINE_61}
//
`

const parseDna = (input: string) => parseSequence(input, "dna", "synthesis")
const parseProtein = (input: string) => parseSequence(input, "protein", "expression")

describe("parseSequence formatting", () => {
  it.each([
    ["clean input", DNA],
    ["mixed case", FIRST_HALF.toLowerCase() + SECOND_HALF],
    ["codon spacing", ` ${DNA.replace(/.../g, "$& ")}\t\n`],
    ["FASTA with CRLF", `>gfp\r\n${FIRST_HALF}\r\n${SECOND_HALF}\r\n`],
    ["FASTA with CR", `>gfp\r${FIRST_HALF}\r${SECOND_HALF}`],
    ["word-processor line breaks", `>gfp\u2028${FIRST_HALF}\v${SECOND_HALF}\u0085`],
    ["a byte order mark before the header", `\uFEFF>gfp\n${DNA}`],
    ["no-break and ideographic spaces", `${FIRST_HALF}\u00A0\u3000\u202F${SECOND_HALF}`],
    ["zero-width characters", `${FIRST_HALF}\u200B\u00AD${SECOND_HALF}`],
    ["full-width characters", `＞gfp\nＡＴＧｇｔｇ${DNA.slice(6)}`],
  ])("reads %s", (_description, input) => {
    expect(parseDna(input)).toEqual({
      error: null,
      sequence: DNA,
      invalidPositions: [],
      suggestedSequence: null,
    })
  })

  it.each([
    ["a whole record", GENBANK_RECORD],
    ["a record from ORIGIN", GENBANK_RECORD.slice(GENBANK_RECORD.indexOf("ORIGIN"))],
    ["numbered lines", `${LINE_1}\n${LINE_61}`],
    ["numbered lines without line breaks", LINE_1 + LINE_61],
    ["lines numbered at both ends", `${LINE_1} 60\n${LINE_61} 90`],
  ])("reads GenBank text: %s", (_description, input) => {
    expect(parseDna(input)).toMatchObject({ error: null, sequence: GENBANK_DNA })
  })

  it("cleans a protein like DNA", () => {
    const input = ">lysozyme\r\nkvfgrcelaaamkrhgldny RGYSLGNWVCAAKFESNFNT"

    expect(parseProtein(input)).toMatchObject({ error: null, sequence: PROTEIN })
  })

  it("accepts N in DNA", () => {
    expect(parseDna(`${DNA}nnn`)).toMatchObject({ error: null, sequence: `${DNA}NNN` })
  })

  it("accepts X in a protein", () => {
    expect(parseProtein(`${PROTEIN}X`)).toMatchObject({ error: null, sequence: `${PROTEIN}X` })
  })

  it("gives the same sequence for any case and whitespace", () => {
    const base = fc.constantFrom(..."ACGTacgt")
    const separator = fc.constantFrom("", " ", "\t", "\r\n", "\u00A0", "\u200B", "\u2029")
    const property = fc.property(
      fc.array(fc.tuple(base, separator), { minLength: 50 }),
      (pairs) => {
        const expected = pairs.map(([letter]) => letter.toUpperCase()).join("")

        expect(parseDna(pairs.flat().join("")).sequence).toBe(expected)
      },
    )

    fc.assert(property, { seed: 1 })
  })
})

describe("parseSequence errors", () => {
  it.each([
    ["empty", "whitespace only", " \r\n\t"],
    ["empty", "FASTA on one line", `>gfp ${DNA}`],
    ["multiple_records", "two FASTA records", `>a\n${FIRST_HALF}\n>b\n${SECOND_HALF}`],
    ["multiple_records", "a bare sequence before a header", `${DNA}\n>b\n${DNA}`],
    ["multiple_records", "two GenBank records", GENBANK_RECORD + GENBANK_RECORD],
    ["numbering_mismatch", "a short line", `1 atggtgagca agggcgagga gctgttcacc\n${LINE_61}`],
    ["numbering_mismatch", "a missing first line", LINE_61],
    ["numbering_mismatch", "a missing last line", GENBANK_RECORD.replace(LINE_61, "")],
    ["too_long", "input over MAX_INPUT_LENGTH", "Z".repeat(MAX_INPUT_LENGTH + 1)],
  ])("reports %s for %s", (expectedError, _description, input) => {
    expect(parseDna(input)).toMatchObject({ error: expectedError, sequence: "" })
  })

  it.each([
    ["Z", `${DNA.slice(0, 10)}Z${DNA.slice(11)}`, [11]],
    ["Z in a sequence that is also too short", "ATGZC", [4]],
    ["a supplementary-plane character", `ATG🧬Z${DNA.slice(3)}`, [4, 5]],
    ["alignment gaps", `${FIRST_HALF}--${SECOND_HALF}`, [31, 32]],
    ["a degenerate codon", `${FIRST_HALF}NNK${SECOND_HALF.slice(3)}`, [33]],
    ["a digit that is not a line number", `${FIRST_HALF} 7 ${SECOND_HALF}`, [31]],
    ["protein letters", "MVSKGEELFT", [1, 2, 3, 4, 6, 7, 8, 9]],
  ])("locates %s in DNA and suggests nothing", (_description, input, invalidPositions) => {
    expect(parseDna(input)).toMatchObject({
      error: "invalid_characters",
      invalidPositions,
      suggestedSequence: null,
    })
  })

  it.each([
    ["an internal stop", `${PROTEIN.slice(0, 20)}*${PROTEIN.slice(20)}*`, [21, 42]],
    ["characters whose upper case is valid residues", `${PROTEIN}ßﬁ`, [41, 42]],
  ])("locates %s in a protein and suggests nothing", (_description, input, invalidPositions) => {
    expect(parseProtein(input)).toEqual({
      error: "invalid_characters",
      sequence: input,
      invalidPositions,
      suggestedSequence: null,
    })
  })

  it("counts positions without the header and whitespace", () => {
    const input = `>lacZ\r\nz${FIRST_HALF.slice(1)}\r\n z${SECOND_HALF.slice(1, -1)}Z`

    expect(parseDna(input).invalidPositions).toEqual([1, 31, 60])
  })

  it.each([
    ["synthesis", "dna", 50, 10_000],
    ["expression", "dna", 90, 9_000],
    ["expression", "protein", 30, 3_000],
    ["purification", "protein", 30, 3_000],
  ] as const)("limits %s %s to %i–%i inclusive", (service, seqType, min, max) => {
    const errors = [min - 1, min, max, max + 1].map(
      (length) => parseSequence("A".repeat(length), seqType, service).error,
    )

    expect(errors).toEqual(["too_short", null, null, "too_long"])
  })
})

describe("parseSequence corrections", () => {
  it.each([
    ["RNA", DNA.replaceAll("T", "U"), [2, 5, 23, 25, 26, 35, 38, 44, 47, 50, 56]],
    ["end labels", `5'-${DNA}-3'`, [1, 2, 3, 64, 65, 66]],
    ["typographic end labels", `5′–${DNA}–3’`, [1, 2, 3, 64, 65, 66]],
    ["end labels without dashes", `5'${DNA}3'`, [1, 2, 63, 64]],
  ])("suggests DNA for %s without applying it", (_description, input, invalidPositions) => {
    expect(parseDna(input)).toEqual({
      error: "invalid_characters",
      sequence: input,
      invalidPositions,
      suggestedSequence: DNA,
    })
  })

  it("suggests removing a final stop from a protein", () => {
    expect(parseProtein(`${PROTEIN}*`)).toMatchObject({
      invalidPositions: [41],
      suggestedSequence: PROTEIN,
    })
  })
})

describe("detectSequenceType", () => {
  it.each([
    [DNA, "dna"],
    [DNA.replaceAll("T", "U"), "dna"],
    [`${DNA}E`, "dna"],
    [PROTEIN, "protein"],
    ["ATGNNKNNKNNK", null],
    ["", null],
  ])("classifies %s as %s", (sequence, expectedType) => {
    expect(detectSequenceType(sequence)).toBe(expectedType)
  })
})

describe("getRecordLabel", () => {
  it("keeps a whole header that names a mutation and a range", () => {
    const header = "Lysozyme C P00698 E53Q, mature chain 19–147 (precursor numbering)"

    expect(getRecordLabel(header)).toBe(header)
  })

  it.each([
    ["sp|P42212|GFP_AEQVI Green fluorescent protein", "GFP_AEQVI"],
    [`M62653.1 ${"description ".repeat(10)}`, "M62653.1"],
  ])("labels %s as %s", (header, expectedLabel) => {
    expect(getRecordLabel(header)).toBe(expectedLabel)
  })
})
