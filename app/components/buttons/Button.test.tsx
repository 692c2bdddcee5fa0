import { act, fireEvent, render, screen } from "@testing-library/react-native"

import { Button } from "./Button"

it("ignores presses until the promise of onPress settles", async () => {
  let resolveRequest = () => {}
  const onPress = jest.fn(() => new Promise<void>((resolve) => (resolveRequest = resolve)))
  render(<Button label="Submit" onPress={onPress} />)
  const button = screen.getByRole("button", { name: "Submit" })

  fireEvent.press(button)
  fireEvent.press(button)

  expect(onPress).toHaveBeenCalledTimes(1)
  expect(button).toBeBusy()

  await act(async () => resolveRequest())

  expect(button).toBeEnabled()
})
