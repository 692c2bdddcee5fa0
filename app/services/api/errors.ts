import { type ApiErrorResponse, TIMEOUT_ERROR } from "apisauce"

import { i18n } from "@/i18n"

export type ApiError = {
  /** The HTTP status, or null when no response arrived. */
  status: number | null
  /** The server's error code, or else "unreachable", "timeout" or "unexpected". */
  code: string
  /** Text for the user, in the interface language. */
  message: string
}

function hasCodeAndMessage(value: unknown): value is Pick<ApiError, "code" | "message"> {
  return (
    typeof value === "object" &&
    value !== null &&
    "code" in value &&
    typeof value.code === "string" &&
    "message" in value &&
    typeof value.message === "string"
  )
}

export function createClientError(
  code: "unreachable" | "timeout" | "unexpected",
  status: number | null = null,
): ApiError {
  return { status, code, message: i18n.t(`common.errors.${code}`) }
}

export function convertErrorResponse({
  status,
  data,
  problem,
}: ApiErrorResponse<unknown>): ApiError {
  if (!status) return createClientError(problem === TIMEOUT_ERROR ? "timeout" : "unreachable")
  if (!hasCodeAndMessage(data)) return createClientError("unexpected", status)
  return { status, code: data.code, message: data.message }
}

export function isApiError(error: unknown): error is ApiError {
  return hasCodeAndMessage(error) && "status" in error
}

/** Returns true for a 4xx response, which proves that the request had no effect. */
export function isRefusal(error: unknown): boolean {
  return isApiError(error) && error.status !== null && error.status < 500
}

export function isConflict(error: unknown): boolean {
  return isApiError(error) && error.status === 409
}

/** Returns text for the user. The message of an error that is not an ApiError is never shown. */
export function getErrorMessage(error: unknown): string {
  return isApiError(error) ? error.message : i18n.t("common.errors.unexpected")
}
