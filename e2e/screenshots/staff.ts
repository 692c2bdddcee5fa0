import type { Page } from "@playwright/test"
import type { TFunction } from "i18next"

import { expect, tapButton } from "../support"
import type { Account } from "../support/accounts"
import { captureScreen } from "../support/captureScreen"
import { createConsultation } from "../support/consults"
import { createOrder } from "../support/orderForm"
import { openQueueItem } from "../support/staff"

async function seedRequests({ researcher }: { researcher: Account }) {
  const { orderNumber } = await createOrder(researcher, { fivePrimeSite: "NdeI" })
  await createConsultation(researcher, {
    question: `Should we change the sites of ${orderNumber}? NdeI cuts inside the gene.`,
  })
  await researcher.api.patch("/account", {
    displayName: "Ana Ribeiro",
    org: "Centre for Structural Biology",
  })
  return orderNumber
}

type Context = { page: Page; t: TFunction; data: string }

const openOrder = ({ page, data }: Context) => openQueueItem(page, data)
const openConsultations = ({ page, t }: Context) =>
  page.getByRole("tab", { name: t("staff.kinds.consultation") }).tap()

async function openConsultation(context: Context) {
  await openConsultations(context)
  await openQueueItem(context.page, context.data)
}

const staffScenario = { role: "staff", seed: seedRequests } as const

captureScreen("staff-queue", { ...staffScenario, dataPath: /^\/staff\/queue$/ })
captureScreen("staff-consultations", { ...staffScenario, open: openConsultations })
captureScreen("staff-search", {
  ...staffScenario,
  async open({ page, t, data }) {
    await page.getByPlaceholder(t("staff.search")).fill(data)
    await expect(page.getByText(`${t("staff.kinds.order")} · 1`, { exact: true })).toBeVisible()
  },
})
captureScreen("staff-no-results", {
  ...staffScenario,
  async open({ page, t }) {
    await page.getByPlaceholder(t("staff.search")).fill("kinase")
    await expect(page.getByText(t("common.list.noResultsTitle"))).toBeVisible()
  },
})
captureScreen("staff-order", {
  ...staffScenario,
  open: openOrder,
  dataPath: /^\/orders\/[\da-f-]+$/,
})
captureScreen("staff-consult", {
  ...staffScenario,
  open: openConsultation,
  dataPath: /^\/consults\/[^/]+$/,
})

// All tests share one queue, so its empty state needs a replaced response.
captureScreen("staff-queue-empty", {
  ...staffScenario,
  open: async (context) => {
    const json = { items: [], nextCursor: null, orderCount: 0, consultationCount: 0 }
    await context.page.route(/\/staff\/queue/, (route) => route.fulfill({ json }))
    await openConsultations(context)
  },
})

captureScreen("staff-update", {
  ...staffScenario,
  open: async (context) => {
    await openOrder(context)
    await tapButton(context.page, context.t("staff.order.update"))
  },
})

captureScreen("staff-schedule", {
  ...staffScenario,
  open: async (context) => {
    await openConsultation(context)
    await tapButton(context.page, context.t("staff.meeting.schedule"))
  },
})
