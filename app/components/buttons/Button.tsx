import type { StyleProp, ViewStyle } from "react-native"

import { createStyles } from "@/theme"

import { type PressHandler, usePendingPress } from "./usePendingPress"
import { Icon, type IconComponent } from "../base/Icon"
import { Spinner } from "../base/Spinner"
import { Text } from "../base/Text"
import { Touchable } from "../base/Touchable"

export interface ButtonAction {
  label: string
  /** While a returned promise is pending, the button shows progress and ignores presses. */
  onPress: PressHandler
  icon?: IconComponent
  isDisabled?: boolean
  isLoading?: boolean
  accessibilityLabel?: string
}

interface ButtonProps extends ButtonAction {
  variant?: "primary" | "secondary" | "danger"
  size?: "regular" | "small"
  style?: StyleProp<ViewStyle>
}

export function Button({
  label,
  onPress,
  icon,
  variant = "primary",
  size = "regular",
  isLoading = false,
  isDisabled = false,
  accessibilityLabel,
  style,
}: ButtonProps) {
  const styles = useStyles()
  const { isPending, handlePress } = usePendingPress(onPress)
  const isBusy = isLoading || isPending
  const isSmall = size === "small"
  const isFilled = variant !== "secondary"
  const enabledColor = isFilled ? "onAccent" : "text"
  const color = isDisabled ? "muted" : enabledColor
  const iconSize = isSmall ? 16 : 20

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      isFilled={isFilled}
      onPress={handlePress}
      targetStyle={[isSmall && styles.smallTarget, style]}
      style={[styles.button, styles[size], styles[variant], isDisabled && styles.disabled]}
    >
      {isBusy && <Spinner size={iconSize} color={color} />}
      {!isBusy && icon && <Icon icon={icon} size={iconSize} color={color} />}
      <Text variant={isSmall ? "label" : "bodyStrong"} color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  )
}

const useStyles = createStyles(({ colors, tones, radii, sizes, spacing }) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  regular: {
    flexGrow: 1,
    minHeight: sizes.control,
    minWidth: 80,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
  },
  small: { minHeight: sizes.chip, paddingHorizontal: sizes.cardPadding, borderRadius: 10 },
  smallTarget: { maxWidth: "100%", paddingVertical: spacing.xs, marginVertical: -spacing.xs },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  danger: { backgroundColor: tones.danger.color },
  disabled: { backgroundColor: colors.field, borderColor: colors.field },
  label: { flexShrink: 1, textAlign: "center" },
}))
