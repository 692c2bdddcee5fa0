export type Vector = readonly [number, number, number]

/** The screen's right, up and toward-the-viewer axes, in model coordinates. */
export type Orientation = readonly [Vector, Vector, Vector]

export const ORIGIN: Vector = [0, 0, 0]

/** Returns `base + factor * offset`. */
export function addScaled(base: Vector, offset: Vector, factor: number): Vector {
  return [base[0] + factor * offset[0], base[1] + factor * offset[1], base[2] + factor * offset[2]]
}

function scaleVector(vector: Vector, factor: number): Vector {
  return addScaled(ORIGIN, vector, factor)
}

export function computeDotProduct(first: Vector, second: Vector): number {
  return first[0] * second[0] + first[1] * second[1] + first[2] * second[2]
}

export function computeCentroid(points: Vector[]): Vector {
  return points.reduce((sum, point) => addScaled(sum, point, 1 / points.length), ORIGIN)
}

function rotateAxes(first: Vector, second: Vector, angle: number): [Vector, Vector] {
  return [
    addScaled(scaleVector(first, Math.cos(angle)), second, Math.sin(angle)),
    addScaled(scaleVector(second, Math.cos(angle)), first, -Math.sin(angle)),
  ]
}

/** Turns the front of the model to the right by `yaw` and downward by `pitch`, in radians. */
export function rotateOrientation(
  [right, up, front]: Orientation,
  yaw: number,
  pitch: number,
): Orientation {
  const [nextRight, yawedFront] = rotateAxes(right, front, yaw)
  const [nextUp, nextFront] = rotateAxes(up, yawedFront, -pitch)
  return [nextRight, nextUp, nextFront]
}

function findLongestDirection(vectors: Vector[]): Vector {
  const longest = vectors.reduce((best, vector) =>
    computeDotProduct(vector, vector) > computeDotProduct(best, best) ? vector : best,
  )
  return scaleVector(longest, 1 / Math.hypot(...longest))
}

/** Returns right-handed axes that lay the two longest extents of centered `points` on the screen. */
export function findWidestOrientation(points: Vector[]): Orientation {
  // The unit vectors keep the axes defined for a single atom or a straight line.
  const candidates: Vector[] = [...points, [1, 0, 0], [0, 1, 0]]
  const right = findLongestDirection(candidates)
  const up = findLongestDirection(
    candidates.map((point) => addScaled(point, right, -computeDotProduct(point, right))),
  )
  const front: Vector = [
    right[1] * up[2] - right[2] * up[1],
    right[2] * up[0] - right[0] * up[2],
    right[0] * up[1] - right[1] * up[0],
  ]
  return [right, up, front]
}
