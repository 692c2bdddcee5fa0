import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { Gesture, GestureDetector } from "react-native-gesture-handler"
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated"

const MAX_SCALE = 5

/** Fills its parent, and magnifies `children` around the fingers for the duration of a pinch. */
export function PinchZoom({ children }: { children: ReactNode }) {
  const scale = useSharedValue(1)
  const focus = useSharedValue({ x: 0, y: 0 })

  const pinch = Gesture.Pinch()
    .onUpdate((event) => {
      scale.set(clamp(event.scale, 1, MAX_SCALE))
      focus.set({ x: event.focalX, y: event.focalY })
    })
    .onFinalize(() => scale.set(withTiming(1)))

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: focus.get().x * (1 - scale.get()) },
      { translateY: focus.get().y * (1 - scale.get()) },
      { scale: scale.get() },
    ],
  }))

  return (
    <GestureDetector gesture={pinch} touchAction="pan-y">
      <View style={StyleSheet.absoluteFill}>
        <Animated.View style={[styles.content, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  content: { flex: 1, transformOrigin: "top left" },
})
