import { useEffect, useState } from "react"
import { StyleSheet } from "react-native"
import { useTranslation } from "react-i18next"
import { useDebouncedCallback } from "use-debounce"

import { Callout, TextField } from "@/components"
import { describeFinding } from "@/components/order"
import { createFinding } from "@/domain/checks/finding"
import { MAX_INPUT_LENGTH } from "@/domain/sequence"
import { spacing } from "@/theme"

interface SequenceInputProps {
  value: string
  onChange: (text: string) => void
  isInvalid: boolean
  hint?: string
}

const DEBOUNCE_MS = 250
const MAX_WAIT_MS = 1000

/** Reports a paste at once and debounces typing, so a keystroke renders only this input. */
export function SequenceInput({ value, onChange, isInvalid, hint }: SequenceInputProps) {
  const { t } = useTranslation()
  const [pendingText, setPendingText] = useState<string | null>(null)
  const [isPasteRefused, setIsPasteRefused] = useState(false)
  const commitText = useDebouncedCallback(
    (text: string) => {
      onChange(text)
      setPendingText(null)
    },
    DEBOUNCE_MS,
    { leading: true, maxWait: MAX_WAIT_MS },
  )
  useEffect(() => () => commitText.flush(), [commitText])

  function changeText(text: string) {
    const isTooLarge = text.length > MAX_INPUT_LENGTH
    setIsPasteRefused(isTooLarge)
    if (isTooLarge) return
    setPendingText(text)
    commitText(text)
  }

  return (
    <>
      <TextField
        label={t("lab.sequence.label")}
        isLabelHidden
        isMono
        multiline
        placeholder={t("lab.sequence.placeholder")}
        value={pendingText ?? value}
        onChangeText={changeText}
        onBlur={commitText.flush}
        isInvalid={isInvalid}
        hint={hint}
        style={styles.input}
      />
      {isPasteRefused && (
        <Callout tone="danger" {...describeFinding(createFinding("inputTooLarge"))} />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  // A margin instead of padding keeps scrolled lines off the border.
  input: { height: 80, minHeight: 80, marginVertical: spacing.md, paddingVertical: 0 },
})
