import type { MeetingSchedule, Requester, StaffQueueItem, TimelineUpdate } from "@/services/api"

import { createPage } from "../createPage"
import { createFakeApi, type FakeApi } from "../index"
import { summarizeConsultation } from "./consults"
import { appendTimelineEntry, summarizeOrder } from "./orders"

const requester: Requester = { displayName: "Ana Ribeiro", org: "", email: "ana@example.org" }

/** Creates a fake API that also has the staff routes, and whose user has the staff role. */
export function createStaffFakeApi(): FakeApi {
  const fakeApi = createFakeApi()
  fakeApi.account.user.role = "staff"

  fakeApi.on("GET /staff/queue", ({ query }) => {
    const matches = listQueueItems(fakeApi).filter((item) => containsText(item, query.query))
    const items = matches.filter(
      ({ kind, order }) => kind === query.kind && (!query.status || order?.status === query.status),
    )
    return {
      ...createPage(items, query),
      orderCount: matches.filter(({ kind }) => kind === "order").length,
      consultationCount: matches.filter(({ kind }) => kind === "consultation").length,
    }
  })

  fakeApi.on<TimelineUpdate>("POST /staff/orders/:id/timeline", ({ params, body }) => {
    const order = fakeApi.orders.getOrder(params.id)
    return appendTimelineEntry(order, body.status ?? order.status, body.note)
  })

  fakeApi.on<MeetingSchedule>("POST /staff/consults/:id/schedule", ({ params, body }) =>
    Object.assign(fakeApi.consults.getConsultation(params.id), body, { status: "scheduled" }),
  )

  return fakeApi
}

function listQueueItems({ orders, consults }: FakeApi): StaffQueueItem[] {
  return [
    ...orders.orders.map(summarizeOrder).map((order): StaffQueueItem => {
      const { id, createdAt } = order
      return { id, createdAt, requester, kind: "order", order }
    }),
    ...consults.consultations.map(summarizeConsultation).map((consultation): StaffQueueItem => {
      const { id, createdAt } = consultation
      return { id, createdAt, requester, kind: "consultation", consultation }
    }),
  ]
}

function containsText({ order, consultation }: StaffQueueItem, searchText = ""): boolean {
  const itemText = [order?.orderNumber, order?.name, consultation?.question].join(" ")
  return itemText.toLowerCase().includes(searchText.toLowerCase())
}
