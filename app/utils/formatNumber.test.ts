import { formatBytes, formatNumber } from "./formatNumber"

it("groups thousands", () => {
  expect(formatNumber(10_000)).toBe("10,000")
})

it.each([
  [0, "0 B"],
  [1023, "1,023 B"],
  [1024, "1 KB"],
  [82_000, "80 KB"],
  [1024 ** 2 - 1, "1 MB"],
  [1_250_000, "1.2 MB"],
  [5 * 1024 ** 3, "5 GB"],
])("formats %i bytes as %s", (sizeBytes, expectedText) => {
  expect(formatBytes(sizeBytes)).toBe(expectedText)
})
