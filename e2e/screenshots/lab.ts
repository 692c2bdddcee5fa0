import type { Page } from "@playwright/test"
import type { TFunction } from "i18next"

import { ORDER_STEPS, type OrderStep } from "@/domain/orderSteps"
import type { Order, OrderService } from "@/services/api"
import { GFP_DNA, LYSOZYME_PROTEIN } from "@dev/fixtures/orders"

import { type Account, captureScreen, openTab, tapButton } from "../support"
import { createOrder, selectOption } from "../support/orderForm"

type Context = { page: Page; t: TFunction }

const TIMELINE_UPDATES = [
  { status: "accepted", note: "Construct confirmed. Cloning starts tomorrow." },
  { status: "in_progress", note: "Strong soluble band at 30 kDa. Scaling up next." },
  { status: "shipped" },
  { status: "completed" },
]

async function advanceOrder(staff: Account, { id }: Order, updateCount: number): Promise<void> {
  for (const update of TIMELINE_UPDATES.slice(0, updateCount)) {
    await staff.api.post(`/staff/orders/${id}/timeline`, update)
  }
}

async function seedOrders({ researcher, staff }: { researcher: Account; staff: Account }) {
  const file = await researcher.api.uploadFile("gfp.fasta", `>gfp\n${GFP_DNA}\n`)
  const synthesis = {
    service: "synthesis",
    name: "Reporter insert",
    threePrimeSite: "HindIII",
  } as const
  await advanceOrder(staff, await createOrder(researcher, synthesis), 4)
  await advanceOrder(
    staff,
    await createOrder(researcher, { attachments: [{ ...file, isDeleted: false }] }),
    2,
  )
  await createOrder(researcher, {
    service: "expression",
    name: "Lysozyme",
    sequenceText: LYSOZYME_PROTEIN,
    seqType: "protein",
    vector: "pet-22b",
    keepsCTerminalTag: true,
  })
}

async function openForm({ page, t }: Context, service: OrderService, text: string): Promise<void> {
  await openTab(page, t("common.tabs.lab"))
  await tapButton(page, new RegExp(`^${t(`order.services.${service}`)}`))
  await page.getByRole("textbox", { name: t("lab.sequence.label") }).fill(text)
}

async function openPurificationStep(context: Context, targetStep: OrderStep): Promise<void> {
  const { page, t } = context
  const steps = ORDER_STEPS.purification
  await openForm(context, "purification", `>gfp\n${GFP_DNA}`)
  for (const step of steps.slice(1, steps.indexOf(targetStep) + 1)) {
    await tapButton(page, t(`lab.form.next.${step}`))
    if (step !== "sites") continue
    await selectOption(
      page,
      t("lab.sites.fivePrimeSite"),
      targetStep === "sites" ? "NdeI" : "BamHI",
    )
    await selectOption(page, t("lab.sites.threePrimeSite"), "XhoI")
  }
}

async function openOrder({ page, t }: Context, name: RegExp): Promise<void> {
  await openTab(page, t("common.tabs.lab"))
  await tapButton(page, name)
}

captureScreen("lab", {
  seed: seedOrders,
  open: ({ page, t }) => openTab(page, t("common.tabs.lab")),
  dataPath: /^\/orders$/,
  hasEmptyState: true,
})

captureScreen("lab-draft", {
  async open({ page, t }) {
    await openForm({ page, t }, "synthesis", `>gfp\n${GFP_DNA}`)
    await tapButton(page, t("components.back"))
    await tapButton(page, new RegExp(`^${t("order.services.synthesis")}`))
  },
})

captureScreen("order-form-new", { open: (context) => openForm(context, "expression", "") })

captureScreen("order-form-invalid", {
  open: (context) =>
    openForm(
      context,
      "synthesis",
      `>gfp\n${GFP_DNA.slice(0, 46)}Z${GFP_DNA.slice(47, 101)}U${GFP_DNA.slice(102)}`,
    ),
})

for (const step of ORDER_STEPS.purification) {
  captureScreen(`order-form-${step}`, {
    open: (context) => openPurificationStep(context, step),
    hasOfflineState: step === "review",
  })
}

captureScreen("order-form-enzymes", {
  async open({ page, t }) {
    await openPurificationStep({ page, t }, "sites")
    await page.getByRole("combobox", { name: t("lab.sites.fivePrimeSite") }).tap()
  },
})

captureScreen("order-confirmation", {
  async open({ page, t }) {
    await openPurificationStep({ page, t }, "review")
    await tapButton(page, t("lab.form.submit"))
    await page.getByRole("list", { name: t("order.timeline.label") }).waitFor()
  },
})

captureScreen("order-detail", {
  seed: seedOrders,
  open: (context) => openOrder(context, /^gfp, /),
  dataPath: /^\/orders\/[\da-f-]{36}$/,
})

captureScreen("order-detail-submitted", {
  seed: seedOrders,
  open: (context) => openOrder(context, /^Lysozyme, /),
})
