import { type PropsWithChildren, type Ref, useImperativeHandle } from "react"

type ModalProps = PropsWithChildren<{ ref?: Ref<object>; onDismiss?: () => void }>

/** Unlike the package's mock, reports its dismissal, so that a closed sheet unmounts. */
function BottomSheetModal({ ref, onDismiss, children }: ModalProps) {
  useImperativeHandle(ref, () => ({ present: jest.fn(), dismiss: onDismiss }))
  return children
}

module.exports = { ...jest.requireActual("@gorhom/bottom-sheet/mock"), BottomSheetModal }
