import { StyleSheet, Switch } from "react-native"

import { brandColors, sizes, useTheme } from "@/theme"

import { Text } from "../base/Text"
import { Column, Row } from "../layout/Flex"

export interface SwitchRowProps {
  label: string
  description?: string
  value: boolean
  onChange: (value: boolean) => void
  isDisabled?: boolean
}

export function SwitchRow({ label, description, value, onChange, isDisabled }: SwitchRowProps) {
  const { colors } = useTheme()

  return (
    <Row gap="md" style={styles.row}>
      <Column gap="xxs" isFlexible>
        <Text weight="medium">{label}</Text>
        {!!description && (
          <Text variant="small" color="muted">
            {description}
          </Text>
        )}
      </Column>
      <Switch
        aria-label={label}
        disabled={isDisabled}
        hitSlop={12}
        value={value}
        onValueChange={onChange}
        thumbColor={brandColors.onBrand}
        trackColor={{ false: colors.outline, true: colors.accent }}
        ios_backgroundColor={colors.outline}
      />
    </Row>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget },
})
