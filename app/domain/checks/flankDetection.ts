import { extractInsert, findFivePrimeFlank, findSiteRanges, MAX_TAIL_LENGTH } from "../insert"
import type { OrderDesign } from "../orderDesign"
import { getVectorEnzymes } from "../orderOptions"
import { hasCompatibleEnds } from "../restrictionSites"
import { createFinding, type Finding } from "./finding"

/**
 * While no sites are chosen, reports a directional pair of the vector's sites that already flanks
 * the DNA. Choosing it trims the flanks, which otherwise read as a frame error.
 */
export function detectFlanks({ values, options, parsed, vector }: OrderDesign): Finding[] {
  if (!vector || parsed.error || values.seqType !== "dna") return []
  if (values.fivePrimeSite || values.threePrimeSite) return []

  const { sequence } = parsed
  const enzymes = getVectorEnzymes(options, vector)
  for (const [index, first] of enzymes.entries()) {
    if (!findFivePrimeFlank(sequence, first)) continue
    const second = enzymes
      .slice(index + 1)
      .find(
        (enzyme) =>
          !hasCompatibleEnds(first, enzyme) &&
          findSiteRanges(sequence.slice(-MAX_TAIL_LENGTH - enzyme.site.length), enzyme).length >
            0 &&
          extractInsert(sequence, "dna", first, enzyme).threePrimeFlank,
      )
    if (!second) continue

    const changes = { fivePrimeSite: first.name, threePrimeSite: second.name }
    return [
      createFinding("flanksDetected", {
        parameters: changes,
        corrections: [{ kind: "useOption", name: `${first.name} + ${second.name}`, changes }],
      }),
    ]
  }
  return []
}
