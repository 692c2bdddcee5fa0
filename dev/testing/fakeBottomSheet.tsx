import { type PropsWithChildren, type Ref, useImperativeHandle } from "react"
import { Portal, PortalProvider } from "@gorhom/portal"

type ModalProps = PropsWithChildren<{ ref?: Ref<object>; onDismiss?: () => void }>

/** Like the real modal, and unlike the package's mock, uses a portal and reports its dismissal. */
function BottomSheetModal({ ref, onDismiss, children }: ModalProps) {
  useImperativeHandle(ref, () => ({ present: jest.fn(), dismiss: onDismiss }))
  return <Portal>{children}</Portal>
}

module.exports = {
  ...jest.requireActual("@gorhom/bottom-sheet/mock"),
  BottomSheetModal,
  BottomSheetModalProvider: PortalProvider,
}
