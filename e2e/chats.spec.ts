import type { Page } from "@playwright/test"

import type { ConversationPage, Message, PointsPage } from "@/services/api"
import { LYSOZYME_PROTEIN } from "@dev/fixtures/orders"

import {
  type Account,
  expect,
  longPress,
  openApp,
  setBalance,
  swipeLeft,
  tapButton,
  test,
} from "./support"
import {
  ANALYSIS_QUESTION,
  CHAT_TITLE,
  createChat,
  createControlledQuestion,
  getChatRow,
  getStreamingCursor,
  waitForAnswers,
} from "./support/chats"

const SIGN_UP_POINTS = 100
/** 1 point for the turn and 2 for its tool call. */
const ONE_TOOL_TURN_POINTS = 3

const getToolCard = (page: Page) => page.getByRole("button", { name: "Sequence properties" })
const getAnswerActions = (page: Page) =>
  page.getByRole("button", { name: "Actions for this answer" })

async function sendQuestion(page: Page, text: string): Promise<void> {
  await page.getByRole("textbox").fill(text)
  await tapButton(page, "Send")
}

async function expectBalance(page: Page, balance: number): Promise<void> {
  await expect(
    page.getByRole("button", { name: `Points balance: ${balance}`, exact: true }),
  ).toBeVisible()
}

/** Opens a chat whose reply has streamed its first words and then stays running. */
async function openHeldReply(page: Page, researcher: Account) {
  const { question, releaseModel } = await createControlledQuestion(
    researcher,
    ANALYSIS_QUESTION,
    "hold",
  )
  const conversation = await createChat(researcher, CHAT_TITLE, [question])
  await openApp(page, researcher)
  await getChatRow(page).tap()
  await expect(getStreamingCursor(page)).toBeVisible()

  async function finishReplies() {
    await releaseModel()
    return waitForAnswers(researcher, conversation)
  }
  return { finishReplies }
}

async function expectWholeAnswerOnce(page: Page, { blocks }: Message): Promise<void> {
  await expect(getAnswerActions(page)).toHaveCount(1)
  await expect(getToolCard(page)).toHaveCount(1)
  const paragraphs = blocks.flatMap((block) =>
    block.type === "paragraph" ? block.content.map(({ text }) => text).join("") : [],
  )
  expect(paragraphs).not.toEqual([])
  for (const paragraph of paragraphs) {
    await expect(page.getByTestId("turn-list").getByText(paragraph, { exact: true })).toHaveCount(1)
  }
}

test("acceptance 2: a sequence question gets a structured answer with a tool card", async ({
  page,
  researcher,
}) => {
  await openApp(page, researcher)
  await expect(page.getByText("Start your first research question")).toBeVisible()
  await tapButton(page, "New chat")
  await expectBalance(page, SIGN_UP_POINTS)

  await sendQuestion(page, `What are its properties? ${LYSOZYME_PROTEIN.slice(0, 120)}`)

  await expect(page.getByText(`${ONE_TOOL_TURN_POINTS} points · `)).toBeInViewport()
  await expect(page.getByRole("row", { name: "Isoelectric point" })).toBeVisible()
  await expectBalance(page, SIGN_UP_POINTS - ONE_TOOL_TURN_POINTS)
  await expect(getToolCard(page)).toHaveAttribute("aria-expanded", "false")
  await getToolCard(page).tap()
  await expect(getToolCard(page)).toHaveAttribute("aria-expanded", "true")
  await expect(page.getByText(/^KVFG.* · 120 aa$/)).toBeVisible()
})

