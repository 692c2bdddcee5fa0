import { useMemo } from "react"
import { DefaultTheme, type Theme as NavigationTheme } from "@react-navigation/native"

import { useTheme } from "./ThemeProvider"

export function useNavigationTheme(): NavigationTheme {
  const { isDark, colors, tones } = useTheme()

  return useMemo(
    () => ({
      dark: isDark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: tones.danger.color,
      },
    }),
    [isDark, colors, tones],
  )
}
