import { expect, type Page } from "@playwright/test"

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

/** Advances the open order with the sheet's button `actionLabel`. */
export async function advanceOrder(page: Page, actionLabel: string, note = ""): Promise<void> {
  await tapButton(page, "Update")
  await page.getByRole("textbox", { name: "Note to the researcher" }).fill(note)
  await tapButton(page, actionLabel)
  await expect(page.getByRole("dialog")).toBeHidden()
}
