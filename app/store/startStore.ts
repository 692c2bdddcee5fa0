import { AppState } from "react-native"
import { addListener, isRejectedWithValue, type UnknownAction } from "@reduxjs/toolkit"
import { setupListeners } from "@reduxjs/toolkit/query"
import { type Persistor, persistStore } from "redux-persist"

import { i18n } from "@/i18n"
import { isApiError, isRefusal } from "@/services/api"
import { tokenRejected } from "@/services/api/baseQuery"
import { monitorConnectivity } from "@/services/connectivity"

import { connectivityChanged, selectIsOnline } from "./connectivity"
import { preferencesChanged, selectLanguage, selectPreferences } from "./preferences"
import { expireSession, restoreSession, retrySignOuts } from "./sessionThunks"

import type { AppStore, AppThunk } from "."

function applyPreferences(): AppThunk {
  return (_dispatch, getState, { device }) => {
    const language = selectLanguage(getState())
    if (language !== i18n.language) void i18n.changeLanguage(language)
    device.setColorScheme(selectPreferences(getState()).theme)
  }
}

function isServerFailure(action: UnknownAction): boolean {
  return isRejectedWithValue(action) && isApiError(action.payload) && !isRefusal(action.payload)
}

/** Reports connectivity and app focus to the store and to RTK Query. */
function watchEnvironment({ dispatch, getState }: AppStore, persistor: Persistor): () => void {
  return setupListeners(dispatch, (_dispatch, { onFocus, onFocusLost, onOnline, onOffline }) => {
    const monitor = monitorConnectivity((isOnline) => {
      if (isOnline) void dispatch(retrySignOuts())
      if (isOnline === selectIsOnline(getState())) return
      dispatch(connectivityChanged(isOnline))
      dispatch(isOnline ? onOnline() : onOffline())
    })

    const removeFailureListener = dispatch(
      addListener({
        predicate: isServerFailure,
        effect: monitor.probeServer,
      }),
    )

    const appStateSubscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") {
        dispatch(onFocus())
      } else {
        dispatch(onFocusLost())
        void persistor.flush()
      }
    })

    return () => {
      removeFailureListener()
      monitor.stop()
      appStateSubscription.remove()
    }
  })
}

/**
 * Restores the persisted state and the session, then starts the store's subscriptions.
 * Resolves with a function that stops them and writes the pending state.
 */
export async function startStore(store: AppStore): Promise<() => void> {
  const { dispatch } = store
  const persistor = await new Promise<Persistor>((resolve) => {
    const pendingPersistor = persistStore(store, null, () => resolve(pendingPersistor))
  })
  dispatch(applyPreferences())
  await dispatch(restoreSession())

  dispatch(
    addListener({ actionCreator: preferencesChanged, effect: () => dispatch(applyPreferences()) }),
  )
  dispatch(addListener({ actionCreator: tokenRejected, effect: () => dispatch(expireSession()) }))
  const stopWatching = watchEnvironment(store, persistor)

  return () => {
    stopWatching()
    void persistor.flush()
    persistor.pause()
  }
}
