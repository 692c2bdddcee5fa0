import type { Page } from "@playwright/test"
import type { TFunction } from "i18next"

import { ORDER_STEPS } from "@/domain/orderSteps"

import { createEmail, expect, openApp, openTab, tapButton, test } from "./support"
import { signUp } from "./support/signUp"
import { advanceOrder, openQueueItem } from "./support/staff"

const REPLIES_BY_LOCALE = {
  "en-GB": "Test each mutation alone before you combine them.",
  "zh-CN": "建议先逐个验证单点突变，再进行组合。",
}

async function requestMutations(page: Page, t: TFunction): Promise<void> {
  await page.getByRole("button", { name: t("chats.starters.designMutations.title") }).tap()
  await tapButton(page, t("components.send"))
  await expect(page.getByRole("button", { name: t("chats.actions.open") })).toBeVisible()
}

/** Orders the answer's sequence, navigates back to the chat and returns the order number. */
async function orderVariant(page: Page, t: TFunction): Promise<string> {
  await tapButton(page, t("chats.sequence.order"))
  await page.getByRole("button", { name: t("order.services.purification") }).tap()
  for (const step of ORDER_STEPS.purification.slice(1)) {
    await tapButton(page, t(`lab.form.next.${step}`))
  }
  await tapButton(page, t("lab.form.submit"))
  const subtitle = await page.getByText(/^FW-\d+ · /).innerText()
  await tapButton(page, t("components.back"))
  return subtitle.split(" ")[0]
}

async function requestReview(page: Page, t: TFunction): Promise<void> {
  await tapButton(page, t("chats.actions.open"))
  await tapButton(page.getByRole("dialog"), t("chats.actions.askExpert"))
  await tapButton(page, t("experts.form.submit.message"))
  await expect(page.getByPlaceholder(t("experts.thread.replyPlaceholder"))).toBeVisible()
}

async function completeOrder(page: Page, t: TFunction, orderNumber: string): Promise<void> {
  await openQueueItem(page, orderNumber)
  for (const status of ["accepted", "in_progress", "shipped", "completed"] as const) {
    await advanceOrder(page, t, status)
  }
  await tapButton(page, t("components.back"))
}

async function sendReply(page: Page, t: TFunction, email: string, reply: string): Promise<void> {
  await page.getByRole("tab", { name: t("staff.kinds.consultation") }).tap()
  await openQueueItem(page, email)
  await page.getByRole("textbox").fill(reply)
  await tapButton(page, t("components.send"))
}

for (const [locale, reply] of Object.entries(REPLIES_BY_LOCALE)) {
  test.describe(locale, () => {
    test.use({ locale })

    test("a new user goes from a question to an expert's reply and a completed order", async ({
      page,
      secondPage: staffPage,
      staff,
      t,
    }) => {
      test.slow()
      const email = createEmail()
      await signUp(page, t, email)
      await requestMutations(page, t)
      const orderNumber = await orderVariant(page, t)
      await requestReview(page, t)

      await openApp(staffPage, staff)
      await completeOrder(staffPage, t, orderNumber)
      await sendReply(staffPage, t, email, reply)

      await expect(page.getByText(reply).first()).toBeVisible()
      await tapButton(page, t("components.back"))
      await tapButton(page, t("components.back"))
      await openTab(page, t("common.tabs.lab"))
      await expect(page.getByRole("button", { name: orderNumber })).toContainText(
        t("order.statuses.completed"),
      )
    })
  })
}
