import type { Conversation } from "@/services/api"

import { createPage } from "../createPage"
import type { FakeServer } from "../FakeServer"

export function addChatRoutes(server: FakeServer) {
  const state = { conversations: [] as Conversation[] }

  server.on("GET /conversations", ({ query }) => createPage(state.conversations, query))

  return state
}
