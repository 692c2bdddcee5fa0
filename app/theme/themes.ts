import { darkColors, darkTones, lightColors, lightTones } from "./colors"
import { radii, sizes, spacing } from "./metrics"
import { fonts, typography } from "./typography"

export const lightTheme = {
  isDark: false,
  colors: lightColors,
  tones: lightTones,
  spacing,
  radii,
  sizes,
  fonts,
  typography,
}

export type Theme = typeof lightTheme

export const darkTheme: Theme = {
  ...lightTheme,
  isDark: true,
  colors: darkColors,
  tones: darkTones,
}
