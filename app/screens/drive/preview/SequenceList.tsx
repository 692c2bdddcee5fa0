import { StyleSheet } from "react-native"
import Copy from "lucide-react-native/icons/copy"
import { useTranslation } from "react-i18next"

import { Card, Column, IconButton, Row, SequenceView, Text, useCopyText } from "@/components"
import type { NamedSequence } from "@/services/api"
import { spacing } from "@/theme"

import { ExpandableItems } from "./ExpandableItems"

export function SequenceList({ sequences }: { sequences: NamedSequence[] }) {
  return (
    <ExpandableItems items={sequences} initialCount={4}>
      {(records) => records.map((record, index) => <SequenceCard key={index} {...record} />)}
    </ExpandableItems>
  )
}

function SequenceCard({ name, sequence, seqType, fullSequence = sequence }: NamedSequence) {
  const { t } = useTranslation()
  const copyText = useCopyText()
  const unresolvedCount = fullSequence.length - sequence.length

  return (
    <Card>
      <Row>
        <Column gap="none" isFlexible>
          <Text variant="bodyStrong" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="small" color="muted">
            {t(`drive.preview.length.${seqType}`, { count: sequence.length })}
          </Text>
        </Column>
        <IconButton
          icon={Copy}
          iconSize={18}
          color="muted"
          label={t("drive.preview.copySequence", { name })}
          onPress={() => copyText(sequence)}
          style={styles.copyButton}
        />
      </Row>
      <SequenceView sequence={sequence} />
      {unresolvedCount > 0 && (
        <Text variant="small" color="muted">
          {t("drive.preview.unresolved", { count: unresolvedCount })}
        </Text>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  copyButton: { marginRight: -spacing.md },
})
