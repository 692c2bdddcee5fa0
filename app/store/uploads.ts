import { createSlice, type PayloadAction } from "@reduxjs/toolkit"

import type { ApiError } from "@/services/api"
import type { PickedFile } from "@/services/device"

import { sessionExpired } from "./session"

export type UploadFailure =
  { kind: "interrupted" } | { kind: "unreadable" } | { kind: "refused"; error: ApiError }

export type PendingUpload = {
  /** Also the idempotency key. */
  id: string
  file: PickedFile
  folderId?: string
  /** The server's id, once it has reserved the quota. */
  uploadId?: string
  sentBytes: number
  failure: UploadFailure | null
}

type UploadUpdate = Pick<PendingUpload, "id"> & Partial<PendingUpload>

const initialState: { items: PendingUpload[] } = { items: [] }

const uploadsSlice = createSlice({
  name: "uploads",
  initialState,
  reducers: {
    uploadsQueued(state, { payload }: PayloadAction<PendingUpload[]>) {
      state.items.push(...payload)
    },
    uploadUpdated(state, { payload }: PayloadAction<UploadUpdate>) {
      const upload = state.items.find(({ id }) => id === payload.id)
      if (upload) Object.assign(upload, payload)
    },
    uploadRemoved(state, { payload }: PayloadAction<string>) {
      state.items = state.items.filter(({ id }) => id !== payload)
    },
  },
  // The end of a session deletes the uploads' local copies.
  extraReducers: (builder) => builder.addCase(sessionExpired, () => initialState),
  selectors: {
    selectUploads: (state) => state.items,
    selectHasUploads: (state) => state.items.length > 0,
    selectUpload: (state, id: string) => state.items.find((upload) => upload.id === id),
  },
})

export const uploadsReducer = uploadsSlice.reducer
export const { uploadsQueued, uploadUpdated, uploadRemoved } = uploadsSlice.actions
export const { selectUploads, selectHasUploads, selectUpload } = uploadsSlice.selectors
