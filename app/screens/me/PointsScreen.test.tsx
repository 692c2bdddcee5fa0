import { screen } from "@testing-library/react-native"

import type { PointsEntry } from "@/services/api"
import { createFakeApi } from "@dev/fakeApi"
import { createPointsEntry } from "@dev/fakeApi/routes/account"
import { pressButton } from "@dev/testing/interactions"
import { getCurrentRoute, renderApp } from "@dev/testing/renderApp"

const chatEntry = { reason: "chat", delta: -5, toolCallCount: 2 } as const
const conversation = { conversationId: "conversation-1", conversationTitle: "Lysozyme properties" }

function renderLedger(entry: Partial<PointsEntry> = {}) {
  const fakeApi = createFakeApi()
  fakeApi.account.pointsEntries = [createPointsEntry(entry)]
  return renderApp({ fakeApi, initialRoute: { name: "Points" } })
}

it("shows a chat entry's title, tool count and cost", async () => {
  await renderLedger({ ...chatEntry, ...conversation })

  expect(await screen.findByRole("button", { name: /Lysozyme/ })).toHaveTextContent(/2 tools−5$/)
})

it("opens the conversation of a chat entry", async () => {
  await renderLedger({ ...chatEntry, ...conversation })

  await pressButton(/Lysozyme/)

  expect(getCurrentRoute()).toEqual({ name: "Chat", params: { conversationId: "conversation-1" } })
})

it("does not link the entry of a deleted conversation", async () => {
  await renderLedger(chatEntry)

  expect(await screen.findByText("Deleted chat")).toBeOnTheScreen()
  expect(screen.queryByRole("button", { name: /Deleted chat/ })).toBeNull()
})

it("pre-fills Feedback with a request for points", async () => {
  await renderLedger()

  await pressButton("Request points")

  expect(screen.getByLabelText("Your message")).toHaveDisplayValue(/request more points/)
})
