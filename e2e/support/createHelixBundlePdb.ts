type Point = [number, number, number]

const HEPTAD = ["GLU", "LEU", "ALA", "ALA", "ILE", "LYS", "GLN"]
const HELIX_LENGTH = 28
const LOOP_LENGTH = 6

function getHelixPoint(helixIndex: number, index: number): Point {
  const direction = helixIndex % 2 === 0 ? 1 : -1
  const height = direction * 1.5 * (index - HELIX_LENGTH / 2)
  const axisAngle = (helixIndex * Math.PI) / 2 - height / 34
  const turnAngle = direction * index * 1.745
  return [
    7 * Math.cos(axisAngle) + 2.2 * Math.cos(turnAngle),
    7 * Math.sin(axisAngle) + 2.2 * Math.sin(turnAngle),
    height,
  ]
}

function createLoop(start: Point, end: Point): Point[] {
  return Array.from({ length: LOOP_LENGTH }, (_, index) => {
    const fraction = (index + 1) / (LOOP_LENGTH + 1)
    const interpolateAxis = (axis: 0 | 1 | 2) => start[axis] + fraction * (end[axis] - start[axis])
    return [
      interpolateAxis(0),
      interpolateAxis(1),
      interpolateAxis(2) * (1 + 0.25 * Math.sin(Math.PI * fraction)),
    ]
  })
}

/** Returns the C-alpha atoms of an idealized four-helix bundle of 130 residues as a PDB file. */
export function createHelixBundlePdb(): string {
  const points = [0, 1, 2, 3].flatMap((helixIndex) => [
    ...(helixIndex > 0
      ? createLoop(getHelixPoint(helixIndex - 1, HELIX_LENGTH - 1), getHelixPoint(helixIndex, 0))
      : []),
    ...Array.from({ length: HELIX_LENGTH }, (_, index) => getHelixPoint(helixIndex, index)),
  ])
  const lines = points.map((point, index) => {
    const number = String(index + 1).padStart(4)
    const coordinates = point.map((value) => value.toFixed(3).padStart(8)).join("")
    return `ATOM   ${number}  CA  ${HEPTAD[index % HEPTAD.length]} A${number}    ${coordinates}  1.00  0.00           C`
  })
  return ["TITLE     IDEALIZED FOUR-HELIX BUNDLE", ...lines, "END"].join("\n")
}
