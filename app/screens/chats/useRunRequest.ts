import { useCallback } from "react"

import { useToast } from "@/components"
import { getErrorMessage } from "@/services/api"

/** Returns a function that runs `request` and shows its rejection in a toast. */
export function useRunRequest(): (request: () => Promise<unknown>) => Promise<void> {
  const showToast = useToast()

  return useCallback(
    async (request) => {
      try {
        await request()
      } catch (error) {
        showToast(getErrorMessage(error), { tone: "danger" })
      }
    },
    [showToast],
  )
}
