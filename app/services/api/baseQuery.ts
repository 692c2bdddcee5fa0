import { createAction } from "@reduxjs/toolkit"
import type { BaseQueryFn } from "@reduxjs/toolkit/query"

import { apiClient, getAuthToken, getRequestHeaders } from "./client"
import { type ApiError, convertErrorResponse, createClientError } from "./errors"

export type ApiRequest = {
  url: string
  method?: string
  params?: Record<string, unknown>
  headers?: Record<string, string>
  body?: unknown
}

/** Dispatched when the server answers 401 to the current token. */
export const tokenRejected = createAction("request/tokenRejected")

export const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  { url, method = "GET", params, headers, body },
  { dispatch, signal },
) => {
  const sentToken = getAuthToken()
  const response = await apiClient.any<unknown>({
    url,
    method,
    params,
    signal,
    data: body,
    headers: { ...getRequestHeaders(), ...headers },
  })

  if (response.ok) {
    // A captive portal answers 200 with HTML, which must not replace cached data.
    const isJsonOrEmpty = !response.data || typeof response.data === "object"
    return isJsonOrEmpty
      ? { data: response.data ?? null }
      : { error: createClientError("unreachable") }
  }

  // A late response to a previous session's request must not end the current session.
  if (response.status === 401 && sentToken !== null && sentToken === getAuthToken()) {
    dispatch(tokenRejected())
  }
  return { error: convertErrorResponse(response) }
}
