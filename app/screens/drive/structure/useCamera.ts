import { useCallback, useMemo, useState } from "react"
import { Gesture } from "react-native-gesture-handler"

import { type Orientation, rotateOrientation } from "./vectors"

const RADIANS_PER_POINT = 0.011
const MIN_ZOOM = 0.7
const MAX_ZOOM = 6

/** A drag rotates the model and a pinch zooms it. */
export function useCamera(initialOrientation: Orientation) {
  const [orientation, setOrientation] = useState(initialOrientation)
  const [zoom, setZoom] = useState(1)
  const [isMoving, setIsMoving] = useState(false)

  const rotateCamera = useCallback((yaw: number, pitch: number) => {
    setOrientation((current) => rotateOrientation(current, yaw, pitch))
  }, [])

  const gesture = useMemo(() => {
    const pan = Gesture.Pan()
      .withTestId("rotate-structure")
      .runOnJS(true)
      // Activates before the enclosing scroll view does.
      .minDistance(1)
      .onStart(() => setIsMoving(true))
      .onChange(({ changeX, changeY }) =>
        rotateCamera(changeX * RADIANS_PER_POINT, changeY * RADIANS_PER_POINT),
      )
      .onFinalize(() => setIsMoving(false))
    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) =>
        setZoom((current) => Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, current * scaleChange))),
      )
    return Gesture.Simultaneous(pan, pinch)
  }, [rotateCamera])

  function resetCamera() {
    setOrientation(initialOrientation)
    setZoom(1)
  }

  const hasMoved = orientation !== initialOrientation || zoom !== 1
  return { orientation, zoom, isMoving, hasMoved, gesture, rotateCamera, resetCamera }
}
