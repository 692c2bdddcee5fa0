import { useState } from "react"
import { StyleSheet } from "react-native"
import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"

import { Card, Column, Row, Sheet, Text } from "@/components"
import { ServiceIcon } from "@/components/order"
import { ORDER_SERVICES } from "@/domain/orderSteps"
import { getLengthLimits } from "@/domain/sequence"
import type { OrderService } from "@/services/api"
import { useAppDispatch, useAppSelector } from "@/store/hooks"
import { type OrderDraft, orderDraftRemoved, selectOrderDrafts } from "@/store/orderDrafts"
import { spacing, useWidthClass } from "@/theme"

import { DraftConflict } from "../DraftConflict"
import { ServiceList } from "../ServiceList"

export function ServiceCards() {
  const navigation = useNavigation()
  const dispatch = useAppDispatch()
  const drafts = useAppSelector(selectOrderDrafts)
  // In a narrower window, three cards would break the word "purification".
  const showsList = useWidthClass() !== "regular"
  const [conflictingDraft, setConflictingDraft] = useState<OrderDraft>()

  function openForm(service: OrderService) {
    setConflictingDraft(undefined)
    navigation.navigate("OrderForm", { service })
  }

  function startOrder(service: OrderService) {
    if (drafts[service]) setConflictingDraft(drafts[service])
    else openForm(service)
  }

  function replaceDraft(service: OrderService) {
    dispatch(orderDraftRemoved(service))
    openForm(service)
  }

  return (
    <>
      {showsList ? (
        <ServiceList onSelect={startOrder} />
      ) : (
        <Row align="stretch">
          {ORDER_SERVICES.map((service) => (
            <ServiceCard key={service} service={service} onPress={() => startOrder(service)} />
          ))}
        </Row>
      )}
      <Sheet isOpen={conflictingDraft !== undefined} onClose={() => setConflictingDraft(undefined)}>
        {conflictingDraft && (
          <DraftConflict
            draft={conflictingDraft}
            onContinue={() => openForm(conflictingDraft.values.service)}
            onReplace={() => replaceDraft(conflictingDraft.values.service)}
          />
        )}
      </Sheet>
    </>
  )
}

function ServiceCard({ service, onPress }: { service: OrderService; onPress: () => void }) {
  const { t } = useTranslation()
  const seqType = service === "synthesis" ? "dna" : "protein"

  return (
    <Card onPress={onPress} style={styles.card}>
      <ServiceIcon service={service} />
      <Column gap="xs" justify="space-between" style={styles.labels}>
        <Text variant="bodyStrong">{t(`order.services.${service}`)}</Text>
        <Text variant="caption" color="muted">
          {t(`lab.limits.${seqType}`, getLengthLimits(seqType, service))}
        </Text>
      </Column>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: spacing.md, paddingRight: spacing.xs },
  labels: { flexGrow: 1 },
})
