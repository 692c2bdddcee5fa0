import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import CircleAlert from "lucide-react-native/icons/circle-alert"
import RotateCw from "lucide-react-native/icons/rotate-cw"
import { useTranslation } from "react-i18next"

import { radii, spacing, type Tone, useTheme } from "@/theme"

import { Icon, type IconComponent } from "../base/Icon"
import { Text } from "../base/Text"
import { Button, type ButtonAction } from "../buttons/Button"
import type { PressHandler } from "../buttons/usePendingPress"
import { Column } from "../layout/Flex"

export interface EmptyStateProps {
  title: string
  message?: string
  icon?: IconComponent
  illustration?: ReactNode
  tone?: Tone
  action?: ButtonAction
}

export function EmptyState({
  title,
  message,
  icon,
  illustration,
  tone = "accent",
  action,
}: EmptyStateProps) {
  const { tones } = useTheme()
  const graphic = icon ? <Icon icon={icon} size={36} color={tone} /> : illustration

  return (
    <Column align="center" gap="xs" style={styles.container}>
      {graphic && (
        <View style={[styles.circle, { backgroundColor: tones[tone].soft }]}>{graphic}</View>
      )}
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      {!!message && (
        <Text color="muted" align="center">
          {message}
        </Text>
      )}
      {action && <Button variant="secondary" {...action} style={styles.action} />}
    </Column>
  )
}

interface ErrorStateProps {
  title?: string
  message: string
  onRetry: PressHandler
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps) {
  const { t } = useTranslation()

  return (
    <EmptyState
      icon={CircleAlert}
      tone="danger"
      title={title ?? t("components.errorTitle")}
      message={message}
      action={{ label: t("common.retry"), icon: RotateCw, onPress: onRetry }}
    />
  )
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.md, paddingVertical: spacing.xl },
  circle: {
    alignItems: "center",
    justifyContent: "center",
    width: 88,
    height: 88,
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
  },
  action: { minWidth: 160, marginTop: spacing.md },
})
