import { Linking } from "react-native"
import CalendarClock from "lucide-react-native/icons/calendar-clock"
import Video from "lucide-react-native/icons/video"
import { useTranslation } from "react-i18next"

import { Badge, Button, Card, Column, IconTile, Row, Text, useToast } from "@/components"
import type { Consultation } from "@/services/api"
import { createStyles } from "@/theme"
import {
  formatDatePattern,
  formatDateTime,
  formatRelativeTime,
  formatTime,
} from "@/utils/formatDate"

import { ConsultStatusBadge } from "./ConsultStatusBadge"

/** Shows the scheduled meeting, or the preferred slots until there is one. */
export function MeetingCard({ consultation }: { consultation: Consultation }) {
  const { t } = useTranslation()
  const styles = useStyles()
  const showToast = useToast()
  const { status, meetingAt, meetingLink, preferredSlots } = consultation

  if (!meetingAt || !meetingLink) {
    return preferredSlots.length > 0 && status !== "closed" ? (
      <PreferredSlotsCard slots={preferredSlots} />
    ) : null
  }

  const openMeeting = () =>
    Linking.openURL(meetingLink).catch(() =>
      showToast(t("experts.meeting.openFailed"), { tone: "danger" }),
    )

  return (
    <Card>
      <Column gap="md">
        <Row gap="md">
          <Column gap="none" align="center" style={styles.date}>
            <Text variant="caption" color="violet">
              {formatDatePattern(meetingAt, "MMM").toUpperCase()}
            </Text>
            <Text variant="heading" color="violet" style={styles.day}>
              {formatDatePattern(meetingAt, "d")}
            </Text>
          </Column>
          <Row isFlexible isWrapping gap="xs" justify="space-between">
            <Column gap="none">
              <Text variant="bodyStrong">
                {t("common.dates.dayAndTime", {
                  day: formatDatePattern(meetingAt, "EEEE"),
                  time: formatTime(meetingAt),
                })}
              </Text>
              <Text variant="small" color="muted">
                {t("experts.meeting.online", { relativeTime: formatRelativeTime(meetingAt) })}
              </Text>
            </Column>
            <ConsultStatusBadge status={status} />
          </Row>
        </Row>
        {status !== "closed" && (
          <Button icon={Video} label={t("experts.meeting.join")} onPress={openMeeting} />
        )}
      </Column>
    </Card>
  )
}

function PreferredSlotsCard({ slots }: { slots: string[] }) {
  const { t } = useTranslation()

  return (
    <Card>
      <Row gap="md">
        <IconTile icon={CalendarClock} tone="violet" />
        <Column gap="none" isFlexible>
          <Text variant="bodyStrong">{t("experts.meeting.requested")}</Text>
          <Text variant="small" color="muted">
            {t("experts.meeting.notConfirmed")}
          </Text>
        </Column>
      </Row>
      <Row isWrapping>
        {slots.map((slot) => (
          <Badge key={slot} label={formatDateTime(slot)} />
        ))}
      </Row>
    </Card>
  )
}

const useStyles = createStyles(({ tones, radii, sizes, spacing }) => ({
  date: {
    justifyContent: "center",
    minWidth: sizes.control,
    minHeight: sizes.control,
    padding: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: tones.violet.soft,
  },
  day: { fontSize: 19 },
}))
