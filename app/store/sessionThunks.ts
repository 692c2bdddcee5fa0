import type { UnknownAction } from "@reduxjs/toolkit"

import { api, type Session } from "@/services/api"
import { getAuthToken, setAuthToken } from "@/services/api/client"
import { retryRevocations, revokeToken } from "@/services/tokenRevocation"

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

/** Removes the token, cache, files and notifications from this phone, and dispatches `endAction`. */
function clearSession(endAction: UnknownAction): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device }) => {
    setAuthToken(null)
    dispatch(endAction)
    dispatch(api.util.resetApiState())
    // Each step runs even if another fails, as unregistering does in a build without push.
    await Promise.allSettled([
      device.secureStorage.deleteItem(TOKEN_STORAGE_KEY),
      device.files.clearFiles(),
      device.notifications.unregisterDevice(),
    ])
  }
}

/** Clears a session that the user ended, including the drafts. */
export function endSession(): AppThunk<Promise<void>> {
  return clearSession(signedOut())
}

/** Clears a session that the server ended, and keeps the drafts for the same user's next session. */
export function expireSession(): AppThunk<Promise<void>> {
  return clearSession(sessionExpired())
}

/** Ends the session without waiting for the server to revoke the token, so also offline. */
export function signOut(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { device }) => {
    const token = getAuthToken()
    if (token !== null) void revokeToken(device.secureStorage, token)
    return dispatch(endSession())
  }
}

/** Sends the sign-outs that have not reached the server. */
export function retrySignOuts(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { device }) => retryRevocations(device.secureStorage)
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
    if (token === null) void dispatch(expireSession())
    else setAuthToken(token)
  }
}
