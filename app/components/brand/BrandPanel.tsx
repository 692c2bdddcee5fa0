import type { ReactNode } from "react"
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native"
import { LinearGradient } from "expo-linear-gradient"

import { brandColors, radii, spacing } from "@/theme"

import { WellPlate } from "./WellPlate"
import { Touchable } from "../base/Touchable"

interface BrandPanelProps {
  children: ReactNode
  variant?: "card" | "hero"
  onPress?: () => void
  accessibilityLabel?: string
  style?: StyleProp<ViewStyle>
}

export function BrandPanel({
  children,
  variant = "card",
  onPress,
  accessibilityLabel,
  style,
}: BrandPanelProps) {
  const isCard = variant === "card"
  const panelStyle = [styles.panel, isCard && styles.card, style]
  const content = (
    <>
      <LinearGradient
        colors={[brandColors.gradientStart, brandColors.gradientEnd]}
        start={{ x: 0.2, y: 0 }}
        end={{ x: 0.8, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.plate, isCard && styles.cardPlate]}>
        <WellPlate scale={isCard ? 0.62 : 1} hiddenColumnCount={isCard ? 1 : 0} />
      </View>
      {children}
    </>
  )

  if (!onPress) return <View style={panelStyle}>{content}</View>
  return (
    <Touchable aria-label={accessibilityLabel} isFilled onPress={onPress} style={panelStyle}>
      {content}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  panel: { overflow: "hidden", padding: spacing.xl, backgroundColor: brandColors.gradientStart },
  card: { padding: spacing.lg, borderRadius: radii.md },
  plate: { position: "absolute", top: 0, right: 0, pointerEvents: "none" },
  cardPlate: { top: -52, right: -22 },
})
