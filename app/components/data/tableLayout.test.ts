import { computeColumnLayouts } from "./tableLayout"

function layOutSecondColumn(cells: string[], fontScale = 1) {
  const rows = cells.map((cell) => ["Row", cell])
  return computeColumnLayouts([{ label: "Name" }, { label: "Value" }], rows, fontScale)[1]
}

it.each([
  { cells: ["14,313.0 Da", "−0.47", "+1.21", "54%"], expected: true },
  { cells: ["Low", "< 60%", "0.765"], expected: true },
  { cells: ["–", "–", "7.5"], expected: true },
  { cells: ["1AKI", "3ptb"], expected: false },
  { cells: ["5-hydroxytryptamine receptor 2B"], expected: false },
  { cells: [], expected: false },
])("infers isNumeric $expected from $cells", ({ cells, expected }) => {
  expect(layOutSecondColumn(cells).isNumeric).toBe(expected)
})

it("lets prose wrap", () => {
  const { minWidth, preferredWidth } = layOutSecondColumn([
    "Tyr protein kinase family, EGF receptor subfamily",
  ])

  expect(minWidth).toBeLessThan(preferredWidth)
})

it("does not let a figure wrap before its unit", () => {
  const { minWidth, preferredWidth } = layOutSecondColumn(["−6.2 ± 0.2 kcal/mol"])

  expect(minWidth).toBe(preferredWidth)
})

it("widens columns for large system text", () => {
  expect(layOutSecondColumn(["9.32"], 2).minWidth).toBeGreaterThan(
    layOutSecondColumn(["9.32"]).minWidth,
  )
})
