import { useEffect } from "react"

import { addForegroundListener } from "@/utils/addForegroundListener"

/** Runs the memoized `effect` now, when it changes, and when the app returns to the foreground. */
export function useForegroundEffect(effect: () => void): void {
  useEffect(() => {
    effect()
    return addForegroundListener(effect)
  }, [effect])
}
