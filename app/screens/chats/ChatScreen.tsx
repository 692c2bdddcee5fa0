import { useEffect, useMemo, useState } from "react"
import { ScrollView, StyleSheet } from "react-native"
import { skipToken } from "@reduxjs/toolkit/query"
import { useTranslation } from "react-i18next"

import { Screen } from "@/components"
import { ConnectionBanner } from "@/containers/ConnectionBanner"
import { QueryView } from "@/containers/QueryView"
import { useAutoRefresh } from "@/hooks/useAutoRefresh"
import type { ScreenProps } from "@/navigators/routes"
import { type Message, useMessagePagesInfiniteQuery } from "@/services/api"
import { draftAttachmentAdded, draftTextPrefilled, NEW_CHAT_KEY } from "@/store/chatDrafts"
import { useAppDispatch } from "@/store/hooks"
import { spacing } from "@/theme"

import { ChatHeader } from "./ChatHeader"
import { Composer } from "./composer/Composer"
import { Starters } from "./Starters"
import { MessageActionSheet } from "./thread/MessageActionSheet"
import { PartialReplyProvider } from "./thread/PartialReplyProvider"
import { ThreadSkeleton } from "./thread/ThreadSkeleton"
import { TurnList } from "./thread/TurnList"
import { groupTurns } from "./turns"

export function ChatScreen({ route, navigation }: ScreenProps<"Chat">) {
  const { conversationId, draftText, attachment } = route.params
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const query = useMessagePagesInfiniteQuery(conversationId ? { id: conversationId } : skipToken)
  const turns = useMemo(() => groupTurns(query.currentData?.pages ?? []), [query.currentData])
  const [selectedMessage, setSelectedMessage] = useState<Message | null>(null)
  const draftKey = conversationId ?? NEW_CHAT_KEY
  useAutoRefresh(query)

  useEffect(() => {
    if (!draftText && !attachment) return
    if (draftText) dispatch(draftTextPrefilled({ draftKey, text: draftText }))
    if (attachment) dispatch(draftAttachmentAdded({ draftKey, attachment }))
    navigation.setParams({ draftText: undefined, attachment: undefined })
  }, [attachment, dispatch, draftKey, draftText, navigation])

  const starters = (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.starters}
    >
      <Starters
        title={t("chats.empty.title")}
        onSelect={(text) => dispatch(draftTextPrefilled({ draftKey, text }))}
      />
    </ScrollView>
  )
  const renderTurns = () =>
    turns.visibleTurns.length === 0 ? (
      starters
    ) : (
      <TurnList turns={turns} pagination={query} onOpenActions={setSelectedMessage} />
    )

  return (
    <Screen
      header={
        <ChatHeader conversationId={conversationId} settledAnswerId={turns.settledAnswerId} />
      }
      banner={<ConnectionBanner query={query} />}
      footer={
        <Composer
          conversationId={conversationId}
          activeAnswer={turns.activeAnswer}
          queuedTurns={turns.queuedTurns}
          onSent={(id) => navigation.setParams({ conversationId: id })}
        />
      }
    >
      <PartialReplyProvider answer={turns.activeAnswer}>
        {conversationId ? (
          <QueryView query={query} skeleton={<ThreadSkeleton />}>
            {renderTurns}
          </QueryView>
        ) : (
          starters
        )}
      </PartialReplyProvider>
      <MessageActionSheet message={selectedMessage} onClose={() => setSelectedMessage(null)} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  starters: { paddingBottom: spacing.lg },
})
