import { screen } from "@testing-library/react-native"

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
  it("invites a first order", async () => {
    await renderApp({ initialTab: "Lab" })

    expect(await screen.findByText("No orders yet")).toBeOnTheScreen()
  })

  it("filters by status and offers the way back", async () => {
    await renderOrderHistory()

    await pressButton("Completed")
    expect(await screen.findByText("No orders with this status")).toBeOnTheScreen()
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
