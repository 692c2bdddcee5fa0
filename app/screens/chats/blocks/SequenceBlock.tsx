import { useMemo } from "react"
import { StyleSheet } from "react-native"
import { useNavigation } from "@react-navigation/native"
import Copy from "lucide-react-native/icons/copy"
import FlaskConical from "lucide-react-native/icons/flask-conical"
import { useTranslation } from "react-i18next"

import {
  Button,
  Card,
  IconButton,
  Row,
  type SequenceHighlight,
  SequenceView,
  Text,
  useCopyText,
} from "@/components"
import type { SequenceContent } from "@/services/api"
import { spacing } from "@/theme"

export function SequenceBlock({ name, sequence, seqType, highlights }: SequenceContent) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const copyText = useCopyText()
  const accentHighlights = useMemo(
    () => highlights.map((range): SequenceHighlight => ({ ...range, tone: "accent" })),
    [highlights],
  )

  function orderSequence() {
    navigation.navigate("OrderForm", {
      prefill: { kind: "sequence", sequence: { name, sequence, seqType } },
    })
  }

  return (
    <Card>
      <Row gap="lg">
        <Text variant="label" style={styles.title}>
          {t(`chats.sequence.${seqType}`, { name, length: sequence.length })}
        </Text>
        <IconButton
          icon={Copy}
          iconSize={18}
          color="muted"
          label={t("chats.sequence.copy")}
          onPress={() => copyText(sequence)}
          style={styles.copyButton}
        />
      </Row>
      <SequenceView sequence={sequence} highlights={accentHighlights} />
      <Row>
        <Button
          variant="secondary"
          size="small"
          icon={FlaskConical}
          label={t("chats.sequence.order")}
          onPress={orderSequence}
        />
      </Row>
    </Card>
  )
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  copyButton: { margin: -spacing.md },
})
