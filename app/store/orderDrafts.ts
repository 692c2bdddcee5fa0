import { createSlice, type PayloadAction } from "@reduxjs/toolkit"

import type { OrderStep } from "@/domain/orderSteps"
import type { OrderValues } from "@/domain/orderValues"
import type { OrderService } from "@/services/api"

export interface OrderDraft {
  values: OrderValues
  step: OrderStep
  /** Sent with every submission of this draft, so a retry never creates a second order. */
  idempotencyKey: string
}

/** Each service has its own draft, so starting one service never replaces another's. */
const initialState: Partial<Record<OrderService, OrderDraft>> = {}

const slice = createSlice({
  name: "orderDrafts",
  initialState,
  reducers: {
    orderDraftSaved(drafts, { payload: draft }: PayloadAction<OrderDraft>) {
      drafts[draft.values.service] = draft
    },
    orderDraftRemoved(drafts, { payload: service }: PayloadAction<OrderService>) {
      delete drafts[service]
    },
  },
})

export const orderDraftsReducer = slice.reducer
export const selectOrderDrafts = slice.selectSlice
export const { orderDraftSaved, orderDraftRemoved } = slice.actions
