import { useCallback } from "react"
import { setStringAsync } from "expo-clipboard"
import { useTranslation } from "react-i18next"

import { useToast } from "./Toast"

/** Returns a function that writes `text` to the clipboard and reports the outcome in a toast. */
export function useCopyText(): (text: string) => Promise<void> {
  const { t } = useTranslation()
  const showToast = useToast()

  return useCallback(
    async (text) => {
      const isCopied = await setStringAsync(text).catch(() => false)
      if (isCopied) showToast(t("components.copied"))
      else showToast(t("components.copyFailed"), { tone: "danger" })
    },
    [showToast, t],
  )
}
