import { StyleSheet } from "react-native"
import Ellipsis from "lucide-react-native/icons/ellipsis"
import Info from "lucide-react-native/icons/info"
import { useTranslation } from "react-i18next"

import { Icon, IconButton, Row, Text } from "@/components"
import type { Message } from "@/services/api"
import { spacing } from "@/theme"
import { formatDateTime } from "@/utils/formatDate"

import { NextSteps } from "./NextSteps"

/** The notices, next steps and cost under a finished answer. */
export function AnswerFooter({
  message,
  onOpenActions,
}: {
  message: Message
  onOpenActions?: () => void
}) {
  const { t } = useTranslation()
  const steps = message.blocks.flatMap((block) => (block.type === "steps" ? block.content : []))
  const details = [
    message.isStopped && t("chats.answer.stopped"),
    t("chats.answer.points", { count: message.pointsCharged }),
    formatDateTime(message.createdAt),
  ]

  return (
    <>
      {message.notices.map((notice) => (
        <Row key={notice}>
          <Icon icon={Info} size={16} color="warning" />
          <Text variant="small" color="warning" style={styles.text}>
            {notice}
          </Text>
        </Row>
      ))}
      {steps.length > 0 && <NextSteps message={message} steps={steps} />}
      <Row>
        <Text variant="caption" color="muted" style={styles.text}>
          {details.filter(Boolean).join(" · ")}
        </Text>
        {onOpenActions && (
          <IconButton
            icon={Ellipsis}
            color="muted"
            label={t("chats.actions.open")}
            onPress={onOpenActions}
            style={styles.actionsButton}
          />
        )}
      </Row>
    </>
  )
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  actionsButton: { margin: -spacing.md },
})
