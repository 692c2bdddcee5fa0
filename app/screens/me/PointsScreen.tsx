import { useTranslation } from "react-i18next"

import { Column, EmptyState, LinkButton, Screen, SectionHeader, StackHeader } from "@/components"
import { ConnectionBanner } from "@/containers/ConnectionBanner"
import { PagedList } from "@/containers/PagedList"
import { useAutoRefresh } from "@/hooks/useAutoRefresh"
import { usePointsSummary } from "@/hooks/usePointsSummary"
import { useRequestPoints } from "@/hooks/useRequestPoints"
import type { ScreenProps } from "@/navigators/routes"
import { usePointsPagesInfiniteQuery } from "@/services/api"

import { BalanceCard } from "./BalanceCard"
import { PointsEntryRow } from "./PointsEntryRow"

export function PointsScreen({ navigation }: ScreenProps<"Points">) {
  const { t } = useTranslation()
  const requestPoints = useRequestPoints()
  const summaryQuery = usePointsSummary()
  const ledgerQuery = usePointsPagesInfiniteQuery()
  useAutoRefresh(ledgerQuery)

  // The ledger's own balance always agrees with its entries.
  const summary = ledgerQuery.data?.pages[0] ?? summaryQuery.data
  const prices =
    summary &&
    t("common.points.prices", { count: summary.turnCostPoints, toolCost: summary.toolCostPoints })

  return (
    <Screen
      header={
        <StackHeader
          title={t("me.points.title")}
          onBack={navigation.goBack}
          trailing={<LinkButton label={t("common.points.request")} onPress={requestPoints} />}
        />
      }
      banner={<ConnectionBanner query={ledgerQuery} />}
    >
      <PagedList
        query={ledgerQuery}
        renderItem={(entry, position) => <PointsEntryRow entry={entry} position={position} />}
        header={
          <Column gap="lg">
            <BalanceCard
              label={t("me.points.balance")}
              balance={summary?.balance}
              caption={prices}
            />
            <SectionHeader title={t("me.points.usage")} />
          </Column>
        }
        empty={
          <EmptyState title={t("me.points.emptyTitle")} message={t("me.points.emptyMessage")} />
        }
      />
    </Screen>
  )
}
