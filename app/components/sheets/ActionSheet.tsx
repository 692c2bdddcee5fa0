import { useEffect, useRef } from "react"
import { StyleSheet } from "react-native"
import Check from "lucide-react-native/icons/check"

import { radii, spacing, type Tone } from "@/theme"

import { Sheet, type SheetVisibilityProps } from "./Sheet"
import { Icon, type IconComponent } from "../base/Icon"
import { IconTile } from "../base/IconTile"
import { Text } from "../base/Text"
import { Touchable } from "../base/Touchable"
import { Column } from "../layout/Flex"

export interface SheetAction {
  label: string
  icon: IconComponent
  onPress: () => unknown
  tone?: Tone
  description?: string
  isDisabled?: boolean
  isSelected?: boolean
}

interface ActionSheetProps extends SheetVisibilityProps {
  title?: string
  actions: readonly SheetAction[]
}

export function ActionSheet({ isOpen, onClose, title, actions }: ActionSheetProps) {
  // The rows stay on screen during the closing animation, when a second press must do nothing.
  const acceptsPressRef = useRef(isOpen)
  useEffect(() => {
    acceptsPressRef.current = isOpen
  }, [isOpen, actions])

  function runAction(action: SheetAction) {
    if (!acceptsPressRef.current) return
    acceptsPressRef.current = false
    onClose()
    action.onPress()
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      {!!title && (
        <Text role="heading" variant="heading" numberOfLines={2}>
          {title}
        </Text>
      )}
      <Column gap="none">
        {actions.map((action, index) => (
          <Touchable
            key={index}
            aria-selected={action.isSelected}
            disabled={action.isDisabled}
            onPress={() => runAction(action)}
            style={[styles.action, action.isDisabled && styles.disabled]}
          >
            <IconTile icon={action.icon} tone={action.tone ?? "muted"} />
            <Column gap="none" isFlexible>
              <Text variant="bodyStrong" color={action.tone === "danger" ? "danger" : "text"}>
                {action.label}
              </Text>
              {!!action.description && (
                <Text variant="small" color="muted">
                  {action.description}
                </Text>
              )}
            </Column>
            {action.isSelected && <Icon icon={Check} color="accent" />}
          </Touchable>
        ))}
      </Column>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  action: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    marginHorizontal: -spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.md,
  },
  disabled: { opacity: 0.5 },
})
