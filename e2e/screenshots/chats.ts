import type { TFunction } from "i18next"

import { LYSOZYME_PROTEIN } from "@dev/fixtures/orders"

import { type Account, captureScreen, expect, setBalance, swipeLeft, tapButton } from "../support"
import {
  ANALYSIS_QUESTION,
  CHAT_TITLE,
  createChat,
  createControlledQuestion,
  getChatRow,
  waitForAnswers,
} from "../support/chats"

async function seedAnswer({ researcher, t }: { researcher: Account; t: TFunction }) {
  const question = `${t("chats.starters.analyze.title")}\n>Lysozyme\n${LYSOZYME_PROTEIN}`
  await waitForAnswers(researcher, await createChat(researcher, CHAT_TITLE, [question]))
}

async function seedQueue({ researcher }: { researcher: Account }) {
  const { question } = await createControlledQuestion(researcher, ANALYSIS_QUESTION, "hold")
  await createChat(researcher, CHAT_TITLE, [
    question,
    "Is it soluble in E. coli?",
    "Draft an experiment plan for it",
  ])
}

captureScreen("chats", {
  dataPath: /^\/conversations$/,
  hasEmptyState: true,
  async seed({ researcher }) {
    const conversations = [
      await createChat(researcher, "Serotonin receptors", ["Which receptors bind serotonin?"]),
      await createChat(researcher, "Flavonol synthase sources", [
        "Find flavonol synthases from plants",
      ]),
    ]
    for (const conversation of conversations) await waitForAnswers(researcher, conversation)
    await seedQueue({ researcher })
  },
})

captureScreen("chats-swiped", { seed: seedAnswer, open: ({ page }) => swipeLeft(getChatRow(page)) })

captureScreen("chat-new", {
  async open({ page, t }) {
    await tapButton(page, t("chats.newChat"))
    await page.getByRole("button", { name: t("chats.starters.analyze.title") }).tap()
  },
})

captureScreen("chat-answer", {
  dataPath: /\/messages$/,
  seed: seedAnswer,
  open: ({ page }) => getChatRow(page).tap(),
})

captureScreen("chat-attachment", {
  async seed({ researcher }) {
    const fasta = `>lysozyme\n${LYSOZYME_PROTEIN}\n`
    const { id } = await researcher.api.uploadFile("lysozyme.fasta", fasta)
    const conversation = await createChat(researcher, CHAT_TITLE, ["Analyse this sequence"], [id])
    await waitForAnswers(researcher, conversation)
  },
  open: ({ page }) => getChatRow(page).tap(),
})

captureScreen("chat-actions", {
  seed: seedAnswer,
  async open({ page, t }) {
    await getChatRow(page).tap()
    await tapButton(page, t("chats.actions.open"))
  },
})

captureScreen("chat-queue", {
  seed: seedQueue,
  hasOfflineState: true,
  async open({ page }) {
    await getChatRow(page).tap()
    await expect(page.getByText("●")).toBeVisible()
    await page.getByRole("button", { name: "Sequence properties" }).tap()
  },
})

captureScreen("chat-failure", {
  async seed({ researcher }) {
    const { question } = await createControlledQuestion(
      researcher,
      "Draft an experiment plan",
      "fail",
    )
    await waitForAnswers(
      researcher,
      await createChat(researcher, CHAT_TITLE, [ANALYSIS_QUESTION, question]),
    )
    await setBalance(researcher, 0)
  },
  open: ({ page }) => getChatRow(page).tap(),
})

for (const [name, starter] of [
  ["chat-enzymes", "findEnzymes"],
  ["chat-mutations", "designMutations"],
  ["chat-receptors", "judgeBinding"],
] as const) {
  captureScreen(name, {
    async seed({ researcher, t }) {
      const title = t(`chats.starters.${starter}.title`)
      const question = t(`chats.starters.${starter}.question`)
      await waitForAnswers(researcher, await createChat(researcher, title, [question]))
      return title
    },
    open: ({ page, data: title }) => page.getByRole("button", { name: title }).tap(),
  })
}

captureScreen("chat-order", {
  async seed({ researcher }) {
    const conversation = await createChat(researcher, CHAT_TITLE, ["Look up P0CK95"])
    await waitForAnswers(researcher, conversation)
  },
  async open({ page, t }) {
    await getChatRow(page).tap()
    await tapButton(page, "Order expression")
    await expect(page.getByRole("textbox", { name: t("lab.sequence.label") })).toBeVisible()
  },
})
