import { test as baseTest, type Page } from "@playwright/test"
import type { TFunction } from "i18next"

import { type Account, createResearcher, signInStaff } from "./accounts"
import { createTranslator } from "./createTranslator"

type TestFixtures = {
  /** A new researcher with 100 points and no data. */
  researcher: Account
  /** A page with its own storage, as a second phone. */
  secondPage: Page
  /** Translates into the language of the `locale` option. */
  t: TFunction
}

/** Fails the test if `page` throws an uncaught error during it. */
async function providePage(page: Page, provide: (page: Page) => Promise<void>): Promise<void> {
  const uncaughtErrors: Error[] = []
  page.on("pageerror", (error) => uncaughtErrors.push(error))
  await provide(page)
  baseTest.expect(uncaughtErrors).toEqual([])
}

export const test = baseTest.extend<TestFixtures, { staff: Account }>({
  researcher: async ({}, provide) => provide(await createResearcher()),

  staff: [async ({}, provide) => provide(await signInStaff()), { scope: "worker" }],

  t: async ({ locale }, provide) => provide(await createTranslator(locale)),

  page: ({ page }, provide) => providePage(page, provide),

  secondPage: async ({ browser }, provide) => {
    const context = await browser.newContext()
    await providePage(await context.newPage(), provide).finally(() => context.close())
  },
})
