import { useState } from "react"
import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"

import { LinkButton, MessageBubble, Row, Text } from "@/components"
import { AttachmentChip } from "@/components/files"
import type { Message } from "@/services/api"

/** The capture group makes `split` return the letter runs at odd indexes. */
const SEQUENCE_RUN = /([A-Za-z]{30,}(?:\r?\n[A-Za-z]{30,})*(?:\r?\n[A-Z]+$)?)/m
const COLLAPSED_LINE_COUNT = 8
const COLLAPSED_LENGTH = 480

export function QuestionBubble({
  message,
  onLongPress,
}: {
  message: Message
  onLongPress: () => void
}) {
  const { text, attachments } = message
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [isExpanded, setIsExpanded] = useState(false)
  const isLong = text.length > COLLAPSED_LENGTH || text.split("\n").length > COLLAPSED_LINE_COUNT
  const isCollapsed = isLong && !isExpanded
  const parts = (isCollapsed ? text.slice(0, 2 * COLLAPSED_LENGTH) : text).split(SEQUENCE_RUN)

  return (
    <MessageBubble side="own" onLongPress={text ? onLongPress : undefined}>
      {!!text && (
        <Text numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>
          {parts.map((part, index) =>
            index % 2 === 0 ? (
              part
            ) : (
              <Text key={index} variant="monoSmall">
                {part}
              </Text>
            ),
          )}
        </Text>
      )}
      {isLong && (
        <Row>
          <LinkButton
            label={t(isExpanded ? "components.showLess" : "components.showAll")}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </Row>
      )}
      {attachments.length > 0 && (
        <Row isWrapping>
          {attachments.map((attachment) => (
            <AttachmentChip
              key={attachment.id}
              attachment={attachment}
              onPress={
                attachment.isDeleted
                  ? undefined
                  : () => navigation.navigate("FileDetail", { fileId: attachment.id })
              }
            />
          ))}
        </Row>
      )}
    </MessageBubble>
  )
}
