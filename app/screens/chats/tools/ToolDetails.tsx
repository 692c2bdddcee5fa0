import type { PropsWithChildren, ReactNode } from "react"
import { StyleSheet } from "react-native"
import { useTranslation } from "react-i18next"

import { Badge, Column, KeyValueRow, Row, Text } from "@/components"
import type { ToolCall } from "@/services/api"
import { spacing } from "@/theme"

const CONFIDENCE_TONES = { high: "success", medium: "teal", low: "warning" } as const

export function ToolDetails({ call }: { call: ToolCall }) {
  const { t } = useTranslation()
  const { inputRows, outputSummary, method, confidence } = call
  const confidenceBadge = confidence && (
    <Badge
      isCompact
      tone={CONFIDENCE_TONES[confidence]}
      label={t(`chats.tool.confidence.${confidence}`)}
    />
  )

  return (
    <Column gap="md" style={styles.details}>
      {inputRows.length > 0 && (
        <Section title={t("chats.tool.inputs")}>
          {inputRows.map(({ label, value, isMonospace }, index) => (
            <KeyValueRow key={index} label={label} value={value} isMono={isMonospace} />
          ))}
        </Section>
      )}
      {!!outputSummary && (
        <Section title={t("chats.tool.output")}>
          <Text variant="small">{outputSummary}</Text>
        </Section>
      )}
      {!!method && (
        <Section title={t("chats.tool.method")} trailing={confidenceBadge}>
          <Text variant="small">{method}</Text>
        </Section>
      )}
    </Column>
  )
}

function Section({
  title,
  trailing,
  children,
}: PropsWithChildren<{ title: string; trailing?: ReactNode }>) {
  return (
    <Column gap="xs">
      <Row justify="space-between" isWrapping>
        <Text variant="caption" color="muted">
          {title}
        </Text>
        {trailing}
      </Row>
      {children}
    </Column>
  )
}

const styles = StyleSheet.create({
  details: { padding: spacing.md },
})
