import { randomInt } from "node:crypto"
import { expect, type Locator, type Page } from "@playwright/test"

import type { Conversation, Message, MessagePage } from "@/services/api"
import { LYSOZYME_PROTEIN } from "@dev/fixtures/orders"

import type { Account } from "./accounts"

const POLLING_INTERVAL_MS = 100

export const ANALYSIS_QUESTION = `Analyse hen lysozyme: ${LYSOZYME_PROTEIN}`
export const CHAT_TITLE = "Lysozyme properties"

export function getChatRow(page: Page): Locator {
  return page.getByRole("button", { name: CHAT_TITLE })
}

/** Locates the mark that follows the text of a running reply. */
export function getStreamingCursor(page: Page): Locator {
  return page.getByText("●")
}

/** Returns a unique form of `text` for which the fake model has `behavior` until it is released. */
export async function createControlledQuestion(
  { api }: Account,
  text: string,
  behavior: "hold" | "fail",
) {
  const match = `run ${randomInt(100_000, 1_000_000)}`
  await api.post("/dev/model/behavior", { match, behavior })
  return {
    question: `${text} (${match})`,
    releaseModel: () => api.post("/dev/model/behavior", { match, behavior: "normal" }),
  }
}

/** Creates a conversation and queues `questions` in it, each with `attachmentFileIds`. */
export async function createChat(
  { api }: Account,
  title: string,
  questions: string[],
  attachmentFileIds: string[] = [],
): Promise<Conversation> {
  const conversation = await api.post<Conversation>("/conversations", { title })
  for (const text of questions)
    await api.post(`/conversations/${conversation.id}/messages`, { text, attachmentFileIds })
  return conversation
}

async function listAnswers({ api }: Account, { id }: Conversation): Promise<Message[]> {
  const { items } = await api.get<MessagePage>(`/conversations/${id}/messages`)
  return items.filter(({ role }) => role === "assistant")
}

export async function waitForAnswers(
  account: Account,
  conversation: Conversation,
): Promise<Message[]> {
  await expect
    .poll(
      async () => (await listAnswers(account, conversation)).map(({ status }) => status).join(),
      { intervals: [POLLING_INTERVAL_MS] },
    )
    .not.toMatch(/queued|running/)
  return listAnswers(account, conversation)
}
