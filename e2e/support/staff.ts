import { expect, type Page } from "@playwright/test"
import type { TFunction } from "i18next"

import type { OrderStatus } from "@/services/api"

import { tapButton } from "./actions"

/** Searches the queue, which all tests share, and opens the only card that shows `searchText`. */
export async function openQueueItem(page: Page, searchText: string): Promise<void> {
  await page.getByRole("searchbox").fill(searchText)
  // The list recycles its cards when the result arrives, so the tap waits for the result's count.
  await expect(page.getByRole("tab", { selected: true })).toHaveText(/ · 1$/)
  await page.getByRole("button", { name: searchText }).tap()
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
