import type { ReactNode } from "react"
import { StyleSheet } from "react-native"

import { Sheet, type SheetVisibilityProps } from "./Sheet"
import { SheetButtons } from "./SheetButtons"
import type { IconComponent } from "../base/Icon"
import { IconTile } from "../base/IconTile"
import { Text } from "../base/Text"
import type { PressHandler } from "../buttons/usePendingPress"
import { FieldError } from "../form/FieldFrame"

interface ConfirmationSheetProps extends SheetVisibilityProps {
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  /** The caller closes the sheet when the action succeeds. */
  onConfirm: PressHandler
  icon?: IconComponent
  isDestructive?: boolean
  isConfirmDisabled?: boolean
  error?: string
  children?: ReactNode
}

export function ConfirmationSheet({
  isOpen,
  onClose,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  icon,
  isDestructive = true,
  isConfirmDisabled,
  error,
  children,
}: ConfirmationSheetProps) {
  const illustration = icon && (
    <IconTile icon={icon} size="large" tone={isDestructive ? "danger" : "accent"} />
  )

  return (
    <Sheet isOpen={isOpen} onClose={onClose} illustration={illustration} title={title}>
      <Text color="muted" style={styles.message}>
        {message}
      </Text>
      {children}
      <FieldError message={error} />
      <SheetButtons
        confirmAction={{ label: confirmLabel, onPress: onConfirm, isDisabled: isConfirmDisabled }}
        cancelLabel={cancelLabel}
        onCancel={onClose}
        isDestructive={isDestructive}
      />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  message: { marginTop: -10 },
})
