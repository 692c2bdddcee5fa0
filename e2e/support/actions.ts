import { expect, type FileChooser, type Locator, type Page } from "@playwright/test"
import { format } from "date-fns/format"

import type { Session } from "@/services/api"

import { previewUrl } from "./environment"

const SWIPE_STEP_COUNT = 10
const TOUCH_BACKDATE_SECONDS = 0.2

/** Loads the preview as a guest or, with `session`, as if that user had signed in earlier. */
export async function openApp(page: Page, session?: Session): Promise<void> {
  if (session) {
    await page.addInitScript(
      ({ token, user }) => {
        if (localStorage.getItem("persist:root") !== null) return
        localStorage.setItem("secure:authToken", token)
        localStorage.setItem("persist:root", JSON.stringify({ session: JSON.stringify({ user }) }))
      },
      { token: session.token, user: session.user },
    )
  }
  await page.goto(previewUrl)
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole("tab", { name, exact: true }).tap()
}

export async function tapButton(scope: Page | Locator, name: string | RegExp): Promise<void> {
  await scope.getByRole("button", { name, exact: true }).tap()
}

/** Taps `button`, which opens the document or image picker, and selects `files`. */
export async function pickFiles(
  button: Locator,
  files: Parameters<FileChooser["setFiles"]>[0],
): Promise<void> {
  const [fileChooser] = await Promise.all([button.page().waitForEvent("filechooser"), button.tap()])
  await fileChooser.setFiles(files)
}

/** Opens the DateField labelled `label` and picks `value`. */
export async function pickDate(page: Page, label: string, value: Date): Promise<void> {
  await tapButton(page, label)
  const input = page.locator("input[type^=date]")
  const hasTime = (await input.getAttribute("type")) === "datetime-local"
  await input.fill(format(value, hasTime ? "yyyy-MM-dd'T'HH:mm" : "yyyy-MM-dd"))
  await page.getByRole("dialog").filter({ has: input }).getByRole("button").last().tap()
  await expect(input).toBeHidden()
}

/** Touches the center of `target`. Playwright itself can only tap. */
async function startTouch(target: Locator) {
  await target.scrollIntoViewIfNeeded()
  const box = await target.boundingBox()
  if (!box) throw new Error(`${target} has no bounding box`)
  const point = { x: box.x + box.width / 2, y: box.y + box.height / 2 }
  const session = await target.page().context().newCDPSession(target.page())
  // Backdated events end at zero velocity. After a fling, Chromium would suppress the next tap.
  const timestamp = Date.now() / 1000 - TOUCH_BACKDATE_SECONDS
  await session.send("Input.dispatchTouchEvent", {
    type: "touchStart",
    touchPoints: [point],
    timestamp,
  })

  return {
    moveTouch: (offsetX: number) =>
      session.send("Input.dispatchTouchEvent", {
        type: "touchMove",
        touchPoints: [{ x: point.x + offsetX, y: point.y }],
        timestamp,
      }),
    endTouch: () => session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] }),
  }
}

/** Presses `target` until a sheet opens. */
export async function longPress(target: Locator): Promise<void> {
  const { endTouch } = await startTouch(target)
  await expect(target.page().getByRole("dialog")).toBeVisible()
  await endTouch()
}

export async function swipeLeft(target: Locator, distance = 160): Promise<void> {
  const { moveTouch, endTouch } = await startTouch(target)
  for (let step = 1; step <= SWIPE_STEP_COUNT; step++) {
    await moveTouch((-distance * step) / SWIPE_STEP_COUNT)
  }
  await endTouch()
}
