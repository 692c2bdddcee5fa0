export { brandColors, type Tone } from "./colors"
export { createStyles } from "./createStyles"
export { radii, sizes, spacing, type Spacing, TRANSITION_DURATION_MS } from "./metrics"
export { type ThemePreference, ThemeProvider, useTheme } from "./ThemeProvider"
export type { Theme } from "./themes"
export {
  fontAssets,
  fonts,
  MONO_GLYPH_WIDTH_RATIO,
  type TextVariant,
  typography,
} from "./typography"
export { useNavigationTheme } from "./useNavigationTheme"
export { useWidthClass } from "./useWidthClass"
