import { fireEvent, screen, waitFor } from "@testing-library/react-native"

import type { NewConsultation } from "@/services/api"
import { createFakeApi } from "@dev/fakeApi"
import { pressButton } from "@dev/testing/interactions"
import { getCurrentRoute, renderApp } from "@dev/testing/renderApp"

const QUESTION = "Which assay suits 96 variants?"

async function renderFilledForm() {
  const fakeApi = createFakeApi()
  const app = await renderApp({ fakeApi, initialTab: "Experts" })
  await pressButton("Experiment plan")
  fireEvent.changeText(await screen.findByLabelText("Question"), QUESTION)
  await screen.findByText("Free · Draft saved")
  return { ...app, fakeApi }
}

describe("ConsultFormScreen", () => {
  it("opens the thread after sending", async () => {
    await renderFilledForm()

    await pressButton("Send question")

    await waitFor(() => expect(getCurrentRoute()?.name).toBe("ConsultThread"))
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
    fakeApi.refuseRoute("POST /consults", {
      status: 500,
      code: "internal",
      message: "Server error",
    })
    await pressButton("Send question")
    await screen.findByText("Server error")
    fakeApi.restoreRoute("POST /consults")

    await pressButton("Send question")
    await screen.findByLabelText("Write a reply")

    const keys = fakeApi
      .getRequests("POST /consults")
      .map(({ body }) => (body as NewConsultation).idempotencyKey)
    expect(keys).toEqual([expect.any(String), keys[0]])
  })
})
