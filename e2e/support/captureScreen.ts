import { expect, type Page, type PlaywrightTestOptions } from "@playwright/test"
import { createInstance, type TFunction } from "i18next"

import { en } from "@/i18n/en"
import { zh } from "@/i18n/zh"

import type { Account } from "./accounts"
import { openApp } from "./actions"
import { apiUrl } from "./environment"
import { test } from "./fixtures"

const OUTPUT_DIRECTORY = "screenshots"
const MAX_CAPTURE_COUNT = 12

const variants = {
  filled: {},
  dark: { colorScheme: "dark" },
  chinese: { locale: "zh-CN" },
  narrow: { viewport: { width: 320, height: 640 } },
  loading: {},
  empty: {},
  error: {},
  offline: {},
} satisfies Record<string, Partial<PlaywrightTestOptions>>

type Variant = keyof typeof variants
type Accounts = { researcher: Account; staff: Account }
type Context<Data> = Accounts & { page: Page; t: TFunction; data: Data }

type Scenario<Data> = {
  role?: "researcher" | "staff" | "guest"
  /** Creates the screen's data through the API. Its result is `data`. */
  seed?: (accounts: Accounts) => Promise<Data>
  /** Navigates to the screen. It must find controls by `t` and not wait for `dataPath`. */
  open?: (context: Context<Data>) => Promise<unknown>
  /** Matches the API path that fills the screen, and adds the loading, error and offline states. */
  dataPath?: RegExp
  /** Adds the empty state, for which `seed` is skipped and `data` is undefined. */
  hasEmptyState?: boolean
  /** Adds the offline state to a screen without a `dataPath`. */
  hasOfflineState?: boolean
}

function listVariants<Data>({
  dataPath,
  hasEmptyState,
  hasOfflineState,
}: Scenario<Data>): Variant[] {
  const names: Variant[] = ["filled", "dark", "chinese", "narrow"]
  if (hasEmptyState) names.push("empty")
  if (dataPath) names.push("loading", "error")
  if (dataPath || hasOfflineState) names.push("offline")
  return names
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
async function saveStableScreenshot(page: Page, path: string): Promise<void> {
  let previousImage = await page.screenshot()
  for (let captureCount = 1; captureCount < MAX_CAPTURE_COUNT; captureCount++) {
    const image = await page.screenshot({ path })
    if (image.equals(previousImage)) return
    previousImage = image
  }
}

/** Declares a test for each state of a screen, which writes screenshots/`name`-`variant`.png. */
export function captureScreen<Data = undefined>(name: string, scenario: Scenario<Data>): void {
  const { role = "researcher", seed, open, dataPath } = scenario

  for (const variant of listVariants(scenario)) {
    test.describe(() => {
      test.use(variants[variant])

      test(`${name}-${variant}`, async ({ page, researcher, staff }) => {
        const t = await createInstance().init({
          lng: variant === "chinese" ? "zh" : "en",
          resources: { en: { translation: en }, zh: { translation: zh } },
          interpolation: { escapeValue: false },
        })
        const accounts = { researcher, staff }
        const data = (variant === "empty" ? undefined : await seed?.(accounts)) as Data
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
        if (variant === "offline") {
          await page.context().setOffline(true)
          await expect(
            page.getByRole("status").getByText(t("components.offline")).first(),
          ).toBeVisible()
        }
        await saveStableScreenshot(page, `${OUTPUT_DIRECTORY}/${name}-${variant}.png`)
      })
    })
  }
}
