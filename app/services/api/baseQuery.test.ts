import type { BaseQueryApi } from "@reduxjs/toolkit/query"

import { createFakeApi } from "@dev/fakeApi"

import { baseQuery, tokenRejected } from "./baseQuery"
import { setAuthToken } from "./client"
import { getErrorMessage } from "./errors"

function requestAccount(dispatch: BaseQueryApi["dispatch"] = jest.fn()) {
  return baseQuery({ url: "/account" }, { dispatch } as BaseQueryApi, {})
}

it("returns the status, code and message of a refusal", async () => {
  const expectedError = { status: 402, code: "insufficient_points", message: "Not enough points" }
  createFakeApi().refuseRoute("GET /account", expectedError)

  expect(await requestAccount()).toEqual({ error: expectedError })
})

it("reports a failed connection as unreachable", async () => {
  createFakeApi().isReachable = false

  expect(await requestAccount()).toMatchObject({ error: { status: null, code: "unreachable" } })
})

it("reports the HTML of a captive portal as unreachable", async () => {
  createFakeApi().on("GET /account", () => "<html>Campus Wi-Fi</html>")

  expect(await requestAccount()).toMatchObject({ error: { code: "unreachable" } })
})

it.each([
  ["token-1", [[tokenRejected()]]],
  ["token-2", []],
])(
  "on a 401 to token-1 while the token is %s, dispatches %j",
  async (currentToken, expectedCalls) => {
    createFakeApi().refuseRoute("GET /account", { status: 401, message: "Sign in again." })
    const dispatch = jest.fn()
    setAuthToken("token-1")

    const pendingResult = requestAccount(dispatch)
    setAuthToken(currentToken)
    await pendingResult

    expect(dispatch.mock.calls).toEqual(expectedCalls)
  },
)

it("hides the message of an error that is not from the API", () => {
  expect(getErrorMessage(new TypeError("x is undefined"))).toBe(
    "Something went wrong. Try again in a moment.",
  )
})
