import { memo } from "react"
import { View } from "react-native"

import { createStyles, type Tone, useTheme } from "@/theme"

import { type SequenceLetters, splitLineSegments } from "./sequenceLayout"
import { Text } from "../base/Text"

export const NUMBER_GAP = 14

interface SequenceLineProps {
  sequence: SequenceLetters
  tonesByIndex: readonly (Tone | undefined)[]
  startIndex: number
  lineLength: number
  lineHeight: number
  numberWidth: number
  isFocused: boolean
}

export const SequenceLine = memo(function SequenceLine({
  sequence,
  tonesByIndex,
  startIndex,
  lineLength,
  lineHeight,
  numberWidth,
  isFocused,
}: SequenceLineProps) {
  const styles = useStyles()
  const { tones } = useTheme()

  return (
    <View style={[styles.line, { height: lineHeight }, isFocused && styles.focused]}>
      <Text variant="mono" color="muted" align="right" style={{ minWidth: numberWidth }}>
        {startIndex + 1}
      </Text>
      <Text variant="mono" numberOfLines={1} ellipsizeMode="clip">
        {splitLineSegments(sequence, tonesByIndex, startIndex, lineLength).map(
          ({ text, tone }, index) =>
            tone ? (
              <Text
                key={index}
                testID={`sequence-highlight-${tone}`}
                color="onAccent"
                weight="semiBold"
                style={{ backgroundColor: tones[tone].color }}
              >
                {text}
              </Text>
            ) : (
              text
            ),
        )}
      </Text>
    </View>
  )
})

const useStyles = createStyles(({ colors, spacing }) => ({
  line: { flexDirection: "row", gap: NUMBER_GAP, overflow: "hidden" },
  focused: { borderRadius: spacing.xs, backgroundColor: colors.field },
}))
