import type { ReactNode } from "react"
import Check from "lucide-react-native/icons/check"

import { createStyles } from "@/theme"

import { Icon } from "../base/Icon"
import { Text } from "../base/Text"
import { Touchable } from "../base/Touchable"
import { Column } from "../layout/Flex"

export interface SelectOption<Value extends string = string> {
  value: Value
  label: string
  /** Monospaced text after the label, such as an enzyme's recognition site. */
  detail?: string
  description?: string
}

export function SelectOptionLabel({ option }: { option: SelectOption }) {
  return (
    <Text>
      {option.label}
      {!!option.detail && <Text variant="monoSmall" color="muted">{` ${option.detail}`}</Text>}
    </Text>
  )
}

interface SelectOptionRowProps {
  option: SelectOption
  isSelected: boolean
  onPress: () => void
  /** Replaces the default label and description. */
  children?: ReactNode
}

export function SelectOptionRow({ option, isSelected, onPress, children }: SelectOptionRowProps) {
  const styles = useStyles()

  return (
    <Touchable
      role="option"
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected]}
    >
      <Column gap="none" isFlexible>
        {children ?? (
          <>
            <SelectOptionLabel option={option} />
            {!!option.description && (
              <Text variant="small" color="muted">
                {option.description}
              </Text>
            )}
          </>
        )}
      </Column>
      {isSelected && <Icon icon={Check} size={18} color="accent" />}
    </Touchable>
  )
}

const useStyles = createStyles(({ tones, spacing }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: 48,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  selected: { backgroundColor: tones.accent.soft },
}))
