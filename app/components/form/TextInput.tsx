import type { Ref } from "react"
import {
  type BlurEvent,
  type FocusEvent,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from "react-native"
import { useBottomSheetInternal } from "@gorhom/bottom-sheet"

import { createStyles, useTheme } from "@/theme"

import { MAX_FONT_SCALE } from "../base/fontScale"

/** Far above every field's limit, so a longer paste is still reported but cannot bloat a draft. */
const MAX_INPUT_LENGTH = 250_000

export type TextInputHandle = NativeTextInput

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<TextInputHandle>
}

/**
 * A themed input without a box. Inside a sheet it reports its focus, as the bottom sheet's guide
 * for custom inputs requires, so that the sheet rises above the keyboard.
 */
export function TextInput({ style, onFocus, onBlur, ...props }: TextInputProps) {
  const styles = useStyles()
  const { colors, isDark } = useTheme()
  const sheetKeyboardState = useBottomSheetInternal(true)?.animatedKeyboardState

  function handleFocus(event: FocusEvent) {
    const { target } = event.nativeEvent
    sheetKeyboardState?.set((state) => ({ ...state, target }))
    onFocus?.(event)
  }

  function handleBlur(event: BlurEvent) {
    const { target } = event.nativeEvent
    sheetKeyboardState?.set((state) =>
      state.target === target ? { ...state, target: undefined } : state,
    )
    onBlur?.(event)
  }

  return (
    <NativeTextInput
      cursorColor={colors.accent}
      keyboardAppearance={isDark ? "dark" : "light"}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      maxLength={MAX_INPUT_LENGTH}
      placeholderTextColor={colors.textMuted}
      {...props}
      onFocus={handleFocus}
      onBlur={handleBlur}
      style={[styles.input, style]}
    />
  )
}

const useStyles = createStyles(({ colors, fonts, typography }) => ({
  // The surrounding box shows focus, so the input draws no outline.
  input: {
    flex: 1,
    alignSelf: "stretch",
    minWidth: 0,
    padding: 0,
    outlineStyle: "solid",
    outlineWidth: 0,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
  },
}))
