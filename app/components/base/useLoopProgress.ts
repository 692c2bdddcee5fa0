import { useEffect } from "react"
import {
  cancelAnimation,
  Easing,
  type SharedValue,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated"

/** Repeats a linear 0 to 1 ramp every `durationMs`. Reanimated stops it when motion is reduced. */
export function useLoopProgress(durationMs: number): SharedValue<number> {
  const progress = useSharedValue(0)

  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: durationMs, easing: Easing.linear }), -1))
    return () => cancelAnimation(progress)
  }, [progress, durationMs])

  return progress
}
