import { StyleSheet } from "react-native"
import { useTranslation } from "react-i18next"

import { BrandPanel, Card, Column, Icon, IconTile, Row, Text } from "@/components"
import { CONSULT_TOPICS, TOPIC_APPEARANCE } from "@/components/consult"
import type { ConsultTopic } from "@/services/api"
import { spacing, useWidthClass } from "@/theme"

const [FEATURED_TOPIC, ...OTHER_TOPICS] = CONSULT_TOPICS

export function TopicCards({ onSelect }: { onSelect: (topic: ConsultTopic) => void }) {
  const { t } = useTranslation()
  const widthClass = useWidthClass()

  return (
    <Column>
      <BrandPanel onPress={() => onSelect(FEATURED_TOPIC)}>
        <Row gap="md">
          <Icon icon={TOPIC_APPEARANCE[FEATURED_TOPIC].icon} size={26} color="onBrand" />
          <Column gap="none" isFlexible>
            <Text variant="heading" color="onBrand">
              {t(`experts.topics.${FEATURED_TOPIC}`)}
            </Text>
            <Text variant="small" color="onBrandMuted">
              {t("experts.list.reviewDescription")}
            </Text>
          </Column>
        </Row>
      </BrandPanel>
      <Row isWrapping align="stretch">
        {OTHER_TOPICS.map((topic) => (
          <Card
            key={topic}
            onPress={() => onSelect(topic)}
            style={[
              styles.card,
              widthClass !== "compact" && styles.inlineCard,
              widthClass === "stacked" && styles.fullWidthCard,
            ]}
          >
            <IconTile {...TOPIC_APPEARANCE[topic]} />
            <Text variant="bodyStrong" style={styles.label}>
              {t(`experts.topics.${topic}`)}
            </Text>
          </Card>
        ))}
      </Row>
    </Column>
  )
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: "40%", padding: spacing.md },
  inlineCard: { flexDirection: "row", alignItems: "center", gap: 10 },
  fullWidthCard: { flexBasis: "100%" },
  label: { flexShrink: 1 },
})
