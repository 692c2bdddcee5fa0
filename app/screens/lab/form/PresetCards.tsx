import { StyleSheet } from "react-native"
import CircleCheck from "lucide-react-native/icons/circle-check"
import { useTranslation } from "react-i18next"

import { Card, Icon, Row, Text } from "@/components"
import { formatCulture } from "@/components/order"
import { containsFields } from "@/domain/orderChanges"
import { getExpressionPresets } from "@/domain/orderOptions"
import type { Host } from "@/services/api"
import { useWidthClass } from "@/theme"

import type { StepProps } from "./useOrderForm"

export function PresetCards({ form, host }: StepProps & { host: Host }) {
  const { t } = useTranslation()
  const isStacked = useWidthClass() === "stacked"

  return (
    <Row align="stretch" isWrapping>
      {getExpressionPresets(host).map((preset) => {
        const changes = {
          temperatureC: String(preset.temperatureC),
          hours: String(preset.hours),
          inducer: host.inducer,
        }
        const isSelected = containsFields(form.values, changes)
        return (
          <Card
            key={preset.id}
            isSelected={isSelected}
            onPress={() => form.applyChanges(changes)}
            style={[styles.card, isStacked && styles.fullWidthCard]}
          >
            <Row gap="xs">
              <Text variant="bodyStrong" style={styles.title}>
                {t(`lab.expression.presets.${preset.id}.title`)}
              </Text>
              {isSelected && <Icon icon={CircleCheck} size={18} color="accent" />}
            </Row>
            <Text variant="small" color="muted">
              {formatCulture(preset)}
            </Text>
            <Text variant="small" color="muted">
              {t(`lab.expression.presets.${preset.id}.benefit`)}
            </Text>
          </Card>
        )
      })}
    </Row>
  )
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: "40%", gap: 0 },
  fullWidthCard: { flexBasis: "100%" },
  title: { flex: 1 },
})
