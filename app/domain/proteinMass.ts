/** Average masses of amino acid residues in a chain, in daltons. */
const RESIDUE_MASSES: Record<string, number> = {
  A: 71.0779,
  C: 103.1429,
  D: 115.0874,
  E: 129.114,
  F: 147.1738,
  G: 57.0513,
  H: 137.1393,
  I: 113.1576,
  K: 128.1723,
  L: 113.1576,
  M: 131.196,
  N: 114.1026,
  P: 97.1152,
  Q: 128.1292,
  R: 156.1857,
  S: 87.0773,
  T: 101.1039,
  V: 99.131,
  W: 186.2099,
  Y: 163.1732,
}
const UNKNOWN_RESIDUE_MASS = 110
const WATER_MASS = 18.0153

/** Returns the average mass of the unmodified chain `protein`, in daltons. */
export function getProteinMass(protein: string): number {
  let mass = WATER_MASS
  for (const residue of protein) mass += RESIDUE_MASSES[residue] ?? UNKNOWN_RESIDUE_MASS
  return mass
}
