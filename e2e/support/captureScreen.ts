import { expect, type Page } from "@playwright/test"
import type { TFunction } from "i18next"

import type { Account } from "./accounts"
import { openApp } from "./actions"
import { apiUrl } from "./environment"
import { test } from "./fixtures"

const OUTPUT_DIRECTORY = "screenshots"
const MAX_CAPTURE_COUNT = 8
const VIEWPORTS = { narrow: { width: 320, height: 640 }, wide: { width: 430, height: 932 } }

/** The states that need their own page load. The others are derived from `filled`. */
type Variant = "filled" | "chinese" | "loading" | "empty" | "error"
type Accounts = { researcher: Account; staff: Account }
type Context<Data> = Accounts & { page: Page; t: TFunction; data: Data }

type Scenario<Data> = {
  role?: "researcher" | "staff" | "guest"
  /** Creates the screen's data through the API. Its result is `data`. */
  seed?: (context: Accounts & { t: TFunction }) => Promise<Data>
  /** Navigates to the screen. It must find controls by `t` and not wait for `dataPath`. */
  open?: (context: Context<Data>) => Promise<unknown>
  /** Matches the API path that fills the screen, and adds the loading, error and offline states. */
  dataPath?: RegExp
  /** Adds the empty state, for which `seed` is skipped and `data` is undefined. */
  hasEmptyState?: boolean
  /** Adds the offline state to a screen without a `dataPath`. */
  hasOfflineState?: boolean
}

function listVariants<Data>({ dataPath, hasEmptyState }: Scenario<Data>): Variant[] {
  const variants: Variant[] = ["filled", "chinese"]
  if (hasEmptyState) variants.push("empty")
  if (dataPath) variants.push("loading", "error")
  return variants
}

/** Leaves each GET of `dataPath` unanswered or, with `errorMessage`, answers it with a 500. */
async function interceptData(page: Page, dataPath: RegExp, errorMessage?: string): Promise<void> {
  await page.route(
    (url) => url.origin === apiUrl && dataPath.test(url.pathname),
    async (route, request) => {
      if (request.method() !== "GET") await route.fallback()
      else if (errorMessage)
        await route.fulfill({ status: 500, json: { code: "internal", message: errorMessage } })
    },
  )
}

/** Captures until two consecutive images are equal, which means that transitions have ended. */
async function saveStableScreenshot(page: Page, name: string): Promise<void> {
  const path = `${OUTPUT_DIRECTORY}/${name}.png`
  let previousImage = await page.screenshot()
  for (let captureCount = 1; captureCount < MAX_CAPTURE_COUNT; captureCount++) {
    const image = await page.screenshot({ path })
    if (image.equals(previousImage)) return
    previousImage = image
  }
}

async function saveDarkAndResized(page: Page, name: string): Promise<void> {
  await page.emulateMedia({ colorScheme: "dark" })
  await saveStableScreenshot(page, `${name}-dark`)
  await page.emulateMedia({ colorScheme: "light" })

  const viewport = page.viewportSize()
  for (const [viewportName, size] of Object.entries(VIEWPORTS)) {
    await page.setViewportSize(size)
    await saveStableScreenshot(page, `${name}-${viewportName}`)
  }
  if (viewport) await page.setViewportSize(viewport)
}

async function saveOffline(page: Page, name: string, t: TFunction): Promise<void> {
  await page.context().setOffline(true)
  await expect(page.getByRole("status").getByText(t("components.offline")).first()).toBeVisible()
  await saveStableScreenshot(page, `${name}-offline`)
}

/** Declares the tests that write screenshots/`name`-STATE.png for each state of a screen. */
export function captureScreen<Data = undefined>(name: string, scenario: Scenario<Data>): void {
  const { role = "researcher", seed, open, dataPath, hasOfflineState } = scenario

  for (const variant of listVariants(scenario)) {
    test.describe(() => {
      if (variant === "chinese") test.use({ locale: "zh-CN" })

      test(`${name}-${variant}`, async ({ page, researcher, staff, t }) => {
        const accounts = { researcher, staff }
        const data = (variant === "empty" ? undefined : await seed?.({ ...accounts, t })) as Data
        if (dataPath && variant === "loading") await interceptData(page, dataPath)
        if (dataPath && variant === "error")
          await interceptData(page, dataPath, t("common.errors.unexpected"))

        await openApp(page, role === "guest" ? undefined : accounts[role])
        await expect(page.getByRole("heading").first()).toBeVisible()
        await open?.({ ...accounts, page, t, data })

        if (variant !== "loading") {
          await expect(
            page.getByRole("progressbar", { name: t("components.loading") }),
          ).toHaveCount(0)
        }
        await saveStableScreenshot(page, `${name}-${variant}`)

        if (variant !== "filled") return
        await saveDarkAndResized(page, name)
        if (dataPath || hasOfflineState) await saveOffline(page, name, t)
      })
    })
  }
}
