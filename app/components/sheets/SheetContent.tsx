import type { ReactNode } from "react"
import { StyleSheet } from "react-native"
import { BottomSheetScrollView } from "@gorhom/bottom-sheet"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { spacing } from "@/theme"

import { Text } from "../base/Text"
import { Column } from "../layout/Flex"

export interface SheetContentProps {
  children: ReactNode
  illustration?: ReactNode
  title?: string
  subtitle?: string
  /** Gives `children` a fixed, tall area to fill with a `BottomSheetFlatList`. */
  isFullHeight?: boolean
}

export function SheetContent({
  children,
  illustration,
  title,
  subtitle,
  isFullHeight,
}: SheetContentProps) {
  const insets = useSafeAreaInsets()

  const content = (
    <Column
      role="dialog"
      aria-modal
      aria-label={title}
      gap="md"
      isFlexible={isFullHeight}
      style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
    >
      {illustration}
      {!!(title || subtitle) && (
        <Column gap="none">
          {!!title && (
            <Text role="heading" variant="title">
              {title}
            </Text>
          )}
          {!!subtitle && (
            <Text variant="small" color="muted">
              {subtitle}
            </Text>
          )}
        </Column>
      )}
      {children}
    </Column>
  )

  if (isFullHeight) return content
  return (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled">{content}</BottomSheetScrollView>
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
})
