import type { ReactNode } from "react"
import CloudOff from "lucide-react-native/icons/cloud-off"
import { useTranslation } from "react-i18next"

import { EmptyState, ErrorState, SkeletonList } from "@/components"
import { useIsOnline } from "@/hooks/useIsOnline"
import { getErrorMessage } from "@/services/api"

import { isNotFound, type QueryState, useRetryOnReconnect } from "./queryState"

interface QueryPlaceholderProps {
  query: QueryState
  skeleton?: ReactNode
}

interface QueryViewProps<Data> extends QueryPlaceholderProps {
  query: QueryState<Data>
  children: (data: Data) => ReactNode
}

/** Renders the data of `query`, including cached data whose refetch failed, or a placeholder. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>) {
  if (query.currentData === undefined || isNotFound(query)) {
    return <QueryPlaceholder query={query} skeleton={skeleton} />
  }
  return children(query.currentData)
}

/** The offline, error or loading state of a query that has no data. */
export function QueryPlaceholder({ query, skeleton }: QueryPlaceholderProps) {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  useRetryOnReconnect(query)

  if (!isOnline) {
    return (
      <EmptyState
        icon={CloudOff}
        tone="muted"
        title={t("common.offline.notSavedTitle")}
        message={t("common.offline.notSavedMessage")}
      />
    )
  }
  if (query.isError) {
    return (
      <ErrorState message={getErrorMessage(query.error)} onRetry={() => void query.refetch()} />
    )
  }
  return skeleton ?? <SkeletonList variant="cards" count={3} />
}
