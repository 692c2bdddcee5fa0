import { screen } from "@testing-library/react-native"

import { fillField, pressButton } from "@dev/testing/interactions"
import { renderApp } from "@dev/testing/renderApp"

const initialRoute = { name: "Feedback", params: {} } as const
const SENT_MESSAGE = "Thank you. Your feedback was sent."

async function sendFeedback(text: string) {
  await fillField("Your message", text)
  await pressButton("Send")
}

it("sends the text with the uploaded screenshot", async () => {
  const { fakeApi, device } = await renderApp({ initialRoute })
  device.files.selectFile("chart.png", "image bytes")
  await pressButton("Add a screenshot")

  await sendFeedback("The chart has no axis label.")
  await screen.findByText(SENT_MESSAGE)

  expect(fakeApi.getRequests("POST /feedback")).toMatchObject([
    { body: { text: "The chart has no axis label.", screenshotFileId: fakeApi.drive.files[0].id } },
  ])
})

it("repeats a failed request without a second upload", async () => {
  const { fakeApi, device } = await renderApp({ initialRoute })
  device.files.selectFile("chart.png", "image bytes")
  await pressButton("Add a screenshot")
  fakeApi.failRoute("POST /feedback")
  await sendFeedback("The chart has no axis label.")
  await screen.findByText("The server had a problem.")

  fakeApi.restoreRoute("POST /feedback")
  await pressButton("Send")
  await screen.findByText(SENT_MESSAGE)

  const [failedRequest, repeatedRequest] = fakeApi.getRequests("POST /feedback")
  expect(repeatedRequest.body).toEqual(failedRequest.body)
  expect(fakeApi.drive.files).toHaveLength(1)
})

it("releases a removed screenshot", async () => {
  const { device } = await renderApp({ initialRoute })
  device.files.selectFile("chart.png", "image bytes")
  await pressButton("Add a screenshot")

  await pressButton("Remove screenshot")

  expect(device.files.contents.size).toBe(0)
})

it("keeps text that is too long and names the limit", async () => {
  await renderApp({ initialRoute })

  await sendFeedback("a".repeat(2001))

  expect(await screen.findByText("Use at most 2,000 characters.")).toBeOnTheScreen()
  expect(screen.getByText("2,001 / 2,000")).toBeOnTheScreen()
})

it("keeps the draft across a restart, before a pre-filled text", async () => {
  const { restartApp } = await renderApp({ initialRoute })
  await fillField("Your message", "First thought")

  await restartApp({ initialRoute: { name: "Feedback", params: { text: "More points" } } })

  expect(screen.getByLabelText("Your message")).toHaveDisplayValue("First thought\n\nMore points")
})

it("clears the draft once it is sent", async () => {
  await renderApp({ initialRoute })
  await sendFeedback("The chart has no axis label.")

  await pressButton("Send feedback")

  expect(screen.getByLabelText("Your message")).toHaveDisplayValue("")
})

it("disables sending while offline", async () => {
  await renderApp({ initialRoute, isOnline: false })

  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled()
})
