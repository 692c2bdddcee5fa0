import { act, screen } from "@testing-library/react-native"

import { convertValuesToRequest } from "@/domain/orderValues"
import { navigationRef } from "@/navigators/navigationRef"
import type { OrderPrefill } from "@/navigators/routes"
import type { FilePreview, NamedSequence } from "@/services/api"
import { createFakeApi } from "@dev/fakeApi"
import { createAttachment, createDriveFile, createPreview } from "@dev/fakeApi/routes/drive"
import {
  buildOrderFromRequest,
  GFP_DNA,
  GFP_PROTEIN,
  LYSOZYME_PROTEIN,
  orderOptions,
} from "@dev/fixtures/orders"
import { fillField, pressButton } from "@dev/testing/interactions"
import { advanceSteps, renderOrderForm } from "@dev/testing/orderForm"

const LYSOZYME: NamedSequence = { name: "Lysozyme", sequence: LYSOZYME_PROTEIN, seqType: "protein" }
const CHAT_PREFILL: OrderPrefill = { kind: "sequence", sequence: LYSOZYME }
const FILE = createAttachment({ name: "targets.fasta" })

async function createDraft() {
  const app = await renderOrderForm({ service: "expression" })
  await fillField("Sequence", GFP_DNA)
  return app
}

/** Opens Review on a draft whose first submission reached the server without a response. */
async function createDraftWithLostResponse() {
  const app = await createDraft()
  await advanceSteps(5)
  const [{ values, idempotencyKey }] = Object.values(app.store.getState().orderDrafts)
  app.fakeApi.orders.orders.push(
    buildOrderFromRequest({ ...convertValuesToRequest(values, orderOptions), idempotencyKey }),
  )
  return app
}

function renderFilePrefill(sequences: NamedSequence[], kind: FilePreview["kind"] = "sequence") {
  const fakeApi = createFakeApi()
  fakeApi.drive.files.push(createDriveFile(FILE))
  fakeApi.drive.previews[FILE.id] = createPreview({ sequences, kind })
  return renderOrderForm({ service: "expression", prefill: { kind: "file", file: FILE } }, fakeApi)
}

describe("drafts", () => {
  it("continues at the saved step after a restart, offline", async () => {
    const { restartApp } = await createDraft()
    await advanceSteps(2)

    await restartApp({ initialTab: "Lab", isOnline: false })
    await pressButton("Continue")

    expect(await screen.findByText("Step 3 of 6 · Draft saved")).toBeOnTheScreen()
  })

  it("saves no draft for an empty form", async () => {
    const { store } = await renderOrderForm({ service: "synthesis" })

    await pressButton("Close the order form")

    expect(store.getState().orderDrafts).toEqual({})
  })

  it("keeps a draft when another service is started", async () => {
    const { store } = await createDraft()
    await pressButton("Back")

    await pressButton(/Gene synthesis/)
    await fillField("Sequence", GFP_DNA)

    expect(Object.keys(store.getState().orderDrafts)).toEqual(["expression", "synthesis"])
  })

  it.each([
    ["Continue the draft", GFP_DNA],
    ["Replace the draft", `>Lysozyme\n${LYSOZYME_PROTEIN}`],
  ])("asks before a pre-fill replaces a draft: %s", async (choice, expectedText) => {
    await createDraft()
    await pressButton("Back")

    await act(async () =>
      navigationRef.navigate("OrderForm", { service: "expression", prefill: CHAT_PREFILL }),
    )
    await pressButton(choice)

    expect(await screen.findByLabelText("Sequence")).toHaveDisplayValue(expectedText)
  })

  it("removes a discarded draft", async () => {
    const { store } = await createDraft()
    await pressButton("Close the order form")

    await pressButton("Discard the draft")

    expect(store.getState().orderDrafts).toEqual({})
  })

  it("restores a discarded draft on Undo", async () => {
    await createDraft()
    await pressButton("Close the order form")
    await pressButton("Discard the draft")

    await pressButton("Undo")

    expect(screen.getByText("Protein expression, step 1 of 6")).toBeOnTheScreen()
  })
})

describe("retrying after a lost response", () => {
  it("creates one order", async () => {
    const { fakeApi } = await createDraftWithLostResponse()

    await pressButton("Submit order")

    expect(await screen.findByText("Order FW-1038 submitted")).toBeOnTheScreen()
    expect(fakeApi.orders.orders).toHaveLength(1)
  })

  it("keeps edits that the order lacks as a draft", async () => {
    const { store } = await createDraftWithLostResponse()
    await pressButton("Edit Delivery")
    await fillField("Notes (optional)", "Keep on ice.")
    await pressButton("Back to review")

    await pressButton("Submit order")

    expect(await screen.findByText(/submitted before your last changes/)).toBeOnTheScreen()
    expect(store.getState().orderDrafts.expression?.values.notes).toBe("Keep on ice.")
  })
})

describe("pre-fills", () => {
  it("asks for the service and disables synthesis for a protein", async () => {
    await renderOrderForm({ prefill: CHAT_PREFILL })
    expect(await screen.findByRole("button", { name: /Needs a DNA sequence/ })).toBeDisabled()

    await pressButton(/expressed and purified/)

    expect(await screen.findByLabelText("Name (optional)")).toHaveDisplayValue("Lysozyme")
  })

  it("offers each record of a file and attaches the file", async () => {
    const { store } = await renderFilePrefill([
      { ...LYSOZYME, name: "GFP", sequence: GFP_PROTEIN },
      LYSOZYME,
    ])

    await pressButton(/Lysozyme/)

    expect(store.getState().orderDrafts.expression?.values).toMatchObject({
      name: "Lysozyme",
      attachments: [FILE],
    })
  })

  it("detaches the file when its sequence is cleared", async () => {
    const { store } = await renderFilePrefill([LYSOZYME])

    await pressButton("Clear the sequence")
    await fillField("Sequence", GFP_DNA)

    expect(store.getState().orderDrafts.expression?.values.attachments).toEqual([])
  })

  it("detaches the file when another sequence is pasted over it", async () => {
    const { store } = await renderFilePrefill([LYSOZYME])
    await screen.findByRole("button", { name: "Clear the sequence" })

    await fillField("Sequence", GFP_DNA)

    expect(store.getState().orderDrafts.expression?.values.attachments).toEqual([])
  })

  it("keeps the file when its sequence is edited", async () => {
    const { store } = await renderFilePrefill([LYSOZYME])
    await screen.findByRole("button", { name: "Clear the sequence" })

    await fillField("Sequence", `>${LYSOZYME.name}\nM${LYSOZYME.sequence}`)

    expect(store.getState().orderDrafts.expression?.values.attachments).toHaveLength(1)
  })

  it("warns that a chain from a structure file is a construct", async () => {
    await renderFilePrefill([LYSOZYME], "structure")

    expect(
      await screen.findByText("This chain may differ from the natural protein"),
    ).toBeOnTheScreen()
  })

  it("imports a chain with its unresolved residues", async () => {
    const chain = {
      ...LYSOZYME,
      sequence: LYSOZYME.sequence.slice(10),
      fullSequence: LYSOZYME.sequence,
    }
    await renderFilePrefill([chain], "structure")

    expect(await screen.findByDisplayValue(new RegExp(LYSOZYME.sequence))).toBeOnTheScreen()
  })

  it("says when a file has no sequence", async () => {
    await renderFilePrefill([])

    expect(
      await screen.findByText("No whole sequence was found in targets.fasta"),
    ).toBeOnTheScreen()
  })
})
