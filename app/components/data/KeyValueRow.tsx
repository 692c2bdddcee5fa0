import type { ReactNode } from "react"
import { StyleSheet } from "react-native"

import { Text } from "../base/Text"
import { Row } from "../layout/Flex"

interface KeyValueRowProps {
  label: string
  value: ReactNode
  isMono?: boolean
}

export function KeyValueRow({ label, value, isMono }: KeyValueRowProps) {
  const isText = typeof value === "string" || typeof value === "number"

  return (
    <Row gap="lg" align="flex-start">
      <Text variant="small" color="muted" style={styles.label}>
        {label}
      </Text>
      {isText ? (
        <Text variant={isMono ? "monoSmall" : "small"} weight="semiBold" style={styles.value}>
          {value}
        </Text>
      ) : (
        <Row gap="xs" justify="flex-end" isFlexible isWrapping>
          {value}
        </Row>
      )}
    </Row>
  )
}

const styles = StyleSheet.create({
  label: { flexShrink: 0, maxWidth: "50%" },
  value: { flex: 1, minWidth: 0, textAlign: "right" },
})
