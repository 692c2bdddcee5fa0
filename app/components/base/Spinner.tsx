import LoaderCircle from "lucide-react-native/icons/loader-circle"
import Animated, { useAnimatedStyle } from "react-native-reanimated"

import { Icon } from "./Icon"
import type { TextColor } from "./textColor"
import { useLoopProgress } from "./useLoopProgress"

const ROTATION_DURATION_MS = 900

export function Spinner({ size = 20, color = "accent" }: { size?: number; color?: TextColor }) {
  const progress = useLoopProgress(ROTATION_DURATION_MS)
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${progress.get() * 360}deg` }],
  }))

  return (
    <Animated.View style={[{ width: size, height: size }, rotationStyle]}>
      <Icon icon={LoaderCircle} size={size} color={color} />
    </Animated.View>
  )
}
