import { useState } from "react"
import { useTranslation } from "react-i18next"

import { FieldError, InputBar, triggerHaptic } from "@/components"
import { DriveFilePickerSheet } from "@/containers/DriveFilePickerSheet"
import { MAX_ATTACHMENT_COUNT } from "@/domain/attachments"
import { useIsOnline } from "@/hooks/useIsOnline"
import { type Attachment, getErrorMessage, isApiError, type Message } from "@/services/api"
import {
  draftAttachmentsChanged,
  draftTextChanged,
  NEW_CHAT_KEY,
  selectChatDraft,
} from "@/store/chatDrafts"
import { sendDraft, stopTurn } from "@/store/chatTurns"
import { useAppDispatch, useAppSelector } from "@/store/hooks"
import { countCharacters } from "@/utils/countCharacters"

import { DraftAttachments } from "./DraftAttachments"
import { PointsBanner } from "./PointsBanner"
import { TurnQueue } from "./TurnQueue"
import type { ChatTurn } from "../turns"
import { useRunRequest } from "../useRunRequest"

const MAX_MESSAGE_LENGTH = 20_000

interface ComposerProps {
  conversationId?: string
  activeAnswer?: Message
  queuedTurns: ChatTurn[]
  onSent: (conversationId: string) => void
}

export function Composer({ conversationId, activeAnswer, queuedTurns, onSent }: ComposerProps) {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const runRequest = useRunRequest()
  const isOnline = useIsOnline()
  const draftKey = conversationId ?? NEW_CHAT_KEY
  const { text, attachments } = useAppSelector((state) => selectChatDraft(state, draftKey))
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const [sendError, setSendError] = useState<unknown>(null)

  const isEmpty = text.trim() === "" && attachments.length === 0
  const isTooLong = countCharacters(text.trim()) > MAX_MESSAGE_LENGTH
  const lacksPoints = isApiError(sendError) && sendError.code === "insufficient_points"

  async function submitDraft() {
    triggerHaptic()
    setSendError(null)
    await dispatch(sendDraft(conversationId)).then(onSent, setSendError)
  }

  function changeText(newText: string) {
    setSendError(null)
    dispatch(draftTextChanged({ draftKey, text: newText }))
  }

  function changeAttachments(newAttachments: Attachment[]) {
    setSendError(null)
    dispatch(draftAttachmentsChanged({ draftKey, attachments: newAttachments }))
  }

  return (
    <>
      {queuedTurns.length > 0 && <TurnQueue turns={queuedTurns} />}
      <PointsBanner isSendRefused={lacksPoints} isAnswering={!!activeAnswer} />
      {!!sendError && !lacksPoints && <FieldError message={getErrorMessage(sendError)} />}
      {isTooLong && (
        <FieldError message={t("chats.composer.tooLong", { maxLength: MAX_MESSAGE_LENGTH })} />
      )}
      {attachments.length > 0 && (
        <DraftAttachments attachments={attachments} onChange={changeAttachments} />
      )}
      <InputBar
        value={text}
        onChangeText={changeText}
        placeholder={t(
          activeAnswer ? "chats.composer.queuePlaceholder" : "chats.composer.placeholder",
        )}
        canSend={isOnline && !isEmpty && !isTooLong}
        onSend={submitDraft}
        onStop={
          activeAnswer && isEmpty && isOnline
            ? () => runRequest(() => dispatch(stopTurn(activeAnswer)))
            : undefined
        }
        onAttach={() => setIsPickerOpen(true)}
      />
      <DriveFilePickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        maxCount={MAX_ATTACHMENT_COUNT}
        selectedFiles={attachments}
        showsUnreadableNote
        onConfirm={changeAttachments}
      />
    </>
  )
}
