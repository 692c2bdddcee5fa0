import Pencil from "lucide-react-native/icons/pencil"
import Trash from "lucide-react-native/icons/trash"
import { useTranslation } from "react-i18next"

import { ActionSheet, ConfirmationSheet, TextPromptSheet } from "@/components"
import { useSheetSubmit } from "@/hooks/useSheetSubmit"
import {
  type Conversation,
  useDeleteConversationMutation,
  useRenameConversationMutation,
} from "@/services/api"
import { draftDiscarded } from "@/store/chatDrafts"
import { refetchMessages } from "@/store/chatTurns"
import { useAppDispatch } from "@/store/hooks"

export interface ConversationSheet {
  kind: "actions" | "rename" | "delete"
  conversation: Conversation
}

interface ConversationSheetsProps {
  openSheet: ConversationSheet | null
  onChange: (openSheet: ConversationSheet | null) => void
}

const MAX_TITLE_LENGTH = 120

export function ConversationSheets({ openSheet, onChange }: ConversationSheetsProps) {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const [renameConversation] = useRenameConversationMutation()
  const [deleteConversation] = useDeleteConversationMutation()
  const { error, closeSheet, submitSheet } = useSheetSubmit(() => onChange(null))
  const { id = "", title = "", isAnswering = false } = openSheet?.conversation ?? {}

  const switchSheet = (kind: ConversationSheet["kind"]) =>
    onChange(openSheet && { ...openSheet, kind })

  const submitTitle = (newTitle: string) =>
    submitSheet(async () => {
      await renameConversation({ id, conversationUpdate: { title: newTitle } }).unwrap()
      return t("chats.rename.done")
    })

  const confirmDeletion = () =>
    submitSheet(async () => {
      await deleteConversation({ id }).unwrap()
      dispatch(draftDiscarded(id))
      // The entry has no subscriber, so invalidation evicts the offline copy.
      dispatch(refetchMessages(id))
      return t("chats.delete.done")
    })

  return (
    <>
      <ActionSheet
        isOpen={openSheet?.kind === "actions"}
        onClose={closeSheet}
        title={title}
        actions={[
          { label: t("common.rename"), icon: Pencil, onPress: () => switchSheet("rename") },
          {
            label: t("common.delete"),
            icon: Trash,
            tone: "danger",
            onPress: () => switchSheet("delete"),
          },
        ]}
      />
      <TextPromptSheet
        isOpen={openSheet?.kind === "rename"}
        onClose={closeSheet}
        title={t("chats.rename.title")}
        label={t("chats.rename.label")}
        initialValue={title}
        maxCount={MAX_TITLE_LENGTH}
        submitLabel={t("common.save")}
        error={error}
        onSubmit={submitTitle}
      />
      <ConfirmationSheet
        isOpen={openSheet?.kind === "delete"}
        onClose={closeSheet}
        icon={Trash}
        title={t("chats.delete.title")}
        message={t(isAnswering ? "chats.delete.answeringMessage" : "chats.delete.message", {
          title,
        })}
        cancelLabel={t("common.keep")}
        confirmLabel={t("common.delete")}
        error={error}
        onConfirm={confirmDeletion}
      />
    </>
  )
}
