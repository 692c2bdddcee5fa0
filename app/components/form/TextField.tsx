import { useState } from "react"
import { View } from "react-native"
import Eye from "lucide-react-native/icons/eye"
import EyeOff from "lucide-react-native/icons/eye-off"
import { useTranslation } from "react-i18next"

import { createStyles } from "@/theme"
import { countCharacters } from "@/utils/countCharacters"
import { formatNumber } from "@/utils/formatNumber"

import { FieldFrame } from "./FieldFrame"
import { TextInput, type TextInputProps } from "./TextInput"
import { useFieldStyles } from "./useFieldStyles"
import { Icon, type IconComponent } from "../base/Icon"
import { Text } from "../base/Text"
import { IconButton } from "../buttons/IconButton"

export interface TextFieldProps extends TextInputProps {
  label: string
  labelDetail?: string
  isLabelHidden?: boolean
  error?: string
  /** Draws the error border without a message, for an error that is shown elsewhere. */
  isInvalid?: boolean
  hint?: string
  unit?: string
  icon?: IconComponent
  /** Shows a character counter. Unlike `maxLength`, it never truncates pasted text. */
  maxCount?: number
  isMono?: boolean
  isPassword?: boolean
}

const VERBATIM_INPUT_PROPS: TextInputProps = {
  autoCapitalize: "none",
  autoCorrect: false,
  spellCheck: false,
}

export function TextField({
  label,
  labelDetail,
  isLabelHidden,
  error,
  isInvalid,
  hint,
  unit,
  icon,
  maxCount,
  isMono,
  isPassword,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const fieldStyles = useFieldStyles()
  const [isFocused, setIsFocused] = useState(false)
  const [isRevealed, setIsRevealed] = useState(false)
  const counter = maxCount !== undefined && (
    <CharacterCounter text={inputProps.value ?? ""} maxCount={maxCount} />
  )

  return (
    <FieldFrame
      label={isLabelHidden ? undefined : label}
      labelDetail={labelDetail}
      error={error}
      hint={hint}
      counter={counter}
    >
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          (!!error || isInvalid) && fieldStyles.invalid,
          inputProps.editable === false && fieldStyles.disabled,
        ]}
      >
        {icon && <Icon icon={icon} color="muted" />}
        <TextInput
          aria-label={label}
          secureTextEntry={isPassword && !isRevealed}
          {...((isMono || isPassword) && VERBATIM_INPUT_PROPS)}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true)
            onFocus?.(event)
          }}
          onBlur={(event) => {
            setIsFocused(false)
            onBlur?.(event)
          }}
          style={[inputProps.multiline && styles.multiline, isMono && styles.mono, style]}
        />
        {!!unit && <Text color="muted">{unit}</Text>}
        {isPassword && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            iconSize={20}
            color="muted"
            label={t(isRevealed ? "components.hidePassword" : "components.showPassword")}
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.revealButton}
          />
        )}
      </View>
    </FieldFrame>
  )
}

function CharacterCounter({ text, maxCount }: { text: string; maxCount: number }) {
  const count = countCharacters(text)

  return (
    <Text variant="caption" color={count > maxCount ? "danger" : "muted"}>
      {`${formatNumber(count)} / ${formatNumber(maxCount)}`}
    </Text>
  )
}

const useStyles = createStyles(({ spacing, typography }) => ({
  multiline: {
    minHeight: 88,
    maxHeight: 220,
    marginVertical: spacing.md,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: "top",
  },
  mono: typography.monoSmall,
  revealButton: { marginRight: -10 },
}))
