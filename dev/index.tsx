import { registerRootComponent } from "expo"

import { App } from "@/app"
import { apiClient } from "@/services/api/client"
import { createAppStore } from "@/store"

import { previewDevice } from "./previewDevice"

// The API runs on the preview's host. `?apiPort=` lets one bundle serve any port.
const apiPort =
  new URLSearchParams(location.search).get("apiPort") ?? process.env.EXPO_PUBLIC_API_PORT ?? "8080"

apiClient.setBaseURL(
  process.env.EXPO_PUBLIC_API_BASE_URL || `http://${location.hostname}:${Number(apiPort)}`,
)
const store = createAppStore(previewDevice)

registerRootComponent(() => <App device={previewDevice} store={store} />)
