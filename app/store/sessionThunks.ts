import { api, type Session } from "@/services/api"
import { apiClient, getRequestHeaders, setAuthToken } from "@/services/api/client"

import { selectUser, sessionExpired, signedIn, signedOut } from "./session"

import type { AppThunk } from "."

export const TOKEN_STORAGE_KEY = "authToken"

export function startSession({ token, user }: Session): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device }) => {
    await device.secureStorage.setItem(TOKEN_STORAGE_KEY, token)
    setAuthToken(token)
    dispatch(signedIn(user))
  }
}

/** Removes the token, cache, drafts, uploads and notifications from this phone. */
export function endSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device }) => {
    setAuthToken(null)
    dispatch(signedOut())
    dispatch(api.util.resetApiState())
    // Each step runs even if another fails, as unregistering does in a build without push.
    await Promise.allSettled([
      device.secureStorage.deleteItem(TOKEN_STORAGE_KEY),
      device.files.clearFiles(),
      device.notifications.unregisterDevice(),
    ])
  }
}

export function expireSession(): AppThunk {
  return (dispatch) => {
    void dispatch(endSession())
    dispatch(sessionExpired())
  }
}

/** Asks the server to revoke the token, and ends the session without waiting, so also offline. */
export function signOut(): AppThunk<Promise<void>> {
  return (dispatch) => {
    void apiClient.post("/auth/signout", undefined, { headers: getRequestHeaders() })
    return dispatch(endSession())
  }
}

/**
 * Resumes the persisted session. A token without a persisted user is ignored, since iOS keeps the
 * keychain after an uninstall. A user without a readable token is signed out.
 */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device }) => {
    if (selectUser(getState()) === null) {
      // The app may have been killed after a sign-out, before the emptied cache was written.
      dispatch(api.util.resetApiState())
      return
    }
    const token = await device.secureStorage.getItem(TOKEN_STORAGE_KEY).catch(() => null)
    if (token === null) dispatch(expireSession())
    else setAuthToken(token)
  }
}
