import { createContext, type PropsWithChildren, useEffect, useState } from "react"
import { AppState } from "react-native"

import { useIsOnline } from "@/hooks/useIsOnline"
import type { Message } from "@/services/api"
import { subscribeToMessage } from "@/services/api/messageStream"
import { EMPTY_REPLY } from "@/services/api/partialReply"
import { cacheMessage, refetchMessages } from "@/store/chatTurns"
import { useAppDispatch } from "@/store/hooks"

export const PartialReplyContext = createContext(EMPTY_REPLY)

/**
 * Streams `answer` into a context. The state is kept here so that a token re-renders only the
 * context's consumer, and so that the stream survives when the list unmounts that row.
 */
export function PartialReplyProvider({
  answer,
  children,
}: PropsWithChildren<{ answer?: Message }>) {
  const dispatch = useAppDispatch()
  const isOnline = useIsOnline()
  const [progress, setProgress] = useState({ messageId: "", reply: EMPTY_REPLY })
  const messageId = answer?.id
  const conversationId = answer?.conversationId

  useEffect(() => {
    if (!messageId || !conversationId || !isOnline) return
    const subscribe = () =>
      subscribeToMessage(messageId, {
        onProgress: (reply) => setProgress({ messageId, reply }),
        onFinish: ({ message }) => dispatch(cacheMessage(message)),
        onRefusal: () => dispatch(refetchMessages(conversationId)),
      })

    let unsubscribe = subscribe()
    // The system may close a background app's sockets without an error event.
    const appStateSubscription = AppState.addEventListener("change", (appState) => {
      if (appState !== "active") return
      unsubscribe()
      unsubscribe = subscribe()
    })
    return () => {
      appStateSubscription.remove()
      unsubscribe()
    }
  }, [conversationId, dispatch, isOnline, messageId])

  return (
    <PartialReplyContext value={progress.messageId === messageId ? progress.reply : EMPTY_REPLY}>
      {children}
    </PartialReplyContext>
  )
}
