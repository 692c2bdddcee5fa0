import { fireEvent, screen } from "@testing-library/react-native"

import type { Conversation } from "@/services/api"
import { createFakeApi } from "@dev/fakeApi"
import { fillField, pressButton } from "@dev/testing/interactions"
import { renderApp } from "@dev/testing/renderApp"
import { getMessageInput } from "@dev/testing/renderChat"

function renderChats(...conversations: Partial<Conversation>[]) {
  const fakeApi = createFakeApi()
  for (const conversation of conversations) fakeApi.chats.addConversation(conversation)
  return renderApp({ fakeApi, initialTab: "Chats" })
}

async function runRowAction(actionName: "rename" | "delete") {
  fireEvent(await screen.findByRole("button", { name: /GFP plan/ }), "accessibilityAction", {
    nativeEvent: { actionName },
  })
}

it("fills the input bar from a starter without sending", async () => {
  const { fakeApi } = await renderChats()
  await screen.findByText("Start your first research question")

  await pressButton(/Find candidate enzymes/)

  expect(getMessageInput()).toHaveDisplayValue("Find flavonol synthases from plants")
  expect(fakeApi.chats.conversations).toEqual([])
})

it("marks a conversation that is answering and has a queue", async () => {
  await renderChats({ isAnswering: true, queuedCount: 2 })

  expect(await screen.findByText("Answering")).toBeOnTheScreen()
  expect(screen.getByText("2 queued")).toBeOnTheScreen()
})

it("shows no results, not the starters, for a search without a match", async () => {
  await renderChats({ title: "GFP plan" })

  await fillField("Search chats", "trypsin")

  expect(await screen.findByText("No results")).toBeOnTheScreen()
  expect(screen.getByLabelText("Search chats")).toHaveDisplayValue("trypsin")
})

it("renames a conversation", async () => {
  await renderChats({ title: "GFP plan" })
  await runRowAction("rename")

  await fillField("Title", " sfGFP purification ")
  await pressButton("Save")

  expect(await screen.findByRole("button", { name: /sfGFP purification/ })).toBeOnTheScreen()
})

it("keeps the typed title when the rename fails", async () => {
  const { fakeApi } = await renderChats({ title: "GFP plan" })
  fakeApi.failRoute("PATCH /conversations/:id")
  await runRowAction("rename")

  await fillField("Title", "sfGFP purification")
  await pressButton("Save")

  expect(await screen.findByText("The server had a problem.")).toBeOnTheScreen()
  expect(screen.getByLabelText("Title")).toHaveDisplayValue("sfGFP purification")
})

it("deletes a conversation only after confirmation", async () => {
  const { fakeApi } = await renderChats({ title: "GFP plan" })
  await runRowAction("delete")
  expect(fakeApi.chats.conversations).toHaveLength(1)

  await pressButton("Delete")

  expect(await screen.findByText("Start your first research question")).toBeOnTheScreen()
  expect(fakeApi.chats.conversations).toEqual([])
})
