import { buildLinePath, computeDomain, selectExtremeIndexes } from "./chartGeometry"

it("gives constant values a non-empty domain", () => {
  const { min, max } = computeDomain([3, 3])

  expect(min).toBeLessThan(3)
  expect(max).toBeGreaterThan(3)
})

it("keeps a single peak when it reduces 10,000 values", () => {
  const values = Array.from({ length: 10_000 }, (_, index) => (index === 7777 ? 9 : 0))

  const indexes = selectExtremeIndexes(values, 300)

  expect(indexes).toContain(7777)
  expect(indexes.length).toBeLessThanOrEqual(600)
})

it("draws larger values higher", () => {
  expect(buildLinePath([0, 10, 5], { min: 0, max: 10 }, 100, 50)).toBe(
    "M0.0 50.0L50.0 0.0L100.0 25.0",
  )
})
