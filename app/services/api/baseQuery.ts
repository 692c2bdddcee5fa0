import { createAction } from "@reduxjs/toolkit"
import type { BaseQueryFn } from "@reduxjs/toolkit/query"

import { getAuthToken } from "./client"
import type { ApiError } from "./errors"
import { type ApiRequest, sendRequest } from "./sendRequest"

/** Dispatched when the server answers 401 to the current token. */
export const tokenRejected = createAction("request/tokenRejected")

export const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  request,
  { dispatch, signal },
) => {
  const sentToken = getAuthToken()
  const result = await sendRequest(request, signal)

  // A late response to a previous session's request must not end the current session.
  if (result.error?.status === 401 && sentToken !== null && sentToken === getAuthToken()) {
    dispatch(tokenRejected())
  }
  return result
}
