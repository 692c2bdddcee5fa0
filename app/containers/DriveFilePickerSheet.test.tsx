import { fireEvent, screen } from "@testing-library/react-native"

import { createFakeApi } from "@dev/fakeApi"
import { createDriveFile, createFolder } from "@dev/fakeApi/routes/drive"
import { pressButton } from "@dev/testing/interactions"
import { renderApp } from "@dev/testing/renderApp"

async function openPicker() {
  const fakeApi = createFakeApi()
  fakeApi.drive.folders.push(createFolder())
  fakeApi.drive.files.push(
    ...[..."abcdef"].map((id) => createDriveFile({ id, name: `${id}.fasta` })),
    createDriveFile({ name: "nested.fasta", folderId: "folder-1" }),
  )
  const app = await renderApp({ fakeApi, initialRoute: { name: "Chat", params: {} } })
  await pressButton("Attach from drive")
  await screen.findByText("a.fasta")
  return app
}

it("disables the remaining files at the limit", async () => {
  await openPicker()

  for (const id of "abcde") fireEvent.press(screen.getByText(`${id}.fasta`))

  expect(screen.getByText("5 of 5 selected")).toBeOnTheScreen()
  expect(screen.getByRole("checkbox", { name: /^f\.fasta/ })).toBeDisabled()
})

it("attaches files from several folders together with a new upload", async () => {
  const { device } = await openPicker()
  device.files.selectFile("new.fasta", ">new\nMKV")

  fireEvent.press(screen.getByText("a.fasta"))
  await pressButton(/^Variants/)
  fireEvent.press(await screen.findByText("nested.fasta"))
  await pressButton("Upload")
  await screen.findByText("3 of 5 selected")
  await pressButton("Attach")

  expect(screen.getAllByLabelText(/^Remove (a|nested|new)\.fasta$/)).toHaveLength(3)
})

it("says in a chat which files the AI cannot read", async () => {
  await openPicker()

  expect(screen.getByText(/^The AI cannot read PDFs/)).toBeOnTheScreen()
})
