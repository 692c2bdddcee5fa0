import type { PropsWithChildren } from "react"
import { BottomSheetModalProvider } from "@gorhom/bottom-sheet"

import { ToastProvider } from "./feedback/Toast"

/** Hosts sheets and toasts. Sheet content can read only the contexts above this provider. */
export function OverlayProvider({ children }: PropsWithChildren) {
  return (
    <ToastProvider>
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
    </ToastProvider>
  )
}
