import Constants from "expo-constants"

function getApiBaseUrl(): string {
  const apiBaseUrl: unknown = Constants.expoConfig?.extra?.apiBaseUrl
  if (typeof apiBaseUrl !== "string") {
    throw new Error("extra.apiBaseUrl is missing from the Expo config: build with API_BASE_URL set")
  }
  return apiBaseUrl
}

export const config = {
  apiBaseUrl: getApiBaseUrl(),
  appVersion: Constants.expoConfig?.version ?? "",
}
