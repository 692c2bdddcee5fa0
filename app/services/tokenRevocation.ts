import { apiClient } from "./api/client"
import type { SecureStorage } from "./device"

const PENDING_TOKENS_KEY = "tokensPendingRevocation"

/** A 401 means that the session has already ended. A 200 comes from a captive portal. */
const REVOKED_STATUSES = [204, 401]

async function readPendingTokens(storage: SecureStorage): Promise<string[]> {
  return JSON.parse((await storage.getItem(PENDING_TOKENS_KEY)) ?? "[]")
}

let lastUpdate = Promise.resolve()

/** Updates run one at a time, so that a retry cannot overwrite the token of a new sign-out. */
function updatePendingTokens(storage: SecureStorage, update: (tokens: string[]) => string[]) {
  lastUpdate = lastUpdate
    .then(() => readPendingTokens(storage))
    .then((tokens) => storage.setItem(PENDING_TOKENS_KEY, JSON.stringify(update(tokens))))
    .catch(logStorageError)
  return lastUpdate
}

async function sendRevocation(storage: SecureStorage, token: string): Promise<void> {
  const headers = { Authorization: `Bearer ${token}` }
  const { status } = await apiClient.post("/auth/signout", undefined, { headers })
  if (!status || !REVOKED_STATUSES.includes(status)) return
  await updatePendingTokens(storage, (tokens) => tokens.filter((other) => other !== token))
}

function logStorageError(error: unknown): void {
  console.warn(`access to ${PENDING_TOKENS_KEY} in secure storage failed:`, error)
}

/**
 * Ends the server session of `token`, which also removes its push token. `token` stays in `storage`
 * until the server confirms. The request is sent even if `storage` fails.
 */
export async function revokeToken(storage: SecureStorage, token: string): Promise<void> {
  await updatePendingTokens(storage, (tokens) => [...tokens, token])
  await sendRevocation(storage, token)
}

/** Repeats each revocation that the server has not confirmed. */
export async function retryRevocations(storage: SecureStorage): Promise<void> {
  try {
    for (const token of await readPendingTokens(storage)) await sendRevocation(storage, token)
  } catch (error) {
    logStorageError(error)
  }
}
