import { randomUUID } from "expo-crypto"

import { api, type DriveFile, isApiError, isRefusal } from "@/services/api"
import { transferFile } from "@/services/api/fileTransfer"
import type { PickedFile } from "@/services/device"

import {
  type PendingUpload,
  selectUpload,
  selectUploads,
  type UploadFailure,
  uploadRemoved,
  uploadsQueued,
  uploadUpdated,
} from "./uploads"

import type { AppThunk } from "."

/** `undefined` when the upload failed or was cancelled. A failed upload stays in the slice. */
type UploadResult = Promise<DriveFile | undefined>
type Destination = { folderId?: string }

const runningTransfers = new Map<string, { controller: AbortController; result: UploadResult }>()

function classifyFailure(error: unknown): UploadFailure {
  if (!isApiError(error)) return { kind: "unreadable" }
  return isRefusal(error) ? { kind: "refused", error } : { kind: "interrupted" }
}

/** Releases the reserved quota. If the request fails, the server expires the upload after a day. */
function deleteServerUpload(uploadId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(api.endpoints.cancelUpload.initiate({ id: uploadId }, { track: false }))
    dispatch(api.util.prefetch("getStorageUsage", undefined, { force: true }))
  }
}

function runTransfer(
  { id, file, folderId }: PendingUpload,
  signal: AbortSignal,
): AppThunk<UploadResult> {
  return async (dispatch, _getState, { device }) => {
    try {
      const driveFile = await transferFile({
        newUpload: { name: file.name, sizeBytes: file.sizeBytes, folderId, idempotencyKey: id },
        readChunk: (offset, length) => device.files.readChunk(file.uri, offset, length),
        onProgress: ({ id: uploadId, offset }) => {
          if (signal.aborted) void dispatch(deleteServerUpload(uploadId))
          else dispatch(uploadUpdated({ id, uploadId, sentBytes: offset }))
        },
        signal,
      })
      dispatch(uploadRemoved(id))
      dispatch(api.util.invalidateTags(["Drive"]))
      await device.files.releaseFile(file.uri)
      return driveFile
    } catch (error) {
      dispatch(uploadUpdated({ id, failure: classifyFailure(error) }))
      return undefined
    }
  }
}

/** Starts or resumes the upload `id`. If it is running, returns the result of that transfer. */
export function resumeUpload(id: string): AppThunk<UploadResult> {
  return async (dispatch, getState) => {
    const upload = selectUpload(getState(), id)
    if (upload && !runningTransfers.has(id)) {
      dispatch(uploadUpdated({ id, failure: null }))
      const controller = new AbortController()
      const result = dispatch(runTransfer(upload, controller.signal)).finally(() =>
        runningTransfers.delete(id),
      )
      runningTransfers.set(id, { controller, result })
    }
    return runningTransfers.get(id)?.result
  }
}

/** Transfers one file at a time, so that a batch holds one chunk in memory. */
function resumeInOrder(uploads: PendingUpload[]): AppThunk<Promise<DriveFile[]>> {
  return async (dispatch) => {
    const driveFiles: DriveFile[] = []
    for (const { id } of uploads) {
      const driveFile = await dispatch(resumeUpload(id))
      if (driveFile) driveFiles.push(driveFile)
    }
    return driveFiles
  }
}

/** Queues `files` and returns those whose upload completed. */
export function uploadFiles(
  files: PickedFile[],
  { folderId }: Destination = {},
): AppThunk<Promise<DriveFile[]>> {
  return (dispatch) => {
    const uploads = files.map((file) => ({
      id: randomUUID(),
      file,
      folderId,
      sentBytes: 0,
      failure: null,
    }))
    dispatch(uploadsQueued(uploads))
    return dispatch(resumeInOrder(uploads))
  }
}

/** Resumes the uploads that a restart or a lost connection interrupted. */
export function resumeInterruptedUploads(): AppThunk<Promise<DriveFile[]>> {
  return (dispatch, getState) => {
    const uploads = selectUploads(getState()).filter(
      ({ failure }) => !failure || failure.kind === "interrupted",
    )
    return dispatch(resumeInOrder(uploads))
  }
}

export function cancelUpload({ id, uploadId, file }: PendingUpload): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device }) => {
    runningTransfers.get(id)?.controller.abort()
    dispatch(uploadRemoved(id))
    await device.files.releaseFile(file.uri)
    if (uploadId) await dispatch(deleteServerUpload(uploadId))
  }
}
