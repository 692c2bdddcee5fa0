import { fireEventAsync, screen, waitFor, within } from "@testing-library/react-native"

import { createFakeApi } from "@dev/fakeApi"
import { buildOrder } from "@dev/fixtures/orders"
import { pressButton } from "@dev/testing/interactions"
import { renderApp } from "@dev/testing/renderApp"

async function renderOrderHistory() {
  const fakeApi = createFakeApi()
  fakeApi.orders.orders.push(
    buildOrder(),
    buildOrder({ id: "order-2", name: "xynA", status: "shipped" }),
  )
  await renderApp({ fakeApi, initialTab: "Lab" })
  await screen.findByText("gfp")
}

describe("LabScreen", () => {
  it("shows the empty state without orders", async () => {
    await renderApp({ initialTab: "Lab" })

    expect(await screen.findByText("No orders yet")).toBeOnTheScreen()
  })

  it("lists only the orders with the selected status", async () => {
    await renderOrderHistory()
    const filters = within(screen.getByLabelText("Filter by status"))

    await fireEventAsync.press(filters.getByRole("button", { name: "Shipped" }))

    await waitFor(() => expect(screen.queryByText("gfp")).not.toBeOnTheScreen())
    expect(screen.getByText("xynA")).toBeOnTheScreen()
  })

  it("clears a filter without results through Show all orders", async () => {
    await renderOrderHistory()
    await pressButton("Completed")
    await screen.findByText("No orders with this status")

    await pressButton("Show all orders")

    expect(await screen.findByText("xynA")).toBeOnTheScreen()
  })

  it("shows a cancellation after going back from the order", async () => {
    await renderOrderHistory()
    await pressButton(/^gfp, Submitted/)
    await pressButton("Cancel order")
    await pressButton("Yes, cancel it")

    await pressButton("Back")

    expect(await screen.findByRole("button", { name: /^gfp, Cancelled/ })).toBeOnTheScreen()
  })
})
