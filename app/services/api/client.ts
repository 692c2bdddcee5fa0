import { create } from "apisauce"

import { getLanguage } from "@/i18n"

const REQUEST_TIMEOUT_MS = 90_000

/** The entry point sets the base URL. */
export const apiClient = create({ baseURL: undefined, timeout: REQUEST_TIMEOUT_MS })

// Held outside the Redux state, so that it cannot be persisted with it.
let authToken: string | null = null

export function getAuthToken(): string | null {
  return authToken
}

export function setAuthToken(token: string | null): void {
  authToken = token
}

/** Returns the absolute URL of `path`, for requests that bypass `apiClient`. */
export function getApiUrl(path: string): string {
  return apiClient.getBaseURL() + path
}

export function getRequestHeaders(): Record<string, string> {
  return {
    "Accept-Language": getLanguage(),
    ...(authToken !== null && { Authorization: `Bearer ${authToken}` }),
  }
}
