import { createRef } from "react"
import { act, fireEvent, render, screen } from "@testing-library/react-native"

import { VIEWPORT_LINE_COUNT } from "./LineViewport"
import type { SequenceHighlight } from "./sequenceLayout"
import { SequenceView, type SequenceViewHandle } from "./SequenceView"

const LONG_SEQUENCE = "A".repeat(9990) + "C".repeat(10)

it("reveals the last letters after Show all", () => {
  render(<SequenceView sequence={"A".repeat(90) + "WWW"} collapsedLineCount={1} />)
  expect(screen.queryByText(/WWW/)).toBeNull()

  fireEvent.press(screen.getByRole("button", { name: "Show all" }))

  expect(screen.getByText(/WWW/)).toBeOnTheScreen()
})

it("shows only the lines around the position of a window", () => {
  render(<SequenceView sequence={LONG_SEQUENCE} window={{ position: 9995, lineCount: 2 }} />)

  expect(screen.getByText(/C{10}/)).toBeOnTheScreen()
  expect(screen.getAllByText(/^\d+$/)).toHaveLength(2)
})

it("expands to reveal a position past the collapsed lines", () => {
  const ref = createRef<SequenceViewHandle>()
  render(<SequenceView ref={ref} sequence={"A".repeat(90) + "WWW"} collapsedLineCount={1} />)

  act(() => ref.current?.scrollToPosition(91))

  expect(screen.getByText(/WWW/)).toBeOnTheScreen()
})

it("mounts three viewports of lines for 10,000 letters with 10,000 highlights", () => {
  const highlights = Array.from(LONG_SEQUENCE, (_, index): SequenceHighlight => ({
    start: index + 1,
    end: index + 1,
    tone: index % 2 ? "danger" : "warning",
  }))

  render(<SequenceView sequence={LONG_SEQUENCE} highlights={highlights} isExpanded />)

  expect(screen.getAllByText(/^\d+$/)).toHaveLength(3 * VIEWPORT_LINE_COUNT)
})
