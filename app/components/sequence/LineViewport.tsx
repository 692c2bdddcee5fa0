import { type ReactNode, useEffect, useRef, useState } from "react"
import { ScrollView } from "react-native"

import { LongPressArea } from "../base/LongPressArea"

export const VIEWPORT_LINE_COUNT = 14

const OVERSCAN_LINE_COUNT = 14

interface LineViewportProps {
  lineCount: number
  lineHeight: number
  /** Each new object scrolls its line into view. */
  scrollTarget: { lineIndex: number } | null
  renderLines: (firstLineIndex: number, count: number) => ReactNode
}

/**
 * Scrolls fixed-height lines and mounts only those near the viewport. A `FlatList` cannot be
 * nested in the vertical scroll views that contain sequences.
 */
export function LineViewport({
  lineCount,
  lineHeight,
  scrollTarget,
  renderLines,
}: LineViewportProps) {
  const scrollViewRef = useRef<ScrollView>(null)
  const [topLineIndex, setTopLineIndex] = useState(0)
  const [hasLayout, setHasLayout] = useState(false)
  const firstLineIndex = Math.max(0, topLineIndex - OVERSCAN_LINE_COUNT)

  useEffect(() => {
    if (!scrollTarget || !hasLayout) return
    const y = Math.max(0, scrollTarget.lineIndex - VIEWPORT_LINE_COUNT / 4) * lineHeight
    scrollViewRef.current?.scrollTo({ y, animated: false })
  }, [scrollTarget, lineHeight, hasLayout])

  return (
    <ScrollView
      ref={scrollViewRef}
      testID="sequence-viewport"
      nestedScrollEnabled
      persistentScrollbar
      scrollEventThrottle={32}
      onContentSizeChange={() => setHasLayout(true)}
      onScroll={(event) =>
        setTopLineIndex(Math.floor(event.nativeEvent.contentOffset.y / lineHeight))
      }
      // Half a line at the bottom edge shows that the content scrolls.
      style={{ maxHeight: (VIEWPORT_LINE_COUNT - 0.5) * lineHeight }}
    >
      <LongPressArea
        style={{ height: lineCount * lineHeight, paddingTop: firstLineIndex * lineHeight }}
      >
        {renderLines(firstLineIndex, VIEWPORT_LINE_COUNT + 2 * OVERSCAN_LINE_COUNT)}
      </LongPressArea>
    </ScrollView>
  )
}
