import { Children } from "react"
import { act, screen } from "@testing-library/react-native"

import * as textModule from "@/components/base/Text"
import type { Message } from "@/services/api"
import { createFakeApi } from "@dev/fakeApi"
import { createParagraph } from "@dev/fakeApi/routes/chats"
import { createAttachment } from "@dev/fakeApi/routes/drive"
import { pressButton } from "@dev/testing/interactions"
import { renderApp } from "@dev/testing/renderApp"
import { renderChat } from "@dev/testing/renderChat"

function createAnswers(count: number): Partial<Message>[] {
  return Array.from({ length: count }, (_, index) => ({
    blocks: [createParagraph(`Answer ${index + 1}`)],
  }))
}

it("shows the server's prices in the header", async () => {
  const fakeApi = createFakeApi()
  fakeApi.account.prices.toolCostPoints = 7

  await renderChat([{}], fakeApi)

  expect(await screen.findByText("1 point a turn + 7 for each tool")).toBeOnTheScreen()
})

it("shows a deleted attachment as deleted", async () => {
  const fakeApi = createFakeApi()
  const { id: conversationId } = fakeApi.chats.addConversation()
  fakeApi.chats.addTurn(conversationId, { attachments: [createAttachment({ isDeleted: true })] })

  await renderApp({ fakeApi, initialRoute: { name: "Chat", params: { conversationId } } })

  expect(await screen.findByRole("button", { name: "gfp.fasta (deleted)" })).toBeDisabled()
})

it("replaces the streamed text with the final answer and updates the balance", async () => {
  const { fakeApi, answerIds } = await renderChat([{ status: "running" }])
  fakeApi.chats.getStream(answerIds[0]).sendEvent("token", { text: "It is basic" })
  await screen.findByText(/It is basic/)

  fakeApi.account.user.pointsBalance = 97
  await act(async () =>
    fakeApi.chats.finishAnswer(answerIds[0], {
      blocks: [createParagraph("It is basic.")],
      pointsCharged: 3,
    }),
  )

  expect(await screen.findByRole("button", { name: "Points balance: 97" })).toBeOnTheScreen()
  expect(screen.getAllByText(/It is basic/)).toHaveLength(1)
  expect(screen.getByText(/^3 points/)).toBeOnTheScreen()
})

it("streams the next queued turn after a failure", async () => {
  const { fakeApi, answerIds } = await renderChat([{ status: "running" }, { status: "queued" }])

  await act(async () =>
    fakeApi.chats.finishAnswer(answerIds[0], { status: "failed", failureCode: "timeout" }),
  )
  fakeApi.chats.getStream(answerIds[1]).sendEvent("token", { text: "Second reply" })

  expect(await screen.findByText(/Second reply/)).toBeOnTheScreen()
  expect(screen.getByText("The AI took too long to answer")).toBeOnTheScreen()
})

it("shows the reply once after the network returns", async () => {
  const { fakeApi, answerIds, setOnline } = await renderChat([{ status: "running" }])
  const stream = fakeApi.chats.getStream(answerIds[0])
  stream.sendEvent("token", { text: "It is " })
  await screen.findByText(/It is/)

  await setOnline(false)
  stream.sendEvent("token", { text: "basic" })
  await setOnline(true)

  expect(await screen.findByText(/^It is basic\s●$/)).toBeOnTheScreen()
})

it("offers Retry only once", async () => {
  await renderChat([{ status: "failed", failureCode: "timeout" }])

  await pressButton("Retry")

  expect(await screen.findByText("Thinking")).toBeOnTheScreen()
  expect(screen.queryByRole("button", { name: "Retry" })).toBeNull()
})

it("loads earlier messages above the newest page", async () => {
  await renderChat(createAnswers(16))
  expect(screen.queryByText("Answer 1")).toBeNull()

  await pressButton("Earlier messages")

  await screen.findByText("Answer 1")
  expect(screen.getAllByText(/^Answer \d+$/)[0]).toHaveTextContent("Answer 1")
})

describe("in a chat of 500 messages", () => {
  const FINISHED_TURN_COUNT = 249

  afterEach(() => jest.mocked(textModule.Text).mockRestore())

  it("re-renders only the running message's text for a token", async () => {
    const renderText = jest.spyOn(textModule, "Text")
    const fakeApi = createFakeApi()
    fakeApi.chats.messagePageSize = 500
    const { answerIds } = await renderChat(
      [...createAnswers(FINISHED_TURN_COUNT), { status: "running" }],
      fakeApi,
    )
    const stream = fakeApi.chats.getStream(answerIds[FINISHED_TURN_COUNT])
    stream.sendEvent("block", createParagraph("Lysozyme is small."))
    stream.sendEvent("token", { text: "It is " })
    await screen.findByText(/It is/)
    expect(screen.getAllByText(/^Answer \d+$/)).toHaveLength(FINISHED_TURN_COUNT)
    renderText.mockClear()

    stream.sendEvent("token", { text: "basic" })
    await screen.findByText(/It is basic/)

    const renderedTexts = renderText.mock.calls.flatMap(([{ children }]) =>
      Children.toArray(children).filter((child) => typeof child === "string"),
    )
    expect(renderedTexts).toEqual(["It is basic", "\u00a0●"])
  })
})
