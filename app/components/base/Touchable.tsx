import type { ReactNode } from "react"
import { Pressable, type PressableProps, type StyleProp, View, type ViewStyle } from "react-native"

import { createStyles } from "@/theme"

export interface TouchableProps extends Omit<PressableProps, "style" | "children"> {
  children?: ReactNode
  style?: StyleProp<ViewStyle>
  /** Selects a darker tint, which stays visible on a saturated background. */
  isFilled?: boolean
  /** Styles a transparent touch target around the tinted surface that `style` describes. */
  targetStyle?: StyleProp<ViewStyle>
}

/** A `Pressable` that shows the pressed tint. */
export function Touchable({ children, style, isFilled, targetStyle, ...props }: TouchableProps) {
  const styles = useStyles()
  const surfaceStyle = [styles.surface, style]

  return (
    <Pressable role="button" {...props} style={targetStyle ?? surfaceStyle}>
      {({ pressed }) => {
        const content = (
          <>
            {children}
            {pressed && <View style={[styles.tint, isFilled && styles.tintOnFill]} />}
          </>
        )
        return targetStyle ? <View style={surfaceStyle}>{content}</View> : content
      }}
    </Pressable>
  )
}

const useStyles = createStyles(({ colors }) => ({
  surface: { overflow: "hidden" },
  tint: { position: "absolute", inset: 0, backgroundColor: colors.pressed, pointerEvents: "none" },
  tintOnFill: { backgroundColor: colors.pressedOnFill },
}))
