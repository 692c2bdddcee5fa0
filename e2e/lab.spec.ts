import type { Page } from "@playwright/test"

import type { Order, OrderPage } from "@/services/api"
import { GFP_DNA, GFP_PROTEIN, LYSOZYME_PROTEIN } from "@dev/fixtures/orders"

import { type Account, expect, openApp, openTab, tapButton, test } from "./support"
import { createOrder, selectOption } from "./support/orderForm"
import { advanceOrder, openQueueItem } from "./support/staff"

async function openOrderForm(page: Page, researcher: Account, serviceName: RegExp): Promise<void> {
  await openApp(page, researcher)
  await openTab(page, "Lab")
  await tapButton(page, serviceName)
}

async function pasteSequence(page: Page, text: string): Promise<void> {
  await page.getByRole("textbox", { name: "Sequence" }).fill(text)
}

async function openNextSteps(page: Page, ...stepNames: string[]): Promise<void> {
  for (const stepName of stepNames) await tapButton(page, `Next: ${stepName}`)
}

async function submitSynthesisOrder(page: Page): Promise<void> {
  await openNextSteps(page, "host and vector", "sites", "delivery", "review")
  await tapButton(page, "Submit order")
  await expect(page.getByRole("button", { name: "Cancel order" })).toBeVisible()
}

async function getOnlyOrder({ api }: Account): Promise<Order> {
  const { items } = await api.get<OrderPage>("/orders")
  expect(items).toHaveLength(1)
  return api.get(`/orders/${items[0].id}`)
}

test("acceptance 6: a Z is highlighted at its position and blocks submission", async ({
  page,
  researcher,
}) => {
  await openOrderForm(page, researcher, /^Gene synthesis/)

  await pasteSequence(page, `>gfp\n${GFP_DNA.slice(0, 649)}Z${GFP_DNA.slice(650)}`)
  await tapButton(page, "Z at 650")

  await expect(page.getByTestId("sequence-highlight-danger")).toHaveText("Z")
  await expect(page.getByTestId("sequence-highlight-danger")).toBeInViewport()
  await expect(page.getByRole("button", { name: "Next: host and vector" })).toBeDisabled()
})

test("acceptance 7: acceptance reaches the timeline, notifies and removes Cancel", async ({
  page,
  secondPage: staffPage,
  researcher,
  staff,
  t,
}) => {
  await openOrderForm(page, researcher, /^Gene synthesis/)
  await pasteSequence(page, `>gfp\n${GFP_DNA}`)
  const registration = page.waitForResponse(
    (response) => response.url().endsWith("/devices") && response.request().method() === "POST",
  )
  await submitSynthesisOrder(page)
  await registration
  const order = await getOnlyOrder(researcher)
  await openApp(staffPage, staff)
  await openQueueItem(staffPage, order.orderNumber)

  // The banner dismisses itself, so the assertion starts together with the change.
  await Promise.all([
    advanceOrder(staffPage, t, "accepted", "Synthesis starts tomorrow."),
    expect(page.getByRole("alert", { name: "Notification" })).toContainText(order.orderNumber),
  ])

  await expect(page.getByRole("listitem").filter({ hasText: "Accepted" })).toContainText(
    "Synthesis starts tomorrow.",
  )
  await expect(page.getByRole("button", { name: "Cancel order" })).toBeHidden()
})

