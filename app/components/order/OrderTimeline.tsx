import { View } from "react-native"
import { useTranslation } from "react-i18next"

import { Card, Column, Row, Text } from "@/components"
import { buildTimelineStages } from "@/domain/orderTimeline"
import type { TimelineEntry } from "@/services/api"
import { createStyles } from "@/theme"
import { formatDateTime } from "@/utils/formatDate"

import { TimelineMarker } from "./TimelineMarker"

export function OrderTimeline({ timeline }: { timeline: TimelineEntry[] }) {
  const { t } = useTranslation()
  const styles = useStyles()
  const stages = buildTimelineStages(timeline)

  return (
    <Card>
      <View role="list" aria-label={t("order.timeline.label")}>
        {stages.map((stage, index) => {
          const status = t(`order.statuses.${stage.status}`)
          const nextStage = stages.at(index + 1)
          return (
            <Row key={stage.status} role="listitem" gap="md" align="stretch">
              <TimelineMarker stage={stage} nextStage={nextStage} />
              <Column isFlexible style={nextStage && styles.spaced}>
                {stage.at ? (
                  <Row justify="space-between" isWrapping>
                    <Text variant="bodyStrong">{status}</Text>
                    <Text variant="caption" color="muted">
                      {formatDateTime(stage.at)}
                    </Text>
                  </Row>
                ) : (
                  <Text color="muted" aria-label={t("order.timeline.upcoming", { status })}>
                    {status}
                  </Text>
                )}
                {stage.notes.map(({ note, at }, noteIndex) => (
                  <Column key={noteIndex} gap="xxs" style={styles.note}>
                    <Text variant="small" selectable>
                      {note}
                    </Text>
                    {at !== stage.at && (
                      <Text variant="caption" color="muted">
                        {formatDateTime(at)}
                      </Text>
                    )}
                  </Column>
                ))}
              </Column>
            </Row>
          )
        })}
      </View>
    </Card>
  )
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  spaced: { paddingBottom: spacing.md },
  note: {
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.background,
  },
}))
