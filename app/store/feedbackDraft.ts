import { createSlice, type PayloadAction } from "@reduxjs/toolkit"

const feedbackDraftSlice = createSlice({
  name: "feedbackDraft",
  initialState: { text: "" },
  reducers: {
    feedbackDraftChanged: (_state, { payload: text }: PayloadAction<string>) => ({ text }),
  },
  selectors: { selectFeedbackDraft: ({ text }) => text },
})

export const feedbackDraftReducer = feedbackDraftSlice.reducer
export const { feedbackDraftChanged } = feedbackDraftSlice.actions
export const { selectFeedbackDraft } = feedbackDraftSlice.selectors
