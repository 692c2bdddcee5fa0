import {
  configureStore,
  createListenerMiddleware,
  type ThunkAction,
  type UnknownAction,
} from "@reduxjs/toolkit"

import { api } from "@/services/api"
import type { DeviceServices } from "@/services/device"

import { createRootReducer, type RootState } from "./rootReducer"

export function createAppStore(device: DeviceServices) {
  return configureStore({
    reducer: createRootReducer(),
    devTools: __DEV__,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { device } },
        // Both checks traverse the whole cache on every action, including each streamed token.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListenerMiddleware().middleware)
        .concat(api.middleware),
  })
}

export type { RootState }
export type AppStore = ReturnType<typeof createAppStore>
export type AppDispatch = AppStore["dispatch"]
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  { device: DeviceServices },
  UnknownAction
>
