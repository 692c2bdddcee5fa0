import { createSlice } from "@reduxjs/toolkit"

const uploadsSlice = createSlice({ name: "uploads", initialState: {}, reducers: {} })

export const uploadsReducer = uploadsSlice.reducer
