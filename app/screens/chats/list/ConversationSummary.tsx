import { StyleSheet } from "react-native"
import { useTranslation } from "react-i18next"

import { AccessoryRow, Badge, Column, Row, Text } from "@/components"
import type { Conversation } from "@/services/api"
import { spacing } from "@/theme"
import { formatListTime } from "@/utils/formatDate"

export function ConversationSummary({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation()
  const { title, lastMessage, lastMessageAt, isAnswering, queuedCount } = conversation

  return (
    <Column gap="xxs">
      <AccessoryRow
        accessory={
          <Text variant="caption" color="muted">
            {formatListTime(lastMessageAt)}
          </Text>
        }
      >
        <Text variant="bodyStrong" numberOfLines={1}>
          {title || t("chats.newChat")}
        </Text>
      </AccessoryRow>
      {!!lastMessage && (
        <Text variant="small" color="muted" numberOfLines={2}>
          {lastMessage}
        </Text>
      )}
      {(isAnswering || queuedCount > 0) && (
        <Row isWrapping style={styles.badges}>
          {isAnswering && <Badge isBusy tone="accent" label={t("chats.answering")} />}
          {queuedCount > 0 && <Badge label={t("chats.queuedCount", { queuedCount })} />}
        </Row>
      )}
    </Column>
  )
}

const styles = StyleSheet.create({
  badges: { marginTop: spacing.xs },
})
