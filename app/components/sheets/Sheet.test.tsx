import { render, screen } from "@testing-library/react-native"

import { Sheet } from "./Sheet"
import { Text } from "../base/Text"
import { OverlayProvider } from "../OverlayProvider"

function ScreenWithSheet({ isOpen }: { isOpen: boolean }) {
  return (
    <OverlayProvider>
      <Text>Screen content</Text>
      <Sheet isOpen={isOpen} onClose={jest.fn()}>
        <Text>Sheet content</Text>
      </Sheet>
    </OverlayProvider>
  )
}

it("exposes only the open sheet to screen readers", async () => {
  render(<ScreenWithSheet isOpen />)

  expect(await screen.findByText("Sheet content")).toBeOnTheScreen()
  expect(screen.queryByText("Screen content")).not.toBeOnTheScreen()
})

it("exposes the screen again when the sheet closes", async () => {
  render(<ScreenWithSheet isOpen />)
  await screen.findByText("Sheet content")

  screen.rerender(<ScreenWithSheet isOpen={false} />)

  expect(await screen.findByText("Screen content")).toBeOnTheScreen()
})
