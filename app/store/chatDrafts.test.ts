import type { UnknownAction } from "@reduxjs/toolkit"

import {
  chatDraftsReducer,
  draftIdempotencyKeyChanged,
  draftSent,
  draftTextChanged,
  draftTextPrefilled,
  NEW_CHAT_KEY as draftKey,
} from "./chatDrafts"

function reduceActions(...actions: UnknownAction[]) {
  return actions.reduce(chatDraftsReducer, {})
}

it("replaces an unedited starter with another starter", () => {
  const drafts = reduceActions(
    draftTextPrefilled({ draftKey, text: "First" }),
    draftTextPrefilled({ draftKey, text: "Second" }),
  )

  expect(drafts[draftKey]?.text).toBe("Second")
})

it("adds a starter after typed text", () => {
  const drafts = reduceActions(
    draftTextChanged({ draftKey, text: "Typed" }),
    draftTextPrefilled({ draftKey, text: "Starter" }),
  )

  expect(drafts[draftKey]?.text).toBe("Typed\nStarter")
})

it("clears the idempotency key when the text changes", () => {
  const drafts = reduceActions(
    draftTextChanged({ draftKey, text: "Why" }),
    draftIdempotencyKeyChanged({ draftKey, idempotencyKey: "key" }),
    draftTextChanged({ draftKey, text: "How" }),
  )

  expect(drafts[draftKey]).toMatchObject({ text: "How", idempotencyKey: undefined })
})

it("moves text typed during the first send to the new conversation", () => {
  const drafts = reduceActions(
    draftTextChanged({ draftKey, text: "Why? And how" }),
    draftSent({ draftKey, sentDraft: { text: "Why?", attachments: [] }, conversationId: "id" }),
  )

  expect(drafts).toEqual({ id: { text: "And how", attachments: [] } })
})
