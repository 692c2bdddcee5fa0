import { randomUUID } from "node:crypto"
import { expect, type Page } from "@playwright/test"
import type { TFunction } from "i18next"

import { getEmailCode } from "./accounts"
import { openApp, tapButton } from "./actions"

/** Opens the app as a guest, creates an account for `email` and accepts the agreement. */
export async function signUp(page: Page, t: TFunction, email: string): Promise<void> {
  await openApp(page)
  await tapButton(page, t("auth.createAccount.title"))
  await page.getByRole("textbox", { name: t("auth.email") }).fill(email)
  await page.getByRole("textbox", { name: t("auth.password") }).fill(randomUUID())
  await tapButton(page, t("auth.sendCode"))
  await expect(page.getByRole("heading", { name: t("auth.code.title") })).toBeVisible()
  await page.getByLabel(t("auth.code.label")).fill(await getEmailCode(email))
  await tapButton(page, t("auth.agreement.accept"))
}
