import { View } from "react-native"
import Check from "lucide-react-native/icons/check"
import X from "lucide-react-native/icons/x"

import { Icon } from "@/components"
import type { TimelineStage } from "@/domain/orderTimeline"
import { createStyles } from "@/theme"

interface TimelineMarkerProps {
  stage: TimelineStage
  nextStage?: TimelineStage
}

const MARKER_SIZE = 22

/** A stage's circle and the line that connects it to `nextStage`. */
export function TimelineMarker({ stage, nextStage }: TimelineMarkerProps) {
  const styles = useStyles()
  const isCancelled = stage.status === "cancelled"

  return (
    <View aria-hidden style={styles.container}>
      <View style={[styles.marker, styles[stage.state], isCancelled && styles.cancelled]}>
        {stage.state === "done" && (
          <Icon icon={isCancelled ? X : Check} size={14} color="onAccent" />
        )}
      </View>
      {nextStage && <View style={[styles.line, nextStage.state !== "upcoming" && styles.done]} />}
    </View>
  )
}

const useStyles = createStyles(({ colors, tones, radii }) => ({
  container: { alignItems: "center" },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  done: { backgroundColor: colors.accent },
  current: {
    borderWidth: 6.5,
    borderColor: colors.accent,
    boxShadow: `0 0 0 4px ${tones.accent.soft}`,
  },
  upcoming: { borderWidth: 2, borderColor: colors.border },
  cancelled: { backgroundColor: colors.textMuted },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
}))
