export type Tone = "accent" | "success" | "warning" | "danger" | "violet" | "teal" | "muted"

/** `color` is a foreground that is readable on `soft` and on every surface. */
export type ToneColors = Record<Tone, { color: string; soft: string }>

export const brandColors = {
  gradientStart: "#0E1A4B",
  gradientEnd: "#2447D0",
  hit: "#3DD598",
  onBrand: "#FFFFFF",
  onBrandMuted: "#D5DCF7",
  viewerBackground: "#0E1430",
} as const

export const lightColors = {
  background: "#F5F6F8",
  surface: "#FFFFFF",
  field: "#EBEDF2",
  raised: "#FFFFFF",
  border: "#E0E3EA",
  text: "#111729",
  textMuted: "#5B6478",
  accent: "#2447D0",
  onAccent: "#FFFFFF",
  pressed: "rgba(36, 71, 208, 0.08)",
  pressedOnFill: "rgba(11, 16, 48, 0.2)",
  scrim: "rgba(11, 16, 48, 0.42)",
  outline: "#C9CEDA",
  shadow: "rgba(14, 26, 75, 0.22)",
}

export type Colors = typeof lightColors

export const darkColors: Colors = {
  background: "#0D1018",
  surface: "#171B26",
  field: "#232838",
  raised: "#394159",
  border: "#2A3042",
  text: "#EEF1F8",
  textMuted: "#9CA5B8",
  accent: "#93A8FF",
  onAccent: "#0B1030",
  pressed: "rgba(147, 168, 255, 0.08)",
  pressedOnFill: "rgba(11, 16, 48, 0.2)",
  scrim: "rgba(0, 0, 0, 0.6)",
  outline: "#444C63",
  shadow: "rgba(0, 0, 0, 0.45)",
}

export const lightTones: ToneColors = {
  accent: { color: lightColors.accent, soft: "#E9EDFC" },
  success: { color: "#0B7350", soft: "#E1F5EC" },
  warning: { color: "#8F5400", soft: "#FFF1D6" },
  danger: { color: "#BE2530", soft: "#FDE9EA" },
  violet: { color: "#6B3FC4", soft: "#F0EAFC" },
  teal: { color: "#0A6C7D", soft: "#DFF3F6" },
  muted: { color: lightColors.textMuted, soft: lightColors.field },
}

export const darkTones: ToneColors = {
  accent: { color: darkColors.accent, soft: "#212A52" },
  success: { color: "#5FD6A4", soft: "#12332A" },
  warning: { color: "#F2BB5C", soft: "#3A2C10" },
  danger: { color: "#FF9097", soft: "#41191E" },
  violet: { color: "#C2A6FF", soft: "#2E2350" },
  teal: { color: "#6AD0E2", soft: "#11323A" },
  muted: { color: darkColors.textMuted, soft: darkColors.field },
}
