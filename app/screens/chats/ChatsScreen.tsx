import { useState } from "react"
import Plus from "lucide-react-native/icons/plus"
import { useTranslation } from "react-i18next"

import { FloatingButton, PointsPill, Screen, SearchField, TabHeader } from "@/components"
import { ConnectionBanner } from "@/containers/ConnectionBanner"
import { PagedList } from "@/containers/PagedList"
import { useAutoRefresh } from "@/hooks/useAutoRefresh"
import { usePagedItems } from "@/hooks/usePagedItems"
import { usePointsSummary } from "@/hooks/usePointsSummary"
import { useSearchQuery } from "@/hooks/useSearchQuery"
import type { TabScreenProps } from "@/navigators/routes"
import { useConversationPagesInfiniteQuery } from "@/services/api"

import { ConversationRow } from "./list/ConversationRow"
import { type ConversationSheet, ConversationSheets } from "./list/ConversationSheets"
import { Starters } from "./Starters"

const ANSWERING_POLL_INTERVAL_MS = 2000

export function ChatsScreen({ navigation }: TabScreenProps<"Chats">) {
  const { t } = useTranslation()
  const { searchText, setSearchText, query: searchQuery } = useSearchQuery()
  const [openSheet, setOpenSheet] = useState<ConversationSheet | null>(null)
  const pointsQuery = usePointsSummary()
  const query = useConversationPagesInfiniteQuery({ query: searchQuery })
  const conversations = usePagedItems(query)
  const hasNoChats = conversations?.length === 0 && !searchQuery && !searchText

  const isPolling = !!conversations?.some(
    ({ isAnswering, queuedCount }) => isAnswering || queuedCount > 0,
  )
  useAutoRefresh(query, { isPolling, intervalMs: ANSWERING_POLL_INTERVAL_MS })
  useAutoRefresh(pointsQuery, { isPolling, intervalMs: ANSWERING_POLL_INTERVAL_MS })

  return (
    <Screen
      isTab
      header={
        <TabHeader
          title={t("chats.title")}
          trailing={
            <PointsPill
              balance={pointsQuery.data?.balance}
              onPress={() => navigation.navigate("Points")}
            />
          }
        />
      }
      banner={<ConnectionBanner query={query} />}
      floatingAction={
        <FloatingButton
          icon={Plus}
          label={t("chats.newChat")}
          onPress={() => navigation.navigate("Chat", {})}
        />
      }
    >
      {!hasNoChats && (
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t("chats.search")}
        />
      )}
      <PagedList
        query={query}
        variant="cards"
        hasFloatingButton
        isFiltered={!!searchQuery}
        empty={
          <Starters
            title={t("chats.empty.firstTitle")}
            onSelect={(draftText) => navigation.navigate("Chat", { draftText })}
          />
        }
        renderItem={(conversation) => (
          // The key resets the swipe offset when the list recycles the row.
          <ConversationRow
            key={conversation.id}
            conversation={conversation}
            onPress={() => navigation.navigate("Chat", { conversationId: conversation.id })}
            onOpenSheet={(kind) => setOpenSheet({ kind, conversation })}
          />
        )}
      />
      <ConversationSheets openSheet={openSheet} onChange={setOpenSheet} />
    </Screen>
  )
}
