import RotateCw from "lucide-react-native/icons/rotate-cw"
import { useTranslation } from "react-i18next"

import { Callout } from "@/components"
import { useIsOnline } from "@/hooks/useIsOnline"
import type { Message } from "@/services/api"
import { retryTurn } from "@/store/chatTurns"
import { useAppDispatch } from "@/store/hooks"

import { useRunRequest } from "../useRunRequest"

export function FailedAnswer({ message }: { message: Message }) {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const runRequest = useRunRequest()
  const isOnline = useIsOnline()
  const failureCode = message.failureCode ?? "model_error"
  const retryAction = {
    label: t("common.retry"),
    icon: RotateCw,
    isDisabled: !isOnline,
    onPress: () => runRequest(() => dispatch(retryTurn(message))),
  }

  return (
    <Callout
      tone={message.isRetried ? "muted" : "danger"}
      title={t(`chats.failure.${failureCode}`)}
      message={t(
        failureCode === "insufficient_points"
          ? "chats.failure.notCharged"
          : "chats.failure.refunded",
      )}
      actions={message.isRetried ? [] : [retryAction]}
    />
  )
}
