import type { Stroke, StrokeStyle } from "./buildScene"
import { computeDotProduct, type Orientation, type Vector } from "./vectors"

export type ProjectedPath = { d: string; stroke: string; strokeWidth: number }

/** The scene's radius in SVG units. Coordinates are integers, which are fast to format. */
export const VIEW_RADIUS = 1000
const MIN_STROKE_WIDTH = 12
const SMALL_STROKE_COUNT = 400

/**
 * Returns paths from back to front, darker and thinner at the back. Strokes of one style in one
 * depth layer share a path, so the number of native views does not grow with the structure.
 */
export function projectStrokes(
  strokes: Stroke[],
  [right, up, front]: Orientation,
  radiusAngstrom: number,
): ProjectedPath[] {
  const scale = VIEW_RADIUS / radiusAngstrom
  const layerCount = strokes.length <= SMALL_STROKE_COUNT ? 32 : 14
  const layers = Array.from({ length: layerCount }, () => new Map<StrokeStyle, string>())
  const formatPoint = (point: Vector) =>
    `${Math.round(scale * computeDotProduct(point, right))} ${Math.round(-scale * computeDotProduct(point, up))}`

  for (const { points, style } of strokes) {
    const depth = (computeDotProduct(points[0], front) + computeDotProduct(points[3], front)) / 2
    const layer = layers[Math.floor(((depth / radiusAngstrom + 1) / 2) * layerCount)]
    const curve = `M${formatPoint(points[0])}C${formatPoint(points[1])} ${formatPoint(points[2])} ${formatPoint(points[3])}`
    layer?.set(style, (layer.get(style) ?? "") + curve)
  }

  return layers.flatMap((layer, index) => {
    const nearness = Math.max(-0.7, Math.min(0.7, (2 * (index + 0.5)) / layerCount - 1))
    return Array.from(layer, ([{ hue, saturation, lightness, widthAngstrom }, d]) => ({
      d,
      stroke: `hsl(${hue}, ${saturation}%, ${Math.min(98, Math.round(lightness + 30 * nearness))}%)`,
      strokeWidth: Math.round(
        Math.max(MIN_STROKE_WIDTH, widthAngstrom * scale) * (1 + 0.45 * nearness),
      ),
    }))
  })
}
