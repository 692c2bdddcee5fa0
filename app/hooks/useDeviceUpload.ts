import { useTranslation } from "react-i18next"

import { useToast } from "@/components"
import type { DriveFile } from "@/services/api"
import { useDevice } from "@/services/device"
import { useAppDispatch } from "@/store/hooks"
import { uploadFiles } from "@/store/uploadThunks"

/** Returns a function that opens the system file picker and uploads the chosen files. */
export function useDeviceUpload(folderId: string | undefined): () => Promise<DriveFile[]> {
  const { t } = useTranslation()
  const device = useDevice()
  const dispatch = useAppDispatch()
  const showToast = useToast()

  return async () => {
    try {
      return await dispatch(uploadFiles(await device.files.pickDocuments(), { folderId }))
    } catch {
      showToast(t("drive.upload.unreadable"), { tone: "danger" })
      return []
    }
  }
}
