import EventSource from "react-native-sse"

import { getApiUrl, getRequestHeaders } from "./client"
import type { TurnResult } from "./generated"
import { applyReplyEvent, EMPTY_REPLY, type PartialReply, type ReplyEvent } from "./partialReply"

export interface MessageStreamListener {
  /** Receives the whole reply so far. Events within `progressIntervalMs` share one call. */
  onProgress: (reply: PartialReply) => void
  onFinish: (result: TurnResult) => void
  /** Called when the server refuses the stream with a status that a retry cannot change. */
  onRefusal: () => void
}

type StreamEvent =
  ReplyEvent | { type: "done"; data: TurnResult } | { type: "failed"; data: TurnResult }

export const STREAM_TIMING = {
  /** Must exceed the server's heartbeat interval. */
  idleTimeoutMs: 12_000,
  minReconnectDelayMs: 500,
  maxReconnectDelayMs: 8000,
  progressIntervalMs: 40,
}

const EVENT_TYPES = ["token", "block", "toolcall", "done", "failed"] as const
const REFUSAL_STATUSES = [400, 401, 403, 404]

/**
 * Streams the assistant message `messageId` until it finishes, and returns a function that
 * unsubscribes. It reconnects after an error and after `idleTimeoutMs` without an event, because
 * react-native-sse reports neither a clean end nor a dead socket. The server replays the message
 * on each connection, so each connection starts from an empty reply.
 */
export function subscribeToMessage(messageId: string, listener: MessageStreamListener): () => void {
  const { idleTimeoutMs, minReconnectDelayMs, maxReconnectDelayMs, progressIntervalMs } =
    STREAM_TIMING
  let source: EventSource<StreamEvent["type"] | "heartbeat">
  let reply = EMPTY_REPLY
  let reportedReply = EMPTY_REPLY
  let failureCount = 0
  let connectionTimer: ReturnType<typeof setTimeout> | undefined
  let progressTimer: ReturnType<typeof setTimeout> | undefined

  function openConnection() {
    reply = EMPTY_REPLY
    source = new EventSource(getApiUrl(`/messages/${encodeURIComponent(messageId)}/stream`), {
      headers: getRequestHeaders(),
      lineEndingCharacter: "\n",
      pollingInterval: 0,
      timeoutBeforeConnection: 0,
    })
    for (const type of EVENT_TYPES) {
      source.addEventListener(type, ({ data }) => handleEvent(parseEvent(type, data)))
    }
    source.addEventListener("heartbeat", () => {
      failureCount = 0
      restartIdleTimer()
      if (reportedReply.isReconnecting) reportReply(reply)
    })
    source.addEventListener("error", (event) => {
      if (event.type === "error" && REFUSAL_STATUSES.includes(event.xhrStatus)) {
        closeConnection()
        listener.onRefusal()
      } else {
        scheduleReconnect()
      }
    })
    restartIdleTimer()
  }

  function handleEvent(event: StreamEvent | null) {
    if (event === null) {
      scheduleReconnect()
    } else if (event.type === "done" || event.type === "failed") {
      closeConnection()
      listener.onFinish(event.data)
    } else {
      restartIdleTimer()
      reply = applyReplyEvent(reply, event)
      progressTimer ??= setTimeout(() => {
        progressTimer = undefined
        reportReply(reply)
      }, progressIntervalMs)
    }
  }

  function reportReply(newReply: PartialReply) {
    reportedReply = newReply
    listener.onProgress(newReply)
  }

  function restartIdleTimer() {
    clearTimeout(connectionTimer)
    connectionTimer = setTimeout(scheduleReconnect, idleTimeoutMs)
  }

  function scheduleReconnect() {
    closeConnection()
    reportReply({ ...reportedReply, isReconnecting: true })
    const delayMs = Math.min(maxReconnectDelayMs, minReconnectDelayMs * 2 ** failureCount++)
    connectionTimer = setTimeout(openConnection, delayMs)
  }

  function closeConnection() {
    clearTimeout(connectionTimer)
    clearTimeout(progressTimer)
    progressTimer = undefined
    source.removeAllEventListeners()
    source.close()
  }

  openConnection()
  return closeConnection
}

/** Returns null when `data` is not JSON. */
function parseEvent(type: StreamEvent["type"], data: string | null): StreamEvent | null {
  try {
    return { type, data: JSON.parse(data ?? "") }
  } catch {
    return null
  }
}
