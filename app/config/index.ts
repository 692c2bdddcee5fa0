import Constants from "expo-constants"

export const APP_VERSION = Constants.expoConfig?.version ?? ""

/** Returns the value that API_BASE_URL had at build time. */
export function getApiBaseUrl(): string {
  const apiBaseUrl: unknown = Constants.expoConfig?.extra?.apiBaseUrl
  if (typeof apiBaseUrl !== "string") {
    throw new Error("extra.apiBaseUrl is missing from the Expo config: build with API_BASE_URL set")
  }
  return apiBaseUrl.replace(/\/+$/, "")
}
