import { isToday } from "date-fns/isToday"
import CircleAlert from "lucide-react-native/icons/circle-alert"
import { useTranslation } from "react-i18next"

import { Banner, OfflineBanner } from "@/components"
import { useIsOnline } from "@/hooks/useIsOnline"
import { formatShortDate, formatTime } from "@/utils/formatDate"

import { isNotFound, type QueryState, useRetryOnReconnect } from "./queryState"

/** Says when the data of `query` may be stale: offline, or after a failed refetch. */
export function ConnectionBanner({ query }: { query?: QueryState }) {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  const savedAt = query?.currentData === undefined ? undefined : query.fulfilledTimeStamp
  useRetryOnReconnect(query)

  function getOfflineDetail() {
    if (savedAt === undefined) return t("common.offline.waiting")
    return isToday(savedAt)
      ? t("common.offline.savedAt", { time: formatTime(savedAt) })
      : t("common.offline.savedOn", { date: formatShortDate(savedAt) })
  }

  if (!isOnline) return <OfflineBanner detail={getOfflineDetail()} />
  if (!query?.isError || savedAt === undefined || isNotFound(query)) return null
  return (
    <Banner
      tone="danger"
      icon={CircleAlert}
      title={t("common.list.refreshFailed")}
      action={{ label: t("common.retry"), onPress: () => void query.refetch() }}
    />
  )
}
