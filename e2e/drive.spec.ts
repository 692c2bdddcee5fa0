import { randomBytes } from "node:crypto"
import { readFile } from "node:fs/promises"

import { expect, openApp, openTab, pickFiles, swipeLeft, tapButton, test } from "./support"
import { createHelixBundlePdb } from "./support/createHelixBundlePdb"

test("acceptance 5: an uploaded PDB file is categorized, found and attached in a chat", async ({
  page,
  researcher,
}) => {
  await openApp(page, researcher)
  await openTab(page, "Drive")
  await expect(page.getByRole("heading", { name: "Keep your research files here" })).toBeVisible()

  await pickFiles(page.getByRole("button", { name: "Upload" }), [
    {
      name: "helix_bundle.pdb",
      mimeType: "text/plain",
      buffer: Buffer.from(createHelixBundlePdb()),
    },
    { name: "notes.txt", mimeType: "text/plain", buffer: Buffer.from("Induce at 18 °C") },
  ])
  await expect(page.getByRole("button", { name: /^notes\.txt/ })).toBeVisible()
  await page.getByRole("searchbox", { name: "Search by name or tag" }).fill("bund")
  await expect(page.getByRole("button", { name: /^notes\.txt/ })).toBeHidden()
  await expect(page.getByRole("button", { name: /^helix_bundle\.pdb, Structure/ })).toBeVisible()

  await openTab(page, "Chats")
  await tapButton(page, "New chat")
  await tapButton(page, "Attach from drive")
  await page.getByRole("checkbox", { name: /^helix_bundle\.pdb/ }).tap()
  await tapButton(page, "Attach")
  await expect(page.getByRole("dialog")).toBeHidden()
  await page.getByRole("textbox").fill("Analyse this protein")
  await tapButton(page, "Send")

  // The mass of ELAAIKQ repeated to 130 residues, in daltons.
  await expect(page.getByRole("table").first()).toContainText("13,972")
  await tapButton(page, "helix_bundle.pdb")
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
  const buffer = randomBytes(3 * 1024 * 1024 + 17)
  const thirdChunk = /offset=2097152$/
  await page.route(thirdChunk, (route) => route.abort())
  await openApp(page, researcher)
  await openTab(page, "Drive")
  await pickFiles(page.getByRole("button", { name: "Upload" }), {
    name: "run.xtc",
    mimeType: "application/octet-stream",
    buffer,
  })
  await expect(page.getByRole("button", { name: "Resume" })).toBeVisible()

  await page.unroute(thirdChunk)
  await page.route(/offset=0$/, (route) => route.abort())
  await page.reload()
  await openTab(page, "Drive")
  await tapButton(page, /^run\.xtc/)
  const [download] = await Promise.all([page.waitForEvent("download"), tapButton(page, "Share")])

  expect(buffer.equals(await readFile(await download.path()))).toBe(true)
})

test("the backbone trace rotates under the finger and can be reset", async ({
  page,
  researcher,
}) => {
  await researcher.api.uploadFile("bundle.pdb", createHelixBundlePdb())
  await openApp(page, researcher)
  await openTab(page, "Drive")
  await tapButton(page, /^bundle\.pdb/)
  const trace = page.getByRole("img", { name: "Backbone trace" })
  const initialDrawing = await trace.innerHTML()

  await swipeLeft(trace)
  await expect.poll(() => trace.innerHTML()).not.toBe(initialDrawing)

  await tapButton(page, "Reset view")
  await expect.poll(() => trace.innerHTML()).toBe(initialDrawing)
})
