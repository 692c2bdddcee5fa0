import type { ReactNode } from "react"
import GraduationCap from "lucide-react-native/icons/graduation-cap"
import User from "lucide-react-native/icons/user"
import { useTranslation } from "react-i18next"

import { Column, IconTile, MessageBubble, Row, Text, useCopyText } from "@/components"
import type { ConsultMessage } from "@/services/api"
import { formatTime } from "@/utils/formatDate"

interface ConsultMessageRowProps {
  message: ConsultMessage
  isOwn: boolean
  children?: ReactNode
}

export function ConsultMessageRow({ message, isOwn, children }: ConsultMessageRowProps) {
  const { t } = useTranslation()
  const copyText = useCopyText()
  const time = formatTime(message.createdAt)

  return (
    <Row align="flex-start">
      {!isOwn && (
        <IconTile
          size="small"
          tone="violet"
          icon={message.authorRole === "staff" ? GraduationCap : User}
        />
      )}
      <Column gap="xs" isFlexible>
        <MessageBubble side={isOwn ? "own" : "other"} onLongPress={() => copyText(message.text)}>
          <Text>{message.text}</Text>
          {children}
        </MessageBubble>
        <Text variant="caption" color="muted" align={isOwn ? "right" : "left"}>
          {isOwn ? time : `${t(`experts.authors.${message.authorRole}`)} · ${time}`}
        </Text>
      </Column>
    </Row>
  )
}
