import { countCharacters } from "./countCharacters"

it.each([
  ["", 0],
  ["kcat", 4],
  ["蛋白质", 3],
  ["🧬🧪", 2],
  ["👩‍🔬", 3],
])("counts %j as %i code points", (text, expectedCount) => {
  expect(countCharacters(text)).toBe(expectedCount)
})
