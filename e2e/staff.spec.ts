import { expect, openApp, tapButton, test } from "./support"
import { createOrder } from "./support/orderForm"
import { advanceOrder, openQueueItem } from "./support/staff"

test.beforeEach(async ({ page, researcher, staff }) => {
  const order = await createOrder(researcher)
  await openApp(page, staff)
  await openQueueItem(page, order.orderNumber)
})

test("staff take an order to completed", async ({ page, researcher }) => {
  for (const actionLabel of [
    "Accept order",
    "Start work",
    "Mark as shipped",
    "Mark as completed",
  ]) {
    await advanceOrder(page, actionLabel)
  }

  expect(await researcher.api.get("/orders")).toMatchObject({ items: [{ status: "completed" }] })
})

test("a staff cancellation puts its reason on the timeline", async ({ page }) => {
  await tapButton(page, "Cancel order")
  await page.getByRole("textbox", { name: "Reason" }).fill("The quote was declined.")

  await tapButton(page.getByRole("dialog"), "Cancel order")

  await expect(page.getByRole("listitem").filter({ hasText: "Cancelled" })).toContainText(
    "The quote was declined.",
  )
})
