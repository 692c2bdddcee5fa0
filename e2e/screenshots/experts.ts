import { addHours } from "date-fns/addHours"

import { openTab, pickDate, tapButton } from "../support"
import type { Account } from "../support/accounts"
import { captureScreen } from "../support/captureScreen"
import { createConsultation, createSlot, MEETING_LINK } from "../support/consults"

async function seedConsultations({ researcher, staff }: { researcher: Account; staff: Account }) {
  const closed = await createConsultation(researcher, {
    topic: "protocol",
    mode: "message",
    question: "Which assay suits a 96-variant screen?",
  })
  await researcher.api.post(`/consults/${closed.id}/close`)
  const answered = await createConsultation(researcher, {
    topic: "ai_review",
    mode: "message",
    question: "Are these two mutations safe to combine?",
  })
  await staff.api.post(`/consults/${answered.id}/messages`, { text: "Yes. They are 14 Å apart." })
  const file = await researcher.api.uploadFile(
    "fractions.csv",
    "fraction,mg\npellet,41\nsoluble,3\n",
  )
  const { id } = await createConsultation(researcher, { attachmentFileIds: [file.id] })
  await staff.api.post(`/consults/${id}/messages`, {
    text: "That suggests inclusion bodies. Before we meet, try 18 °C overnight with 0.1 mM IPTG and run both fractions on a gel.",
  })
  await staff.api.post(`/staff/consults/${id}/schedule`, {
    meetingAt: createSlot(3),
    meetingLink: MEETING_LINK,
  })
}

captureScreen("experts", {
  seed: seedConsultations,
  open: ({ page, t }) => openTab(page, t("common.tabs.experts")),
  dataPath: /^\/consults$/,
  hasEmptyState: true,
})

captureScreen("consult-form", {
  open: async ({ page, t }) => {
    await openTab(page, t("common.tabs.experts"))
    await tapButton(page, t("experts.topics.troubleshooting"))
    await openTab(page, t("experts.modes.meeting"))
    await page
      .getByRole("textbox", { name: t("experts.form.question") })
      .fill("The elution has two bands, at 30 and 24 kDa.")
    await pickDate(page, t("experts.form.slotLabel", { number: 1 }), addHours(Date.now(), 2))
  },
  hasOfflineState: true,
})

captureScreen("consult-thread", {
  seed: seedConsultations,
  open: async ({ page, t }) => {
    await openTab(page, t("common.tabs.experts"))
    await tapButton(page, /in the pellet/)
  },
  dataPath: /^\/consults\/[^/]+$/,
})
