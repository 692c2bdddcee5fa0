import type { ConsultationSummary } from "@/services/api"

import { createPage } from "../createPage"
import type { FakeServer } from "../FakeServer"

export function addConsultRoutes(server: FakeServer) {
  const state = { consultations: [] as ConsultationSummary[] }

  server.on("GET /consults", ({ query }) => createPage(state.consultations, query))

  return state
}
