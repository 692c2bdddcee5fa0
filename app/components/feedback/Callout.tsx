import type { ReactNode } from "react"
import { StyleSheet } from "react-native"
import CircleAlert from "lucide-react-native/icons/circle-alert"
import CircleCheck from "lucide-react-native/icons/circle-check"
import Info from "lucide-react-native/icons/info"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"

import { radii, sizes, spacing, type Tone, useTheme } from "@/theme"

import { Icon, type IconComponent } from "../base/Icon"
import { Text } from "../base/Text"
import { Button, type ButtonAction } from "../buttons/Button"
import { Column, Row } from "../layout/Flex"

interface CalloutProps {
  tone: Tone
  title: string
  message?: string
  icon?: IconComponent
  actions?: readonly ButtonAction[]
  children?: ReactNode
}

const TONE_ICONS: Partial<Record<Tone, IconComponent>> = {
  danger: CircleAlert,
  warning: TriangleAlert,
  success: CircleCheck,
}

export function getToneIcon(tone: Tone): IconComponent {
  return TONE_ICONS[tone] ?? Info
}

export function Callout({ tone, title, message, icon, actions = [], children }: CalloutProps) {
  const { tones } = useTheme()

  return (
    <Row
      role={tone === "danger" || tone === "warning" ? "alert" : undefined}
      align="flex-start"
      style={[styles.callout, { backgroundColor: tones[tone].soft }]}
    >
      <Icon icon={icon ?? getToneIcon(tone)} size={21} color={tone} />
      <Column gap="xxs" isFlexible>
        <Text variant="bodyStrong" color={tone}>
          {title}
        </Text>
        {!!message && <Text variant="small">{message}</Text>}
        {children}
        {actions.length > 0 && (
          <Row isWrapping style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} variant="secondary" size="small" {...action} />
            ))}
          </Row>
        )}
      </Column>
    </Row>
  )
}

const styles = StyleSheet.create({
  callout: {
    paddingHorizontal: sizes.cardPadding,
    paddingVertical: spacing.md,
    borderRadius: radii.md,
  },
  actions: { marginTop: spacing.sm },
})
