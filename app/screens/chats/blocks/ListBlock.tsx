import { StyleSheet } from "react-native"

import { Column, Row, Text } from "@/components"
import type { ListContent } from "@/services/api"
import { spacing } from "@/theme"

import { RichText } from "./RichText"

const MAX_INDENT_DEPTH = 3

export function ListBlock({ items }: ListContent) {
  return (
    <Column role="list" gap="xs">
      {items.map(({ spans, depth, number }, index) => (
        <Row
          key={index}
          role="listitem"
          gap="xs"
          align="flex-start"
          style={{ marginLeft: Math.min(depth, MAX_INDENT_DEPTH) * spacing.lg }}
        >
          <Text color="muted" weight="medium" style={styles.marker}>
            {number === undefined ? "•" : `${number}.`}
          </Text>
          <Column isFlexible>
            <RichText spans={spans} />
          </Column>
        </Row>
      ))}
    </Column>
  )
}

const styles = StyleSheet.create({
  marker: { minWidth: spacing.lg },
})
