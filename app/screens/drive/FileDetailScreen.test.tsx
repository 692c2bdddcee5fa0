import { screen, waitFor } from "@testing-library/react-native"

import type { DriveFile, FilePreview, User } from "@/services/api"
import { createFakeApi } from "@dev/fakeApi"
import { createDriveFile, createPreview } from "@dev/fakeApi/routes/drive"
import { pressButton, pressControl } from "@dev/testing/interactions"
import { getCurrentRoute, renderApp } from "@dev/testing/renderApp"

type Options = { file?: Partial<DriveFile>; preview?: Partial<FilePreview>; role?: User["role"] }

function renderFileDetail({ file, preview, role = "researcher" }: Options = {}) {
  const fakeApi = createFakeApi()
  fakeApi.account.user.role = role
  fakeApi.drive.files.push(createDriveFile(file))
  fakeApi.drive.previews["file-1"] = createPreview(preview)
  return renderApp({ fakeApi, initialRoute: { name: "FileDetail", params: { fileId: "file-1" } } })
}

describe("a structure", () => {
  const preview: Partial<FilePreview> = {
    kind: "structure",
    sequences: [{ name: "1aki_A", sequence: "KV", seqType: "protein" }],
    structure: {
      chainCount: 1,
      residueCount: 2,
      resolutionAngstrom: 1.5,
      traces: [{ chainId: "A", coordinates: [0, 0, 0, 3.8, 0, 0] }],
      ligands: [],
    },
  }

  it("shows its backbone trace and resolution", async () => {
    await renderFileDetail({ preview })

    expect(await screen.findByText("1.5 Å")).toBeOnTheScreen()
    expect(screen.getByLabelText("Backbone trace")).toBeOnTheScreen()
  })

  it("lists its chains on the Sequence tab", async () => {
    await renderFileDetail({ preview })

    await pressControl("tab", "Sequence")

    expect(screen.getByText("Protein · 2 aa")).toBeOnTheScreen()
  })
})

it.each<[string, Partial<FilePreview>]>([
  ["No preview for this type of file", {}],
  ["This file is empty.", { problem: "This file is empty." }],
  ["Some characters could not be read", { kind: "text", text: "37 \uFFFDC" }],
  [
    "The preview shows only the start of this large file.",
    { kind: "text", text: "log", isTextTruncated: true },
  ],
  [
    "The preview shows only the first 2 rows and 2 columns.",
    {
      kind: "table",
      isTruncated: true,
      table: {
        columns: ["well", "OD"],
        rows: [
          ["A1", "0.5"],
          ["A2", "0.6"],
        ],
      },
    },
  ],
])("explains a limited preview: %s", async (expectedText, preview) => {
  await renderFileDetail({ preview })

  expect(await screen.findByText(expectedText)).toBeOnTheScreen()
})

it("attaches the file to a new chat", async () => {
  await renderFileDetail()

  await pressButton("Use in chat")

  expect(await screen.findByLabelText("Remove gfp.fasta")).toBeOnTheScreen()
})

it.each([
  ["Use in order", { name: "OrderForm", params: { prefill: { file: { id: "file-1" } } } }],
  ["Use in consult", { name: "ConsultForm", params: { attachments: [{ id: "file-1" }] } }],
])("pre-fills a form with the file on %s", async (buttonName, expectedRoute) => {
  await renderFileDetail()

  await pressButton(buttonName)

  await waitFor(() => expect(getCurrentRoute()).toMatchObject(expectedRoute))
})

it("shows a changed category", async () => {
  await renderFileDetail()

  await pressButton("More actions for gfp.fasta")
  await pressButton("Change category")
  await pressButton("Wet-lab")

  await waitFor(() => expect(screen.queryByText("Sequence")).not.toBeOnTheScreen())
  expect(screen.getByText("Wet-lab")).toBeOnTheScreen()
})

it.each<Options>([{ role: "staff" }, { file: { isRetained: true } }])(
  "only shares the file with %j",
  async (options) => {
    const { device } = await renderFileDetail(options)

    await pressButton("Share")

    await waitFor(() =>
      expect(device.files.shareDownload).toHaveBeenCalledWith(
        expect.objectContaining({ name: "gfp.fasta" }),
      ),
    )
    expect(screen.queryByLabelText(/^(More actions|Use in)/)).not.toBeOnTheScreen()
  },
)

it("says that a deleted file is unavailable", async () => {
  await renderFileDetail({ file: { id: "another-file" } })

  expect(await screen.findByText("This file is no longer available")).toBeOnTheScreen()
})

it("counts the unresolved residues of a chain", async () => {
  const chain = { name: "A", sequence: "KV", fullSequence: "KVFGR", seqType: "protein" } as const
  await renderFileDetail({ preview: { kind: "structure", sequences: [chain] } })

  expect(await screen.findByText(/^3 more residues have no coordinates/)).toBeOnTheScreen()
})
