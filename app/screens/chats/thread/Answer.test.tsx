import { fireEvent, screen, waitFor } from "@testing-library/react-native"

import type { Block, ToolCall } from "@/services/api"
import { createParagraph } from "@dev/fakeApi/routes/chats"
import { pressButton } from "@dev/testing/interactions"
import { getCurrentRoute } from "@dev/testing/renderApp"
import { renderChat } from "@dev/testing/renderChat"

const TOOL_CALL: ToolCall = {
  id: "call-1",
  messageId: "answer-1",
  tool: "find_homologs",
  title: "Homolog search",
  input: {},
  inputRows: [{ label: "Minimum identity", value: "30%", isMonospace: false }],
  status: "ok",
  outputSummary: "24 homologs",
  method: "Smith–Waterman, BLOSUM62",
  confidence: "low",
  startedAt: "2027-01-02T09:00:00Z",
  durationMs: 1440,
}
const SEQUENCE = {
  name: "Variant H15L",
  sequence: "KVFGRCELAAAMKRLGLDNY",
  seqType: "protein",
} as const
const SAVED_FILE = {
  id: "file-1",
  name: "Lysozyme.md",
  category: "document",
  sizeBytes: 900,
} as const

async function renderAnswer(...blocks: Block[]) {
  const chat = await renderChat([{ blocks }])
  chat.fakeApi.on("POST /messages/:id/save", () => ({ items: [SAVED_FILE], nextCursor: null }))
  return chat
}

it("shows a tool's duration and low confidence before it is expanded", async () => {
  await renderChat([{ toolCalls: [TOOL_CALL] }])

  expect(screen.getByRole("button", { name: /Homolog search/ })).toHaveTextContent(
    /Low confidence.*1\.4 s/,
  )
  expect(screen.queryByText(TOOL_CALL.method)).toBeNull()
})

it("expands a tool card to its inputs, output and method", async () => {
  await renderChat([{ toolCalls: [TOOL_CALL] }])

  await pressButton(/Homolog search/)

  for (const text of ["Minimum identity", "30%", TOOL_CALL.outputSummary, TOOL_CALL.method]) {
    expect(screen.getByText(text)).toBeOnTheScreen()
  }
})

it("gives the range of a chart's values", async () => {
  await renderAnswer({
    type: "chart",
    content: {
      title: "Scores",
      xLabel: "Residue",
      xStart: 1,
      values: [1.2149, -0.88],
    },
  })

  expect(screen.getByLabelText("Scores")).toHaveTextContent(/Min -0\.88 · max 1\.21/)
})

it("sends the question of a next step", async () => {
  await renderAnswer({
    type: "steps",
    content: [{ kind: "question", label: "Suggest mutations", question: "Which mutations help?" }],
  })

  await pressButton("Suggest mutations")

  expect(await screen.findByText("Which mutations help?")).toBeOnTheScreen()
})

it("pre-fills an order from a sequence", async () => {
  await renderAnswer({ type: "sequence", content: { ...SEQUENCE, highlights: [] } })

  await pressButton("Order this sequence")

  expect(getCurrentRoute()).toMatchObject({
    name: "OrderForm",
    params: { prefill: { sequence: SEQUENCE } },
  })
})

it("opens a file that a tool produced", async () => {
  await renderAnswer({ type: "file", content: { ...SAVED_FILE, isDeleted: false } })

  await pressButton(/Lysozyme\.md/)

  expect(getCurrentRoute()).toEqual({ name: "FileDetail", params: { fileId: "file-1" } })
})

it("saves an answer from its long-press sheet", async () => {
  await renderAnswer(createParagraph("It is basic."))

  fireEvent(screen.getByText("It is basic."), "longPress")
  await pressButton("Save to drive")

  expect(await screen.findByText("Saved to your drive")).toBeOnTheScreen()
})

it("attaches the saved answer to a pre-filled consultation", async () => {
  await renderAnswer(createParagraph("It is basic."))

  await pressButton("Actions for this answer")
  await pressButton("Ask an expert")

  await waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({
      name: "ConsultForm",
      params: { topic: "ai_review", attachments: [SAVED_FILE] },
    }),
  )
})

it("stays in the chat when the answer cannot be saved for an expert", async () => {
  const { fakeApi } = await renderAnswer(createParagraph("It is basic."))
  fakeApi.refuseRoute("POST /messages/:id/save", { message: "Your drive is full." })

  await pressButton("Actions for this answer")
  await pressButton("Ask an expert")

  expect(await screen.findByText("Your drive is full.")).toBeOnTheScreen()
  expect(getCurrentRoute().name).toBe("Chat")
})
