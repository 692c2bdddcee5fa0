import { createClientError, isConflict } from "./errors"
import type { DriveFile, NewUpload, Upload } from "./generated"
import { type ApiRequest, sendRequest } from "./sendRequest"

export const CHUNK_BYTES = 1024 * 1024

interface FileTransfer {
  /** Repeating `idempotencyKey` resumes the upload, or restarts it if it has expired. */
  newUpload: NewUpload & { idempotencyKey: string }
  readChunk: (offset: number, length: number) => Promise<Uint8Array<ArrayBuffer>>
  onProgress: (upload: Upload) => void
  signal: AbortSignal
}

async function sendUploadRequest(request: ApiRequest, signal?: AbortSignal): Promise<Upload> {
  const result = await sendRequest<Upload>(request, signal)
  if (result.error) throw result.error
  if (result.data === null) throw createClientError("unreachable")
  return result.data
}

/**
 * Sends a file one chunk at a time from the server's offset. It rejects with an ApiError, or with
 * the error of `readChunk`. Chunks bypass the store, which would keep them in its actions.
 */
export async function transferFile({
  newUpload,
  readChunk,
  onProgress,
  signal,
}: FileTransfer): Promise<DriveFile> {
  // Not abortable: the caller needs the upload's id to release its quota.
  const openUpload = () =>
    sendUploadRequest({ method: "POST", url: "/files/uploads", body: newUpload })

  let upload = await openUpload()
  while (!upload.file) {
    onProgress(upload)
    const { id, offset } = upload
    const chunk = await readChunk(offset, CHUNK_BYTES)
    try {
      upload = await sendUploadRequest(
        {
          method: "PATCH",
          url: `/files/uploads/${id}`,
          params: { offset },
          headers: { "Content-Type": "application/octet-stream" },
          body: chunk.buffer,
        },
        signal,
      )
    } catch (error) {
      if (!isConflict(error)) throw error
      // The network layer repeated a chunk that the server had already stored.
      upload = await openUpload()
      if (upload.offset === offset) throw error
    }
  }
  return upload.file
}
