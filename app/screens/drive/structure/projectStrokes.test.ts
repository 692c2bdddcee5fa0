import { buildScene } from "./buildScene"
import { projectStrokes } from "./projectStrokes"
import {
  computeDotProduct,
  findWidestOrientation,
  type Orientation,
  rotateOrientation,
} from "./vectors"

const IDENTITY: Orientation = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
]

function buildCoilScene(residueCount: number) {
  const coordinates = Array.from({ length: residueCount }, (_, index) => [
    30 * Math.cos(index / 7),
    30 * Math.sin(index / 11),
    30 * Math.sin(index / 5),
  ]).flat()
  return buildScene({ traces: [{ chainId: "A", coordinates }], ligands: [] })
}

it("draws one curve between each pair of neighboring residues", () => {
  const scene = buildCoilScene(129)

  const paths = projectStrokes(scene.strokes, scene.initialOrientation, scene.radiusAngstrom)

  expect(paths.flatMap(({ d }) => d.match(/C/g))).toHaveLength(128)
})

it("draws nearer parts later and thicker", () => {
  const scene = buildCoilScene(129)

  const widths = projectStrokes(scene.strokes, IDENTITY, scene.radiusAngstrom).map(
    ({ strokeWidth }) => strokeWidth,
  )

  expect(widths).toEqual([...widths].sort((first, second) => first - second))
  expect(new Set(widths).size).toBeGreaterThan(5)
})

it("draws at most 1,000 strokes of a large structure during a gesture", () => {
  expect(buildCoilScene(12_000).gestureStrokes.length).toBeLessThanOrEqual(1000)
})

it("draws a large structure as at most one path for each depth layer and hue", () => {
  const layerCount = 14
  const hueCount = 20
  const scene = buildCoilScene(12_000)

  const paths = projectStrokes(scene.gestureStrokes, IDENTITY, scene.radiusAngstrom)

  expect(paths.length).toBeLessThanOrEqual(layerCount * hueCount)
})

it("draws a file with a single ion", () => {
  const scene = buildScene({
    traces: [],
    ligands: [{ name: "ZN", elements: ["ZN"], coordinates: [5, 6, 7], bonds: [] }],
  })

  const paths = projectStrokes(scene.ligandStrokes, scene.initialOrientation, scene.radiusAngstrom)

  expect(paths).toMatchObject([{ d: "M0 0C0 0 0 0 0 0" }])
})

it("does not mirror the model", () => {
  const [, , front] = findWidestOrientation([
    [0, 9, 0],
    [0, 0, 5],
  ])

  expect(front).toEqual([1, 0, 0])
})

it("moves the front of the model with a drag to the right and downward", () => {
  const [right, up] = rotateOrientation(IDENTITY, 0.2, 0.2)

  expect(computeDotProduct([0, 0, 1], right)).toBeGreaterThan(0)
  expect(computeDotProduct([0, 0, 1], up)).toBeLessThan(0)
})
