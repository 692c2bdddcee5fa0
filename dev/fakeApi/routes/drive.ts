import type { DriveFile } from "@/services/api"

import { createPage } from "../createPage"
import type { FakeServer } from "../FakeServer"

export function addDriveRoutes(server: FakeServer) {
  const state = { files: [] as DriveFile[] }

  server.on("GET /files", ({ query }) => createPage(state.files, query))

  return state
}
