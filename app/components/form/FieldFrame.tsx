import type { ReactNode } from "react"
import { StyleSheet } from "react-native"
import CircleAlert from "lucide-react-native/icons/circle-alert"

import { Icon } from "../base/Icon"
import { Text } from "../base/Text"
import { Column, Row } from "../layout/Flex"

interface FieldFrameProps {
  children: ReactNode
  label?: string
  labelDetail?: string
  /** Replaces `hint` while it is set. */
  error?: string
  hint?: string
  counter?: ReactNode
}

export function FieldFrame({
  children,
  label,
  labelDetail,
  error,
  hint,
  counter,
}: FieldFrameProps) {
  return (
    <Column style={styles.frame}>
      {!!label && (
        <Text variant="label">
          {label}
          {!!labelDetail && <Text color="muted">{` · ${labelDetail}`}</Text>}
        </Text>
      )}
      {children}
      {!!(error || hint || counter) && (
        <Row align="flex-start">
          <Column isFlexible>
            {error ? (
              <FieldError message={error} />
            ) : (
              !!hint && (
                <Text variant="caption" color="muted">
                  {hint}
                </Text>
              )
            )}
          </Column>
          {counter}
        </Row>
      )}
    </Column>
  )
}

export function FieldError({ message }: { message?: string }) {
  if (!message) return null
  return (
    <Row role="alert" aria-live="polite" style={styles.frame}>
      <Icon icon={CircleAlert} size={16} color="danger" />
      <Text variant="small" color="danger" style={styles.message}>
        {message}
      </Text>
    </Row>
  )
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  message: { flex: 1 },
})
