import { act, screen } from "@testing-library/react-native"

import type { Order } from "@/services/api"
import { createFakeApi } from "@dev/fakeApi"
import { appendTimelineEntry } from "@dev/fakeApi/routes/orders"
import { buildOrder } from "@dev/fixtures/orders"
import { pressButton } from "@dev/testing/interactions"
import { renderApp } from "@dev/testing/renderApp"

async function renderOrderDetail(order: Order) {
  const fakeApi = createFakeApi()
  fakeApi.orders.orders.push(order)
  const app = await renderApp({
    fakeApi,
    initialRoute: { name: "OrderDetail", params: { orderId: order.id } },
  })
  await screen.findByRole("heading", { name: "Checks" })
  return app
}

describe("OrderDetailScreen", () => {
  it("shows the construct and the fields", async () => {
    await renderOrderDetail(buildOrder())

    expect(screen.getByText("272 aa · about 30.4 kDa")).toBeOnTheScreen()
    expect(screen.getByText("0.5 mM IPTG")).toBeOnTheScreen()
  })

  it("shows staff notes and upcoming steps, without Cancel, once accepted", async () => {
    await renderOrderDetail(
      appendTimelineEntry(buildOrder(), "accepted", "Cloning starts tomorrow."),
    )

    expect(screen.getByText("Cloning starts tomorrow.")).toBeOnTheScreen()
    expect(screen.getByLabelText("Shipped, still to come")).toBeOnTheScreen()
    expect(screen.queryByRole("button", { name: "Cancel order" })).not.toBeOnTheScreen()
  })

  it("closes its sheet when a notification opens another screen", async () => {
    const { device } = await renderOrderDetail(buildOrder())
    await pressButton("Cancel order")
    const push = {
      title: "Reply",
      body: "An expert has replied.",
      data: { consultationId: "consultation-1" },
    }

    await act(async () => device.notifications.tapPush(push))

    expect(screen.queryByText("Yes, cancel it", { includeHiddenElements: true })).toBeNull()
  })

  it("cancels a submitted order after confirmation", async () => {
    const order = buildOrder()
    await renderOrderDetail(order)

    await pressButton("Cancel order")
    await pressButton("Yes, cancel it")

    expect(await screen.findByText("Order cancelled")).toBeOnTheScreen()
    expect(order.status).toBe("cancelled")
  })

  it("shows the refusal and the new status when staff accepted first", async () => {
    const order = buildOrder()
    await renderOrderDetail(order)
    await pressButton("Cancel order")
    appendTimelineEntry(order, "accepted", "Quote agreed.")

    await pressButton("Yes, cancel it")

    expect(await screen.findByText("The lab has already accepted this order.")).toBeOnTheScreen()
    expect(
      await screen.findByText("Quote agreed.", { includeHiddenElements: true }),
    ).toBeOnTheScreen()
  })

  it("opens Review with a new deadline on Order again", async () => {
    const order = buildOrder()
    await renderOrderDetail({ ...order, delivery: { ...order.delivery, deadline: "2020-01-01" } })

    await pressButton("Order again")

    expect(await screen.findByText("Step 7 of 7 · Draft saved")).toBeOnTheScreen()
    expect(screen.getByText("The deadline allows the usual 28 days")).toBeOnTheScreen()
  })
})
