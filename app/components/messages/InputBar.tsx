import { useRef } from "react"
import { View } from "react-native"
import ArrowUp from "lucide-react-native/icons/arrow-up"
import Paperclip from "lucide-react-native/icons/paperclip"
import { useTranslation } from "react-i18next"

import { createStyles } from "@/theme"

import { Icon } from "../base/Icon"
import { Spinner } from "../base/Spinner"
import { Text } from "../base/Text"
import { Touchable } from "../base/Touchable"
import { IconButton } from "../buttons/IconButton"
import { type PressHandler, usePendingPress } from "../buttons/usePendingPress"
import { TextInput } from "../form/TextInput"
import { Row } from "../layout/Flex"

export const DOUBLE_PRESS_INTERVAL_MS = 600

const BAR_HEIGHT = 48
const TEXT_INSET = 13
const MAX_LINE_COUNT = 5
/** More characters than `MAX_LINE_COUNT` lines can hold. */
const MAX_MEASURED_LENGTH = 1000

interface InputBarProps {
  value: string
  onChangeText: (text: string) => void
  placeholder: string
  canSend: boolean
  onSend: PressHandler
  onAttach?: () => void
  /** When set, the round button is Stop instead of Send. */
  onStop?: PressHandler
}

export function InputBar({
  value,
  onChangeText,
  placeholder,
  canSend,
  onSend,
  onAttach,
  onStop,
}: InputBarProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const lastSendTimeRef = useRef(0)
  const { isPending, handlePress } = usePendingPress(() => {
    // Send turns into Stop, which the second half of a double press must not trigger.
    if (onStop) return Date.now() - lastSendTimeRef.current >= DOUBLE_PRESS_INTERVAL_MS && onStop()
    lastSendTimeRef.current = Date.now()
    return onSend()
  })
  const isActive = canSend || !!onStop
  const color = isActive ? "onAccent" : "muted"
  const glyph = onStop ? (
    <View style={styles.stopGlyph} />
  ) : (
    <Icon icon={ArrowUp} size={22} color={color} />
  )

  return (
    <Row align="flex-end">
      <Row
        gap="none"
        align="flex-end"
        isFlexible
        style={[styles.field, onAttach && styles.fieldWithButton]}
      >
        {onAttach && (
          <IconButton
            icon={Paperclip}
            iconSize={20}
            color="muted"
            label={t("components.attach")}
            onPress={onAttach}
            style={styles.attachButton}
          />
        )}
        <View style={styles.inputArea}>
          {/* An invisible copy of the text sets the height, also when the value changes from code. */}
          <Text
            aria-hidden
            numberOfLines={MAX_LINE_COUNT}
            style={styles.measuringText}
          >{`${value.slice(0, MAX_MEASURED_LENGTH) || placeholder}\u200b`}</Text>
          <TextInput
            multiline
            aria-label={placeholder}
            placeholder={placeholder}
            value={value}
            onChangeText={onChangeText}
            style={styles.input}
          />
        </View>
      </Row>
      <Touchable
        aria-label={t(onStop ? "components.stop" : "components.send")}
        disabled={!isActive || isPending}
        isFilled
        onPress={handlePress}
        style={[styles.button, isActive && styles.activeButton]}
      >
        {isPending ? <Spinner color={color} /> : glyph}
      </Touchable>
    </Row>
  )
}

const useStyles = createStyles(({ colors, radii, spacing, typography }) => ({
  field: {
    paddingHorizontal: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.field,
  },
  fieldWithButton: { paddingLeft: spacing.xxs },
  attachButton: { marginBottom: spacing.xxs, marginRight: -spacing.xs },
  inputArea: { flex: 1, paddingVertical: TEXT_INSET },
  measuringText: { opacity: 0 },
  input: {
    position: "absolute",
    inset: 0,
    // A transparent border, unlike padding, clips scrolled text and still takes touches.
    borderTopWidth: TEXT_INSET,
    borderBottomWidth: TEXT_INSET,
    borderColor: "transparent",
    textAlignVertical: "top",
    lineHeight: typography.body.lineHeight,
  },
  button: {
    alignItems: "center",
    justifyContent: "center",
    width: BAR_HEIGHT,
    height: BAR_HEIGHT,
    borderRadius: radii.pill,
    backgroundColor: colors.field,
  },
  activeButton: { backgroundColor: colors.accent },
  stopGlyph: { width: 14, height: 14, borderRadius: 3, backgroundColor: colors.onAccent },
}))
