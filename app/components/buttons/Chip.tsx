import { View } from "react-native"
import X from "lucide-react-native/icons/x"
import { useTranslation } from "react-i18next"

import { createStyles } from "@/theme"

import { IconButton } from "./IconButton"
import { type PressHandler, usePendingPress } from "./usePendingPress"
import { Icon, type IconComponent } from "../base/Icon"
import { Spinner } from "../base/Spinner"
import { Text } from "../base/Text"
import type { TextColor } from "../base/textColor"
import { Touchable } from "../base/Touchable"

interface ChipProps {
  label: string
  onPress?: PressHandler
  onRemove?: () => void
  icon?: IconComponent
  iconColor?: TextColor
  shape?: "pill" | "rounded"
  maxLineCount?: number
  isSelected?: boolean
  isDisabled?: boolean
  accessibilityLabel?: string
}

export function Chip({
  label,
  onPress,
  onRemove,
  icon,
  iconColor = "accent",
  shape = "pill",
  maxLineCount = 1,
  isSelected,
  isDisabled,
  accessibilityLabel,
}: ChipProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const { isPending, handlePress } = usePendingPress(() => onPress?.())
  const enabledColor = isSelected ? "surface" : "text"

  return (
    <View style={styles.container}>
      <Touchable
        aria-label={accessibilityLabel ?? label}
        aria-selected={isSelected}
        disabled={isDisabled || !onPress}
        onPress={handlePress}
        targetStyle={styles.target}
        style={[
          styles.chip,
          styles[shape],
          isSelected && styles.selected,
          onRemove && styles.removable,
        ]}
      >
        {isPending && <Spinner size={16} color={iconColor} />}
        {!isPending && icon && (
          <Icon icon={icon} size={16} color={isDisabled ? "muted" : iconColor} />
        )}
        <Text
          variant="small"
          weight="medium"
          color={isDisabled ? "muted" : enabledColor}
          numberOfLines={maxLineCount}
          ellipsizeMode={maxLineCount === 1 ? "middle" : "tail"}
          style={styles.label}
        >
          {label}
        </Text>
      </Touchable>
      {onRemove && (
        <IconButton
          icon={X}
          iconSize={16}
          color="muted"
          label={t("components.remove", { name: label })}
          onPress={onRemove}
          style={styles.removeButton}
        />
      )}
    </View>
  )
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  container: { maxWidth: "100%", justifyContent: "center", marginVertical: -spacing.xs },
  target: { paddingVertical: spacing.xs },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: sizes.chip,
    minWidth: sizes.touchTarget,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  pill: { paddingHorizontal: sizes.cardPadding, borderRadius: radii.lg },
  rounded: { paddingHorizontal: 10, borderRadius: 10 },
  selected: { backgroundColor: colors.text, borderColor: colors.text },
  removable: { paddingRight: sizes.chip },
  label: { flexShrink: 1 },
  removeButton: { position: "absolute", right: -spacing.xxs },
}))