test("acceptance 11: an order opens its attachment after the file is deleted from the drive", async ({
  page,
  researcher,
}) => {
  await researcher.api.uploadFile("gfp.fasta", `>gfp\n${GFP_DNA}\n`)
  await openOrderForm(page, researcher, /^Gene synthesis/)
  await tapButton(page, "From drive")
  await page.getByRole("dialog").getByText("gfp.fasta").tap()
  await submitSynthesisOrder(page)
  const { orderNumber } = await getOnlyOrder(researcher)
  await tapButton(page, "Back")

  await openTab(page, "Drive")
  await tapButton(page, "More actions for gfp.fasta")
  await tapButton(page, "Delete")
  const warning = page.getByRole("dialog", { name: "Delete gfp.fasta?" })
  await expect(warning).toContainText("The order keeps its own copy.")
  await expect(warning).toContainText(orderNumber)
  await tapButton(warning, /^Delete/)
  await expect(page.getByRole("heading", { name: "Keep your research files here" })).toBeVisible()

  await openTab(page, "Lab")
  await tapButton(page, /^gfp, Submitted/)
  await tapButton(page, /^gfp\.fasta/)
  await expect(page.getByRole("heading", { name: "gfp.fasta" })).toBeVisible()
  await expect(page.getByText(/ATGAGTAAAG\sGAGAAGAACT/).filter({ visible: true })).toBeVisible()
})

test("an expression order from one record of a file is created once on a double tap", async ({
  page,
  researcher,
}) => {
  await researcher.api.uploadFile(
    "targets.fasta",
    `>gfp\n${GFP_PROTEIN}\n>lysozyme\n${LYSOZYME_PROTEIN}\n`,
  )
  await openApp(page, researcher)
  await openTab(page, "Drive")
  await tapButton(page, /^targets\.fasta/)
  await tapButton(page, "Use in order")
  await tapButton(page, /^Protein expression/)
  await tapButton(page, /^lysozyme/)
  await openNextSteps(page, "host and vector")
  await selectOption(page, "Host", "P. pastoris")
  await tapButton(page, "Use pPICZα A")
  await openNextSteps(page, "sites", "expression")
  await page.getByRole("textbox", { name: "Inducer concentration" }).fill("0,75")
  await openNextSteps(page, "delivery", "review")

  await page.getByRole("button", { name: "Submit order" }).dblclick()

  await expect(page.getByRole("list", { name: "Order timeline" })).toBeVisible()
  expect(await getOnlyOrder(researcher)).toMatchObject({
    sequence: LYSOZYME_PROTEIN,
    vector: "ppicz-alpha-a",
    expressionConditions: { inducer: "methanol", inducerConc: "0.75 % v/v", temperatureC: 28 },
    attachments: [{ name: "targets.fasta" }],
  })
})

test("a purification order is submitted despite a site warning", async ({ page, researcher }) => {
  await openOrderForm(page, researcher, /^Protein purification/)
  await pasteSequence(page, `>gfp\n${GFP_DNA}`)
  await openNextSteps(page, "host and vector", "sites")
  await selectOption(page, "5′ end", "NdeI")
  await selectOption(page, "3′ end", "XhoI")
  await expect(page.getByRole("alert")).toContainText("NdeI also cuts inside your sequence")
  await openNextSteps(page, "expression", "purification", "delivery", "review")

  await tapButton(page, "Submit order")

  await expect(page.getByText(/^Order FW-\d+ submitted$/)).toBeVisible()
  expect(await getOnlyOrder(researcher)).toMatchObject({
    sites: ["NdeI", "XhoI"],
    purification: { method: "ni_nta", tag: "His6" },
  })
})

test("Order again repeats an order, including a file since deleted from the drive", async ({
  page,
  researcher,
}) => {
  const file = await researcher.api.uploadFile("gfp.fasta", `>gfp\n${GFP_DNA}\n`)
  await createOrder(researcher, { attachments: [{ ...file, isDeleted: false }] })
  await researcher.api.delete(`/files/${file.id}`)
  await openApp(page, researcher)
  await openTab(page, "Lab")
  await tapButton(page, /^gfp, Submitted/)

  await tapButton(page, "Order again")
  await tapButton(page, "Submit order")

  await expect(page.getByText(/^Order FW-\d+ submitted$/)).toBeVisible()
  await expect(page.getByRole("button", { name: /^gfp\.fasta/ })).toBeVisible()
  expect((await researcher.api.get<OrderPage>("/orders")).items).toHaveLength(2)
})
