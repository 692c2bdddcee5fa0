import { StyleSheet } from "react-native"

import { radii, sizes, spacing } from "@/theme"

import type { ButtonAction } from "./Button"
import { usePendingPress } from "./usePendingPress"
import { Icon } from "../base/Icon"
import { Spinner } from "../base/Spinner"
import { Text } from "../base/Text"
import type { TextColor } from "../base/textColor"
import { Touchable } from "../base/Touchable"

/** A text button. Negative margins keep its touch target from enlarging the surrounding row. */
export function LinkButton({
  label,
  onPress,
  icon,
  color = "accent",
  isDisabled,
  accessibilityLabel,
}: ButtonAction & { color?: TextColor }) {
  const { isPending, handlePress } = usePendingPress(onPress)
  const contentColor = isDisabled ? "muted" : color

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      disabled={isDisabled || isPending}
      onPress={handlePress}
      style={styles.link}
    >
      {isPending && <Spinner size={16} color={contentColor} />}
      {!isPending && icon && <Icon icon={icon} size={16} color={contentColor} />}
      <Text variant="label" color={contentColor}>
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  link: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    margin: -spacing.sm,
    borderRadius: radii.sm,
  },
})
