import { Children, createContext, type ReactNode, useContext } from "react"
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from "react-native"

import { fonts, type TextVariant, useTheme } from "@/theme"

import { useMaxFontScale } from "./fontScale"
import { resolveTextColor, type TextColor } from "./textColor"

type FontWeight = "regular" | "medium" | "semiBold"

export interface TextProps extends NativeTextProps {
  variant?: TextVariant
  color?: TextColor
  weight?: FontWeight
  isItalic?: boolean
  align?: TextStyle["textAlign"]
}

/** The capture group makes `split` return the runs at odd indexes. */
const HAN_RUN = /([\u3000-\u9fff\uff01-\uff5e]+)/
const BOLD_FAMILIES: string[] = [fonts.display, fonts.semiBold, fonts.semiBoldItalic]
const BOLD_SYSTEM_FONT: TextStyle = { fontFamily: "System", fontWeight: "600" }

const ParentFontContext = createContext<string | null>(null)

/** Themed text. A nested `Text` inherits each property that it does not set. */
export function Text({
  variant,
  color,
  weight,
  isItalic,
  align,
  style,
  children,
  ...props
}: TextProps) {
  const theme = useTheme()
  const parentFamily = useContext(ParentFontContext)
  const maxFontScale = useMaxFontScale(variant ?? "body")
  const isNested = parentFamily !== null
  const variantStyle = theme.typography[variant ?? "body"]
  const baseFamily = isNested && !variant ? parentFamily : variantStyle.fontFamily
  const fontFamily = selectFontFamily(baseFamily, weight, isItalic)

  return (
    <NativeText
      maxFontSizeMultiplier={isNested ? undefined : maxFontScale}
      {...props}
      style={[
        (variant || !isNested) && variantStyle,
        (color || !isNested) && { color: resolveTextColor(theme, color ?? "text") },
        align && { textAlign: align },
        { fontFamily },
        style,
      ]}
    >
      <ParentFontContext value={fontFamily}>
        {BOLD_FAMILIES.includes(fontFamily) ? Children.map(children, emboldenHan) : children}
      </ParentFontContext>
    </NativeText>
  )
}

function selectFontFamily(baseFamily: string, weight?: FontWeight, isItalic?: boolean): string {
  if (baseFamily === fonts.mono || baseFamily === fonts.monoSemiBold) {
    if (!weight) return baseFamily
    return weight === "semiBold" ? fonts.monoSemiBold : fonts.mono
  }
  const family = weight ? fonts[weight] : baseFamily
  if (!isItalic) return family
  return BOLD_FAMILIES.includes(family) ? fonts.semiBoldItalic : fonts.italic
}

/** The bundled fonts have no Han glyphs, and glyph fallback loses the family's weight. */
function emboldenHan(child: ReactNode): ReactNode {
  if (typeof child !== "string" || !HAN_RUN.test(child)) return child
  return child.split(HAN_RUN).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <NativeText key={index} style={BOLD_SYSTEM_FONT}>
        {part}
      </NativeText>
    ),
  )
}
