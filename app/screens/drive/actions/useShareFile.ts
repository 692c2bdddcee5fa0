import { useTranslation } from "react-i18next"

import { useToast } from "@/components"
import { type DriveFile, getApiUrl, getRequestHeaders } from "@/services/api"
import { useDevice } from "@/services/device"

const SLOW_DOWNLOAD_BYTES = 1024 * 1024

export function useShareFile(): (file: DriveFile) => Promise<void> {
  const { t } = useTranslation()
  const device = useDevice()
  const showToast = useToast()

  return async ({ id, name, mime, sizeBytes }) => {
    if (sizeBytes > SLOW_DOWNLOAD_BYTES)
      showToast(t("drive.actions.preparingShare"), { tone: "accent" })
    try {
      await device.files.shareDownload({
        url: getApiUrl(`/files/${id}/content`),
        headers: getRequestHeaders(),
        name,
        mime,
      })
    } catch {
      showToast(t("drive.actions.shareFailed"), { tone: "danger" })
    }
  }
}
