import Lock from "lucide-react-native/icons/lock"
import { useTranslation } from "react-i18next"

import { Banner, FieldError, InputBar, triggerHaptic } from "@/components"
import { MAX_CONSULT_TEXT_LENGTH } from "@/domain/consultSchemas"
import { useIsOnline } from "@/hooks/useIsOnline"
import { type Consultation, getErrorMessage } from "@/services/api"
import { consultApi } from "@/services/api/consultApi"
import { consultReplyChanged, consultReplySent, selectConsultReply } from "@/store/consultDraft"
import { useAppDispatch, useAppSelector } from "@/store/hooks"
import { countCharacters } from "@/utils/countCharacters"

export function ReplyBar({ consultation }: { consultation: Consultation }) {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const isOnline = useIsOnline()
  const draft = useAppSelector((state) => selectConsultReply(state, consultation.id))
  const [replyToConsultation, { error, reset }] = consultApi.useReplyToConsultationMutation()
  const text = draft?.text.trim() ?? ""
  const isClosed = consultation.status === "closed"
  const isTooLong = countCharacters(text) > MAX_CONSULT_TEXT_LENGTH

  function changeText(newText: string) {
    if (error) reset()
    dispatch(consultReplyChanged({ consultationId: consultation.id, text: newText }))
  }

  async function sendReply() {
    if (!draft) return
    triggerHaptic()
    const newConsultMessage = { text, idempotencyKey: draft.idempotencyKey }
    const result = await replyToConsultation({ id: consultation.id, newConsultMessage })
    if (!result.error) dispatch(consultReplySent(draft))
  }

  return (
    <>
      {isClosed ? (
        <Banner
          tone="muted"
          icon={Lock}
          title={t(text ? "experts.thread.closedWithDraft" : "experts.thread.closed")}
        />
      ) : (
        <FieldError
          message={isTooLong ? t("experts.errors.textTooLong") : error && getErrorMessage(error)}
        />
      )}
      {/* Unsent text stays on screen after closing, so that it can be copied. */}
      {(!isClosed || text !== "") && (
        <InputBar
          value={draft?.text ?? ""}
          onChangeText={changeText}
          placeholder={t("experts.thread.replyPlaceholder")}
          canSend={isOnline && !isClosed && !isTooLong && text !== ""}
          onSend={sendReply}
        />
      )}
    </>
  )
}
