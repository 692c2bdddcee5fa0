import Clock from "lucide-react-native/icons/clock"
import Video from "lucide-react-native/icons/video"
import { useTranslation } from "react-i18next"

import { Badge, Card, Column, Row, Text } from "@/components"
import type { ConsultationSummary } from "@/services/api"
import { formatDateTime, formatDay } from "@/utils/formatDate"

import { ConsultStatusBadge } from "./ConsultStatusBadge"

interface ConsultationCardProps {
  consultation: ConsultationSummary
  onPress: () => void
  /** Set for staff, whose card also marks a consultation that needs a reply. */
  requesterName?: string
}

export function ConsultationCard({ consultation, onPress, requesterName }: ConsultationCardProps) {
  const { t } = useTranslation()
  const { topic, mode, status, meetingAt, needsReply } = consultation
  const hasMeeting = status !== "closed" && (mode === "meeting" || meetingAt !== null)
  const isForStaff = requesterName !== undefined

  return (
    <Card onPress={onPress}>
      <Column gap="xxs">
        <Row>
          <Column isFlexible>
            <Text variant="bodyStrong">{t(`experts.topics.${topic}`)}</Text>
          </Column>
          <Text variant="caption" color="muted">
            {formatDay(consultation.updatedAt)}
          </Text>
        </Row>
        {isForStaff && (
          <Text variant="small" weight="medium" numberOfLines={1}>
            {requesterName}
          </Text>
        )}
        <Text variant="small" color="muted" numberOfLines={2}>
          {consultation.question}
        </Text>
      </Column>
      <Row isWrapping>
        <ConsultStatusBadge status={status} />
        {hasMeeting && (
          <Badge
            icon={Video}
            label={meetingAt ? formatDateTime(meetingAt) : t("experts.modes.meeting")}
          />
        )}
        {isForStaff && needsReply && (
          <Badge icon={Clock} tone="warning" label={t("staff.needsReply")} />
        )}
      </Row>
    </Card>
  )
}
