import { View } from "react-native"

import { createStyles, useWidthClass } from "@/theme"

import { Icon, type IconComponent } from "../base/Icon"
import { Text } from "../base/Text"
import { Touchable } from "../base/Touchable"

export interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string; icon?: IconComponent }[]
  value: Value
  onChange: (value: Value) => void
  label?: string
}

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
  label,
}: SegmentedControlProps<Value>) {
  const styles = useStyles()
  const isStacked = useWidthClass() === "stacked"

  return (
    <View role="tablist" aria-label={label} style={[styles.track, isStacked && styles.wrapping]}>
      {options.map((option) => {
        const isSelected = option.value === value
        const color = isSelected ? "text" : "muted"
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            targetStyle={[styles.target, isStacked ? styles.labelWidth : styles.equalWidth]}
            style={[styles.segment, isSelected && styles.selected]}
          >
            {option.icon && <Icon icon={option.icon} size={16} color={color} />}
            <Text weight="medium" color={color} style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  track: { flexDirection: "row", borderRadius: radii.md, backgroundColor: colors.field },
  wrapping: { flexWrap: "wrap" },
  target: { minHeight: sizes.touchTarget, padding: 3 },
  equalWidth: { flex: 1 },
  labelWidth: { flexGrow: 1, maxWidth: "100%" },
  segment: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: spacing.xs,
    borderRadius: 9,
  },
  selected: { backgroundColor: colors.raised, boxShadow: `0 1px 2px ${colors.shadow}` },
  label: { flexShrink: 1, fontSize: 14, textAlign: "center" },
}))
