import { fireEventAsync, screen, waitFor, within } from "@testing-library/react-native"

import { createStaffFakeApi } from "@dev/fakeApi/routes/staff"
import { buildOrder } from "@dev/fixtures/orders"
import { fillField, pressControl } from "@dev/testing/interactions"
import { renderApp } from "@dev/testing/renderApp"

const SEARCH_LABEL = "Search number, name or e-mail"
const QUESTION = "Why is my GFP insoluble?"

async function renderQueue() {
  const fakeApi = createStaffFakeApi()
  fakeApi.orders.orders.push(
    buildOrder({ id: "gfp", orderNumber: "FW-1038", name: "GFP", status: "in_progress" }),
    buildOrder({ id: "lysozyme", orderNumber: "FW-1043", name: "Lysozyme", status: "submitted" }),
  )
  fakeApi.consults.addConsultation({ topic: "protocol", mode: "message", question: QUESTION })
  await renderApp({ fakeApi })
  await screen.findByText("Lysozyme")
}

async function selectStatus(name: string) {
  const statusFilter = within(screen.getByLabelText("Filter by status"))
  await fireEventAsync.press(statusFilter.getByRole("button", { name }))
}

describe("StaffQueueScreen", () => {
  it("lists only the orders that match the search text", async () => {
    await renderQueue()

    await fillField(SEARCH_LABEL, "FW-1038")

    await waitFor(() => expect(screen.queryByText("Lysozyme")).not.toBeOnTheScreen())
    expect(screen.getByText("GFP")).toBeOnTheScreen()
  })

  it("counts the matches of both kinds", async () => {
    await renderQueue()

    await fillField(SEARCH_LABEL, "insoluble")

    expect(await screen.findByText("Orders · 0")).toBeOnTheScreen()
    expect(screen.getByText("Consultations · 1")).toBeOnTheScreen()
  })

  it("reports a search without results", async () => {
    await renderQueue()

    await fillField(SEARCH_LABEL, "FW-9999")

    expect(await screen.findByText("No results")).toBeOnTheScreen()
  })

  it("reports an empty queue", async () => {
    await renderApp({ fakeApi: createStaffFakeApi() })

    expect(await screen.findByText("No open orders")).toBeOnTheScreen()
  })

  it("lists only the orders with the selected status", async () => {
    await renderQueue()

    await selectStatus("In progress")

    await waitFor(() => expect(screen.queryByText("Lysozyme")).not.toBeOnTheScreen())
    expect(screen.getByText("GFP")).toBeOnTheScreen()
  })

  it("clears the status filter for a search", async () => {
    await renderQueue()
    await selectStatus("In progress")

    await fillField(SEARCH_LABEL, "FW-1043")

    await screen.findByText("Orders · 1")
    expect(screen.getByText("Lysozyme")).toBeOnTheScreen()
  })

  it("does not apply the status filter to consultations", async () => {
    await renderQueue()
    await selectStatus("In progress")

    await pressControl("tab", /^Consultations/)

    expect(await screen.findByText(QUESTION)).toBeOnTheScreen()
  })
})
