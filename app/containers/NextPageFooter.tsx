import { StyleSheet } from "react-native"
import { useTranslation } from "react-i18next"

import { Button, Column } from "@/components"
import { useIsOnline } from "@/hooks/useIsOnline"
import { spacing } from "@/theme"

export type NextPageState = {
  hasNextPage: boolean
  isFetchingNextPage: boolean
  fetchNextPage: () => unknown
}

/** Shows the progress of the next page, and requests it when scrolling did not, as after an error. */
export function NextPageFooter({ query }: { query: NextPageState }) {
  const { t } = useTranslation()
  const isOnline = useIsOnline()

  if (!query.hasNextPage) return null
  return (
    <Column align="center" style={styles.footer}>
      <Button
        variant="secondary"
        size="small"
        label={t("common.list.loadMore")}
        isLoading={query.isFetchingNextPage}
        isDisabled={!isOnline}
        onPress={() => void query.fetchNextPage()}
      />
    </Column>
  )
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.lg },
})
