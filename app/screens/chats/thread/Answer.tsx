import { use } from "react"
import { StyleSheet } from "react-native"

import { LongPressArea } from "@/components"
import type { Message } from "@/services/api"
import { isUnfinished } from "@/store/chatTurns"
import { spacing } from "@/theme"

import { AnswerContent } from "./AnswerContent"
import { AnswerFooter } from "./AnswerFooter"
import { PartialReplyContext } from "./PartialReplyProvider"
import { ReplyProgress } from "./ReplyProgress"

/** A running or finished answer. One component for both keeps expanded cards open at the end. */
export function Answer({
  message,
  onOpenActions,
}: {
  message: Message
  onOpenActions: () => void
}) {
  // Finished answers do not read the context, so tokens do not re-render them.
  const reply = isUnfinished(message) ? use(PartialReplyContext) : null
  const { toolCalls, blocks } = reply ?? message
  const hasActions = !reply && blocks.length > 0

  return (
    <LongPressArea onLongPress={hasActions ? onOpenActions : undefined} style={styles.answer}>
      <AnswerContent toolCalls={toolCalls} blocks={blocks} />
      {reply ? (
        <ReplyProgress reply={reply} />
      ) : (
        <AnswerFooter message={message} onOpenActions={hasActions ? onOpenActions : undefined} />
      )}
    </LongPressArea>
  )
}

const styles = StyleSheet.create({
  answer: { gap: spacing.md },
})
