import { fireEvent, screen } from "@testing-library/react-native"

import type { OrderStatus } from "@/services/api"
import { createFakeApi } from "@dev/fakeApi"
import { buildOrder } from "@dev/fixtures/orders"
import { pressButton } from "@dev/testing/interactions"
import { renderApp } from "@dev/testing/renderApp"

const TIMELINE_ROUTE = "POST /staff/orders/:id/timeline"

async function renderStaffOrder(status: OrderStatus) {
  const fakeApi = createFakeApi()
  const order = { ...buildOrder(), status }
  fakeApi.account.user.role = "staff"
  fakeApi.orders.orders.push(order)
  fakeApi.on("GET /staff/queue", () => ({
    items: [],
    nextCursor: null,
    orderCount: 0,
    consultationCount: 0,
  }))
  fakeApi.on(TIMELINE_ROUTE, () => order)
  await renderApp({ fakeApi, initialRoute: { name: "StaffOrder", params: { orderId: order.id } } })
  await screen.findByRole("heading", { name: "Checks" })
  return fakeApi
}

describe("StaffOrderScreen", () => {
  it("reminds staff to screen the sequence before accepting", async () => {
    await renderStaffOrder("submitted")

    await pressButton("Update")

    expect(await screen.findByText("Screen the sequence first")).toBeOnTheScreen()
  })

  it("sends a note without a status", async () => {
    const fakeApi = await renderStaffOrder("accepted")
    await pressButton("Update")
    fireEvent.changeText(await screen.findByLabelText("Note to the researcher"), "Primers arrived.")

    await pressButton("Add the note only")
    await screen.findByText("Order updated")

    expect(fakeApi.getRequests(TIMELINE_ROUTE)[0].body).toEqual({
      note: "Primers arrived.",
      idempotencyKey: expect.any(String),
    })
  })

  it("keeps the note when the update is refused", async () => {
    const fakeApi = await renderStaffOrder("submitted")
    fakeApi.refuseRoute(TIMELINE_ROUTE, {
      status: 409,
      code: "order_status_conflict",
      message: "The status has changed.",
    })
    await pressButton("Update")
    fireEvent.changeText(await screen.findByLabelText("Note to the researcher"), "Quote agreed.")

    await pressButton("Accept order")

    expect(await screen.findByText("The status has changed.")).toBeOnTheScreen()
    expect(screen.getByLabelText("Note to the researcher")).toHaveDisplayValue("Quote agreed.")
  })

  it("reports a note of 2,001 characters", async () => {
    await renderStaffOrder("accepted")
    await pressButton("Update")

    fireEvent.changeText(await screen.findByLabelText("Note to the researcher"), "a".repeat(2001))

    expect(await screen.findByText("Use at most 2,000 characters.")).toBeOnTheScreen()
  })

  it("offers no cancellation after shipping", async () => {
    await renderStaffOrder("shipped")

    expect(screen.queryByRole("button", { name: "Cancel order" })).not.toBeOnTheScreen()
  })
})
