import { createSlice, type PayloadAction } from "@reduxjs/toolkit"

import { MAX_ATTACHMENT_COUNT } from "@/domain/attachments"
import type { Attachment } from "@/services/api"

export interface ChatDraft {
  text: string
  attachments: Attachment[]
  /** Set by a send and cleared by an edit, so that only an identical resend is deduplicated. */
  idempotencyKey?: string
  /** The text came from a starter and has not been edited, so another starter may replace it. */
  isPrefilled?: boolean
}

/** Drafts by conversation id, or by `NEW_CHAT_KEY` before the first send. */
type ChatDrafts = Partial<Record<string, ChatDraft>>
type DraftAction<Payload> = PayloadAction<{ draftKey: string } & Payload>

export const NEW_CHAT_KEY = "new"

const EMPTY_DRAFT: ChatDraft = { text: "", attachments: [] }
const initialState: ChatDrafts = {}

function updateDraft(drafts: ChatDrafts, draftKey: string, changes: Partial<ChatDraft>) {
  const draft = { ...(drafts[draftKey] ?? EMPTY_DRAFT), idempotencyKey: undefined, ...changes }
  if (draft.text === "" && draft.attachments.length === 0) delete drafts[draftKey]
  else drafts[draftKey] = draft
}

const slice = createSlice({
  name: "chatDrafts",
  initialState,
  reducers: {
    draftTextChanged(drafts, { payload }: DraftAction<{ text: string }>) {
      updateDraft(drafts, payload.draftKey, { text: payload.text, isPrefilled: false })
    },
    /** Adds the text after anything that the user has typed. */
    draftTextPrefilled(drafts, { payload }: DraftAction<{ text: string }>) {
      const draft = drafts[payload.draftKey] ?? EMPTY_DRAFT
      const typedText = draft.isPrefilled ? "" : draft.text.trimEnd()
      const text = typedText ? `${typedText}\n${payload.text}` : payload.text
      updateDraft(drafts, payload.draftKey, { text, isPrefilled: !typedText })
    },
    draftAttachmentsChanged(drafts, { payload }: DraftAction<{ attachments: Attachment[] }>) {
      updateDraft(drafts, payload.draftKey, { attachments: payload.attachments })
    },
    /** Drops the oldest attachment when the draft already has `MAX_ATTACHMENT_COUNT`. */
    draftAttachmentAdded(drafts, { payload }: DraftAction<{ attachment: Attachment }>) {
      const { attachments } = drafts[payload.draftKey] ?? EMPTY_DRAFT
      const others = attachments.filter(({ id }) => id !== payload.attachment.id)
      updateDraft(drafts, payload.draftKey, {
        attachments: [...others, payload.attachment].slice(-MAX_ATTACHMENT_COUNT),
      })
    },
    draftIdempotencyKeyChanged(drafts, { payload }: DraftAction<{ idempotencyKey?: string }>) {
      updateDraft(drafts, payload.draftKey, { idempotencyKey: payload.idempotencyKey })
    },
    /** Clears the draft. Whatever was added during the request becomes the conversation's draft. */
    draftSent(drafts, { payload }: DraftAction<{ sentDraft: ChatDraft; conversationId: string }>) {
      const { draftKey, sentDraft, conversationId } = payload
      const { text, attachments } = drafts[draftKey] ?? EMPTY_DRAFT
      delete drafts[draftKey]
      updateDraft(drafts, conversationId, {
        text: text.startsWith(sentDraft.text)
          ? text.slice(sentDraft.text.length).trimStart()
          : text,
        attachments: attachments.filter(
          ({ id }) => !sentDraft.attachments.some((sent) => sent.id === id),
        ),
      })
    },
    draftDiscarded(drafts, { payload: draftKey }: PayloadAction<string>) {
      delete drafts[draftKey]
    },
  },
  selectors: {
    selectChatDraft: (drafts, draftKey: string) => drafts[draftKey] ?? EMPTY_DRAFT,
  },
})

export const chatDraftsReducer = slice.reducer
export const { selectChatDraft } = slice.selectors
export const {
  draftAttachmentAdded,
  draftAttachmentsChanged,
  draftDiscarded,
  draftIdempotencyKeyChanged,
  draftSent,
  draftTextChanged,
  draftTextPrefilled,
} = slice.actions
