import type { Page } from "@playwright/test"

import { convertValuesToRequest, getUsualDeadline, type OrderValues } from "@/domain/orderValues"
import type { Order } from "@/services/api"
import { buildValues, orderOptions } from "@dev/fixtures/orders"

import type { Account } from "./accounts"

/** Creates a purification order for GFP through the API, with `overrides` applied. */
export function createOrder(
  { api }: Account,
  overrides: Partial<OrderValues> = {},
): Promise<Order> {
  const deadline = getUsualDeadline("purification", orderOptions, new Date())
  const values = buildValues({
    fivePrimeSite: "BamHI",
    threePrimeSite: "XhoI",
    deadline,
    ...overrides,
  })
  return api.post("/orders", convertValuesToRequest(values, orderOptions))
}

/** Opens the select labelled `label` and taps the option whose name starts with `prefix`. */
export async function selectOption(page: Page, label: string, prefix: string): Promise<void> {
  await page.getByRole("combobox", { name: label, exact: true }).tap()
  await page.getByRole("option", { name: new RegExp(`^${prefix}`) }).tap()
}
