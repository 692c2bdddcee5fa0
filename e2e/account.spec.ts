import type { Page } from "@playwright/test"

import type { FilePage, PointsPage, User } from "@/services/api"

import {
  createEmail,
  createResearcher,
  expect,
  openApp,
  openTab,
  pickFiles,
  tapButton,
  test,
} from "./support"
import { apiUrl } from "./support/environment"
import { signUp } from "./support/signUp"

async function fillCredentials(
  page: Page,
  { email, password }: { email: string; password: string },
) {
  await page.getByRole("textbox", { name: "E-mail" }).fill(email)
  await page.getByRole("textbox", { name: "Password" }).fill(password)
}

async function openMeRow(page: Page, name: string | RegExp) {
  await openTab(page, "Me")
  await tapButton(page, name)
}

async function signOut(page: Page) {
  await openMeRow(page, "Account")
  await tapButton(page, "Sign out")
  await tapButton(page.getByRole("dialog"), "Sign out")
}

function readStorage(page: Page): Promise<string> {
  return page.evaluate(() => JSON.stringify(localStorage))
}

test("acceptance 1: a new account has 100 points and one sign-up entry", async ({ page, t }) => {
  await signUp(page, t, createEmail())

  await openTab(page, "Me")
  const balanceCard = page.getByRole("button", { name: "See usage" })
  await expect(balanceCard).toHaveAccessibleName(/^Points balance 100 /)
  const ledgerResponse = page.waitForResponse("**/points")
  await balanceCard.tap()
  await expect(page.getByText("Sign-up bonus")).toHaveCount(1)
  await expect(page.getByText(/^[+−]\d+$/)).toHaveText(["+100"])
  const ledger: PointsPage = await (await ledgerResponse).json()
  expect(ledger.items).toMatchObject([{ reason: "signup", delta: 100 }])
})

test.describe("on a Chinese phone", () => {
  test.use({ locale: "zh-CN" })

  test("acceptance 10: switching to English relabels all tabs without a restart", async ({
    page,
    researcher,
  }) => {
    await openApp(page, researcher)
    await expect(page.getByRole("tab")).toHaveText(["对话", "云盘", "实验", "专家", "我的"])
    const getPageLoadTime = () => page.evaluate(() => performance.timeOrigin)
    const initialLoadTime = await getPageLoadTime()

    await openTab(page, "我的")
    await tapButton(page, "设置")
    await openTab(page, "English")
    await tapButton(page, "Back")

    await expect(page.getByRole("tab")).toHaveText(["Chats", "Drive", "Lab", "Experts", "Me"])
    expect(await getPageLoadTime()).toBe(initialLoadTime)
  })

  test("the account takes the app's language", async ({ page, researcher }) => {
    await openApp(page, researcher)

    await expect.poll(() => researcher.api.get<User>("/account")).toMatchObject({ language: "zh" })
  })
})

test("a second account on the same phone sees nothing of the first", async ({
  page,
  researcher,
}) => {
  const secondResearcher = await createResearcher()
  await researcher.api.uploadFile("unpublished.fasta", ">variant\nMKVLAAGIVG\n")
  await openApp(page, researcher)
  await openTab(page, "Drive")
  await openMeRow(page, "Send feedback")
  await page.getByLabel("Your message").fill("An unpublished draft")
  await expect.poll(() => readStorage(page)).toContain("unpublished.fasta")
  await tapButton(page, "Back")

  await signOut(page)
  await fillCredentials(page, secondResearcher)
  await tapButton(page, "Sign in")
  await openTab(page, "Drive")
  await openMeRow(page, "Send feedback")

  await expect(page.getByLabel("Your message")).toBeEmpty()
  await expect(page.getByText("unpublished")).toHaveCount(0)
  for (const text of ["unpublished", researcher.email, researcher.user.id, researcher.token]) {
    await expect.poll(() => readStorage(page)).not.toContain(text)
  }
})

test("an offline sign-out revokes the session on reconnection", async ({
  page,
  context,
  researcher,
}) => {
  await openApp(page, researcher)
  await openTab(page, "Me")
  await context.setOffline(true)
  await signOut(page)
  await expect(page.getByRole("button", { name: "Sign in" })).toBeDisabled()

  await context.setOffline(false)

  await expect(() =>
    expect(researcher.api.get("/account")).rejects.toThrow("returned 401"),
  ).toPass()
})

test("a session that was revoked elsewhere returns to sign-in", async ({ page, researcher }) => {
  await researcher.api.post("/auth/signout")

  await openApp(page, researcher)

  await expect(page.getByText("You were signed out")).toBeVisible()
})

test("an edited profile is stored on the server", async ({ page, researcher }) => {
  await openApp(page, researcher)
  await openMeRow(page, /^Profile/)

  await page.getByLabel("Organisation").fill("Institute of Protein Science")
  await tapButton(page, "Save")

  await expect(page.getByText("Postdoc · Institute of Protein Science")).toBeVisible()
  expect(await researcher.api.get<User>("/account")).toMatchObject({
    org: "Institute of Protein Science",
  })
})

test("feedback is sent with its screenshot", async ({ page, researcher }) => {
  await openApp(page, researcher)
  await openMeRow(page, "Send feedback")

  await page.getByLabel("Your message").fill("The chart has no axis label.")
  await pickFiles(page.getByRole("button", { name: "Add a screenshot" }), {
    name: "chart.png",
    mimeType: "image/png",
    buffer: await page.screenshot(),
  })
  await expect(page.getByText("chart.png")).toBeVisible()
  const feedbackResponse = page.waitForResponse("**/feedback")
  await tapButton(page, "Send")

  await expect(page.getByText("Your feedback was sent")).toBeVisible()
  const { items: files } = await researcher.api.get<FilePage>("/files")
  expect(await (await feedbackResponse).json()).toMatchObject({ screenshotFileId: files[0].id })
})

test("a deleted account cannot sign in", async ({ page, researcher }) => {
  await openApp(page, researcher)
  await openMeRow(page, "Account")

  await tapButton(page, "Delete account")
  await page.getByRole("checkbox").tap()
  await tapButton(page, "Delete")
  await fillCredentials(page, researcher)
  const signInResponse = page.waitForResponse("**/auth/password")
  await tapButton(page, "Sign in")

  expect((await signInResponse).status()).toBe(401)
})

test("a restart with the server unreachable shows the cached ledger as offline", async ({
  page,
  researcher,
}) => {
  await openApp(page, researcher)
  await openMeRow(page, /See usage/)
  await expect.poll(() => readStorage(page)).toContain("pointsPages")

  await page.route(`${apiUrl}/**`, (route) => route.abort())
  await page.reload()
  await openMeRow(page, /See usage/)

  await expect(page.getByRole("status")).toContainText("Offline")
  await expect(page.getByText("Sign-up bonus")).toBeVisible()
})
