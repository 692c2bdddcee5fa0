import { randomUUID } from "expo-crypto"
import { createSlice, type PayloadAction } from "@reduxjs/toolkit"

import type { ConsultValues } from "@/domain/consultSchemas"

/** The key changes with each edit: a retry is stored once, and an edited request is never dropped. */
type Draft<Content> = Content & { idempotencyKey: string }
type Reply = { consultationId: string; text: string }

interface ConsultDraftState {
  form: Draft<{ values: ConsultValues }> | null
  repliesById: Partial<Record<string, Draft<Reply>>>
}

const initialState: ConsultDraftState = { form: null, repliesById: {} }

function prepareDraft<Content>(content: Content) {
  return { payload: { ...content, idempotencyKey: randomUUID() } }
}

const slice = createSlice({
  name: "consultDraft",
  initialState,
  reducers: (create) => ({
    consultFormChanged: create.preparedReducer(
      prepareDraft<{ values: ConsultValues }>,
      (state, { payload }) => {
        state.form = payload
      },
    ),
    consultFormCleared: create.reducer((state) => {
      state.form = null
    }),
    consultReplyChanged: create.preparedReducer(prepareDraft<Reply>, (state, { payload }) => {
      state.repliesById[payload.consultationId] = payload
    }),
    // Text that was edited while the request ran has another key, and stays.
    consultReplySent: create.reducer((state, { payload }: PayloadAction<Draft<Reply>>) => {
      if (state.repliesById[payload.consultationId]?.idempotencyKey === payload.idempotencyKey) {
        delete state.repliesById[payload.consultationId]
      }
    }),
  }),
  selectors: {
    selectConsultForm: (state) => state.form,
    selectConsultReply: (state, consultationId: string) => state.repliesById[consultationId],
  },
})

export const consultDraftReducer = slice.reducer
export const { selectConsultForm, selectConsultReply } = slice.selectors
export const { consultFormChanged, consultFormCleared, consultReplyChanged, consultReplySent } =
  slice.actions
