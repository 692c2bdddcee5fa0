import { fireEvent, screen } from "@testing-library/react-native"

import type { Message } from "@/services/api"

import { createFakeApi } from "../fakeApi"
import { pressButton } from "./interactions"
import { renderApp } from "./renderApp"

/** Opens a conversation that has one turn, "Question N", for each of `answers`. */
export async function renderChat(answers: Partial<Message>[], fakeApi = createFakeApi()) {
  const { id: conversationId } = fakeApi.chats.addConversation()
  const answerIds = answers.map(
    (answer, index) =>
      fakeApi.chats.addTurn(conversationId, { text: `Question ${index + 1}` }, answer)
        .assistantMessage.id,
  )
  const app = await renderApp({
    fakeApi,
    initialRoute: { name: "Chat", params: { conversationId } },
  })
  await screen.findByTestId("turn-list")
  return { ...app, conversationId, answerIds }
}

export function getMessageInput() {
  return screen.getByLabelText(/^(Ask a research question|Add to the queue)$/)
}

export async function sendQuestion(text: string): Promise<void> {
  fireEvent.changeText(getMessageInput(), text)
  await pressButton("Send")
}
