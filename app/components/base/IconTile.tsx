import { StyleSheet, View } from "react-native"

import { type Tone, useTheme } from "@/theme"

import { Icon, type IconComponent } from "./Icon"

export type IconTileSize = "small" | "medium" | "large"

interface IconTileProps {
  icon: IconComponent
  tone?: Tone
  size?: IconTileSize
}

const ICON_SIZES = { small: 17, medium: 20, large: 24 }

export function IconTile({ icon, tone = "accent", size = "medium" }: IconTileProps) {
  const { tones } = useTheme()

  return (
    <View style={[styles.tile, styles[size], { backgroundColor: tones[tone].soft }]}>
      <Icon icon={icon} size={ICON_SIZES[size]} color={tone} />
    </View>
  )
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
  small: { width: 32, height: 32, borderRadius: 9 },
  medium: { width: 40, height: 40, borderRadius: 10 },
  large: { width: 48, height: 48, borderRadius: 12 },
})
