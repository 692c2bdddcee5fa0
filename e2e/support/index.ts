export { expect } from "@playwright/test"

export * from "./accounts"
export * from "./actions"
export type { ApiClient } from "./ApiClient"
export { captureScreen } from "./captureScreen"
export { test } from "./fixtures"
