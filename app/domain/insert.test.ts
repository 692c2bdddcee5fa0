import { buildDesign, GFP_DNA, GFP_PROTEIN } from "@dev/fixtures/orders"

const OPEN_GFP_DNA = GFP_DNA.slice(0, -3)

function getInsert(sequenceText: string, fivePrimeSite: string, threePrimeSite: string) {
  return buildDesign({ sequenceText, fivePrimeSite, threePrimeSite }).insert
}

describe("extractInsert", () => {
  it.each([
    ["no flanks", GFP_DNA, "BamHI", "XhoI", 1, 717],
    ["both flanks", `GGATCC${GFP_DNA}CTCGAG`, "BamHI", "XhoI", 7, 723],
    ["clamp bases", `CGCG GGATCC${GFP_DNA}CTCGAG CGG`, "BamHI", "XhoI", 11, 727],
    ["a Kozak sequence", `GGATCC GCCACC${GFP_DNA}`, "BamHI", "XhoI", 13, 729],
    ["an out-of-frame Kozak sequence", `GGATCC CACC${GFP_DNA}`, "BamHI", "XhoI", 11, 727],
    ["an NdeI flank that shares the ATG", `CAT${GFP_DNA}`, "NdeI", "XhoI", 4, 720],
    ["a 3′ flank without a stop codon", `${OPEN_GFP_DNA}CTCGAG`, "BamHI", "XhoI", 1, 714],
    ["a spacer after the stop codon", `${GFP_DNA}GC CTCGAG`, "BamHI", "XhoI", 1, 717],
    ["two stop codons", `${GFP_DNA}TGA CTCGAG`, "BamHI", "XhoI", 1, 720],
    ["a flank that overlaps the stop codon", `${GFP_DNA}GCTT`, "BamHI", "HindIII", 1, 717],
  ])(
    "keeps only the gene given %s",
    (_description, dna, fivePrimeSite, threePrimeSite, start, end) => {
      expect(getInsert(dna, fivePrimeSite, threePrimeSite)).toMatchObject({
        range: { start, end },
        protein: GFP_PROTEIN,
      })
    },
  )

  it("ignores an out-of-frame ATG at the start of a fusion insert", () => {
    const dna = `GGATCC AATGAA${GFP_DNA.slice(3)}`

    expect(getInsert(dna, "BamHI", "XhoI")?.protein).toBe(`NE${GFP_PROTEIN.slice(1)}`)
  })

  it("reads from the ATG after a Kozak sequence despite a premature stop", () => {
    expect(getInsert(`GGATCC CACC ATGAGTTGA${GFP_DNA}`, "BamHI", "XhoI")?.protein).toBe("MS")
  })

  it("does not trim a fusion insert to a distant ATG", () => {
    expect(getInsert(`GGATCC${GFP_DNA.slice(3)}`, "BamHI", "XhoI")?.protein).toBe(
      GFP_PROTEIN.slice(1),
    )
  })

  it.each([
    ["after an ATG", `ATG GGATCC${GFP_DNA}`],
    ["overlapping the ATG", `ATGGATCCG${GFP_DNA}`],
    ["after base 12", `CGCGCGCGCGCG GGATCC${GFP_DNA}`],
  ])("does not treat a site %s as the 5′ flank", (_description, dna) => {
    expect(getInsert(dna, "BamHI", "XhoI")?.fivePrimeFlank).toBeNull()
  })

  it.each([
    ["before the stop codon", `${OPEN_GFP_DNA}CTCGAG TAA`],
    ["inside a gene that follows an untranslated region", `CCCTAAC${OPEN_GFP_DNA}CTCGAG GGCGGCTAA`],
    ["between two genes", `${GFP_DNA}CTCGAG${GFP_DNA}`],
  ])("does not treat a site %s as the 3′ flank", (_description, dna) => {
    expect(getInsert(dna, "BamHI", "XhoI")?.threePrimeFlank).toBeNull()
  })

  it("keeps coding sequence between a premature stop and the 3′ flank", () => {
    const dna = `${GFP_DNA}CACCATCACCATCACCAT CTCGAG`

    expect(getInsert(dna, "BamHI", "XhoI")?.translation).toBe(`${GFP_PROTEIN}*HHHHHH`)
  })
})
