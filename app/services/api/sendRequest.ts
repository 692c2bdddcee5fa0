import { apiClient, getRequestHeaders } from "./client"
import { type ApiError, convertErrorResponse, createClientError } from "./errors"

export type ApiRequest = {
  url: string
  method?: string
  params?: Record<string, unknown>
  headers?: Record<string, string>
  body?: unknown
}

/** `data` is null for an empty body. */
type ApiResult<Data> = { data: Data | null; error?: undefined } | { error: ApiError }

/** Sends a request with the current token and language. It never rejects. */
export async function sendRequest<Data>(
  { url, method = "GET", params, headers, body }: ApiRequest,
  signal?: AbortSignal,
): Promise<ApiResult<Data>> {
  const response = await apiClient.any<Data>({
    url,
    method,
    params,
    signal,
    data: body,
    headers: { ...getRequestHeaders(), ...headers },
  })

  if (!response.ok) return { error: convertErrorResponse(response) }
  if (!response.data) return { data: null }
  // A captive portal answers 200 with HTML, which must not replace cached data.
  if (typeof response.data !== "object") return { error: createClientError("unreachable") }
  return { data: response.data }
}
