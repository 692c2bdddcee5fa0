import { act, renderHook } from "@testing-library/react-native"

import { useScrollFollowing } from "./useScrollFollowing"

const VIEWPORT_HEIGHT = 500

function renderListAtEnd() {
  const scrollToEnd = jest.fn()
  const { result } = renderHook(() => useScrollFollowing(scrollToEnd))
  const scrollTo = (y: number, maxOffset = 1000) =>
    act(() =>
      result.current.handleScroll({
        nativeEvent: {
          contentOffset: { x: 0, y },
          contentSize: { width: 390, height: maxOffset + VIEWPORT_HEIGHT },
          layoutMeasurement: { width: 390, height: VIEWPORT_HEIGHT },
        },
      }),
    )
  scrollTo(1000)
  return { scrollTo, scrollToEnd, growContent: () => result.current.handleResize() }
}

it("stops following after the user scrolls up", () => {
  const list = renderListAtEnd()

  list.scrollTo(990)
  list.growContent()

  expect(list.scrollToEnd).not.toHaveBeenCalled()
})

it("follows again after the user returns to the end", () => {
  const list = renderListAtEnd()

  list.scrollTo(400)
  list.scrollTo(990)
  list.growContent()

  expect(list.scrollToEnd).toHaveBeenCalledTimes(1)
})

it("keeps following when shrinking content lowers the offset", () => {
  const list = renderListAtEnd()

  list.scrollTo(800, 900)
  list.growContent()

  expect(list.scrollToEnd).toHaveBeenCalledTimes(1)
})
