import Svg, { Circle, G, Path } from "react-native-svg"

import { brandColors, useTheme } from "@/theme"

export function Logo({ size = 48, isOnBrand = false }: { size?: number; isOnBrand?: boolean }) {
  const { colors } = useTheme()
  const color = isOnBrand ? brandColors.onBrand : colors.accent

  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" fill="none" aria-hidden>
      <Path
        d="M40 8H18A10 10 0 0 0 8 18v22M8 24h16"
        stroke={color}
        strokeWidth={10}
        strokeLinecap="round"
      />
      <G stroke={color} strokeOpacity={0.45} strokeWidth={1.6}>
        <Circle cx={40} cy={24} r={4.2} />
        <Circle cx={24} cy={40} r={4.2} />
      </G>
      <Circle cx={40} cy={40} r={5} fill={brandColors.hit} />
    </Svg>
  )
}
