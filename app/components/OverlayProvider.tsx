import type { PropsWithChildren } from "react"

import { ToastProvider } from "./feedback/Toast"
import { SheetProvider } from "./sheets/SheetProvider"

/** Hosts sheets and toasts. Sheet content can read only the contexts above this provider. */
export function OverlayProvider({ children }: PropsWithChildren) {
  return (
    <ToastProvider>
      <SheetProvider>{children}</SheetProvider>
    </ToastProvider>
  )
}
