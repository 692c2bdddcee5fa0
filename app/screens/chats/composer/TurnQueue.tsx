import { ScrollView, View } from "react-native"
import ListOrdered from "lucide-react-native/icons/list-ordered"
import X from "lucide-react-native/icons/x"
import { useTranslation } from "react-i18next"

import { Icon, IconButton, Row, Text, useToast } from "@/components"
import { useIsOnline } from "@/hooks/useIsOnline"
import { cancelTurn } from "@/store/chatTurns"
import { useAppDispatch } from "@/store/hooks"
import { createStyles } from "@/theme"

import type { ChatTurn } from "../turns"
import { useRunRequest } from "../useRunRequest"

const MAX_QUEUED_COUNT = 5

export function TurnQueue({ turns }: { turns: ChatTurn[] }) {
  const { t } = useTranslation()
  const styles = useStyles()

  return (
    <>
      <Row gap="xs" isWrapping>
        <Icon icon={ListOrdered} size={15} color="muted" />
        <Text variant="caption" color="muted" aria-live="polite" style={styles.title}>
          {t("chats.queue.title", { queuedCount: turns.length, maxCount: MAX_QUEUED_COUNT })}
        </Text>
        <Text variant="caption" color="muted">
          {t("chats.queue.freeToCancel")}
        </Text>
      </Row>
      <ScrollView
        role="list"
        aria-label={t("chats.queue.label")}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        contentContainerStyle={styles.rows}
      >
        {turns.map((turn, index) => (
          <QueuedTurnRow key={turn.answer.id} turn={turn} position={index + 1} />
        ))}
      </ScrollView>
    </>
  )
}

function QueuedTurnRow({
  turn: { question, answer },
  position,
}: {
  turn: ChatTurn
  position: number
}) {
  const { t } = useTranslation()
  const styles = useStyles()
  const dispatch = useAppDispatch()
  const showToast = useToast()
  const runRequest = useRunRequest()
  const isOnline = useIsOnline()

  async function cancelQueuedTurn() {
    await dispatch(cancelTurn(answer))
    showToast(t("chats.queue.removed"))
  }

  return (
    <Row role="listitem" style={styles.row}>
      <View style={styles.position}>
        <Text variant="caption" weight="semiBold" color="muted">
          {position}
        </Text>
      </View>
      <Text variant="small" numberOfLines={1} style={styles.text}>
        {question?.text || question?.attachments.map(({ name }) => name).join(", ")}
      </Text>
      <IconButton
        icon={X}
        iconSize={18}
        color="muted"
        label={t("chats.queue.cancel", { position })}
        isDisabled={!isOnline}
        onPress={() => runRequest(cancelQueuedTurn)}
      />
    </Row>
  )
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  title: { flexGrow: 1 },
  // Two and a half rows, which leaves the reply visible above an open keyboard.
  list: { maxHeight: 132 },
  rows: { gap: 6 },
  row: {
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.outline,
    borderRadius: radii.md,
  },
  position: {
    alignItems: "center",
    justifyContent: "center",
    minWidth: 24,
    minHeight: 24,
    borderRadius: radii.pill,
    backgroundColor: colors.field,
  },
  text: { flex: 1 },
}))
