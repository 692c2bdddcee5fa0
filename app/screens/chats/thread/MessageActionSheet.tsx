import Copy from "lucide-react-native/icons/copy"
import FolderDown from "lucide-react-native/icons/folder-down"
import GraduationCap from "lucide-react-native/icons/graduation-cap"
import { useTranslation } from "react-i18next"

import { ActionSheet, type SheetAction, useCopyText } from "@/components"
import { useIsOnline } from "@/hooks/useIsOnline"
import type { Message } from "@/services/api"

import { formatBlocks } from "../blocks/formatBlocks"
import { useAnswerExport } from "../useAnswerExport"

export function MessageActionSheet({
  message,
  onClose,
}: {
  message: Message | null
  onClose: () => void
}) {
  const { t } = useTranslation()
  const copyText = useCopyText()
  const isDisabled = !useIsOnline()
  const { saveToDrive, askExpert } = useAnswerExport(message?.id ?? "")
  const isAnswer = message?.role === "assistant"

  const exportActions: SheetAction[] = [
    {
      label: t("chats.actions.save"),
      icon: FolderDown,
      tone: "accent",
      isDisabled,
      onPress: saveToDrive,
    },
    {
      label: t("chats.actions.askExpert"),
      icon: GraduationCap,
      tone: "violet",
      isDisabled,
      onPress: askExpert,
    },
  ]
  const copyAction: SheetAction = {
    label: t("chats.actions.copy"),
    icon: Copy,
    onPress: () => message && copyText(isAnswer ? formatBlocks(message.blocks) : message.text),
  }

  return (
    <ActionSheet
      isOpen={message !== null}
      onClose={onClose}
      actions={isAnswer ? [...exportActions, copyAction] : [copyAction]}
    />
  )
}
