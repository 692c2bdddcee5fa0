import { registerRootComponent } from "expo"

import { App } from "@/app"
import { getApiBaseUrl } from "@/config"
import { apiClient } from "@/services/api/client"
import { nativeDevice } from "@/services/device/nativeDevice"
import { createAppStore } from "@/store"

apiClient.setBaseURL(getApiBaseUrl())
const store = createAppStore(nativeDevice)

registerRootComponent(() => <App device={nativeDevice} store={store} />)
