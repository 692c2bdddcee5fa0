import type { NewOrder, Order, OrderStatus, OrderSummary } from "@/services/api"
import { buildOrderFromRequest, orderOptions } from "@dev/fixtures/orders"

import { createPage } from "../createPage"
import { type FakeServer, Refusal } from "../FakeServer"
import { getById } from "../getById"
import { createAttachment } from "./drive"

export function summarizeOrder(order: Order): OrderSummary {
  return { ...order, sequenceLength: order.sequence.length, deadline: order.delivery.deadline }
}

export function appendTimelineEntry(order: Order, status: OrderStatus, note = ""): Order {
  const timeline = [...order.timeline, { status, note, at: new Date().toISOString() }]
  return Object.assign(order, { status, timeline })
}

export function addOrderRoutes(server: FakeServer) {
  const state = { orders: [] as Order[], getOrder }

  function getOrder(orderId: string): Order {
    return getById(state.orders, orderId)
  }

  server.on("GET /orders/options", () => orderOptions)
  server.on("GET /orders/:id", ({ params }) => getOrder(params.id))

  server.on("GET /orders", ({ query }) => {
    const orders = state.orders.filter(({ status }) => !query.status || status === query.status)
    return createPage(orders.map(summarizeOrder), query)
  })

  // The fixture takes the idempotency key as the order's id.
  server.on<NewOrder>("POST /orders", ({ body }) => {
    const order = buildOrderFromRequest(body)
    order.attachments = order.attachmentFileIds.map((id) => createAttachment({ id }))
    if (!state.orders.some(({ id }) => id === order.id)) state.orders.unshift(order)
    return getOrder(order.id)
  })

  server.on("POST /orders/:id/cancel", ({ params }) => {
    const order = getOrder(params.id)
    if (order.status !== "submitted") {
      throw new Refusal(409, "order_not_cancellable", "The lab has already accepted this order.")
    }
    return appendTimelineEntry(order, "cancelled")
  })

  return state
}
