import { View } from "react-native"

import { Row, Text } from "@/components"
import { createStyles, useTheme } from "@/theme"

import type { ConstructPart } from "./constructParts"
import { formatSequenceLength } from "./orderText"

interface ConstructDiagramProps {
  parts: ConstructPart[]
  /** The label of a cleaved signal peptide, which is drawn with a dashed outline. */
  signalLabel?: string
}

export function ConstructDiagram({ parts, signalLabel }: ConstructDiagramProps) {
  const styles = useStyles()
  const { tones } = useTheme()

  return (
    <Row gap="xs" isWrapping>
      {!!signalLabel && (
        <View style={[styles.part, styles.cleaved]}>
          <Text variant="caption" color="muted">
            {signalLabel}
          </Text>
        </View>
      )}
      {parts.map(({ label, start, end, tone, isInsert }) =>
        isInsert ? (
          <View key="insert" style={[styles.part, styles.insert]}>
            <Text variant="caption" color="onAccent" numberOfLines={1} style={styles.insertName}>
              {label}
            </Text>
            <Text
              variant="caption"
              color="onAccent"
              style={styles.insertLength}
            >{` · ${formatSequenceLength(end - start + 1, "protein")}`}</Text>
          </View>
        ) : (
          <View key={start} style={[styles.part, { backgroundColor: tones[tone].soft }]}>
            <Text variant="caption" color={tone}>
              {label}
            </Text>
          </View>
        ),
      )}
    </Row>
  )
}

const useStyles = createStyles(({ colors, spacing }) => ({
  part: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    minHeight: 32,
    paddingHorizontal: spacing.sm,
    borderRadius: 6,
  },
  insert: { flexGrow: 1, flexBasis: 110, backgroundColor: colors.accent },
  insertName: { flexShrink: 1 },
  insertLength: { flexShrink: 0 },
  cleaved: { borderWidth: 1, borderStyle: "dashed", borderColor: colors.textMuted },
}))
