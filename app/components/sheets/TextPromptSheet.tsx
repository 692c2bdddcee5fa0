import { useState } from "react"

import { countCharacters } from "@/utils/countCharacters"

import { Sheet, type SheetVisibilityProps } from "./Sheet"
import { SheetButtons } from "./SheetButtons"
import { usePendingPress } from "../buttons/usePendingPress"
import { TextField } from "../form/TextField"

interface TextPromptSheetProps extends SheetVisibilityProps {
  title: string
  label: string
  submitLabel: string
  /** Receives the trimmed text. The caller closes the sheet when the action succeeds. */
  onSubmit: (text: string) => unknown
  initialValue?: string
  maxCount?: number
  hint?: string
  error?: string
  isEmptyAllowed?: boolean
}

export function TextPromptSheet(props: TextPromptSheetProps) {
  return (
    <Sheet isOpen={props.isOpen} onClose={props.onClose} title={props.title}>
      <TextPromptForm {...props} />
    </Sheet>
  )
}

function TextPromptForm({
  label,
  submitLabel,
  onSubmit,
  onClose,
  initialValue = "",
  maxCount,
  hint,
  error,
  isEmptyAllowed = false,
}: TextPromptSheetProps) {
  const [text, setText] = useState(initialValue)
  const trimmedText = text.trim()
  const isValid =
    (isEmptyAllowed || trimmedText !== "") && countCharacters(trimmedText) <= (maxCount ?? Infinity)
  const { isPending, handlePress: submitText } = usePendingPress(
    () => isValid && onSubmit(trimmedText),
  )

  return (
    <>
      <TextField
        autoFocus
        autoCorrect={false}
        enterKeyHint="done"
        label={label}
        hint={hint}
        error={error}
        maxCount={maxCount}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
      <SheetButtons
        confirmAction={{
          label: submitLabel,
          onPress: submitText,
          isDisabled: !isValid,
          isLoading: isPending,
        }}
        onCancel={onClose}
      />
    </>
  )
}
