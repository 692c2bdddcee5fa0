import { type Insert, suppliesStartCodon } from "./insert"
import type { OrderDesign } from "./orderDesign"
import { findVectorSite, getSiteIndex } from "./orderOptions"
import { getProteinMass } from "./proteinMass"

export interface Construct {
  /** The secretion signal that the host cleaves off. It is not part of `protein`. */
  signalPeptide: string
  nTerminalPeptide: string
  insertProtein: string
  cTerminalPeptide: string
  /** The mature chain: `nTerminalPeptide`, `insertProtein`, then `cTerminalPeptide`. */
  protein: string
  massDaltons: number
}

export type NoPreviewReason =
  | "notExpressed"
  | "invalidSequence"
  | "otherVector"
  | "noPromoter"
  | "noSites"
  | "reversedSites"
  | "unknownJunction"

export type ConstructPreview =
  { status: "available"; construct: Construct } | { status: "unavailable"; reason: NoPreviewReason }

/** Predicts the expressed protein, given that the lab pads both junctions into frame. */
export function previewConstruct(design: OrderDesign): ConstructPreview {
  const { values, insert, vector } = design
  if (values.service === "synthesis") return createUnavailable("notExpressed")
  if (!insert) return createUnavailable("invalidSequence")
  if (!vector) return createUnavailable("otherVector")
  if (!vector.promoter) return createUnavailable("noPromoter")
  if (!values.fivePrimeSite || !values.threePrimeSite) return createUnavailable("noSites")
  if (hasReversedSites(design)) return createUnavailable("reversedSites")

  const nTerminalLength = findVectorSite(vector, values.fivePrimeSite)?.nTerminalLength
  if (nTerminalLength === undefined && vector.nTerminalPeptide) {
    return createUnavailable("unknownJunction")
  }

  const leader = vector.nTerminalPeptide.slice(0, nTerminalLength)
  const signalPeptide = leader.slice(0, vector.signalPeptideLength ?? 0)
  const nTerminalPeptide = leader.slice(signalPeptide.length)
  const insertProtein = getInsertProtein(insert, values.fivePrimeSite)
  const cTerminalPeptide =
    values.keepsCTerminalTag && !hasInternalStop(insert)
      ? (findVectorSite(vector, values.threePrimeSite)?.cTerminalPeptide ?? "")
      : ""
  const protein = nTerminalPeptide + insertProtein + cTerminalPeptide

  return {
    status: "available",
    construct: {
      signalPeptide,
      nTerminalPeptide,
      insertProtein,
      cTerminalPeptide,
      protein,
      massDaltons: getProteinMass(protein),
    },
  }
}

/** Returns the insert's residues, with the Met that the ATG of `fivePrimeSite` adds if it lacks one. */
export function getInsertProtein({ protein }: Insert, fivePrimeSite: string): string {
  return suppliesStartCodon(fivePrimeSite) && !protein.startsWith("M") ? `M${protein}` : protein
}

/** Consecutive stop codons at the end, such as TAATAA, are not internal. */
export function hasInternalStop({ translation }: Insert): boolean {
  return /\*[^*]/.test(translation)
}

/** Reports whether the 5′ site lies downstream of the 3′ site in the vector. */
export function hasReversedSites({ vector, values }: OrderDesign): boolean {
  if (!vector) return false
  const threePrimeIndex = getSiteIndex(vector, values.threePrimeSite)
  return threePrimeIndex >= 0 && getSiteIndex(vector, values.fivePrimeSite) > threePrimeIndex
}

/** Reports whether neither the insert, the 5′ site nor the vector supplies a start codon. */
export function lacksStartCodon({ insert, vector, values }: OrderDesign): boolean {
  if (!insert || !vector || vector.nTerminalPeptide) return false
  return !getInsertProtein(insert, values.fivePrimeSite).startsWith("M")
}

function createUnavailable(reason: NoPreviewReason): ConstructPreview {
  return { status: "unavailable", reason }
}
