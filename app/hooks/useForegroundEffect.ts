import { useEffect } from "react"
import { AppState } from "react-native"

/** Runs the memoized `effect` now, when it changes, and when the app returns to the foreground. */
export function useForegroundEffect(effect: () => void): void {
  useEffect(() => {
    effect()
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") effect()
    })
    return () => subscription.remove()
  }, [effect])
}