test("acceptance 3: queued messages run in order and a cancelled one is free", async ({
  page,
  researcher,
}) => {
  const { finishReplies } = await openHeldReply(page, researcher)
  const queuedRows = page.getByRole("list", { name: "Queued messages" }).getByRole("listitem")
  // With the second one cancelled, the first and the third show the order of execution.
  const questions = ["Is it soluble?", "Find its homologs", "Draft an experiment plan for it"]
  for (const [index, question] of questions.entries()) {
    await sendQuestion(page, question)
    await expect(page.getByText(`Queued · ${index + 1} of 5`)).toBeVisible()
  }
  await expect(queuedRows).toContainText(questions)

  await tapButton(page, "Cancel queued message 2")
  await expect(queuedRows).toHaveCount(2)
  const answers = await finishReplies()

  expect(answers.map(({ status }) => status)).toEqual(["done", "done", "cancelled", "done"])
  await expect(page.getByTestId("turn-list")).toContainText("Cancelled · no charge")
  const completedAnswers = answers.filter(({ status }) => status === "done")
  const chargedPoints = completedAnswers.reduce((sum, answer) => sum + answer.pointsCharged, 0)
  await expectBalance(page, SIGN_UP_POINTS - chargedPoints)
  const { items: ledger } = await researcher.api.get<PointsPage>("/points")
  const settledIds = ledger.filter(({ reason }) => reason === "chat").map(({ refId }) => refId)
  expect(settledIds.reverse()).toEqual(completedAnswers.map(({ id }) => id))
})

test("acceptance 4: a send at zero balance is blocked", async ({ page, researcher }) => {
  await setBalance(researcher, 0)
  await openApp(page, researcher)
  await tapButton(page, "New chat")

  await sendQuestion(page, "Is lysozyme soluble?")

  await expect(page.getByRole("status")).toContainText(/Not enough points.*Message not sent/)
  await expect(page.getByRole("textbox")).toHaveValue("Is lysozyme soluble?")
  expect((await researcher.api.get<ConversationPage>("/conversations")).items).toEqual([])
})

test("a reply that finishes after leaving the chat is shown once", async ({ page, researcher }) => {
  const { finishReplies } = await openHeldReply(page, researcher)
  await tapButton(page, "Back")
  await expect(getChatRow(page)).toContainText("Answering")

  const [answer] = await finishReplies()
  await expect(getChatRow(page)).not.toContainText("Answering")
  await getChatRow(page).tap()

  await expectWholeAnswerOnce(page, answer)
})

test("a reply resumes after the app restarts", async ({ page, researcher }) => {
  const { finishReplies } = await openHeldReply(page, researcher)

  await page.reload()
  await getChatRow(page).tap()
  await expect(getStreamingCursor(page)).toBeVisible()
  const [answer] = await finishReplies()

  await expectWholeAnswerOnce(page, answer)
})

test("a reply that finishes while offline is shown once", async ({ page, context, researcher }) => {
  const { finishReplies } = await openHeldReply(page, researcher)
  await context.setOffline(true)
  await expect(page.getByText("It will appear when you are back online")).toBeVisible()

  const [answer] = await finishReplies()
  await context.setOffline(false)

  await expectWholeAnswerOnce(page, answer)
  await expectBalance(page, SIGN_UP_POINTS - ONE_TOOL_TURN_POINTS)
})

test("a long press saves an answer to the drive", async ({ page, researcher }) => {
  await waitForAnswers(researcher, await createChat(researcher, CHAT_TITLE, [ANALYSIS_QUESTION]))
  await openApp(page, researcher)
  await getChatRow(page).tap()

  await longPress(page.getByRole("cell", { name: "Isoelectric point" }))
  await tapButton(page, "Save to drive")
  await tapButton(page, "Open")

  await expect(page.getByRole("heading", { name: "Analyse hen lysozyme.md" })).toBeVisible()
})

test("a swiped chat can be renamed", async ({ page, researcher }) => {
  await createChat(researcher, CHAT_TITLE, [ANALYSIS_QUESTION])
  await openApp(page, researcher)

  await swipeLeft(getChatRow(page))
  await tapButton(page, "Rename")
  await page.getByRole("textbox", { name: "Title" }).fill("HEWL")
  await tapButton(page, "Save")

  await expect(page.getByRole("button", { name: /^HEWL/ })).toBeVisible()
})
