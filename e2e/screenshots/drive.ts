import { readFileSync } from "node:fs"
import type { Page } from "@playwright/test"
import type { TFunction } from "i18next"

import type { Folder } from "@/services/api"

import { type Account, captureScreen, expect, openTab, pickFiles, tapButton } from "../support"
import { readSampleStructure } from "../support/readSampleStructure"

const GFP_FASTA = `>gfp
MSKGEELFTGVVPILVELDGDVNGHKFSVSGEGEGDATYGKLTLKFICTTGKLPVPWPTLVTTFSYGVQCFSRYPDHMKQHDFFKSAMPEGYVQERTIFF
KDDGNYKTRAEVKFEGDTLVNRIELKGIDFKEDGNILGHKLEYNYNSHNVYIMADKQKNGIKVNFKIRHNIEDGSVQLADHYQQNTPIGDGPVLLPDNHY
LSTQSALSKDPNEKRDHMVLLEFVTAAGITHGMDELYK`

const ACTIVITY_CSV = `Variant,Activity (U/mg),Tm (°C),Note
WT,12.4,61.2,Reference
S65T,18.9,60.8,Brighter
F64L,15.1,63.5,Folds at 37 °C
V163A,13.0,64.9,`

async function seedDrive({ researcher: { api } }: { researcher: Account }) {
  const folder = await api.post<Folder>("/folders", { name: "GFP variants" })
  await api.uploadFile(
    "gfp_round2_site_saturation_library_plate_07_reads.fasta",
    GFP_FASTA,
    folder.id,
  )
  await api.uploadFile("damaged.fasta", ">gfp\nMSKGEELFTG\nVVPIL?ELDG")
  await api.uploadFile("protocol.pdf", "%PDF-1.7")
  await api.uploadFile("plate.png", readFileSync("assets/images/icon.png"))
  await api.uploadFile("activity_round2.csv", ACTIVITY_CSV)
  const sequence = await api.uploadFile("gfp.fasta", GFP_FASTA)
  const structure = await api.uploadFile(
    "hiv-protease.pdb",
    readSampleStructure("hiv-protease.pdb"),
  )
  await api.patch(`/files/${structure.id}`, { tags: ["docking", "wild type"] })
  await api.post("/consults", {
    topic: "design_eval",
    mode: "message",
    question: "Is this construct ready to order?",
    preferredSlots: [],
    attachmentFileIds: [sequence.id],
  })
}

/** Captures the screen or sheet that `open` reaches from the Drive tab. */
function captureFromDrive(
  name: string,
  open: (page: Page, t: TFunction) => Promise<unknown>,
  dataPath?: RegExp,
) {
  captureScreen(name, {
    seed: seedDrive,
    dataPath,
    open: async ({ page, t }) => {
      await openTab(page, t("common.tabs.drive"))
      await open(page, t)
    },
  })
}

const openMenu = (page: Page, t: TFunction) =>
  tapButton(page, t("drive.actions.more", { name: "gfp.fasta" }))

captureScreen("drive", {
  seed: seedDrive,
  open: ({ page, t }) => openTab(page, t("common.tabs.drive")),
  dataPath: /^\/files$/,
  hasEmptyState: true,
})

captureFromDrive("drive-folder", (page) => page.getByText("GFP variants").tap())
captureFromDrive("drive-menu", openMenu)
for (const [name, labelKey] of [
  ["drive-move", "drive.actions.move"],
  ["drive-rename", "common.rename"],
  ["drive-category", "drive.actions.changeCategory"],
  ["drive-tags", "drive.actions.editTags"],
] as const) {
  captureFromDrive(name, async (page, t) => {
    await openMenu(page, t)
    await tapButton(page, t(labelKey))
  })
}
captureFromDrive("drive-no-results", async (page, t) => {
  await page.getByPlaceholder(t("drive.search")).fill("kinase")
  await expect(page.getByText(t("common.list.noResultsTitle"))).toBeVisible()
})
captureFromDrive("drive-delete", async (page, t) => {
  await openMenu(page, t)
  await tapButton(page, t("common.delete"))
  await expect(page.getByText(t("drive.deletion.linkedToConsultation"))).toBeVisible()
})
captureFromDrive("drive-upload", async (page, t) => {
  const files = [3, 8].map((sizeMebibytes) => ({
    name: `sec_run_0${sizeMebibytes}.csv`,
    mimeType: "text/csv",
    buffer: Buffer.alloc(sizeMebibytes * 2 ** 20),
  }))
  await page.route(/offset=2097152$/, (route) => route.abort(), { times: 1 })
  await page.route(/offset=5242880$/, () => undefined)
  await pickFiles(page.getByRole("button", { name: t("drive.upload.action") }), files)
  await expect(
    page.getByText(t("drive.upload.progress", { sent: "5 MB", total: "8 MB" })),
  ).toBeVisible()
})
captureFromDrive("drive-picker", async (page, t) => {
  await page.getByText("gfp.fasta").tap()
  await tapButton(page, t("drive.detail.useInChat"))
  await tapButton(page, t("drive.picker.attachFromDrive"))
})

captureFromDrive("file-structure", (page) => page.getByText("hiv-protease.pdb").tap(), /\/preview$/)
captureFromDrive("file-sequence", (page) => page.getByText("gfp.fasta").tap())
captureFromDrive("file-table", (page) => page.getByText("activity_round2.csv").tap())
captureFromDrive("file-image", (page) => page.getByText("plate.png").tap())
captureFromDrive("file-unsupported", (page) => page.getByText("protocol.pdf").tap())
captureFromDrive("file-damaged", (page) => page.getByText("damaged.fasta").tap())
