import { useEffect, useState } from "react"
import { randomUUID } from "expo-crypto"

import { api } from "@/services/api"
import { transferFile } from "@/services/api/fileTransfer"
import { type PickedFile, useDevice } from "@/services/device"
import { useAppDispatch } from "@/store/hooks"

type Selection = { file: PickedFile; idempotencyKey: string; controller: AbortController }

/** Holds the feedback's screenshot, and releases it when it is replaced or the screen closes. */
export function useScreenshot() {
  const { files } = useDevice()
  const dispatch = useAppDispatch()
  const [selection, setSelection] = useState<Selection | null>(null)

  useEffect(() => {
    if (!selection) return
    return () => {
      selection.controller.abort()
      void files.releaseFile(selection.file.uri)
    }
  }, [files, selection])

  function setScreenshot(file: PickedFile | null) {
    setSelection(file && { file, idempotencyKey: randomUUID(), controller: new AbortController() })
  }

  /** Returns the id of the drive file. A repeated call resumes the same upload. */
  async function uploadScreenshot(): Promise<string | undefined> {
    if (!selection) return undefined
    const { file, idempotencyKey, controller } = selection
    const driveFile = await transferFile({
      newUpload: { name: file.name, sizeBytes: file.sizeBytes, category: "image", idempotencyKey },
      readChunk: (offset, length) => files.readChunk(file.uri, offset, length),
      onProgress: () => undefined,
      signal: controller.signal,
    })
    dispatch(api.util.invalidateTags(["Drive"]))
    return driveFile.id
  }

  return { screenshot: selection?.file ?? null, setScreenshot, uploadScreenshot }
}
