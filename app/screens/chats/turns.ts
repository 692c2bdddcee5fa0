import type { Message, MessagePage } from "@/services/api"
import { isUnfinished } from "@/store/chatTurns"

export interface ChatTurn {
  /** Absent while it is on an older page that has not been loaded. */
  question?: Message
  answer: Message
}

export interface ChatTurns {
  /** Finished turns, oldest first, followed by the active turn. */
  visibleTurns: ChatTurn[]
  /** The oldest unfinished answer, which is running or about to run. */
  activeAnswer?: Message
  queuedTurns: ChatTurn[]
  /** The newest finished answer among the visible turns. */
  settledAnswerId?: string
  newestAnswerId?: string
}

/**
 * Pairs the messages of `pages` (newest page first) into turns. A turn cancelled behind the active
 * one stays hidden until the queue passes it, so that the running answer is always the last row.
 */
export function groupTurns(pages: readonly MessagePage[]): ChatTurns {
  const messages = [...pages].reverse().flatMap((page) => page.items)
  const messagesById = new Map(messages.map((message) => [message.id, message]))
  const turns = [...messagesById.values()]
    .filter((message) => message.role === "assistant")
    .map((answer) => ({ question: messagesById.get(answer.userMessageId ?? ""), answer }))
  const [activeTurn, ...queuedTurns] = turns.filter(({ answer }) => isUnfinished(answer))
  const finishedTurns = activeTurn ? turns.slice(0, turns.indexOf(activeTurn)) : turns

  return {
    visibleTurns: activeTurn ? [...finishedTurns, activeTurn] : finishedTurns,
    activeAnswer: activeTurn?.answer,
    queuedTurns,
    settledAnswerId: finishedTurns.at(-1)?.answer.id,
    newestAnswerId: turns.at(-1)?.answer.id,
  }
}
