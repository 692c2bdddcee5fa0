export interface ValueRange {
  min: number
  max: number
}

const DOMAIN_MARGIN_RATIO = 0.12
const SIGNIFICANT_DIGIT_COUNT = 3

export function roundChartValue(value: number): number {
  return Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT))
}

export function computeRange(values: readonly number[]): ValueRange {
  const min = values.reduce((smallest, value) => Math.min(smallest, value), values[0] ?? 0)
  return { min, max: values.reduce((largest, value) => Math.max(largest, value), min) }
}

/** Returns a range that contains `values` with a margin, and that is never empty. */
export function computeDomain(values: readonly number[]): ValueRange {
  const { min, max } = computeRange(values)
  const margin = (max - min || 1) * DOMAIN_MARGIN_RATIO
  return { min: min - margin, max: max + margin }
}

/** Maps `value` to a y coordinate, where `domain.max` is 0 and `domain.min` is `height`. */
export function scaleValue(value: number, domain: ValueRange, height: number): number {
  return (height * (domain.max - value)) / (domain.max - domain.min)
}

/** Returns the ascending indexes of the extremes of `bucketCount` buckets, so that peaks survive. */
export function selectExtremeIndexes(values: readonly number[], bucketCount: number): number[] {
  const bucketSize = Math.ceil(values.length / Math.max(1, bucketCount))
  const indexes: number[] = []
  for (let start = 0; start < values.length; start += bucketSize) {
    const bucket = values.slice(start, start + bucketSize)
    const offsets = new Set([
      bucket.indexOf(Math.min(...bucket)),
      bucket.indexOf(Math.max(...bucket)),
    ])
    indexes.push(...[...offsets].sort((a, b) => a - b).map((offset) => start + offset))
  }
  return indexes
}

/** Builds an SVG path with at most two points for each unit of `width`. */
export function buildLinePath(
  values: readonly number[],
  domain: ValueRange,
  width: number,
  height: number,
): string {
  const stepWidth = width / Math.max(1, values.length - 1)
  const points = selectExtremeIndexes(values, width).map((index) => {
    const y = scaleValue(values[index] ?? 0, domain, height)
    return `${(index * stepWidth).toFixed(1)} ${y.toFixed(1)}`
  })
  return `M${points.join("L")}`
}
