import { useRef, useState } from "react"

export type PressHandler = () => unknown

/** Wraps `onPress` so that presses are ignored while the promise it returned is pending. */
export function usePendingPress(onPress: PressHandler) {
  const [isPending, setIsPending] = useState(false)
  // State alone would admit a second press that arrives before the next render.
  const isPendingRef = useRef(false)

  function setPending(value: boolean) {
    isPendingRef.current = value
    setIsPending(value)
  }

  function handlePress() {
    if (isPendingRef.current) return
    const result = onPress()
    if (result instanceof Promise) {
      setPending(true)
      void result.finally(() => setPending(false))
    }
  }

  return { isPending, handlePress }
}
