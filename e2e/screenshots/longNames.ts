import type { Folder } from "@/services/api"
import { GFP_PROTEIN } from "@dev/fixtures/orders"

import { type Account, captureScreen, openTab } from "../support"
import { createChat, waitForAnswers } from "../support/chats"
import { createOrder } from "../support/orderForm"
import { openQueueItem } from "../support/staff"

const NAME = "sfGFP_round2_site_saturation_library_plate_07_clone_H12_codon_optimised"
const FILE_NAME = `${NAME}.fasta`
const NAME_PATTERN = new RegExp(`^${NAME}`)

async function seed({ researcher }: { researcher: Account }) {
  const { api } = researcher
  await api.patch("/account", {
    displayName: "Maria Fernanda de Albuquerque Vasconcelos-Wojciechowska",
    org: "Example Institute of Molecular Cell Biology, Biophysics and Structural Genomics",
    jobTitle: "Senior postdoctoral research associate",
  })
  await api.post<Folder>("/folders", { name: `Sequencing reads of ${NAME}` })
  const file = await api.uploadFile(FILE_NAME, `>${NAME}\n${GFP_PROTEIN}\n`)
  const conversation = await createChat(researcher, NAME, ["Analyse this sequence"], [file.id])
  await waitForAnswers(researcher, conversation)
  return createOrder(researcher, { name: NAME, attachments: [{ ...file, isDeleted: false }] })
}

for (const tab of ["chats", "drive", "lab", "me"] as const) {
  captureScreen(`long-names-${tab}`, {
    seed,
    open: ({ page, t }) => openTab(page, t(`common.tabs.${tab}`)),
  })
}

for (const tab of ["chats", "drive", "lab"] as const) {
  captureScreen(`long-names-${tab}-detail`, {
    seed,
    async open({ page, t }) {
      await openTab(page, t(`common.tabs.${tab}`))
      await page.getByRole("button", { name: NAME_PATTERN }).first().tap()
    },
  })
}

captureScreen("long-names-staff-order", {
  role: "staff",
  seed,
  open: ({ page, data }) => openQueueItem(page, data.orderNumber),
})
