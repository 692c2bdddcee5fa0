import { useState } from "react"

import type { Session } from "@/services/api"
import { useAppDispatch } from "@/store/hooks"
import { startSession } from "@/store/sessionThunks"

/** Starts the session that a request returns. `error` is that of the request or of secure storage. */
export function useAuthentication() {
  const dispatch = useAppDispatch()
  const [error, setError] = useState<unknown>()

  async function authenticate(request: { unwrap: () => Promise<Session> }) {
    setError(undefined)
    try {
      await dispatch(startSession(await request.unwrap()))
    } catch (authenticationError) {
      setError(authenticationError)
    }
  }

  return { authenticate, error, setError }
}
