import { brandColors, type Theme, type Tone } from "@/theme"

export type TextColor = Tone | "text" | "onAccent" | "onBrand" | "onBrandMuted" | "surface"

export function resolveTextColor(theme: Theme, color: TextColor): string {
  switch (color) {
    case "text":
    case "onAccent":
    case "surface":
      return theme.colors[color]
    case "onBrand":
    case "onBrandMuted":
      return brandColors[color]
    default:
      return theme.tones[color].color
  }
}
