import { useEffect } from "react"
import { useNavigation } from "@react-navigation/native"
import { skipToken } from "@reduxjs/toolkit/query"
import { useTranslation } from "react-i18next"

import { PointsPill, StackHeader } from "@/components"
import { useAutoRefresh } from "@/hooks/useAutoRefresh"
import { usePointsSummary } from "@/hooks/usePointsSummary"
import { api, useGetConversationQuery } from "@/services/api"
import { useAppDispatch } from "@/store/hooks"

interface ChatHeaderProps {
  conversationId?: string
  /** The newest finished answer. The balance is refetched when it changes. */
  settledAnswerId?: string
}

export function ChatHeader({ conversationId, settledAnswerId }: ChatHeaderProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const dispatch = useAppDispatch()
  const pointsQuery = usePointsSummary()
  const points = pointsQuery.data
  const title = useConversationTitle(conversationId)
  useAutoRefresh(pointsQuery)

  useEffect(() => {
    if (settledAnswerId) dispatch(api.util.invalidateTags(["Points"]))
  }, [dispatch, settledAnswerId])

  return (
    <StackHeader
      title={title || t("chats.newChat")}
      subtitle={
        points &&
        t("common.points.prices", { count: points.turnCostPoints, toolCost: points.toolCostPoints })
      }
      onBack={navigation.goBack}
      trailing={
        <PointsPill balance={points?.balance} onPress={() => navigation.navigate("Points")} />
      }
    />
  )
}

/** Reads the title from the cached Chats list, and requests it only when the list lacks it. */
function useConversationTitle(id: string | undefined): string | undefined {
  const { data } = api.endpoints.conversationPages.useInfiniteQueryState({})
  const listedTitle = data?.pages
    .flatMap((page) => page.items)
    .find((item) => item.id === id)?.title
  const { currentData } = useGetConversationQuery(id && !listedTitle ? { id } : skipToken)

  return listedTitle || currentData?.title
}
