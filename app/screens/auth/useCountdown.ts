import { useEffect, useState } from "react"

const TICK_INTERVAL_MS = 250

/** Counts down from `durationSeconds` by the clock, since timers pause while the user reads mail. */
export function useCountdown(durationSeconds: number) {
  const [startTime, setStartTime] = useState(Date.now)
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds)

  useEffect(() => {
    const timer = setInterval(() => {
      const elapsedSeconds = Math.floor((Date.now() - startTime) / 1000)
      setRemainingSeconds(Math.max(durationSeconds - elapsedSeconds, 0))
      if (elapsedSeconds >= durationSeconds) clearInterval(timer)
    }, TICK_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [durationSeconds, startTime])

  function restartCountdown() {
    setStartTime(Date.now())
    setRemainingSeconds(durationSeconds)
  }

  return { remainingSeconds, restartCountdown }
}
