import { getReverseComplement } from "./dna"
import type { Enzyme } from "./orderTypes"

export interface SiteMatch {
  /** 1-based position of the recognition sequence's leftmost base on the top strand. */
  start: number
  strand: "+" | "-" | "both"
}

interface StrandPattern {
  pattern: RegExp
  strand: SiteMatch["strand"]
}

/** IUPAC codes. An N in the target matches only an N in the site, where every base is cut. */
const DEGENERATE_BASES: Record<string, string> = {
  R: "[AG]",
  Y: "[CT]",
  S: "[CG]",
  W: "[AT]",
  K: "[GT]",
  M: "[AC]",
  B: "[CGT]",
  D: "[AGT]",
  H: "[ACT]",
  V: "[ACG]",
  N: "[ACGTN]",
}

const patternCache = new Map<string, StrandPattern[]>()

/**
 * Returns each match of `enzyme.site` on either strand of the linear, upper-case `sequence`,
 * overlapping matches included, in ascending order of `start`.
 */
export function findRestrictionSites(sequence: string, enzyme: Pick<Enzyme, "site">): SiteMatch[] {
  const matches: SiteMatch[] = []
  for (const { pattern, strand } of getStrandPatterns(enzyme.site)) {
    for (let match = pattern.exec(sequence); match; match = pattern.exec(sequence)) {
      matches.push({ start: match.index + 1, strand })
      pattern.lastIndex = match.index + 1
    }
  }
  return matches.sort((first, second) => first.start - second.start)
}

/** Reports whether the two enzymes' ends ligate to each other, which makes cloning non-directional. */
export function hasCompatibleEnds(first: Enzyme, second: Enzyme): boolean {
  return first.overhangType === second.overhangType && first.overhang === second.overhang
}

function getStrandPatterns(site: string): StrandPattern[] {
  const cachedPatterns = patternCache.get(site)
  if (cachedPatterns) return cachedPatterns

  const reverseSite = getReverseComplement(site)
  const patterns: StrandPattern[] =
    reverseSite === site
      ? [{ pattern: compileSite(site), strand: "both" }]
      : [
          { pattern: compileSite(site), strand: "+" },
          { pattern: compileSite(reverseSite), strand: "-" },
        ]
  patternCache.set(site, patterns)
  return patterns
}

function compileSite(site: string): RegExp {
  return new RegExp(Array.from(site, (base) => DEGENERATE_BASES[base] ?? base).join(""), "g")
}
