import { createFakeApi, type FakeApi } from "@dev/fakeApi"
import { createFakeSecureStorage } from "@dev/testing/createFakeSecureStorage"

import { retryRevocations, revokeToken } from "./tokenRevocation"

const SIGN_OUT_ROUTE = "POST /auth/signout"

function listSentTokens(fakeApi: FakeApi): string[] {
  return fakeApi.getRequests(SIGN_OUT_ROUTE).map(({ headers }) => headers.authorization)
}

/** Revokes `tokens` on a server set up by `configureApi`, and returns what a retry then sends. */
async function listRetriedTokens(tokens: string[], configureApi: (fakeApi: FakeApi) => void) {
  const storage = createFakeSecureStorage()
  configureApi(createFakeApi())
  for (const token of tokens) await revokeToken(storage, token)

  const workingApi = createFakeApi()
  await retryRevocations(storage)
  return listSentTokens(workingApi)
}

it.each<[string, (fakeApi: FakeApi) => void]>([
  ["a failed connection", (fakeApi) => (fakeApi.isReachable = false)],
  ["a server error", (fakeApi) => fakeApi.failRoute(SIGN_OUT_ROUTE)],
  ["a captive portal's page", (fakeApi) => fakeApi.on(SIGN_OUT_ROUTE, () => "<html></html>")],
])("retries every revocation after %s", async (_description, configureApi) => {
  const retriedTokens = await listRetriedTokens(["token-1", "token-2"], configureApi)

  expect(retriedTokens).toEqual(["Bearer token-1", "Bearer token-2"])
})

it.each<[string, (fakeApi: FakeApi) => void]>([
  ["204", () => undefined],
  ["401", (fakeApi) => fakeApi.refuseRoute(SIGN_OUT_ROUTE, { status: 401, message: "Sign in." })],
])("does not retry a revocation after a %s", async (_status, configureApi) => {
  expect(await listRetriedTokens(["token-1"], configureApi)).toEqual([])
})

it("sends the revocation when secure storage fails", async () => {
  const consoleWarn = jest.spyOn(console, "warn").mockImplementation()
  const fakeApi = createFakeApi()
  const setItem = () => Promise.reject(new Error("the keychain is locked"))

  await revokeToken({ ...createFakeSecureStorage(), setItem }, "token-1")
  consoleWarn.mockRestore()

  expect(listSentTokens(fakeApi)).toEqual(["Bearer token-1"])
})
