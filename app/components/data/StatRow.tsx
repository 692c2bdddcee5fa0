import { StyleSheet, View } from "react-native"

import { Text } from "../base/Text"
import { Row } from "../layout/Flex"

export function StatRow({ stats }: { stats: readonly { value: string; label: string }[] }) {
  return (
    <Row align="flex-start" isWrapping>
      {stats.map(({ value, label }) => (
        <View key={label} accessible style={styles.stat}>
          <Text variant="heading">{value}</Text>
          <Text variant="caption" color="muted">
            {label}
          </Text>
        </View>
      ))}
    </Row>
  )
}

const styles = StyleSheet.create({
  stat: { flexGrow: 1, minWidth: 64 },
})
