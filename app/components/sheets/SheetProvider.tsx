import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
  use,
  useEffect,
  useState,
} from "react"
import { StyleSheet, View } from "react-native"
import { BottomSheetModalProvider } from "@gorhom/bottom-sheet"

const SetOpenSheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null)

/** Draws sheets above `children`, which it hides from screen readers while a sheet is open. */
export function SheetProvider({ children }: PropsWithChildren) {
  const [openSheetCount, setOpenSheetCount] = useState(0)

  return (
    <SetOpenSheetCountContext value={setOpenSheetCount}>
      <BottomSheetModalProvider>
        {/* A collapsable view would reparent the native screens each time aria-hidden changes. */}
        <View aria-hidden={openSheetCount > 0} collapsable={false} style={styles.screens}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </SetOpenSheetCountContext>
  )
}

export function useRegisterOpenSheet(isOpen: boolean): void {
  const setOpenSheetCount = use(SetOpenSheetCountContext)
  if (!setOpenSheetCount) throw new Error("Sheet requires an OverlayProvider ancestor")

  useEffect(() => {
    if (!isOpen) return undefined
    setOpenSheetCount((count) => count + 1)
    return () => setOpenSheetCount((count) => count - 1)
  }, [isOpen, setOpenSheetCount])
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
})
