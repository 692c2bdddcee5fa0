import { expect, type Page } from "@playwright/test"
import type { TFunction } from "i18next"

import type { OrderStatus } from "@/services/api"

import { tapButton } from "./actions"

const SCROLL_STEP_PIXELS = 500

/** Scrolls the queue, which holds the requests of all tests, to the card named `name` and opens it. */
export async function openQueueItem(page: Page, name: string): Promise<void> {
  const card = page.getByRole("button", { name })
  await page.mouse.move(160, 400)
  await expect(async () => {
    if (!(await card.isVisible())) await page.mouse.wheel(0, SCROLL_STEP_PIXELS)
    await expect(card).toBeVisible({ timeout: 500 })
  }).toPass({ intervals: [0] })
  await card.tap()
}

export async function advanceOrder(
  page: Page,
  t: TFunction,
  status: Exclude<OrderStatus, "submitted" | "cancelled">,
  note = "",
): Promise<void> {
  await tapButton(page, t("staff.order.update"))
  await page.getByRole("textbox", { name: t("staff.order.note") }).fill(note)
  await tapButton(page, t(`staff.order.actions.${status}`))
  await expect(page.getByRole("dialog")).toBeHidden()
}
