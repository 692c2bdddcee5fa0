import { StyleSheet, View, type ViewProps, type ViewStyle } from "react-native"

import { spacing, type Spacing } from "@/theme"

interface FlexProps extends ViewProps {
  gap?: Spacing
  align?: ViewStyle["alignItems"]
  justify?: ViewStyle["justifyContent"]
  isFlexible?: boolean
}

export function Column({ gap = "sm", align, justify, isFlexible, style, ...props }: FlexProps) {
  const layoutStyle = { gap: spacing[gap], alignItems: align, justifyContent: justify }

  return <View {...props} style={[layoutStyle, isFlexible && styles.flexible, style]} />
}

export function Row({ isWrapping, style, ...props }: FlexProps & { isWrapping?: boolean }) {
  return (
    <Column align="center" {...props} style={[styles.row, isWrapping && styles.wrapping, style]} />
  )
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: "row" },
  wrapping: { flexWrap: "wrap" },
})
