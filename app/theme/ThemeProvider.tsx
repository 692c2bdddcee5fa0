import { createContext, type PropsWithChildren, useContext, useEffect } from "react"
import { useColorScheme } from "react-native"
import { setBackgroundColorAsync } from "expo-system-ui"

import { darkTheme, lightTheme, type Theme } from "./themes"

export type ThemePreference = "light" | "dark" | "system"

const ThemeContext = createContext(lightTheme)

export function ThemeProvider({
  preference,
  children,
}: PropsWithChildren<{ preference: ThemePreference }>) {
  const systemColorScheme = useColorScheme()
  const colorScheme = preference === "system" ? systemColorScheme : preference
  const theme = colorScheme === "dark" ? darkTheme : lightTheme

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background)
  }, [theme])

  return <ThemeContext value={theme}>{children}</ThemeContext>
}

export function useTheme(): Theme {
  return useContext(ThemeContext)
}
