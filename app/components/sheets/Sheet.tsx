import { useState } from "react"

import { SheetContent, type SheetContentProps } from "./SheetContent"
import { SheetModal } from "./SheetModal"

export interface SheetVisibilityProps {
  isOpen: boolean
  /** Called when the user dismisses the sheet by swipe, backdrop press or Android's back button. */
  onClose: () => void
}

/** A modal bottom sheet. During its closing animation it keeps the content it had while open. */
export function Sheet(props: SheetVisibilityProps & SheetContentProps) {
  const { isOpen, onClose } = props
  const [lastOpenProps, setLastOpenProps] = useState<SheetContentProps | null>(null)
  const [wasOpen, setWasOpen] = useState(false)
  const [presentationCount, setPresentationCount] = useState(0)

  if (isOpen && lastOpenProps !== props) setLastOpenProps(props)
  if (isOpen !== wasOpen) {
    setWasOpen(isOpen)
    if (isOpen) setPresentationCount(presentationCount + 1)
  }

  function handleDismissed() {
    setLastOpenProps(null)
    if (isOpen) onClose()
  }

  if (!lastOpenProps) return null
  return (
    // A new key replaces a modal that is still closing when the sheet reopens.
    <SheetModal
      key={presentationCount}
      isOpen={isOpen}
      isFullHeight={lastOpenProps.isFullHeight}
      onRequestClose={onClose}
      onDismissed={handleDismissed}
    >
      <SheetContent {...lastOpenProps} />
    </SheetModal>
  )
}
