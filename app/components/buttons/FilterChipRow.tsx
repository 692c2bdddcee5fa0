import { ScrollView, StyleSheet } from "react-native"

import { spacing } from "@/theme"

import { Chip } from "./Chip"

interface FilterChipRowProps<Value> {
  label: string
  options: readonly { value: Value; label: string }[]
  value: Value
  onChange: (value: Value) => void
}

/** A single-choice row of chips that extends over the screen's horizontal margins. */
export function FilterChipRow<Value>({
  label,
  options,
  value,
  onChange,
}: FilterChipRowProps<Value>) {
  return (
    <ScrollView
      horizontal
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
})
