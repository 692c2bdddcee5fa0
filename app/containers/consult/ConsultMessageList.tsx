import { type ReactNode, useEffect, useRef } from "react"
import { FlatList, Keyboard, type ListRenderItemInfo, StyleSheet, View } from "react-native"
import { useNavigation } from "@react-navigation/native"
import { isSameDay } from "date-fns/isSameDay"

import { Column, Row, Text } from "@/components"
import { ConsultMessageRow } from "@/components/consult"
import { AttachmentChip } from "@/components/files"
import { usePullToRefresh } from "@/hooks/usePullToRefresh"
import { useUser } from "@/hooks/useUser"
import type { Consultation, ConsultMessage } from "@/services/api"
import { spacing } from "@/theme"
import { formatDay } from "@/utils/formatDate"

interface ConsultMessageListProps {
  consultation: Consultation
  summary: ReactNode
  refetch: () => unknown
}

export function ConsultMessageList({ consultation, summary, refetch }: ConsultMessageListProps) {
  const navigation = useNavigation()
  const { messages, attachments, status } = consultation
  const ownRole = useUser()?.role === "staff" ? "staff" : "user"
  const { isRefreshing, onRefresh } = usePullToRefresh(refetch)
  const listRef = useRef<FlatList<ConsultMessage>>(null)
  // A scheduled consultation opens at its join link, and any other at its last message.
  const shownMessageCount = useRef(status === "scheduled" ? messages.length : 1)

  // The keyboard shortens the list, which would hide the message that is being answered.
  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () =>
      listRef.current?.scrollToEnd(),
    )
    return () => subscription.remove()
  }, [])

  function scrollToNewMessage(_contentWidth: number, contentHeight: number) {
    if (messages.length === shownMessageCount.current) return
    shownMessageCount.current = messages.length
    listRef.current?.scrollToOffset({ offset: contentHeight, animated: false })
  }

  function renderMessage({ item: message, index }: ListRenderItemInfo<ConsultMessage>) {
    const isQuestion = index === 0
    const startsDay = isQuestion || !isSameDay(message.createdAt, messages[index - 1].createdAt)
    return (
      <Column gap="md">
        {startsDay && (
          <Text variant="caption" color="muted" align="center">
            {formatDay(message.createdAt)}
          </Text>
        )}
        <ConsultMessageRow message={message} isOwn={message.authorRole === ownRole}>
          {isQuestion && attachments.length > 0 && (
            <Row isWrapping>
              {attachments.map((attachment) => (
                <AttachmentChip
                  key={attachment.id}
                  attachment={attachment}
                  onPress={() => navigation.navigate("FileDetail", { fileId: attachment.id })}
                />
              ))}
            </Row>
          )}
        </ConsultMessageRow>
      </Column>
    )
  }

  return (
    <View style={styles.viewport}>
      <FlatList
        ref={listRef}
        data={messages}
        renderItem={renderMessage}
        initialNumToRender={messages.length}
        ListHeaderComponent={<Column gap="md">{summary}</Column>}
        onContentSizeChange={scrollToNewMessage}
        refreshing={isRefreshing}
        onRefresh={onRefresh}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  viewport: { flex: 1, marginHorizontal: -spacing.lg },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
})
