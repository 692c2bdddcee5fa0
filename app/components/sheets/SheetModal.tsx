import { type ReactNode, use, useEffect, useEffectEvent, useRef, useState } from "react"
import { Keyboard } from "react-native"
import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
} from "@gorhom/bottom-sheet"
import { NavigationContext } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { createStyles, spacing } from "@/theme"
import { useAndroidBackButton } from "@/utils/useAndroidBackButton"

import { useRegisterOpenSheet } from "./SheetProvider"

const FULL_HEIGHT_SNAP_POINTS = ["92%"]
/** The sheet takes only vertical drags, so that rows inside it can scroll horizontally. */
const PAN_THRESHOLDS: [number, number] = [-10, 10]

interface SheetModalProps {
  children: ReactNode
  isOpen: boolean
  isFullHeight?: boolean
  onRequestClose: () => void
  onDismissed: () => void
}

/** Adapts the imperative `BottomSheetModal` to an `isOpen` prop, for one presentation. */
export function SheetModal({
  children,
  isOpen,
  isFullHeight,
  onRequestClose,
  onDismissed,
}: SheetModalProps) {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const modalRef = useRef<BottomSheetModal>(null)
  const [isDismissed, setIsDismissed] = useState(false)
  const reportDismissed = useEffectEvent(onDismissed)
  const requestClose = useEffectEvent(onRequestClose)
  const screenNavigation = use(NavigationContext)
  useAndroidBackButton(onRequestClose, isOpen)
  useRegisterOpenSheet(isOpen)

  // A sheet is drawn above all screens, so it would cover one that a notification opens.
  useEffect(() => {
    if (!isOpen) return undefined
    return screenNavigation?.addListener("blur", () => requestClose())
  }, [isOpen, screenNavigation])

  useEffect(() => {
    Keyboard.dismiss()
    if (isOpen) modalRef.current?.present()
    else modalRef.current?.dismiss()
  }, [isOpen])

  useEffect(() => {
    if (isDismissed) reportDismissed()
  }, [isDismissed])

  return (
    <BottomSheetModal
      ref={modalRef}
      // An accessible container would hide its children from VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      activeOffsetY={PAN_THRESHOLDS}
      failOffsetX={PAN_THRESHOLDS}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      enableDynamicSizing={!isFullHeight}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      topInset={insets.top + spacing.sm}
      backdropComponent={SheetBackdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onDismiss={() => setIsDismissed(true)}
    >
      {children}
    </BottomSheetModal>
  )
}

function SheetBackdrop({ style, ...props }: BottomSheetBackdropProps) {
  const { t } = useTranslation()
  const styles = useStyles()

  return (
    <BottomSheetBackdrop
      {...props}
      accessibilityLabel={t("components.dismiss")}
      accessibilityHint={t("components.dismissHint")}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, styles.backdrop]}
    />
  )
}

const useStyles = createStyles(({ colors, radii }) => ({
  backdrop: { backgroundColor: colors.scrim },
  background: {
    borderRadius: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: { width: 36, backgroundColor: colors.border },
}))
