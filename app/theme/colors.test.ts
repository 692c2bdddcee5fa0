import { darkTheme, lightTheme } from "./themes"

const MIN_TEXT_CONTRAST = 4.5

/** WCAG 2 relative luminance of a "#RRGGBB" color. */
function computeLuminance(color: string): number {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4
  })
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function computeContrast(foreground: string, background: string): number {
  const luminances = [computeLuminance(foreground), computeLuminance(background)]
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

describe.each([
  ["light", lightTheme],
  ["dark", darkTheme],
])("%s theme", (_themeName, { colors, tones }) => {
  it.each(Object.entries(tones))("keeps the %s tone readable", (_toneName, { color, soft }) => {
    const contrasts = [soft, colors.background, colors.surface, colors.onAccent].map((other) =>
      computeContrast(color, other),
    )

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST)
  })
})
