import { useMemo } from "react"
import { StyleSheet, View } from "react-native"
import Rotate3d from "lucide-react-native/icons/rotate-3d"
import RotateCcw from "lucide-react-native/icons/rotate-ccw"
import { useTranslation } from "react-i18next"
import { GestureDetector } from "react-native-gesture-handler"
import Svg, { G, Path } from "react-native-svg"

import { Icon, IconButton, Row, Text } from "@/components"
import type { StructurePreview } from "@/services/api"
import { brandColors, radii, sizes, spacing } from "@/theme"

import { buildScene } from "./buildScene"
import { projectStrokes, VIEW_RADIUS } from "./projectStrokes"
import { useCamera } from "./useCamera"

const ACCESSIBILITY_STEP_RADIANS = Math.PI / 6

export function StructureViewer({ structure }: { structure: StructurePreview }) {
  const { t } = useTranslation()
  const scene = useMemo(() => buildScene(structure), [structure])
  const camera = useCamera(scene.initialOrientation)
  const strokes = camera.isMoving ? scene.gestureStrokes : scene.strokes
  // Ligands are drawn last, since the backbone would hide those in a pocket.
  const paths = useMemo(
    () =>
      [strokes, scene.ligandStrokes].flatMap((group) =>
        projectStrokes(group, camera.orientation, scene.radiusAngstrom),
      ),
    [strokes, camera.orientation, scene],
  )
  const extent = VIEW_RADIUS / camera.zoom

  return (
    <View style={styles.viewer}>
      <GestureDetector gesture={camera.gesture}>
        <View
          accessible
          role="img"
          aria-label={t("drive.preview.trace")}
          accessibilityActions={[
            { name: "rotateLeft", label: t("drive.preview.rotateLeft") },
            { name: "rotateRight", label: t("drive.preview.rotateRight") },
          ]}
          onAccessibilityAction={({ nativeEvent: { actionName } }) =>
            camera.rotateCamera(
              (actionName === "rotateLeft" ? -1 : 1) * ACCESSIBILITY_STEP_RADIANS,
              0,
            )
          }
          style={StyleSheet.absoluteFill}
        >
          <Svg
            width="100%"
            height="100%"
            viewBox={`${-extent} ${-extent} ${2 * extent} ${2 * extent}`}
            style={styles.drawing}
          >
            <G fill="none" strokeLinecap="round">
              {paths.map((path, index) => (
                <Path key={index} {...path} />
              ))}
            </G>
          </Svg>
        </View>
      </GestureDetector>
      <Row gap="xs" style={styles.hint}>
        <Icon icon={Rotate3d} size={14} color="onBrandMuted" />
        <Text variant="caption" color="onBrandMuted">
          {t("drive.preview.dragToRotate")}
        </Text>
      </Row>
      {camera.hasMoved && (
        <IconButton
          icon={RotateCcw}
          iconSize={18}
          color="onBrandMuted"
          label={t("drive.preview.resetView")}
          onPress={camera.resetCamera}
          style={styles.resetButton}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  viewer: {
    aspectRatio: 1.28,
    overflow: "hidden",
    borderRadius: radii.md,
    backgroundColor: brandColors.viewerBackground,
  },
  drawing: { pointerEvents: "none" },
  hint: {
    position: "absolute",
    left: sizes.cardPadding,
    bottom: spacing.md,
    pointerEvents: "none",
  },
  resetButton: { position: "absolute", right: 0, bottom: 0 },
})
