import { fireEvent, render, screen } from "@testing-library/react-native"

import { DOUBLE_PRESS_INTERVAL_MS, InputBar } from "./InputBar"

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

it.each([
  { delayMs: 0, expectedStopCount: 0 },
  { delayMs: DOUBLE_PRESS_INTERVAL_MS, expectedStopCount: 1 },
])(
  "stops $expectedStopCount times for a press $delayMs ms after Send",
  ({ delayMs, expectedStopCount }) => {
    const onStop = jest.fn()
    const props = { placeholder: "Ask", onChangeText: jest.fn(), onSend: jest.fn() }
    render(<InputBar {...props} value="Why?" canSend />)
    fireEvent.press(screen.getByRole("button", { name: "Send" }))
    screen.rerender(<InputBar {...props} value="" canSend={false} onStop={onStop} />)

    jest.advanceTimersByTime(delayMs)
    fireEvent.press(screen.getByRole("button", { name: "Stop" }))

    expect(onStop).toHaveBeenCalledTimes(expectedStopCount)
  },
)
