import { useState } from "react"
import { View } from "react-native"
import ArrowUp from "lucide-react-native/icons/arrow-up"
import Paperclip from "lucide-react-native/icons/paperclip"
import { useTranslation } from "react-i18next"

import { createStyles } from "@/theme"

import { Icon } from "../base/Icon"
import { Spinner } from "../base/Spinner"
import { Touchable } from "../base/Touchable"
import { IconButton } from "../buttons/IconButton"
import { type PressHandler, usePendingPress } from "../buttons/usePendingPress"
import { TextInput } from "../form/TextInput"
import { Row } from "../layout/Flex"

const BAR_HEIGHT = 48
const MAX_INPUT_HEIGHT = 136

interface InputBarProps {
  value: string
  onChangeText: (text: string) => void
  placeholder: string
  canSend: boolean
  onSend: PressHandler
  isSending?: boolean
  onAttach?: () => void
  isAttachDisabled?: boolean
  /** When set, the round button is Stop instead of Send. */
  onStop?: PressHandler
}

export function InputBar({
  value,
  onChangeText,
  placeholder,
  canSend,
  onSend,
  isSending,
  onAttach,
  isAttachDisabled,
  onStop,
}: InputBarProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const [contentHeight, setContentHeight] = useState(0)
  const { isPending, handlePress } = usePendingPress(onStop ?? onSend)
  const isBusy = isPending || isSending
  const isActive = canSend || !!onStop
  const color = isActive ? "onAccent" : "muted"
  const glyph = onStop ? (
    <View style={styles.stopGlyph} />
  ) : (
    <Icon icon={ArrowUp} size={22} color={color} />
  )
  const height =
    value === "" ? BAR_HEIGHT : Math.min(MAX_INPUT_HEIGHT, Math.max(BAR_HEIGHT, contentHeight))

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
            isDisabled={isAttachDisabled}
            onPress={onAttach}
            style={styles.attachButton}
          />
        )}
        <TextInput
          multiline
          aria-label={placeholder}
          placeholder={placeholder}
          value={value}
          onChangeText={onChangeText}
          onContentSizeChange={(event) => setContentHeight(event.nativeEvent.contentSize.height)}
          style={[styles.input, { minHeight: height }]}
        />
      </Row>
      <Touchable
        aria-label={t(onStop ? "components.stop" : "components.send")}
        disabled={!isActive || isBusy}
        isFilled
        onPress={handlePress}
        style={[styles.button, isActive && styles.activeButton]}
      >
        {isBusy ? <Spinner color={color} /> : glyph}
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
  input: {
    maxHeight: MAX_INPUT_HEIGHT,
    paddingVertical: 13,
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
