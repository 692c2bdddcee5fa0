import { useWindowDimensions } from "react-native"

const MIN_REGULAR_WIDTH = 360
const MIN_COMPACT_WIDTH = 300

/**
 * Classifies the window width relative to the system text size. A small phone is `compact`.
 * Large text gives `stacked`, where parts that usually share a row go below each other.
 */
export function useWidthClass(): "regular" | "compact" | "stacked" {
  const { width, fontScale } = useWindowDimensions()
  const relativeWidth = width / fontScale

  if (relativeWidth >= MIN_REGULAR_WIDTH) return "regular"
  return relativeWidth >= MIN_COMPACT_WIDTH ? "compact" : "stacked"
}
