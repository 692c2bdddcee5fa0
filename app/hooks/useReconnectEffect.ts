import { useEffect, useEffectEvent, useRef } from "react"

import { useIsOnline } from "./useIsOnline"

/** Runs `effect` each time the app goes from offline to online. */
export function useReconnectEffect(effect: () => void): void {
  const isOnline = useIsOnline()
  const wasOnline = useRef(isOnline)
  const runEffect = useEffectEvent(effect)

  useEffect(() => {
    if (isOnline && !wasOnline.current) runEffect()
    wasOnline.current = isOnline
  }, [isOnline])
}
