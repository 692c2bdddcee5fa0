import { useCallback, useRef, useState } from "react"
import type { NativeScrollEvent } from "react-native"

interface ScrollEvent {
  nativeEvent: Pick<NativeScrollEvent, "contentOffset" | "contentSize" | "layoutMeasurement">
}

const END_TOLERANCE = 24

/** Keeps a list at its end as its content grows, until the user scrolls up. */
export function useScrollFollowing(scrollToEnd: () => void) {
  const [isAwayFromEnd, setIsAwayFromEnd] = useState(false)
  const isFollowingRef = useRef(false)
  const previousScrollRef = useRef({ offset: 0, maxOffset: 0 })

  const startFollowing = useCallback(() => {
    isFollowingRef.current = true
    scrollToEnd()
  }, [scrollToEnd])

  function stopFollowing() {
    isFollowingRef.current = false
  }

  function handleResize() {
    if (isFollowingRef.current) scrollToEnd()
  }

  function handleScroll({ nativeEvent }: ScrollEvent) {
    const offset = nativeEvent.contentOffset.y
    const maxOffset = Math.max(
      0,
      nativeEvent.contentSize.height - nativeEvent.layoutMeasurement.height,
    )
    const previous = previousScrollRef.current
    previousScrollRef.current = { offset, maxOffset }

    // Shrinking content and the bounce at either end also lower the offset.
    const isScrollingUp =
      offset < previous.offset &&
      offset >= 0 &&
      offset < maxOffset - 1 &&
      maxOffset >= previous.maxOffset
    const isNearEnd = maxOffset - offset <= END_TOLERANCE
    isFollowingRef.current = !isScrollingUp && (isNearEnd || isFollowingRef.current)
    setIsAwayFromEnd(!isFollowingRef.current && !isNearEnd)
  }

  return { isAwayFromEnd, startFollowing, stopFollowing, handleResize, handleScroll }
}
