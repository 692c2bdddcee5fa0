import { randomUUID } from "node:crypto"

import type {
  Block,
  Conversation,
  ConversationUpdate,
  Message,
  NewMessage,
  Turn,
} from "@/services/api"

import { createPage } from "../createPage"
import { FakeEventStream, type FakeServer, Refusal } from "../FakeServer"
import { getById } from "../getById"

const CREATED_AT = "2027-01-02T09:00:00Z"

export function createParagraph(text: string): Block {
  return { type: "paragraph", content: [{ text }] }
}

function createMessage(
  overrides: Partial<Message> & Pick<Message, "conversationId" | "role">,
): Message {
  return {
    id: randomUUID(),
    text: "",
    blocks: [],
    toolCalls: [],
    attachmentFileIds: [],
    attachments: [],
    status: "done",
    isStopped: false,
    isRetried: false,
    notices: [],
    pointsCharged: 0,
    createdAt: CREATED_AT,
    ...overrides,
  }
}

/** Chat state without a model: a sent turn stays queued until the test streams or finishes it. */
class FakeChats {
  conversations: Conversation[] = []
  messages: Message[] = []
  messagePageSize = 30
  private readonly streams = new Map<string, FakeEventStream>()

  addConversation(overrides: Partial<Conversation> = {}): Conversation {
    const conversation = {
      id: randomUUID(),
      ownerId: "user-1",
      title: "Lysozyme properties",
      lastMessage: "",
      lastMessageAt: CREATED_AT,
      isAnswering: false,
      queuedCount: 0,
      ...overrides,
    }
    this.conversations.unshift(conversation)
    return conversation
  }

  addTurn(conversationId: string, question: Partial<Message>, answer: Partial<Message> = {}): Turn {
    const userMessage = createMessage({ conversationId, role: "user", ...question })
    const assistantMessage = createMessage({
      conversationId,
      role: "assistant",
      userMessageId: userMessage.id,
      ...answer,
    })
    this.messages.push(userMessage, assistantMessage)
    return { userMessage, assistantMessage }
  }

  getStream(messageId: string): FakeEventStream {
    const stream = this.streams.get(messageId) ?? new FakeEventStream()
    this.streams.set(messageId, stream)
    return stream
  }

  /** Stores the final form of an answer and ends its stream. */
  finishAnswer(messageId: string, changes: Partial<Message> = {}): Message {
    const message = Object.assign(getById(this.messages, messageId), { status: "done", ...changes })
    this.getStream(messageId).sendEvent(changes.status === "failed" ? "failed" : "done", {
      message,
      pointsBalance: 0,
    })
    return message
  }
}

export function addChatRoutes(server: FakeServer) {
  const chats = new FakeChats()

  function requireStatus(messageId: string, status: Message["status"]): Message {
    const message = getById(chats.messages, messageId)
    if (message.status !== status)
      throw new Refusal(409, "conflict", `This message is not ${status}.`)
    return message
  }

  server.on("GET /conversations", ({ query }) => {
    const searchText = (query.query ?? "").toLowerCase()
    return createPage(
      chats.conversations.filter(({ title }) => title.toLowerCase().includes(searchText)),
      query,
    )
  })
  server.on("POST /conversations", () => chats.addConversation())
  server.on("GET /conversations/:id", ({ params }) => getById(chats.conversations, params.id))
  server.on<ConversationUpdate>("PATCH /conversations/:id", ({ params, body }) =>
    Object.assign(getById(chats.conversations, params.id), body),
  )
  server.on("DELETE /conversations/:id", ({ params }) => {
    chats.conversations = chats.conversations.filter(({ id }) => id !== params.id)
  })
  server.on("GET /conversations/:id/messages", ({ params, query }) => {
    const messages = chats.messages.filter(({ conversationId }) => conversationId === params.id)
    const page = createPage(messages.reverse(), { limit: String(chats.messagePageSize), ...query })
    return { ...page, items: page.items.reverse() }
  })
  server.on<NewMessage>("POST /conversations/:id/messages", ({ params, body }) =>
    chats.addTurn(params.id, { text: body.text }, { status: "queued" }),
  )
  server.on("GET /messages/:id/stream", ({ params }) => chats.getStream(params.id))
  server.on("DELETE /messages/:id", ({ params }) => {
    requireStatus(params.id, "queued").status = "cancelled"
  })
  server.on("POST /messages/:id/stop", ({ params }) => {
    const changes = { status: "done", isStopped: true, pointsCharged: 1 }
    return {
      message: Object.assign(requireStatus(params.id, "running"), changes),
      pointsBalance: 0,
    }
  })
  server.on("POST /messages/:id/retry", ({ params }) => {
    const { conversationId, userMessageId = "" } = Object.assign(
      requireStatus(params.id, "failed"),
      { isRetried: true },
    )
    return chats.addTurn(
      conversationId,
      { text: getById(chats.messages, userMessageId).text },
      { status: "queued" },
    )
  })

  return chats
}
