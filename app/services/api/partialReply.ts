import type { Block, ToolCall } from "./generated"

/** The part of a running answer that has arrived. */
export interface PartialReply {
  toolCalls: ToolCall[]
  blocks: Block[]
  /** Markdown that the server has not yet parsed into a block. */
  openText: string
  /** The connection was lost, and the reply is as it was last reported. */
  isReconnecting?: boolean
}

export type ReplyEvent =
  | { type: "token"; data: { text: string } }
  | { type: "block"; data: Block }
  | { type: "toolcall"; data: ToolCall }

export const EMPTY_REPLY: PartialReply = { toolCalls: [], blocks: [], openText: "" }

export function applyReplyEvent(reply: PartialReply, { type, data }: ReplyEvent): PartialReply {
  switch (type) {
    case "token":
      return { ...reply, openText: reply.openText + data.text }
    case "block":
      return { ...reply, blocks: [...reply.blocks, data], openText: "" }
    case "toolcall": {
      const isKnown = reply.toolCalls.some((call) => call.id === data.id)
      const toolCalls = isKnown
        ? reply.toolCalls.map((call) => (call.id === data.id ? data : call))
        : [...reply.toolCalls, data]
      return { ...reply, toolCalls }
    }
  }
}
