import { useTranslation } from "react-i18next"

import { Column, Row, Spinner, Text } from "@/components"
import { useIsOnline } from "@/hooks/useIsOnline"
import type { PartialReply } from "@/services/api/partialReply"

import { parseOpenText } from "../blocks/parseOpenText"
import { RichText } from "../blocks/RichText"

/** The end of a running answer: its open text, or what the turn is waiting for. */
export function ReplyProgress({ reply }: { reply: PartialReply }) {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  const spans = parseOpenText(reply.openText)
  const runningCall = reply.toolCalls.find((call) => call.status === "running")

  function getStatusText(): string | undefined {
    if (!isOnline) return t("chats.answer.offline")
    if (reply.isReconnecting) return t("chats.answer.reconnecting")
    if (spans.length > 0) return undefined
    if (!runningCall) return t("chats.answer.thinking")
    // Earlier results push the running card out of view, so its title is repeated below them.
    return reply.blocks.length > 0
      ? t("chats.answer.runningTool", { title: runningCall.title })
      : undefined
  }
  const statusText = getStatusText()

  return (
    <>
      {spans.length > 0 && <RichText spans={spans} hasCursor={!statusText} />}
      {!!statusText && (
        <Row aria-live="polite">
          <Spinner size={16} />
          <Column isFlexible>
            <Text color="muted">{statusText}</Text>
          </Column>
        </Row>
      )}
    </>
  )
}
