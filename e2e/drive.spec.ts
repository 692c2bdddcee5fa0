import { randomBytes } from "node:crypto"
import { readFile } from "node:fs/promises"

import { expect, openApp, openTab, pickFiles, swipeLeft, tapButton, test } from "./support"
import { readSampleStructure } from "./support/readSampleStructure"

const CHUNK_BYTES = 1024 * 1024

test("acceptance 5: an uploaded PDB file is categorized, found and attached in a chat", async ({
  page,
  researcher,
}) => {
  await openApp(page, researcher)
  await openTab(page, "Drive")
  await expect(page.getByRole("heading", { name: "Keep your research files here" })).toBeVisible()

  await pickFiles(page.getByRole("button", { name: "Upload" }), [
    {
      name: "trypsin.pdb",
      mimeType: "text/plain",
      buffer: readSampleStructure("trypsin.pdb"),
    },
    { name: "notes.txt", mimeType: "text/plain", buffer: Buffer.from("Induce at 18 °C") },
  ])
  await expect(page.getByRole("button", { name: /^notes\.txt/ })).toBeVisible()
  await page.getByRole("searchbox", { name: "Search by name or tag" }).fill("ryps")
  await expect(page.getByRole("button", { name: /^notes\.txt/ })).toBeHidden()
  await expect(page.getByRole("button", { name: /^trypsin\.pdb, Structure/ })).toBeVisible()

  await openTab(page, "Chats")
  await tapButton(page, "New chat")
  await tapButton(page, "Attach from drive")
  await page.getByRole("checkbox", { name: /^trypsin\.pdb/ }).tap()
  await tapButton(page, "Attach")
  await expect(page.getByRole("dialog")).toBeHidden()
  await page.getByRole("textbox").fill("Analyse this protein")
  await tapButton(page, "Send")

  // The average mass of bovine trypsin's 223 residues, in daltons.
  await expect(page.getByRole("table").first()).toContainText("23,305")
  await tapButton(page, "trypsin.pdb")
  await expect(page.getByRole("img", { name: "Backbone trace" })).toBeVisible()
})

test("acceptance 9: offline, the drive lists cached files and disables upload", async ({
  page,
  researcher,
}) => {
  await researcher.api.uploadFile("gfp.fasta", ">gfp\nMSKGEELFTG\n")
  await openApp(page, researcher)
  await openTab(page, "Drive")
  await expect(page.getByRole("button", { name: /^gfp\.fasta/ })).toBeVisible()
  await openTab(page, "Me")

  await page.context().setOffline(true)
  await openTab(page, "Drive")

  await expect(page.getByRole("status").getByText("Offline")).toBeVisible()
  await expect(page.getByRole("button", { name: /^gfp\.fasta/ })).toBeVisible()
  await expect(page.getByRole("button", { name: "Upload" })).toBeDisabled()
})

test("an interrupted upload resumes after an app restart to identical bytes", async ({
  page,
  researcher,
}) => {
  const buffer = randomBytes(3 * CHUNK_BYTES + 1)
  const thirdChunkUrl = new RegExp(`offset=${2 * CHUNK_BYTES}$`)
  await page.route(thirdChunkUrl, (route) => route.abort())
  await openApp(page, researcher)
  await openTab(page, "Drive")
  await pickFiles(page.getByRole("button", { name: "Upload" }), {
    name: "run.xtc",
    mimeType: "application/octet-stream",
    buffer,
  })
  await expect(page.getByRole("button", { name: "Resume" })).toBeVisible()

  await page.unroute(thirdChunkUrl)
  // An upload that started again from offset 0 would fail.
  await page.route(/offset=0$/, (route) => route.abort())
  await page.reload()
  await openTab(page, "Drive")
  await tapButton(page, /^run\.xtc/)
  const [download] = await Promise.all([page.waitForEvent("download"), tapButton(page, "Share")])

  expect(buffer.equals(await readFile(await download.path()))).toBe(true)
})

test("Reset view undoes a swipe's rotation of the backbone trace", async ({ page, researcher }) => {
  await researcher.api.uploadFile("trypsin.pdb", readSampleStructure("trypsin.pdb"))
  await openApp(page, researcher)
  await openTab(page, "Drive")
  await tapButton(page, /^trypsin\.pdb/)
  const trace = page.getByRole("img", { name: "Backbone trace" })
  const initialDrawing = await trace.innerHTML()

  await swipeLeft(trace)
  await expect.poll(() => trace.innerHTML()).not.toBe(initialDrawing)

  await tapButton(page, "Reset view")
  await expect.poll(() => trace.innerHTML()).toBe(initialDrawing)
})
