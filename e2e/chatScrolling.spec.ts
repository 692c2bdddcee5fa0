import type { Page } from "@playwright/test"

import type { MessagePage } from "@/services/api"

import { expect, openApp, tapButton, test } from "./support"
import {
  ANALYSIS_QUESTION,
  CHAT_TITLE,
  createChat,
  createControlledQuestion,
  getChatRow,
  getStreamingCursor,
  waitForAnswers,
} from "./support/chats"

/** More than one page of messages. */
const TURN_COUNT = 30
const MAX_QUEUED_COUNT = 5

const getTurnList = (page: Page) => page.getByTestId("turn-list")

async function scrollToTop(page: Page): Promise<void> {
  await getTurnList(page).evaluate((list) => (list.scrollTop = 0))
}

test("a reply does not move the list after the user scrolls up", async ({ page, researcher }) => {
  const { question, releaseModel } = await createControlledQuestion(
    researcher,
    "Is it soluble?",
    "hold",
  )
  await createChat(researcher, CHAT_TITLE, [ANALYSIS_QUESTION, question])
  await openApp(page, researcher)
  await getChatRow(page).tap()
  await expect(page.getByRole("button", { name: "Solubility prediction" })).toBeInViewport()
  await expect(getStreamingCursor(page)).toBeInViewport()

  await scrollToTop(page)
  await expect(page.getByRole("button", { name: "Jump to the latest message" })).toBeVisible()
  await releaseModel()

  await expect(page.getByRole("button", { name: "Stop" })).toBeHidden()
  await expect(getTurnList(page).getByText(ANALYSIS_QUESTION)).toBeInViewport()
  await tapButton(page, "Jump to the latest message")
  await expect(page.getByText(/^3 points · /).last()).toBeInViewport()
})

test("earlier messages load without moving the visible ones", async ({ page, researcher }) => {
  const { api } = researcher
  const conversation = await createChat(researcher, CHAT_TITLE, [])
  const { question } = await createControlledQuestion(researcher, "Question", "fail")
  for (let turnNumber = 1; turnNumber <= TURN_COUNT; turnNumber++) {
    await api.post(`/conversations/${conversation.id}/messages`, {
      text: `${question} ${turnNumber}`,
    })
    if (turnNumber % MAX_QUEUED_COUNT === 0) await waitForAnswers(researcher, conversation)
  }
  const { items, nextCursor } = await api.get<MessagePage>(
    `/conversations/${conversation.id}/messages`,
  )
  expect(nextCursor).not.toBeNull()
  const getQuestion = (text: string) => getTurnList(page).getByText(text, { exact: true })
  await openApp(page, researcher)
  await getChatRow(page).tap()
  await expect(getQuestion(`${question} ${TURN_COUNT}`)).toBeInViewport()

  await Promise.all([page.waitForResponse(/cursor=/), scrollToTop(page)])

  await expect(page.getByRole("button", { name: "Earlier messages" })).toBeHidden()
  await expect(getQuestion(items[0].text)).toBeInViewport()
  await expect(getQuestion(`${question} 1`)).not.toBeInViewport()
})
