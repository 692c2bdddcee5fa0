import { FakeServer } from "./FakeServer"
import { FakeXMLHttpRequest } from "./FakeXMLHttpRequest"
import { addAccountRoutes } from "./routes/account"
import { addChatRoutes } from "./routes/chats"
import { addConsultRoutes } from "./routes/consults"
import { addDriveRoutes } from "./routes/drive"
import { addOrderRoutes } from "./routes/orders"

/** Creates an empty fake API and sends all requests to it. Each area exposes its mutable state. */
export function createFakeApi() {
  const server = new FakeServer()
  FakeXMLHttpRequest.server = server
  return Object.assign(server, {
    account: addAccountRoutes(server),
    chats: addChatRoutes(server),
    drive: addDriveRoutes(server),
    orders: addOrderRoutes(server),
    consults: addConsultRoutes(server),
  })
}

export type FakeApi = ReturnType<typeof createFakeApi>
