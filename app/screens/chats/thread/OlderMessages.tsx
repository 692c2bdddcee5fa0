import { StyleSheet } from "react-native"
import { useTranslation } from "react-i18next"

import { Button } from "@/components"
import { useIsOnline } from "@/hooks/useIsOnline"
import { spacing } from "@/theme"

/** The part of an infinite query that pages towards older messages. */
export interface Pagination {
  hasNextPage: boolean
  isFetching: boolean
  isError: boolean
  fetchNextPage: () => unknown
}

export function OlderMessages({ pagination }: { pagination: Pagination }) {
  const { t } = useTranslation()
  const isOnline = useIsOnline()

  return (
    <Button
      variant="secondary"
      size="small"
      label={t("chats.olderMessages")}
      isLoading={pagination.isFetching}
      isDisabled={!isOnline}
      onPress={pagination.fetchNextPage}
      style={styles.button}
    />
  )
}

const styles = StyleSheet.create({
  button: { alignSelf: "center", marginTop: 0, marginBottom: spacing.md },
})
