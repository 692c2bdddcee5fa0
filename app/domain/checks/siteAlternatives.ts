import { getInsertProtein } from "../construct"
import {
  extractInsert,
  findFivePrimeFlank,
  findSiteRanges,
  MAX_TAIL_LENGTH,
  suppliesStartCodon,
} from "../insert"
import type { OrderDesign } from "../orderDesign"
import { getSiteIndex, getVectorEnzymes } from "../orderOptions"
import type { Enzyme, SequenceRange } from "../orderTypes"
import { hasCompatibleEnds } from "../restrictionSites"
import { replaceRecordSequence } from "../sequenceRecords"
import type { Correction } from "./finding"

export const SITE_FIELDS = ["fivePrimeSite", "threePrimeSite"] as const
export type SiteField = (typeof SITE_FIELDS)[number]

export const MAX_ALTERNATIVE_COUNT = 2

/** CCATGG makes G the first base of codon 2, and only these residues have such a codon. */
const NCOI_SECOND_RESIDUES = "ADEGV"

/** Returns the second residue if cloning with `enzymeName` at the 5′ end cannot encode it. */
export function findNcoIConflict({ insert, values }: OrderDesign, enzymeName: string) {
  if (enzymeName !== "NcoI" || !insert || values.service === "synthesis") return null
  const residue = getInsertProtein(insert, enzymeName).charAt(1)
  return NCOI_SECOND_RESIDUES.includes(residue) ? null : residue
}

/** Returns the matches of `enzyme` in the DNA that would not be a flank if it were used for `field`. */
export function findInternalCuts(
  design: OrderDesign,
  field: SiteField,
  enzyme: Enzyme,
): SequenceRange[] {
  if (design.values.seqType !== "dna") return []
  const { sequence } = design.parsed
  const isFivePrime = field === "fivePrimeSite" || enzyme === design.fivePrimeEnzyme
  const isThreePrime = field === "threePrimeSite" || enzyme === design.threePrimeEnzyme
  const ranges = findSiteRanges(sequence, enzyme)

  if (isFivePrime && findFivePrimeFlank(sequence, enzyme)) ranges.shift()
  const isNearEnd = (ranges.at(-1)?.end ?? -Infinity) >= sequence.length - MAX_TAIL_LENGTH
  if (isThreePrime && isNearEnd) {
    const fivePrimeEnzyme = isFivePrime ? enzyme : design.fivePrimeEnzyme
    if (extractInsert(sequence, "dna", fivePrimeEnzyme, enzyme).threePrimeFlank) ranges.pop()
  }
  return ranges
}

/**
 * Returns the vector's sites that can replace `field` without raising a site warning, nearest
 * first. Downstream 5′ sites come before upstream ones, which can drop an N-terminal tag.
 */
export function findSiteAlternatives(design: OrderDesign, field: SiteField): Correction[] {
  const { values, options, vector } = design
  if (!vector) return []

  const isFivePrime = field === "fivePrimeSite"
  const otherEnzyme = isFivePrime ? design.threePrimeEnzyme : design.fivePrimeEnzyme
  const otherIndex = getSiteIndex(vector, otherEnzyme?.name ?? "")
  const currentIndex = getSiteIndex(vector, values[field])
  const getRank = (index: number) => {
    if (isFivePrime) return index > currentIndex ? index : 2 * vector.sites.length - index
    return currentIndex < 0 ? -index : Math.abs(index - currentIndex)
  }

  return getVectorEnzymes(options, vector)
    .map((enzyme, index) => ({ enzyme, index }))
    .filter(
      ({ enzyme, index }) =>
        index !== currentIndex &&
        (otherIndex < 0 || (isFivePrime ? index < otherIndex : index > otherIndex)) &&
        !(otherEnzyme && hasCompatibleEnds(enzyme, otherEnzyme)) &&
        enzyme.site !== otherEnzyme?.site &&
        !values.avoidedSites.includes(enzyme.name) &&
        !(isFivePrime && findNcoIConflict(design, enzyme.name)) &&
        findInternalCuts(design, field, enzyme).length === 0,
    )
    .sort((first, second) => getRank(first.index) - getRank(second.index))
    .map(({ enzyme }) => createSiteCorrection(design, field, enzyme))
}

/** A flank of the current enzyme is replaced too, because it would otherwise join the insert. */
function createSiteCorrection(design: OrderDesign, field: SiteField, enzyme: Enzyme): Correction {
  const { name } = enzyme
  const sequence = replaceFlank(design, field, enzyme)
  if (sequence === null) return { kind: "useOption", name, changes: { [field]: name } }

  const sequenceText = replaceRecordSequence(design.values.sequenceText, sequence)
  return { kind: "replaceFlank", name, changes: { [field]: name, sequenceText } }
}

/** Returns the sequence with the site of `enzyme` as its flank at `field`, or null if it has none. */
function replaceFlank(
  { insert, parsed: { sequence } }: OrderDesign,
  field: SiteField,
  enzyme: Enzyme,
) {
  if (!insert) return null
  const { range, fivePrimeFlank, threePrimeFlank } = insert
  if (field === "threePrimeSite") {
    return (
      threePrimeFlank &&
      sequence.slice(0, Math.max(threePrimeFlank.start - 1, range.end)) + enzyme.site
    )
  }
  if (!fivePrimeFlank) return null
  // The lab overlaps NdeI or NcoI with the start codon, so no base may precede the insert.
  if (suppliesStartCodon(enzyme.name)) return sequence.slice(range.start - 1)
  return enzyme.site + sequence.slice(Math.min(fivePrimeFlank.end, range.start - 1))
}
