import { StyleSheet } from "react-native"
import { useTranslation } from "react-i18next"

import { Button, type ButtonAction } from "../buttons/Button"
import { Row } from "../layout/Flex"

interface SheetButtonsProps {
  confirmAction: ButtonAction
  cancelLabel?: string
  onCancel: () => void
  isDestructive?: boolean
}

export function SheetButtons({
  confirmAction,
  cancelLabel,
  onCancel,
  isDestructive,
}: SheetButtonsProps) {
  const { t } = useTranslation()

  return (
    <Row gap="md" align="stretch">
      <Button
        variant="secondary"
        label={cancelLabel ?? t("common.cancel")}
        onPress={onCancel}
        style={styles.button}
      />
      <Button
        variant={isDestructive ? "danger" : "primary"}
        {...confirmAction}
        style={styles.button}
      />
    </Row>
  )
}

const styles = StyleSheet.create({
  button: { flex: 1 },
})
