import type { Page } from "@playwright/test"
import type { TFunction } from "i18next"

import { type Account, captureScreen, expect, openTab, tapButton } from "../support"
import { readSampleStructure } from "../support/readSampleStructure"

const uploadReceptor = ({ researcher }: { researcher: Account }) =>
  researcher.api.uploadFile("trypsin.pdb", readSampleStructure("trypsin.pdb"))

/** Requires AutoDock Vina and Open Babel on the server's PATH. */
async function startDocking(page: Page, t: TFunction): Promise<void> {
  await openTab(page, t("common.tabs.drive"))
  await page.getByText("trypsin.pdb").tap()
  await tapButton(page, t("drive.detail.useInChat"))
  await page.getByRole("textbox").fill("Dock benzamidine into it")
  await tapButton(page, t("components.send"))
}

captureScreen("docking-running", {
  seed: uploadReceptor,
  async open({ page, t }) {
    await startDocking(page, t)
    await expect(page.getByText(new RegExp(`^${t("chats.tool.running")} \\d`))).toBeVisible()
  },
})

captureScreen("docking-pose", {
  seed: uploadReceptor,
  async open({ page, t }) {
    await startDocking(page, t)
    await tapButton(page, /^trypsin_benzamidine_pose\.pdb/)
  },
})
