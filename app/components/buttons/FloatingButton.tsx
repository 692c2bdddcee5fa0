import { createStyles } from "@/theme"

import { type PressHandler, usePendingPress } from "./usePendingPress"
import { Icon, type IconComponent } from "../base/Icon"
import { Text } from "../base/Text"
import { Touchable } from "../base/Touchable"

interface FloatingButtonProps {
  icon: IconComponent
  label: string
  onPress: PressHandler
  isDisabled?: boolean
}

export function FloatingButton({ icon, label, onPress, isDisabled }: FloatingButtonProps) {
  const styles = useStyles()
  const { handlePress } = usePendingPress(onPress)
  const color = isDisabled ? "muted" : "onAccent"

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      isFilled
      onPress={handlePress}
      targetStyle={styles.target}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon icon={icon} color={color} />
      <Text variant="bodyStrong" color={color}>
        {label}
      </Text>
    </Touchable>
  )
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  target: {
    position: "absolute",
    right: spacing.lg,
    bottom: spacing.lg,
    borderRadius: radii.pill,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: 22,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  disabled: { backgroundColor: colors.field },
}))
