import { useState } from "react"

import { useToast } from "@/components"
import { getErrorMessage } from "@/services/api"

/** Closes a sheet with a toast when its request succeeds, and otherwise keeps it open with the error. */
export function useSheetSubmit(onClose: () => void) {
  const showToast = useToast()
  const [error, setError] = useState<string>()

  function closeSheet() {
    setError(undefined)
    onClose()
  }

  /** `sendRequest` resolves to the text of the toast. */
  async function submitSheet(sendRequest: () => Promise<string>) {
    try {
      showToast(await sendRequest())
      closeSheet()
    } catch (cause) {
      setError(getErrorMessage(cause))
    }
  }

  return { error, setError, closeSheet, submitSheet }
}
