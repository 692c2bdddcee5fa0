import { type StyleProp, StyleSheet, type ViewStyle } from "react-native"

import { radii, sizes, spacing } from "@/theme"

import { type PressHandler, usePendingPress } from "./usePendingPress"
import { Icon, type IconComponent } from "../base/Icon"
import { Spinner } from "../base/Spinner"
import type { TextColor } from "../base/textColor"
import { Touchable } from "../base/Touchable"

interface IconButtonProps {
  icon: IconComponent
  label: string
  onPress: PressHandler
  color?: TextColor
  iconSize?: number
  isDisabled?: boolean
  /** Aligns the icon, instead of its touch target, with the right margin. */
  isAtRightEdge?: boolean
  style?: StyleProp<ViewStyle>
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  iconSize = 22,
  isDisabled,
  isAtRightEdge,
  style,
}: IconButtonProps) {
  const { isPending, handlePress } = usePendingPress(onPress)

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled || isPending}
      onPress={handlePress}
      style={[
        styles.button,
        isDisabled && styles.disabled,
        isAtRightEdge && styles.atRightEdge,
        style,
      ]}
    >
      {isPending ? (
        <Spinner size={iconSize} color={color} />
      ) : (
        <Icon icon={icon} size={iconSize} color={color} />
      )}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    justifyContent: "center",
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
  },
  atRightEdge: { marginRight: -spacing.md },
  disabled: { opacity: 0.45 },
})
