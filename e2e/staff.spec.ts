import { expect, openApp, tapButton, test } from "./support"
import { createOrder } from "./support/orderForm"
import { openQueueItem } from "./support/staff"

test("a staff cancellation adds its reason to the timeline", async ({
  page,
  researcher,
  staff,
}) => {
  const order = await createOrder(researcher)
  await openApp(page, staff)
  await openQueueItem(page, order.orderNumber)
  await tapButton(page, "Cancel order")
  await page.getByRole("textbox", { name: "Reason" }).fill("The quote was declined.")

  await tapButton(page.getByRole("dialog"), "Cancel order")

  await expect(page.getByRole("listitem").filter({ hasText: "Cancelled" })).toContainText(
    "The quote was declined.",
  )
})
