import { createSlice } from "@reduxjs/toolkit"

const consultDraftSlice = createSlice({ name: "consultDraft", initialState: {}, reducers: {} })

export const consultDraftReducer = consultDraftSlice.reducer
