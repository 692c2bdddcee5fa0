import type {
  AccountUpdate,
  CodeVerification,
  DeviceRegistration,
  NewFeedback,
  PasswordCredentials,
  PointsEntry,
  PointsPage,
  Session,
  User,
} from "@/services/api"

import { createPage } from "../createPage"
import { type FakeServer, Refusal } from "../FakeServer"

const CREATED_AT = "2027-01-02T09:00:00Z"

export function createUser(overrides: Partial<User> = {}): User {
  return {
    id: "user-1",
    email: "mei.lin@example.edu",
    displayName: "Mei Lin",
    org: "Example University",
    jobTitle: "Postdoc",
    role: "researcher",
    language: "en",
    pointsBalance: 100,
    agreedAt: CREATED_AT,
    createdAt: CREATED_AT,
    ...overrides,
  }
}

export function createPointsEntry(overrides: Partial<PointsEntry> = {}): PointsEntry {
  return {
    id: "entry-1",
    userId: "user-1",
    delta: 100,
    reason: "signup",
    refId: "",
    createdAt: CREATED_AT,
    ...overrides,
  }
}

export function addAccountRoutes(server: FakeServer) {
  const state = {
    user: createUser(),
    token: "token-1",
    password: "correct horse battery",
    code: "482915",
    pushToken: null as string | null,
    prices: { turnCostPoints: 1, toolCostPoints: 2, consultCostPoints: 0 },
    pointsEntries: [createPointsEntry()],
  }

  function createSession(isAuthorized: boolean, message: string): Session {
    if (!isAuthorized) throw new Refusal(401, "unauthorized", message)
    return { token: state.token, user: state.user }
  }

  server.on("GET /health", () => ({ status: "ok" }))
  server.on("POST /auth/code/request", () => undefined)
  server.on<CodeVerification>("POST /auth/code/verify", ({ body }) =>
    createSession(body.code === state.code, "That code is wrong or has expired."),
  )
  server.on<PasswordCredentials>("POST /auth/password", ({ body }) =>
    createSession(body.password === state.password, "Wrong e-mail address or password."),
  )
  server.on("POST /auth/agree", () => Object.assign(state.user, { agreedAt: CREATED_AT }))
  server.on("POST /auth/signout", () => undefined)
  server.on("GET /account", () => state.user)
  server.on<AccountUpdate>("PATCH /account", ({ body }) => Object.assign(state.user, body))
  server.on("DELETE /account", () => undefined)
  server.on<DeviceRegistration>("POST /devices", ({ body }) => {
    state.pushToken = body.token
  })
  server.on("DELETE /devices", () => {
    state.pushToken = null
  })
  server.on("GET /points", ({ query }): PointsPage => ({
    balance: state.user.pointsBalance,
    ...state.prices,
    ...createPage(state.pointsEntries, query),
  }))
  server.on<NewFeedback>("POST /feedback", ({ body }) => ({
    id: "feedback-1",
    userId: state.user.id,
    text: body.text,
    screenshotFileId: body.screenshotFileId ?? null,
    createdAt: CREATED_AT,
  }))

  return state
}
