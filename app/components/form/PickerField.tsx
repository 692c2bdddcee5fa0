import { StyleSheet, View } from "react-native"
import X from "lucide-react-native/icons/x"
import { useTranslation } from "react-i18next"

import { sizes, spacing } from "@/theme"

import { useFieldStyles } from "./useFieldStyles"
import { Icon, type IconComponent } from "../base/Icon"
import { Text } from "../base/Text"
import { Touchable } from "../base/Touchable"
import { IconButton } from "../buttons/IconButton"

interface PickerFieldProps {
  /** The accessibility label. Wrap the field in a `FieldFrame` for a visible one. */
  label: string
  text?: string
  placeholder: string
  icon: IconComponent
  onPress: () => void
  onClear?: () => void
  hasError?: boolean
}

/** A field-shaped button that opens a platform picker. */
export function PickerField({
  label,
  text,
  placeholder,
  icon,
  onPress,
  onClear,
  hasError,
}: PickerFieldProps) {
  const { t } = useTranslation()
  const fieldStyles = useFieldStyles()

  return (
    <View style={styles.container}>
      <Touchable
        aria-label={label}
        aria-valuetext={text}
        onPress={onPress}
        style={[fieldStyles.box, styles.box, hasError && fieldStyles.invalid]}
      >
        <Icon icon={icon} color="muted" />
        <Text color={text ? "text" : "muted"} style={styles.text}>
          {text || placeholder}
        </Text>
      </Touchable>
      {!!text && onClear && (
        <IconButton
          icon={X}
          iconSize={18}
          color="muted"
          label={t("components.remove", { name: text })}
          onPress={onClear}
          style={styles.clearButton}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { justifyContent: "center" },
  box: { gap: 10, paddingRight: sizes.touchTarget },
  text: { flex: 1 },
  clearButton: { position: "absolute", right: spacing.xxs },
})
