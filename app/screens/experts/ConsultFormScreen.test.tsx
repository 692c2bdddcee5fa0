import { screen, waitFor } from "@testing-library/react-native"
import { addDays } from "date-fns/addDays"
import { startOfHour } from "date-fns/startOfHour"

import type { NewConsultation } from "@/services/api"
import { fillField, pressButton, pressControl } from "@dev/testing/interactions"
import { getCurrentRoute, renderApp } from "@dev/testing/renderApp"

const QUESTION = "Which assay suits 96 variants?"

async function renderFilledForm() {
  const app = await renderApp({ initialTab: "Experts" })
  await pressButton("Experiment plan")
  await fillField("Question", QUESTION)
  await screen.findByText("Free · Draft saved")
  return app
}

describe("ConsultFormScreen", () => {
  it("opens the thread after sending", async () => {
    await renderFilledForm()

    await pressButton("Send question")

    await waitFor(() => expect(getCurrentRoute().name).toBe("ConsultThread"))
  })

  it("sends a meeting's preferred time in UTC", async () => {
    const { fakeApi } = await renderFilledForm()
    const slot = startOfHour(addDays(Date.now(), 3))
    await pressControl("tab", "Meeting")
    await pressButton("Preferred time 1")
    await fillField("Date picker", slot.toISOString())

    await pressButton("Request meeting")
    await screen.findByText("Meeting requested")

    expect(fakeApi.getRequests("POST /consults")).toMatchObject([
      { body: { mode: "meeting", preferredSlots: [slot.toISOString()] } },
    ])
  })

  it("removes the draft after sending", async () => {
    const { store } = await renderFilledForm()

    await pressButton("Send question")
    await screen.findByLabelText("Write a reply")

    expect(store.getState().consultDraft.form).toBeNull()
  })

  it("keeps the question when another topic is opened", async () => {
    await renderFilledForm()
    await pressButton("Back")

    await pressButton("Design evaluation")

    expect(await screen.findByLabelText("Question")).toHaveDisplayValue(QUESTION)
  })

  it("offers Request points when the balance is too low", async () => {
    const { fakeApi } = await renderFilledForm()
    fakeApi.refuseRoute("POST /consults", {
      status: 402,
      code: "insufficient_points",
      message: "Not enough points",
    })

    await pressButton("Send question")

    expect(await screen.findByRole("button", { name: "Request points" })).toBeOnTheScreen()
  })

  it("retries a failed request with the same idempotency key", async () => {
    const { fakeApi } = await renderFilledForm()
    fakeApi.failRoute("POST /consults")
    await pressButton("Send question")
    await screen.findByText("The server had a problem.")
    fakeApi.restoreRoute("POST /consults")

    await pressButton("Send question")
    await screen.findByLabelText("Write a reply")

    const keys = fakeApi
      .getRequests("POST /consults")
      .map(({ body }) => (body as NewConsultation).idempotencyKey)
    expect(keys).toEqual([expect.any(String), keys[0]])
  })
})
