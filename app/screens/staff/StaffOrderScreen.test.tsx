import { screen } from "@testing-library/react-native"

import type { OrderStatus } from "@/services/api"
import { createStaffFakeApi } from "@dev/fakeApi/routes/staff"
import { buildOrder } from "@dev/fixtures/orders"
import { fillField, pressButton } from "@dev/testing/interactions"
import { renderApp } from "@dev/testing/renderApp"

const TIMELINE_ROUTE = "POST /staff/orders/:id/timeline"
const NOTE_LABEL = "Note to the researcher"

async function renderStaffOrder(status: OrderStatus) {
  const fakeApi = createStaffFakeApi()
  const order = buildOrder({ status })
  fakeApi.orders.orders.push(order)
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
    await fillField(NOTE_LABEL, "Primers arrived.")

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
    await fillField(NOTE_LABEL, "Quote agreed.")

    await pressButton("Accept order")

    expect(await screen.findByText("The status has changed.")).toBeOnTheScreen()
    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue("Quote agreed.")
  })

  it("reports a note of 2,001 characters", async () => {
    await renderStaffOrder("accepted")
    await pressButton("Update")

    await fillField(NOTE_LABEL, "a".repeat(2001))

    expect(await screen.findByText("Use at most 2,000 characters.")).toBeOnTheScreen()
  })

  it("offers no cancellation after shipping", async () => {
    await renderStaffOrder("shipped")

    expect(screen.queryByRole("button", { name: "Cancel order" })).not.toBeOnTheScreen()
  })
})
