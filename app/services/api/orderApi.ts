import { pagedApi } from "./pagedApi"

const ORDER_LIST_TAG = { type: "Orders", id: "LIST" } as const

/** Narrows invalidation, so one order's change leaves the others cached for offline use. */
export const orderApi = pagedApi.enhanceEndpoints({
  endpoints: {
    orderPages: { providesTags: [ORDER_LIST_TAG] },
    getOrder: { providesTags: (_order, _error, { id }) => [{ type: "Orders", id }] },
    createOrder: { invalidatesTags: (order) => (order ? [ORDER_LIST_TAG] : []) },
    // A refused cancellation also refetches, because it means that staff changed the status.
    cancelOrder: {
      invalidatesTags: (_order, _error, { id }) => [ORDER_LIST_TAG, { type: "Orders", id }],
    },
  },
})
