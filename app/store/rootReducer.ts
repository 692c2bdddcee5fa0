import AsyncStorage from "@react-native-async-storage/async-storage"
import { type Action, combineReducers } from "@reduxjs/toolkit"
import { createTransform, persistReducer } from "redux-persist"

import { api } from "@/services/api"

import { chatDraftsReducer } from "./chatDrafts"
import { connectivityReducer } from "./connectivity"
import { consultDraftReducer } from "./consultDraft"
import { feedbackDraftReducer } from "./feedbackDraft"
import { orderDraftsReducer } from "./orderDrafts"
import { type CacheEntries, MAX_CACHE_LENGTH, selectPersistedEntries } from "./persistedCache"
import { preferencesReducer } from "./preferences"
import { sessionReducer, signedIn, signedOut } from "./session"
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

/** Drafts outlast an expired session, but only their owner may sign in to them. */
function clearsUserState(action: Action, expiredUserId: string | undefined): boolean {
  return signedOut.match(action) || (signedIn.match(action) && action.payload.id !== expiredUserId)
}

/** Each store needs its own reducer, because a persisted reducer holds its pending writes. */
export function createRootReducer() {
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

  return persistReducer<ReturnType<typeof combinedReducer>>(rootConfig, (state, action) => {
    if (!state || !clearsUserState(action, state.session.expiredUserId)) {
      return combinedReducer(state, action)
    }
    // Every slice that is not listed here is reset. The session thunks reset `api`.
    return combinedReducer(
      { api: state.api, preferences: state.preferences, connectivity: state.connectivity },
      action,
    )
  })
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>
