import { createContext, useContext } from "react"
import { Pressable, type ViewProps } from "react-native"

const LongPressContext = createContext<(() => void) | undefined>(undefined)

/**
 * Detects a long press without hiding its children from screen readers. Without `onLongPress` it
 * uses the handler of the enclosing area. The content of a nested scroll view needs its own area,
 * because a native scroll view does not scroll while one of its ancestors is the touch responder.
 */
export function LongPressArea({
  onLongPress,
  children,
  ...props
}: ViewProps & { onLongPress?: () => void }) {
  const enclosingHandler = useContext(LongPressContext)
  const handleLongPress = onLongPress ?? enclosingHandler

  return (
    <Pressable accessible={false} tabIndex={-1} onLongPress={handleLongPress} {...props}>
      <LongPressContext value={handleLongPress}>{children}</LongPressContext>
    </Pressable>
  )
}
