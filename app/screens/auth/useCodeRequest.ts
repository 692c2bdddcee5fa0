import { useState } from "react"

import { getErrorMessage, isApiError, useRequestCodeMutation } from "@/services/api"

export type PendingCode = {
  email: string
  /** The password that the code sets. */
  password?: string
  /** The server's message when an earlier code is too recent to be replaced. */
  notice?: string
}

/** Requests an e-mail code. `pendingCode` is set once there is a code for the user to enter. */
export function useCodeRequest() {
  const [requestCode, { error, reset }] = useRequestCodeMutation()
  const [pendingCode, setPendingCode] = useState<PendingCode | null>(null)

  async function sendCode({ email, password }: PendingCode) {
    const result = await requestCode({ codeRequest: { email } })
    if (!result.error) setPendingCode({ email, password })
    else if (isApiError(result.error) && result.error.code === "code_recently_sent") {
      setPendingCode({ email, password, notice: getErrorMessage(result.error) })
    }
  }

  function cancelCode() {
    reset()
    setPendingCode(null)
  }

  return { pendingCode, sendCode, cancelCode, codeError: error }
}
