import { impactAsync, ImpactFeedbackStyle } from "expo-haptics"

export function triggerHaptic(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch((error: unknown) => {
    console.warn("Haptic feedback failed", error)
  })
}
