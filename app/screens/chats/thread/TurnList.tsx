import { useCallback, useEffect, useRef, useState } from "react"
import { View } from "react-native"
import { FlashList, type FlashListRef, type ListRenderItem } from "@shopify/flash-list"
import ArrowDown from "lucide-react-native/icons/arrow-down"
import { useTranslation } from "react-i18next"

import { IconButton } from "@/components"
import type { Message } from "@/services/api"
import { createStyles } from "@/theme"

import { OlderMessages, type Pagination } from "./OlderMessages"
import { TurnRow } from "./TurnRow"
import { useScrollFollowing } from "./useScrollFollowing"
import type { ChatTurn, ChatTurns } from "../turns"

interface TurnListProps {
  turns: ChatTurns
  pagination: Pagination
  onOpenActions: (message: Message) => void
}

export function TurnList({ turns, pagination, onOpenActions }: TurnListProps) {
  const { visibleTurns, newestAnswerId } = turns
  const { t } = useTranslation()
  const styles = useStyles()
  const listRef = useRef<FlashListRef<ChatTurn>>(null)
  const [initialIndex] = useState(visibleTurns.length - 1)
  const scrollToEnd = useCallback(
    () => listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false }),
    [],
  )
  const { isFollowing, resumeFollowing, handleResize, handleScroll } =
    useScrollFollowing(scrollToEnd)

  useEffect(resumeFollowing, [newestAnswerId, resumeFollowing])

  const renderTurn = useCallback<ListRenderItem<ChatTurn>>(
    // The key resets expanded cards when the list recycles the row.
    ({ item }) => <TurnRow key={item.answer.id} {...item} onOpenActions={onOpenActions} />,
    [onOpenActions],
  )

  function loadOlderMessages() {
    if (pagination.hasNextPage && !pagination.isFetching && !pagination.isError)
      pagination.fetchNextPage()
  }

  return (
    <View onLayout={handleResize} style={styles.container}>
      <FlashList
        ref={listRef}
        testID="turn-list"
        data={visibleTurns}
        keyExtractor={(turn) => turn.answer.id}
        renderItem={renderTurn}
        initialScrollIndex={initialIndex}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          pagination.hasNextPage ? <OlderMessages pagination={pagination} /> : null
        }
        onStartReached={loadOlderMessages}
        onContentSizeChange={handleResize}
        onScroll={handleScroll}
      />
      {!isFollowing && (
        <View style={styles.latestButton}>
          <IconButton
            icon={ArrowDown}
            iconSize={20}
            label={t("chats.jumpToLatest")}
            onPress={resumeFollowing}
          />
        </View>
      )}
    </View>
  )
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  container: { flex: 1, marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.lg },
  latestButton: {
    position: "absolute",
    bottom: spacing.md,
    alignSelf: "center",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: `0 3px 10px ${colors.shadow}`,
  },
}))
