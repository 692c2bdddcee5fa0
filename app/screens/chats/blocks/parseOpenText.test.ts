import { parseOpenText } from "./parseOpenText"

it.each([
  { markdown: "", expected: [] },
  { markdown: "##", expected: [] },
  { markdown: "## A stable", expected: [{ text: "A stable", isBold: true }] },
  { markdown: "Use **", expected: [{ text: "Use " }] },
  {
    markdown: "Use **cation ex",
    expected: [{ text: "Use " }, { text: "cation ex", isBold: true }],
  },
  { markdown: "**pI** 9.3", expected: [{ text: "pI", isBold: true }, { text: " 9.3" }] },
  { markdown: "in *E. coli*", expected: [{ text: "in " }, { text: "E. coli", isItalic: true }] },
  { markdown: "Try `H15", expected: [{ text: "Try " }, { text: "H15", isCode: true }] },
  { markdown: "- Lyse\n* Spin", expected: [{ text: "• Lyse\n• Spin" }] },
  { markdown: "2 * 3 and HLA-A*02", expected: [{ text: "2 * 3 and HLA-A*02" }] },
  { markdown: "| pI | 9.3 |\n|---|---|\n| MW", expected: [{ text: "pI · 9.3\nMW" }] },
])("styles $markdown", ({ markdown, expected }) => {
  expect(parseOpenText(markdown)).toEqual(expected)
})
