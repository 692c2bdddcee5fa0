import { View } from "react-native"
import type { LucideIcon } from "lucide-react-native"

import { useTheme } from "@/theme"

import { resolveTextColor, type TextColor } from "./textColor"

export type IconComponent = LucideIcon

interface IconProps {
  icon: IconComponent
  size?: number
  color?: TextColor
}

export function Icon({ icon: Glyph, size = 20, color = "text" }: IconProps) {
  const theme = useTheme()

  return (
    <View aria-hidden>
      <Glyph size={size} color={resolveTextColor(theme, color)} strokeWidth={1.9} />
    </View>
  )
}
