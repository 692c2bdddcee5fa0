import { en } from "./en"
import { zh } from "./zh"

/** Returns "key: placeholder" for each placeholder. `count` may select a plural without appearing. */
function listPlaceholders(resource: object, prefix = ""): string[] {
  return Object.entries(resource).flatMap(([key, value]) => {
    if (typeof value !== "string") return listPlaceholders(value, `${prefix}${key}.`)
    if (key.endsWith("_one")) return []
    return Array.from(
      value.matchAll(/{{(?!count\b)(\w+)/g),
      ([, name]) => `${prefix}${key}: ${name}`,
    )
  })
}

it("has the same placeholders in Chinese as in English", () => {
  expect(new Set(listPlaceholders(zh))).toEqual(new Set(listPlaceholders(en)))
})
