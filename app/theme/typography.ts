import type { TextStyle } from "react-native"
import { Catamaran_700Bold } from "@expo-google-fonts/catamaran/700Bold"
import { IBMPlexMono_400Regular } from "@expo-google-fonts/ibm-plex-mono/400Regular"
import { IBMPlexMono_600SemiBold } from "@expo-google-fonts/ibm-plex-mono/600SemiBold"
import { IBMPlexSans_400Regular } from "@expo-google-fonts/ibm-plex-sans/400Regular"
import { IBMPlexSans_400Regular_Italic } from "@expo-google-fonts/ibm-plex-sans/400Regular_Italic"
import { IBMPlexSans_500Medium } from "@expo-google-fonts/ibm-plex-sans/500Medium"
import { IBMPlexSans_600SemiBold } from "@expo-google-fonts/ibm-plex-sans/600SemiBold"
import { IBMPlexSans_600SemiBold_Italic } from "@expo-google-fonts/ibm-plex-sans/600SemiBold_Italic"

export const fontAssets = {
  Catamaran_700Bold,
  IBMPlexMono_400Regular,
  IBMPlexMono_600SemiBold,
  IBMPlexSans_400Regular,
  IBMPlexSans_400Regular_Italic,
  IBMPlexSans_500Medium,
  IBMPlexSans_600SemiBold,
  IBMPlexSans_600SemiBold_Italic,
}

export const fonts = {
  /** For fixed titles only: Catamaran's I resembles l, which misspells "NdeI" and "pI". */
  display: "Catamaran_700Bold",
  regular: "IBMPlexSans_400Regular",
  italic: "IBMPlexSans_400Regular_Italic",
  medium: "IBMPlexSans_500Medium",
  semiBold: "IBMPlexSans_600SemiBold",
  semiBoldItalic: "IBMPlexSans_600SemiBold_Italic",
  mono: "IBMPlexMono_400Regular",
  monoSemiBold: "IBMPlexMono_600SemiBold",
} satisfies Record<string, keyof typeof fontAssets>

/** Advance width of every IBM Plex Mono glyph, as a fraction of the font size. */
export const MONO_GLYPH_WIDTH_RATIO = 0.6

export const typography = {
  tabTitle: { fontFamily: fonts.display, fontSize: 30, lineHeight: 42 },
  title: { fontFamily: fonts.display, fontSize: 22, lineHeight: 31 },
  display: { fontFamily: fonts.semiBold, fontSize: 40, lineHeight: 48 },
  heading: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 19 },
  small: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 19 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  mono: { fontFamily: fonts.mono, fontSize: 14, lineHeight: 22 },
  monoSmall: { fontFamily: fonts.mono, fontSize: 12.5, lineHeight: 20 },
} satisfies Record<string, TextStyle>

export type TextVariant = keyof typeof typography
