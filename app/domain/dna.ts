export const START_CODON = "ATG"
export const CODON_LENGTH = 3
export const STOP_SYMBOL = "*"

const IUPAC_BASES = "ACGTRYKMBVDHSWN"
const IUPAC_COMPLEMENTS = "TGCAYRMKVBHDSWN"
const COMPLEMENT_BY_BASE = Object.fromEntries(
  Array.from(IUPAC_BASES, (base, index) => [base, IUPAC_COMPLEMENTS.charAt(index)]),
)

/** The standard genetic code (NCBI table 1), with codons ordered by T, C, A, G at each position. */
const STANDARD_CODE = "FFLLSSSSYY**CC*WLLLLPPPPHHQQRRRRIIIMTTTTNNKKSSRRVVVVAAAADDEEGGGG"
const CODON_BASES = ["T", "C", "A", "G"]
const RESIDUE_BY_CODON = new Map(
  CODON_BASES.flatMap((first) =>
    CODON_BASES.flatMap((second) => CODON_BASES.map((third) => first + second + third)),
  ).map((codon, index) => [codon, STANDARD_CODE.charAt(index)]),
)

export function getReverseComplement(dna: string): string {
  return Array.from(dna, (base) => COMPLEMENT_BY_BASE[base] ?? base)
    .reverse()
    .join("")
}

/** Translates each complete codon of `dna`. A stop gives `*`, and a codon with an N gives X. */
export function translateDna(dna: string): string {
  let protein = ""
  for (let index = 0; index + CODON_LENGTH <= dna.length; index += CODON_LENGTH) {
    protein += RESIDUE_BY_CODON.get(dna.slice(index, index + CODON_LENGTH)) ?? "X"
  }
  return protein
}

/** Returns G + C as a percentage of the known bases of `dna`, or null when it has none. */
export function getGcPercent(dna: string): number | null {
  const knownBases = dna.replace(/[^ACGT]+/g, "")
  if (knownBases === "") return null
  return (100 * knownBases.replace(/[AT]+/g, "").length) / knownBases.length
}

/** Returns the GC percentage of the window that starts at each index. An N counts as half. */
export function getGcProfile(dna: string, windowLength: number): number[] {
  const profile: number[] = []
  let gcCount = 0
  for (let index = 0; index < dna.length; index++) {
    gcCount += getGcWeight(dna[index])
    if (index >= windowLength) gcCount -= getGcWeight(dna[index - windowLength])
    if (index >= windowLength - 1) profile.push((100 * gcCount) / windowLength)
  }
  return profile
}

function getGcWeight(base: string | undefined): number {
  if (base === "G" || base === "C") return 1
  return base === "N" ? 0.5 : 0
}
