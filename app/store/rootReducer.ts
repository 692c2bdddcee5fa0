import AsyncStorage from "@react-native-async-storage/async-storage"
import { combineReducers, type UnknownAction } from "@reduxjs/toolkit"
import { createTransform, persistReducer } from "redux-persist"

import { api } from "@/services/api"

import { chatDraftsReducer } from "./chatDrafts"
import { connectivityReducer } from "./connectivity"
import { consultDraftReducer } from "./consultDraft"
import { feedbackDraftReducer } from "./feedbackDraft"
import { orderDraftsReducer } from "./orderDrafts"
import { type CacheEntries, MAX_CACHE_LENGTH, selectPersistedEntries } from "./persistedCache"
import { preferencesReducer } from "./preferences"
import { sessionReducer, signedOut } from "./session"
import { uploadsReducer } from "./uploads"

// With a timeout, redux-persist treats a slow read as empty storage and then overwrites it.
const storageConfig = { storage: AsyncStorage, timeout: 0 }

// The cache has its own storage key, so that typing in a draft does not rewrite it.
const cacheConfig = {
  ...storageConfig,
  key: "cache",
  throttle: 250,
  whitelist: ["queries"],
  transforms: [
    createTransform<CacheEntries, CacheEntries>(
      (entries) => selectPersistedEntries(entries, MAX_CACHE_LENGTH),
      (entries) => entries,
      { whitelist: ["queries"] },
    ),
  ],
}

const rootConfig = {
  ...storageConfig,
  key: "root",
  blacklist: ["api", "connectivity"],
}

const combinedReducer = combineReducers({
  api: persistReducer<ReturnType<typeof api.reducer>>(cacheConfig, api.reducer),
  session: sessionReducer,
  preferences: preferencesReducer,
  connectivity: connectivityReducer,
  chatDrafts: chatDraftsReducer,
  uploads: uploadsReducer,
  orderDrafts: orderDraftsReducer,
  consultDraft: consultDraftReducer,
  feedbackDraft: feedbackDraftReducer,
})

export type RootState = ReturnType<typeof combinedReducer>

/** At sign-out, resets every slice that is not listed here. `endSession` resets `api`. */
function reduceWithReset(state: RootState | undefined, action: UnknownAction): RootState {
  if (!state || !signedOut.match(action)) return combinedReducer(state, action)
  return combinedReducer(
    { api: state.api, preferences: state.preferences, connectivity: state.connectivity },
    action,
  )
}

export const rootReducer = persistReducer(rootConfig, reduceWithReset)
