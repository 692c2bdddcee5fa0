import { useCallback, useEffect, useEffectEvent, useMemo, useRef, useState } from "react"
import { Keyboard, View } from "react-native"
import { FlashList, type FlashListRef, type ListRenderItem } from "@shopify/flash-list"
import ArrowDown from "lucide-react-native/icons/arrow-down"
import { useTranslation } from "react-i18next"

import { IconButton } from "@/components"
import type { Message } from "@/services/api"
import { createStyles } from "@/theme"

import type { ChatTurn, ChatTurns } from "../turns"
import { OlderMessages, type Pagination } from "./OlderMessages"
import { TurnRow } from "./TurnRow"
import { useScrollFollowing } from "./useScrollFollowing"

interface TurnListProps {
  turns: ChatTurns
  pagination: Pagination
  onOpenActions: (message: Message) => void
}

/** The last item, which lets `initialScrollIndex` address the end of the list. */
const END_MARKER = "end"

type ListItem = ChatTurn | typeof END_MARKER

/** Opens at the start of the last turn or, while a reply runs, at its end. */
export function TurnList({ turns, pagination, onOpenActions }: TurnListProps) {
  const { visibleTurns, activeAnswer, newestAnswerId } = turns
  const { t } = useTranslation()
  const styles = useStyles()
  const listRef = useRef<FlashListRef<ListItem>>(null)
  const items = useMemo((): ListItem[] => [...visibleTurns, END_MARKER], [visibleTurns])
  const [initialIndex] = useState(visibleTurns.length - (activeAnswer ? 0 : 1))
  const scrollToEnd = useCallback(
    () => listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false }),
    [],
  )
  const following = useScrollFollowing(scrollToEnd)

  const followActiveAnswer = useEffectEvent(() => {
    if (activeAnswer) following.startFollowing()
  })
  useEffect(() => followActiveAnswer(), [newestAnswerId])

  const renderItem = useCallback<ListRenderItem<ListItem>>(
    ({ item }) => {
      if (item === END_MARKER) return <View style={styles.endMarker} />
      // The key resets expanded cards when the list recycles the row.
      return <TurnRow key={item.answer.id} {...item} onOpenActions={onOpenActions} />
    },
    [onOpenActions, styles],
  )

  function loadOlderMessages() {
    const { hasNextPage, isFetching, isError, fetchNextPage } = pagination
    if (hasNextPage && !isFetching && !isError) fetchNextPage()
  }

  /** Observes a touch without claiming it, so that a card that the user expands stays in place. */
  function observeTouch(): boolean {
    if (!activeAnswer) following.stopFollowing()
    return false
  }

  return (
    <View
      onLayout={following.handleResize}
      onStartShouldSetResponderCapture={observeTouch}
      style={styles.container}
    >
      <FlashList
        ref={listRef}
        testID="turn-list"
        data={items}
        keyExtractor={(item) => (item === END_MARKER ? item : item.answer.id)}
        getItemType={(item) => typeof item}
        renderItem={renderItem}
        initialScrollIndex={initialIndex}
        onScrollBeginDrag={() => Keyboard.dismiss()}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          pagination.hasNextPage ? <OlderMessages pagination={pagination} /> : null
        }
        onStartReached={loadOlderMessages}
        onContentSizeChange={following.handleResize}
        onScroll={following.handleScroll}
      />
      {following.isAwayFromEnd && (
        <View style={styles.latestButton}>
          <IconButton
            icon={ArrowDown}
            iconSize={20}
            label={t("chats.jumpToLatest")}
            onPress={following.startFollowing}
          />
        </View>
      )}
    </View>
  )
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  container: { flex: 1, marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.lg },
  endMarker: { height: spacing.xs },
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
