import { createSlice } from "@reduxjs/toolkit"

const orderDraftsSlice = createSlice({ name: "orderDrafts", initialState: {}, reducers: {} })

export const orderDraftsReducer = orderDraftsSlice.reducer
