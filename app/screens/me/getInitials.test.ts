import { getInitials } from "./getInitials"

it.each([
  ["Mei Lin", "ML"],
  [" ada  king lovelace ", "AL"],
  ["Rosalind", "R"],
  ["屠呦呦", "呦呦"],
  ["🧬 Lab", "🧬L"],
  ["", ""],
])("abbreviates %j to %j", (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials)
})
