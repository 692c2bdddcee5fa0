import { memo } from "react"
import { StyleSheet } from "react-native"
import Ban from "lucide-react-native/icons/ban"
import { useTranslation } from "react-i18next"

import { Column, Icon, Row, Text, triggerHaptic } from "@/components"
import type { Message } from "@/services/api"
import { isUnfinished } from "@/store/chatTurns"
import { spacing } from "@/theme"

import { Answer } from "./Answer"
import { FailedAnswer } from "./FailedAnswer"
import { QuestionBubble } from "./QuestionBubble"
import type { ChatTurn } from "../turns"

interface TurnRowProps extends ChatTurn {
  onOpenActions: (message: Message) => void
}

export const TurnRow = memo(function TurnRow({ question, answer, onOpenActions }: TurnRowProps) {
  const { t } = useTranslation()

  function openActions(message: Message) {
    triggerHaptic()
    onOpenActions(message)
  }

  return (
    <Column gap="md" style={styles.turn}>
      {question && <QuestionBubble message={question} onLongPress={() => openActions(question)} />}
      {(isUnfinished(answer) || answer.status === "done") && (
        <Answer message={answer} onOpenActions={() => openActions(answer)} />
      )}
      {answer.status === "failed" && <FailedAnswer message={answer} />}
      {answer.status === "cancelled" && (
        <Row gap="xs" justify="flex-end" style={styles.cancelled}>
          <Icon icon={Ban} size={14} color="muted" />
          <Text variant="caption" color="muted">
            {t("chats.answer.cancelled")}
          </Text>
        </Row>
      )}
    </Column>
  )
})

const styles = StyleSheet.create({
  turn: { paddingBottom: spacing.md },
  cancelled: { marginTop: -6 },
})
