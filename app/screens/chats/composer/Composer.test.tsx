import { act, fireEvent, screen } from "@testing-library/react-native"

import { createFakeApi } from "@dev/fakeApi"
import { createAttachment } from "@dev/fakeApi/routes/drive"
import { pressButton } from "@dev/testing/interactions"
import { renderApp } from "@dev/testing/renderApp"
import { getMessageInput, renderChat, sendQuestion } from "@dev/testing/renderChat"

const SEND_ROUTE = "POST /conversations/:id/messages"

describe("sending", () => {
  it("creates the conversation on the first send", async () => {
    const { fakeApi } = await renderApp({ initialRoute: { name: "Chat", params: {} } })

    await sendQuestion("Is lysozyme stable?")

    expect(await screen.findByText("Thinking")).toBeOnTheScreen()
    expect(fakeApi.chats.conversations).toHaveLength(1)
    expect(getMessageInput()).toHaveDisplayValue("")
  })

  it("leaves no empty conversation when the first send is refused", async () => {
    const { fakeApi } = await renderApp({ initialRoute: { name: "Chat", params: {} } })
    fakeApi.refuseRoute(SEND_ROUTE, { status: 404, message: "That file was deleted." })

    await sendQuestion("Is lysozyme stable?")

    expect(await screen.findByText("That file was deleted.")).toBeOnTheScreen()
    expect(fakeApi.chats.conversations).toEqual([])
  })

  it("sends a file that arrives from the drive without text", async () => {
    const attachment = createAttachment()
    const { fakeApi } = await renderApp({ initialRoute: { name: "Chat", params: { attachment } } })

    await pressButton("Send")

    await screen.findByText("Thinking")
    expect(fakeApi.getRequests(SEND_ROUTE)[0].body).toMatchObject({
      attachmentFileIds: [attachment.id],
    })
  })

  it("keeps the draft and offers points when the balance is too low", async () => {
    const { fakeApi } = await renderChat([{}])
    fakeApi.refuseRoute(SEND_ROUTE, {
      status: 402,
      code: "insufficient_points",
      message: "Not enough points",
    })

    await sendQuestion("And its pI?")

    expect(await screen.findByText("Not enough points")).toBeOnTheScreen()
    expect(screen.getByRole("button", { name: "Request points" })).toBeEnabled()
    expect(getMessageInput()).toHaveDisplayValue("And its pI?")
  })

  it("keeps the draft after leaving the chat", async () => {
    const fakeApi = createFakeApi()
    fakeApi.chats.addConversation({ title: "GFP plan" })
    await renderApp({ fakeApi, initialTab: "Chats" })
    await pressButton(/GFP plan/)
    fireEvent.changeText(getMessageInput(), "And its pI?")

    await pressButton("Back")
    await pressButton(/GFP plan/)

    expect(getMessageInput()).toHaveDisplayValue("And its pI?")
  })

  it("repeats a failed send with the same idempotency key", async () => {
    const { fakeApi } = await renderChat([{}])
    fakeApi.failRoute(SEND_ROUTE)
    await sendQuestion("And its pI?")
    await screen.findByText("The server had a problem.")
    fakeApi.restoreRoute(SEND_ROUTE)

    await pressButton("Send")

    await screen.findByText("Thinking")
    const [firstRequest, secondRequest] = fakeApi.getRequests(SEND_ROUTE)
    expect(firstRequest.body).toMatchObject({ idempotencyKey: expect.any(String) })
    expect(secondRequest.body).toEqual(firstRequest.body)
  })

  it("refuses a message of more than 20,000 characters", async () => {
    await renderChat([{}])

    fireEvent.changeText(getMessageInput(), "A".repeat(20_001))

    expect(screen.getByText(/up to 20,000 characters/)).toBeOnTheScreen()
    expect(screen.getByRole("button", { name: "Send" })).toBeDisabled()
  })

  it("disables sending while offline", async () => {
    const { setOnline } = await renderChat([{}])
    fireEvent.changeText(getMessageInput(), "And its pI?")

    await setOnline(false)

    expect(screen.getByRole("button", { name: "Send" })).toBeDisabled()
  })
})

describe("while a reply runs", () => {
  it("adds a message to the queue", async () => {
    await renderChat([{ status: "running" }])

    await sendQuestion("And its pI?")

    expect(await screen.findByText("Queued · 1 of 5")).toBeOnTheScreen()
  })

  it("shows a cancelled message as free once the reply has finished", async () => {
    const { fakeApi, answerIds } = await renderChat([{ status: "running" }, { status: "queued" }])

    await pressButton("Cancel queued message 1")
    await screen.findByText("Removed from the queue")
    await act(async () => fakeApi.chats.finishAnswer(answerIds[0]))

    expect(await screen.findByText("Cancelled · no charge")).toBeOnTheScreen()
  })

  it("reports a cancellation that arrives after the turn has started", async () => {
    const { fakeApi, answerIds } = await renderChat([{ status: "running" }, { status: "queued" }])
    fakeApi.chats.finishAnswer(answerIds[1])

    await pressButton("Cancel queued message 1")

    expect(await screen.findByText("This message is not queued.")).toBeOnTheScreen()
  })

  it("stops the reply when the input is empty", async () => {
    await renderChat([{ status: "running" }])

    await pressButton("Stop")

    expect(await screen.findByText(/^Stopped · 1 point/)).toBeOnTheScreen()
  })

  it("cancels instead of stopping a turn that has not started", async () => {
    await renderChat([{ status: "queued" }])

    await pressButton("Stop")

    expect(await screen.findByText("Cancelled · no charge")).toBeOnTheScreen()
  })
})
