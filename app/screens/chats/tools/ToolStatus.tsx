import { useEffect, useState } from "react"
import CircleAlert from "lucide-react-native/icons/circle-alert"
import CircleCheck from "lucide-react-native/icons/circle-check"
import { useTranslation } from "react-i18next"

import { Icon, Row, Spinner, Text } from "@/components"
import type { ToolCall } from "@/services/api"

const SECOND_MS = 1000
const TOOL_TIMEOUT_MS = 60_000

export function ToolStatus({ call }: { call: ToolCall }) {
  const { t } = useTranslation()

  if (call.status === "running") return <RunningStatus startedAt={call.startedAt} />

  const isOk = call.status === "ok"
  const duration =
    call.durationMs < SECOND_MS
      ? t("chats.tool.milliseconds", { value: call.durationMs || "<1" })
      : t("chats.tool.seconds", { value: (call.durationMs / SECOND_MS).toFixed(1) })

  return (
    <Row
      gap="xs"
      aria-label={t(isOk ? "chats.tool.finishedIn" : "chats.tool.failedAfter", { duration })}
    >
      <Icon icon={isOk ? CircleCheck : CircleAlert} size={17} color={isOk ? "success" : "danger"} />
      <Text variant="caption" color={isOk ? "muted" : "danger"}>
        {isOk ? duration : `${t("chats.tool.failed")}\n${duration}`}
      </Text>
    </Row>
  )
}

function RunningStatus({ startedAt }: { startedAt: string }) {
  const { t } = useTranslation()
  const elapsedSeconds = useElapsedSeconds(startedAt)

  return (
    <Row gap="xs">
      <Spinner size={16} />
      <Text variant="caption" color="accent">
        {t("chats.tool.running")}
        {elapsedSeconds > 0 && ` ${t("chats.tool.seconds", { value: elapsedSeconds })}`}
      </Text>
    </Row>
  )
}

function useElapsedSeconds(startedAt: string): number {
  const [elapsedSeconds, setElapsedSeconds] = useState(0)

  useEffect(() => {
    // A start outside the tool timeout means that the device clock differs from the server's.
    const ageMs = Date.now() - Date.parse(startedAt)
    const startMs = Date.now() - (ageMs > 0 && ageMs < TOOL_TIMEOUT_MS ? ageMs : 0)
    const timer = setInterval(
      () => setElapsedSeconds(Math.round((Date.now() - startMs) / SECOND_MS)),
      SECOND_MS,
    )
    return () => clearInterval(timer)
  }, [startedAt])

  return elapsedSeconds
}
