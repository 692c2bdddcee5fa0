import { useCallback, useRef, useState } from "react"
import type { NativeScrollEvent } from "react-native"

interface ScrollEvent {
  nativeEvent: Pick<NativeScrollEvent, "contentOffset" | "contentSize" | "layoutMeasurement">
}

const END_TOLERANCE = 24

/** Keeps a list at its end as its content grows, until the user scrolls up. */
export function useScrollFollowing(scrollToEnd: () => void) {
  const [isFollowing, setIsFollowing] = useState(true)
  // Scroll and size events can arrive in one frame, before the state is rendered.
  const isFollowingRef = useRef(true)
  const previousScrollRef = useRef({ offset: 0, maxOffset: 0 })

  const setFollowing = useCallback((value: boolean) => {
    isFollowingRef.current = value
    setIsFollowing(value)
  }, [])

  const resumeFollowing = useCallback(() => {
    setFollowing(true)
    scrollToEnd()
  }, [scrollToEnd, setFollowing])

  function handleResize() {
    if (isFollowingRef.current) scrollToEnd()
  }

  function handleScroll({ nativeEvent }: ScrollEvent) {
    const offset = nativeEvent.contentOffset.y
    const maxOffset = nativeEvent.contentSize.height - nativeEvent.layoutMeasurement.height
    const previous = previousScrollRef.current
    previousScrollRef.current = { offset, maxOffset }

    // Shrinking content and the bounce at the end also lower the offset.
    const isScrollingUp =
      offset < previous.offset && offset < maxOffset - 1 && maxOffset >= previous.maxOffset
    if (isScrollingUp && maxOffset > 0) setFollowing(false)
    else if (maxOffset - offset <= END_TOLERANCE) setFollowing(true)
  }

  return { isFollowing, resumeFollowing, handleResize, handleScroll }
}
