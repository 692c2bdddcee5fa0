import type { LigandModel, StructurePreview } from "@/services/api"

import {
  addScaled,
  computeCentroid,
  findWidestOrientation,
  ORIGIN,
  type Orientation,
  type Vector,
} from "./vectors"

export type StrokeStyle = {
  hue: number
  saturation: number
  lightness: number
  widthAngstrom: number
}

/** A cubic Bézier curve. Strokes that share a `style` object can share an SVG path. */
export type Stroke = { points: readonly [Vector, Vector, Vector, Vector]; style: StrokeStyle }

/** A structure centered on the origin. */
export type Scene = {
  strokes: Stroke[]
  /** The backbone during a gesture. For a large structure it is coarser than `strokes`. */
  gestureStrokes: Stroke[]
  ligandStrokes: Stroke[]
  radiusAngstrom: number
  initialOrientation: Orientation
}

const MAX_POINT_COUNT = 6000
const MAX_GESTURE_POINT_COUNT = 1000
const SMALL_POINT_COUNT = 300
/** Above Catmull-Rom's 1/6, so that the 3.6 points of a helical turn look round. */
const TANGENT_FACTOR = 0.24
const N_TERMINUS_HUE = 228
const C_TERMINUS_HUE = 24

const createAtomStyle = (hue: number, saturation: number, lightness: number): StrokeStyle => ({
  hue,
  saturation,
  lightness,
  widthAngstrom: 0.7,
})
const OTHER_ATOM_STYLE = createAtomStyle(285, 80, 72)
const ION_STYLE = { ...OTHER_ATOM_STYLE, widthAngstrom: 1.8 }
const ATOM_STYLES = new Map([
  ["C", createAtomStyle(318, 95, 70)],
  ["N", createAtomStyle(235, 100, 76)],
  ["O", createAtomStyle(355, 95, 62)],
  ["S", createAtomStyle(50, 95, 58)],
  ["P", createAtomStyle(28, 95, 58)],
])

function splitIntoGroups<Item>(items: Item[], groupSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / groupSize) }, (_, index) =>
    items.slice(index * groupSize, (index + 1) * groupSize),
  )
}

function readPoints(coordinates: number[], center: Vector): Vector[] {
  return splitIntoGroups(coordinates, 3).map(([x = 0, y = 0, z = 0]) =>
    addScaled([x, y, z], center, -1),
  )
}

/** Returns a smooth spline through `points`. A single point gives a dot. */
function fitCurves(points: Vector[]): Stroke["points"][] {
  return points.slice(0, Math.max(1, points.length - 1)).map((start, index) => {
    const end = points[index + 1] ?? start
    const startTangent = addScaled(end, points[index - 1] ?? start, -1)
    const endTangent = addScaled(points[index + 2] ?? end, start, -1)
    return [
      start,
      addScaled(start, startTangent, TANGENT_FACTOR),
      addScaled(end, endTangent, -TANGENT_FACTOR),
      end,
    ]
  })
}

/** Colors the backbone as a rainbow, and averages neighboring points to fit `maxPointCount`. */
function buildBackboneStrokes(traces: Vector[][], maxPointCount: number): Stroke[] {
  const groupSize = Math.max(1, Math.ceil(traces.flat().length / maxPointCount))
  const curves = traces.flatMap((trace) =>
    fitCurves(splitIntoGroups(trace, groupSize).map(computeCentroid)),
  )
  const hueCount = curves.length <= SMALL_POINT_COUNT ? 64 : 20
  const bands = splitIntoGroups(curves, Math.max(1, Math.ceil(curves.length / hueCount)))

  return bands.flatMap((band, index) => {
    const hue = Math.round(
      N_TERMINUS_HUE + ((C_TERMINUS_HUE - N_TERMINUS_HUE) * index) / Math.max(1, bands.length - 1),
    )
    const style = { hue, saturation: 82, lightness: 50, widthAngstrom: 0.9 }
    return band.map((points) => ({ points, style }))
  })
}

/** Draws each half of a bond in the color of its atom, and the atoms of an ion as balls. */
function buildLigandStrokes(
  { coordinates, elements, bonds }: LigandModel,
  center: Vector,
): Stroke[] {
  const atoms = readPoints(coordinates, center).map((position, index) => ({
    position,
    style: ATOM_STYLES.get(elements[index] ?? "") ?? OTHER_ATOM_STYLE,
  }))
  if (bonds.length === 0) {
    return atoms.map(({ position }) => ({
      points: [position, position, position, position],
      style: ION_STYLE,
    }))
  }
  return bonds.flatMap((bond) => {
    const bondedAtoms = bond.flatMap((atomIndex) => atoms[atomIndex] ?? [])
    const midpoint = computeCentroid(bondedAtoms.map(({ position }) => position))
    return bondedAtoms.map(({ position, style }): Stroke => ({
      points: [position, position, midpoint, midpoint],
      style,
    }))
  })
}

export function buildScene({
  traces,
  ligands,
}: Pick<StructurePreview, "traces" | "ligands">): Scene {
  const readAllPoints = (center: Vector) =>
    [...traces, ...ligands].flatMap(({ coordinates }) => readPoints(coordinates, center))
  const center = computeCentroid(readAllPoints(ORIGIN))
  const points = readAllPoints(center)
  const backbone = traces.map(({ coordinates }) => readPoints(coordinates, center))

  return {
    strokes: buildBackboneStrokes(backbone, MAX_POINT_COUNT),
    gestureStrokes: buildBackboneStrokes(backbone, MAX_GESTURE_POINT_COUNT),
    ligandStrokes: ligands.flatMap((ligand) => buildLigandStrokes(ligand, center)),
    radiusAngstrom: points.reduce((radius, point) => Math.max(radius, Math.hypot(...point) + 1), 8),
    initialOrientation: findWidestOrientation(points),
  }
}
