import type { Page } from "@playwright/test"
import type { TFunction } from "i18next"

import { LYSOZYME_PROTEIN } from "@dev/fixtures/orders"

import { captureScreen, openTab, pickFiles, tapButton } from "../support"
import { createChat, waitForAnswers } from "../support/chats"
import { createOrder } from "../support/orderForm"

type Context = { page: Page; t: TFunction }

async function openMeRow({ page, t }: Context, name: string) {
  await openTab(page, t("common.tabs.me"))
  await page.getByRole("button", { name }).tap()
}

captureScreen("me", {
  open: ({ page, t }) => openTab(page, t("common.tabs.me")),
  hasOfflineState: true,
})

captureScreen("profile", { open: (context) => openMeRow(context, context.t("me.profile.title")) })

captureScreen("points", {
  async seed({ researcher }) {
    const conversations = [
      await createChat(researcher, "Serotonin receptors", ["Which receptors bind serotonin?"]),
      await createChat(researcher, "Lysozyme properties", [`Is this soluble? ${LYSOZYME_PROTEIN}`]),
    ]
    for (const conversation of conversations) await waitForAnswers(researcher, conversation)
  },
  open: (context) => openMeRow(context, context.t("me.points.seeUsage")),
  dataPath: /^\/points$/,
})

captureScreen("agreement", { open: (context) => openMeRow(context, context.t("agreement.title")) })

captureScreen("feedback", {
  async open({ page, t }) {
    await openMeRow({ page, t }, t("me.feedback.title"))
    await page
      .getByLabel(t("me.feedback.label"))
      .fill("Could the order form offer pET-SUMO? We use it for most of our constructs.")
    const screenshot = {
      name: "order_form.png",
      mimeType: "image/png",
      buffer: await page.screenshot(),
    }
    await pickFiles(page.getByRole("button", { name: t("me.feedback.addScreenshot") }), screenshot)
    await page.getByText(screenshot.name).waitFor()
  },
  hasOfflineState: true,
})

captureScreen("settings", { open: (context) => openMeRow(context, context.t("me.settings.title")) })

captureScreen("settings-notifications-denied", {
  async open({ page, t }) {
    await page.evaluate(() => localStorage.setItem("notifications:permission", "denied"))
    await openMeRow({ page, t }, t("me.settings.title"))
  },
})

captureScreen("account", {
  open: (context) => openMeRow(context, context.t("me.account.title")),
  hasOfflineState: true,
})

captureScreen("account-delete", {
  async seed({ researcher, staff }) {
    const { id } = await createOrder(researcher)
    await staff.api.post(`/staff/orders/${id}/timeline`, { status: "accepted" })
  },
  async open({ page, t }) {
    await openMeRow({ page, t }, t("me.account.title"))
    await tapButton(page, t("me.account.delete"))
    await page.getByRole("checkbox").tap()
  },
})
