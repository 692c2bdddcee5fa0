import { screen, waitFor } from "@testing-library/react-native"

import type { Consultation } from "@/services/api"
import { createFakeApi } from "@dev/fakeApi"
import { fillField, pressButton } from "@dev/testing/interactions"
import { renderApp } from "@dev/testing/renderApp"

async function renderThread(status: Consultation["status"] = "open") {
  const fakeApi = createFakeApi()
  const consultation = fakeApi.consults.addConsultation({
    topic: "protocol",
    mode: "message",
    question: "Which assay?",
  })
  consultation.status = status
  await renderApp({
    fakeApi,
    initialRoute: { name: "ConsultThread", params: { consultationId: consultation.id } },
  })
  return consultation
}

async function renderThreadWithReply(reply: string) {
  const consultation = await renderThread()
  await fillField("Write a reply", reply)
  return consultation
}

describe("ConsultThreadScreen", () => {
  it("moves a sent reply from the input bar to the thread", async () => {
    await renderThreadWithReply("We have a plate reader.")

    await pressButton("Send")

    await waitFor(() => expect(screen.getByLabelText("Write a reply")).toHaveDisplayValue(""))
    expect(await screen.findByText("We have a plate reader.")).toBeOnTheScreen()
  })

  it("keeps a reply that the server refuses because the consultation was closed", async () => {
    const consultation = await renderThreadWithReply("One more thing.")
    consultation.status = "closed"

    await pressButton("Send")

    expect(await screen.findByText(/your reply was not sent/)).toBeOnTheScreen()
    expect(screen.getByLabelText("Write a reply")).toHaveDisplayValue("One more thing.")
  })

  it("has no input bar when the consultation is closed", async () => {
    await renderThread("closed")

    expect(await screen.findByText("This consultation is closed")).toBeOnTheScreen()
    expect(screen.queryByLabelText("Write a reply")).not.toBeOnTheScreen()
  })

  it("blocks a reply of 4,001 characters", async () => {
    await renderThreadWithReply("a".repeat(4001))

    expect(screen.getByText("Use at most 4,000 characters.")).toBeOnTheScreen()
    expect(screen.getByRole("button", { name: "Send" })).toBeDisabled()
  })
})
