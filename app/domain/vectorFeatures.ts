import type { OrderOptions, SequenceRange, Vector } from "./orderTypes"

export interface PeptideFeature extends SequenceRange {
  name: string
}

/** Returns the first match of each of `options.featureMotifs` in `peptide`, from N to C. */
export function findPeptideFeatures(peptide: string, options: OrderOptions): PeptideFeature[] {
  return Object.entries(options.featureMotifs)
    .flatMap(([name, motif]) => {
      const index = peptide.indexOf(motif)
      return index < 0 ? [] : [{ name, start: index + 1, end: index + motif.length }]
    })
    .sort((first, second) => first.start - second.start)
}

export function getFeatureNames(peptide: string | undefined, options: OrderOptions): string[] {
  return findPeptideFeatures(peptide ?? "", options).map((feature) => feature.name)
}

/** Returns the tags and cleavage sites that `vector` can add at each terminus. */
export function getVectorFeatures(vector: Vector, options: OrderOptions) {
  return {
    nTerminal: getFeatureNames(vector.nTerminalPeptide, options),
    cTerminal: getFeatureNames(vector.sites.at(-1)?.cTerminalPeptide, options),
  }
}
