import { createSlice } from "@reduxjs/toolkit"

const chatDraftsSlice = createSlice({ name: "chatDrafts", initialState: {}, reducers: {} })

export const chatDraftsReducer = chatDraftsSlice.reducer
