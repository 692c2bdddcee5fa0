import { type Ref, useImperativeHandle, useMemo, useState } from "react"
import { StyleSheet, useWindowDimensions, View } from "react-native"
import { useTranslation } from "react-i18next"

import { MONO_GLYPH_WIDTH_RATIO, spacing, typography } from "@/theme"

import { LineViewport, VIEWPORT_LINE_COUNT } from "./LineViewport"
import {
  fitLineLength,
  mapTonesByIndex,
  type SequenceHighlight,
  type SequenceLetters,
} from "./sequenceLayout"
import { NUMBER_GAP, SequenceLine } from "./SequenceLine"
import { MAX_FONT_SCALE } from "../base/fontScale"
import { LinkButton } from "../buttons/LinkButton"

export interface SequenceViewHandle {
  /** Reveals and marks the line that contains the 1-based `position`. */
  scrollToPosition: (position: number) => void
}

interface SequenceViewProps {
  sequence: SequenceLetters
  highlights?: readonly SequenceHighlight[]
  collapsedLineCount?: number
  /** Controls the expansion and hides the built-in toggle. */
  isExpanded?: boolean
  /** Shows only `lineCount` lines around the 1-based `position`. */
  window?: { position: number; lineCount: number }
  ref?: Ref<SequenceViewHandle>
}

/** Screen margins plus card padding, assumed until the first layout event. */
const ESTIMATED_MARGINS_WIDTH = 62

/** A numbered sequence in groups of 10, with as many groups on a line as fit. */
export function SequenceView({
  sequence,
  highlights,
  collapsedLineCount = 8,
  isExpanded,
  window: lineWindow,
  ref,
}: SequenceViewProps) {
  const { t } = useTranslation()
  const dimensions = useWindowDimensions()
  const [width, setWidth] = useState(dimensions.width - ESTIMATED_MARGINS_WIDTH)
  const [isToggledOpen, setIsToggledOpen] = useState(false)
  const [focus, setFocus] = useState<{ lineIndex: number } | null>(null)
  const tonesByIndex = useMemo(
    () => mapTonesByIndex(sequence.length, highlights ?? []),
    [sequence.length, highlights],
  )

  const fontScale = Math.min(dimensions.fontScale, MAX_FONT_SCALE)
  // Android rounds a font size up to whole pixels.
  const fontSizePx = Math.ceil(typography.mono.fontSize * fontScale * dimensions.scale)
  const glyphWidth = (fontSizePx / dimensions.scale) * MONO_GLYPH_WIDTH_RATIO
  const lineHeight = Math.ceil(typography.mono.lineHeight * fontScale)
  const numberWidth = Math.ceil(String(sequence.length).length * glyphWidth)
  const lineLength = fitLineLength(width - numberWidth - NUMBER_GAP, glyphWidth)
  const lineCount = Math.ceil(sequence.length / lineLength)
  const getLineIndex = (position: number) => Math.floor((position - 1) / lineLength)

  useImperativeHandle(ref, () => ({
    scrollToPosition(position) {
      const lineIndex = getLineIndex(position)
      if (lineIndex >= collapsedLineCount) setIsToggledOpen(true)
      setFocus({ lineIndex })
    },
  }))

  function renderLines(firstLineIndex: number, count: number) {
    const lineProps = { sequence, tonesByIndex, lineLength, lineHeight, numberWidth }
    return Array.from({ length: Math.min(count, lineCount - firstLineIndex) }, (_, offset) => {
      const lineIndex = firstLineIndex + offset
      return (
        <SequenceLine
          key={lineIndex}
          {...lineProps}
          startIndex={lineIndex * lineLength}
          isFocused={lineIndex === focus?.lineIndex}
        />
      )
    })
  }

  function renderContent() {
    if (lineWindow) {
      const centeredIndex =
        getLineIndex(lineWindow.position) - Math.floor((lineWindow.lineCount - 1) / 2)
      return renderLines(
        Math.max(0, Math.min(centeredIndex, lineCount - lineWindow.lineCount)),
        lineWindow.lineCount,
      )
    }
    if (!(isExpanded ?? isToggledOpen)) return renderLines(0, collapsedLineCount)
    if (lineCount <= VIEWPORT_LINE_COUNT) return renderLines(0, lineCount)
    return (
      <LineViewport
        lineCount={lineCount}
        lineHeight={lineHeight}
        scrollTarget={focus}
        renderLines={renderLines}
      />
    )
  }

  return (
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width || width)}>
      {renderContent()}
      {!lineWindow && isExpanded === undefined && lineCount > collapsedLineCount && (
        <View style={styles.toggle}>
          <LinkButton
            label={t(isToggledOpen ? "components.showLess" : "components.showAll")}
            onPress={() => setIsToggledOpen(!isToggledOpen)}
          />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  toggle: { alignItems: "flex-start", marginTop: spacing.xs },
})
