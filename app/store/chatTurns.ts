import { randomUUID } from "expo-crypto"

import {
  api,
  isConflict,
  isRefusal,
  type Message,
  type NewMessage,
  type Turn,
} from "@/services/api"

import { draftIdempotencyKeyChanged, draftSent, NEW_CHAT_KEY, selectChatDraft } from "./chatDrafts"

import type { AppThunk } from "."

/** No component reads these mutations' states, so the store does not keep them. */
const UNTRACKED = { track: false }

// Invalidation evicts unsubscribed entries, which are the offline copies of other conversations.
// The thunks below write each response into its own conversation's entry instead.
const { endpoints } = api.enhanceEndpoints({
  endpoints: {
    getConversation: { providesTags: [] },
    createConversation: { invalidatesTags: [] },
    sendMessage: { invalidatesTags: ["Conversations", "Points"] },
    retryMessage: { invalidatesTags: ["Conversations", "Points"] },
    cancelMessage: { invalidatesTags: [] },
    stopMessage: { invalidatesTags: [] },
    saveMessage: { invalidatesTags: [] },
  },
})

export const refetchMessages = (conversationId: string) =>
  api.util.invalidateTags([{ type: "Messages", id: conversationId }])

export function isUnfinished(message: Message): boolean {
  return message.status === "queued" || message.status === "running"
}

/** Appends `message` to its conversation's cache entry, or replaces it with its finished form. */
export function cacheMessage(message: Message): AppThunk {
  return (dispatch, getState) => {
    const queryArgument = { id: message.conversationId }
    dispatch(
      api.util.updateQueryData("messagePages", queryArgument, ({ pages }) => {
        const cachedMessage = pages
          .flatMap((page) => page.items)
          .find(({ id }) => id === message.id)
        if (!cachedMessage) pages[0].items.push(message)
        else if (!isUnfinished(message)) Object.assign(cachedMessage, message)
      }),
    )
    // A response in flight may predate `message`, and a failed query may have no data to update.
    const { isLoading, isError } = endpoints.messagePages.select(queryArgument)(getState())
    if (isLoading || isError) dispatch(refetchMessages(message.conversationId))
  }
}

function cacheTurn({ userMessage, assistantMessage }: Turn): AppThunk {
  return (dispatch) => {
    dispatch(cacheMessage(userMessage))
    dispatch(cacheMessage(assistantMessage))
  }
}

/** Creates a conversation with an empty cache entry, so that its first turn shows at once. */
function createConversation(idempotencyKey: string): AppThunk<Promise<string>> {
  return async (dispatch) => {
    const request = endpoints.createConversation.initiate(
      { newConversation: { idempotencyKey } },
      UNTRACKED,
    )
    const { id } = await dispatch(request).unwrap()
    const value = { pages: [{ items: [], nextCursor: null }], pageParams: [""] }
    dispatch(api.util.upsertQueryEntries([{ endpointName: "messagePages", arg: { id }, value }]))
    return id
  }
}

export function sendMessage(
  conversationId: string,
  newMessage: NewMessage,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const turn = await dispatch(
      endpoints.sendMessage.initiate({ id: conversationId, newMessage }, UNTRACKED),
    ).unwrap()
    dispatch(cacheTurn(turn))
  }
}

/**
 * Sends the draft of `conversationId` and returns that id. Without an id it sends the new-chat
 * draft to a new conversation. A rejection leaves the draft in place.
 */
export function sendDraft(conversationId: string | undefined): AppThunk<Promise<string>> {
  return async (dispatch, getState) => {
    const draftKey = conversationId ?? NEW_CHAT_KEY
    const {
      text,
      attachments,
      idempotencyKey = randomUUID(),
    } = selectChatDraft(getState(), draftKey)
    dispatch(draftIdempotencyKeyChanged({ draftKey, idempotencyKey }))

    const id = conversationId ?? (await dispatch(createConversation(idempotencyKey)))
    const attachmentFileIds = attachments.map((attachment) => attachment.id)
    try {
      await dispatch(sendMessage(id, { text: text.trim(), attachmentFileIds, idempotencyKey }))
    } catch (error) {
      // Only a refusal proves that the new conversation is empty. After a lost response it may not be.
      if (!conversationId && isRefusal(error)) {
        dispatch(draftIdempotencyKeyChanged({ draftKey, idempotencyKey: undefined }))
        await dispatch(endpoints.deleteConversation.initiate({ id }, UNTRACKED))
      }
      throw error
    }
    dispatch(draftSent({ draftKey, sentDraft: { text, attachments }, conversationId: id }))
    return id
  }
}

export function retryTurn(message: Message): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const turn = await dispatch(
      endpoints.retryMessage.initiate({ id: message.id }, UNTRACKED),
    ).unwrap()
    dispatch(cacheMessage({ ...message, isRetried: true }))
    dispatch(cacheTurn(turn))
  }
}

/** Cancels a queued turn. Rejects with a 409 when the turn has started. */
export function cancelTurn(message: Message): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { error } = await dispatch(
      endpoints.cancelMessage.initiate({ id: message.id }, UNTRACKED),
    )
    if (isConflict(error)) dispatch(refetchMessages(message.conversationId))
    if (error) throw error
    dispatch(cacheMessage({ ...message, status: "cancelled" }))
  }
}

/** Stops the active turn, or cancels it if no worker has claimed it yet. */
export function stopTurn(message: Message): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { data, error } = await dispatch(
      endpoints.stopMessage.initiate({ id: message.id }, UNTRACKED),
    )
    if (data) return dispatch(cacheMessage(data.message))
    if (!isConflict(error)) throw error

    await dispatch(cancelTurn(message)).catch((cancelError: unknown) => {
      // A second conflict means that the turn finished first, which the refetch shows.
      if (!isConflict(cancelError)) throw cancelError
    })
  }
}
