import { Children } from "react"
import { act, screen } from "@testing-library/react-native"

import * as textModule from "@/components/base/Text"
import type { Message } from "@/services/api"
import { createFakeApi } from "@dev/fakeApi"
import { createParagraph } from "@dev/fakeApi/routes/chats"
import { pressButton } from "@dev/testing/interactions"
import { renderChat } from "@dev/testing/renderChat"

function createAnswers(count: number): Partial<Message>[] {
  return Array.from({ length: count }, (_, index) => ({
    blocks: [createParagraph(`Answer ${index + 1}`)],
  }))
}

afterEach(() => jest.mocked(textModule.Text).mockRestore?.())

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

it("re-renders only the running message's text for a token in a chat of 500", async () => {
  const renderText = jest.spyOn(textModule, "Text")
  const fakeApi = createFakeApi()
  fakeApi.chats.messagePageSize = 500
  const { answerIds } = await renderChat([...createAnswers(249), { status: "running" }], fakeApi)
  const stream = fakeApi.chats.getStream(answerIds[249])
  stream.sendEvent("block", createParagraph("Lysozyme is small."))
  stream.sendEvent("token", { text: "It is " })
  await screen.findByText(/It is/)
  expect(screen.getAllByText(/^Answer \d+$/).length).toBe(249)
  renderText.mockClear()

  stream.sendEvent("token", { text: "basic" })
  await screen.findByText(/It is basic/)

  const renderedTexts = renderText.mock.calls.flatMap(([{ children }]) =>
    Children.toArray(children).filter((child) => typeof child === "string"),
  )
  expect(renderedTexts).toEqual(["It is basic", "\u00a0●"])
})
