import type { Language } from "@/i18n"
import { createAppStore } from "@/store"
import { connectivityChanged } from "@/store/connectivity"
import { preferencesChanged } from "@/store/preferences"
import { startSession } from "@/store/sessionThunks"

import { createFakeApi, type FakeApi } from "../fakeApi"
import { createFakeDevice, type FakeDevice } from "./createFakeDevice"

export type StoreOptions = {
  /** The signed-in user is `fakeApi.account.user`. */
  fakeApi?: FakeApi
  device?: FakeDevice
  isSignedIn?: boolean
  isOnline?: boolean
  language?: Language
}

/** Creates the real store over a fake API and a fake device, for tests without screens. */
export async function createTestStore({
  fakeApi = createFakeApi(),
  device = createFakeDevice(),
  isSignedIn = true,
  isOnline = true,
  language,
}: StoreOptions = {}) {
  const store = createAppStore(device)
  const { token, user } = fakeApi.account
  fakeApi.isReachable = isOnline
  store.dispatch(connectivityChanged(isOnline))
  if (language) store.dispatch(preferencesChanged({ language }))
  if (isSignedIn) await store.dispatch(startSession({ token, user: { ...user } }))
  return { store, fakeApi, device }
}
