import type { OrderSummary } from "@/services/api"

import { createPage } from "../createPage"
import type { FakeServer } from "../FakeServer"

export function addOrderRoutes(server: FakeServer) {
  const state = { orders: [] as OrderSummary[] }

  server.on("GET /orders", ({ query }) => createPage(state.orders, query))

  return state
}
