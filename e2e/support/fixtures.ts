import { test as baseTest, type Page } from "@playwright/test"

import { type Account, createResearcher, signInStaff } from "./accounts"

type TestFixtures = {
  /** A new researcher with 100 points and no data. */
  researcher: Account
  /** A page with its own storage, as a second phone. */
  secondPage: Page
}

export const test = baseTest.extend<TestFixtures, { staff: Account }>({
  researcher: async ({}, provide) => provide(await createResearcher()),

  staff: [async ({}, provide) => provide(await signInStaff()), { scope: "worker" }],

  page: async ({ page }, provide) => {
    const uncaughtErrors: Error[] = []
    page.on("pageerror", (error) => uncaughtErrors.push(error))
    await provide(page)
    baseTest.expect(uncaughtErrors).toEqual([])
  },

  secondPage: async ({ browser }, provide) => {
    const context = await browser.newContext()
    await provide(await context.newPage())
    await context.close()
  },
})
