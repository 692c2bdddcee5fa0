import { renderHook } from "@testing-library/react-native"

import { useAutoRefresh } from "./useAutoRefresh"

const mockNavigation = { isFocused: jest.fn(), addListener: jest.fn() }
const mockUseIsOnline = jest.fn()

jest.mock("@react-navigation/native", () => ({ useNavigation: () => mockNavigation }))
jest.mock("./useIsOnline", () => ({ useIsOnline: () => mockUseIsOnline() }))
jest.useFakeTimers()

function renderAutoRefresh({
  isPolling = true,
  isFocused = true,
  isOnline = true,
  isUninitialized = false,
}) {
  const refetch = jest.fn()
  mockNavigation.isFocused.mockReturnValue(isFocused)
  mockUseIsOnline.mockReturnValue(isOnline)
  renderHook(() => useAutoRefresh({ refetch, isUninitialized }, { isPolling }))
  return refetch
}

it.each([
  [2, {}],
  [0, { isPolling: false }],
  [0, { isFocused: false }],
  [0, { isOnline: false }],
  [0, { isUninitialized: true }],
])("refetches %i times in 30 seconds with %j", (expectedCount, conditions) => {
  const refetch = renderAutoRefresh(conditions)

  jest.advanceTimersByTime(30_000)

  expect(refetch).toHaveBeenCalledTimes(expectedCount)
})

it("refetches when the screen regains focus", () => {
  const refetch = renderAutoRefresh({ isPolling: false })
  const [eventName, listener] = mockNavigation.addListener.mock.lastCall

  listener()

  expect(eventName).toBe("focus")
  expect(refetch).toHaveBeenCalledTimes(1)
})
