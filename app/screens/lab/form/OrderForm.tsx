import { useCallback, useEffect, useRef } from "react"
import { type ScrollView, StyleSheet } from "react-native"
import { useTranslation } from "react-i18next"
import Animated, { FadeIn } from "react-native-reanimated"

import { Column, OfflineBanner, Screen, StackHeader, StepSegments } from "@/components"
import { getStepProgress } from "@/domain/orderSteps"
import { hasEnteredContent } from "@/domain/orderValues"
import { useIsOnline } from "@/hooks/useIsOnline"
import type { Attachment, OrderOptions } from "@/services/api"
import { useAppDispatch } from "@/store/hooks"
import { type OrderDraft, orderDraftRemoved, orderDraftSaved } from "@/store/orderDrafts"
import { spacing, TRANSITION_DURATION_MS } from "@/theme"

import { CloseFormButton } from "./CloseFormButton"
import { DeliveryStep } from "./DeliveryStep"
import { ExpressionStep } from "./ExpressionStep"
import { FormFooter } from "./FormFooter"
import { HostVectorStep } from "./HostVectorStep"
import { PurificationStep } from "./PurificationStep"
import { ReviewStep } from "./ReviewStep"
import { SequenceStep } from "./sequence/SequenceStep"
import { useSequenceImport } from "./sequence/useSequenceImport"
import { SitesStep } from "./sites/SitesStep"
import { useOrderForm } from "./useOrderForm"
import { useStepNavigation } from "./useStepNavigation"

interface OrderFormProps {
  initialDraft: OrderDraft
  /** A drive file whose sequence is imported when the form opens. */
  initialFile?: Attachment
  options: OrderOptions
}

const STEP_TRANSITION = FadeIn.duration(TRANSITION_DURATION_MS)

export function OrderForm({ initialDraft, initialFile, options }: OrderFormProps) {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const isOnline = useIsOnline()
  const scrollRef = useRef<ScrollView>(null)
  const scrollToOffset = useCallback((y: number) => scrollRef.current?.scrollTo({ y }), [])
  const form = useOrderForm(initialDraft.values, options)
  const sequenceImport = useSequenceImport(form, initialFile)
  const steps = useStepNavigation(form, initialDraft.step, scrollRef)

  const { values } = form
  const { step } = steps
  const { idempotencyKey } = initialDraft
  const isSaved = hasEnteredContent(values)
  const progress = getStepProgress(values.service, step)

  useEffect(() => {
    dispatch(
      isSaved
        ? orderDraftSaved({ values, step, idempotencyKey })
        : orderDraftRemoved(values.service),
    )
  }, [dispatch, isSaved, values, step, idempotencyKey])

  return (
    <Screen
      isScrollable
      scrollRef={scrollRef}
      header={
        <StackHeader
          title={t(`order.services.${values.service}`)}
          subtitle={t(isSaved ? "lab.form.progressSaved" : "lab.form.progress", progress)}
          onBack={steps.goBack}
          trailing={
            <CloseFormButton
              draft={isSaved ? { values, step, idempotencyKey } : null}
              onClose={steps.closeForm}
            />
          }
        />
      }
      banner={
        <Column gap="md">
          <StepSegments count={progress.stepCount} completedCount={progress.step} />
          {!isOnline && <OfflineBanner detail={t("lab.form.offline")} />}
        </Column>
      }
      footer={<FormFooter form={form} steps={steps} idempotencyKey={idempotencyKey} />}
    >
      <Animated.View key={step} entering={STEP_TRANSITION} style={styles.step}>
        {step === "sequence" && (
          <SequenceStep form={form} sequenceImport={sequenceImport} onScrollTo={scrollToOffset} />
        )}
        {step === "hostVector" && <HostVectorStep form={form} />}
        {step === "sites" && <SitesStep form={form} />}
        {step === "expression" && <ExpressionStep form={form} />}
        {step === "purification" && <PurificationStep form={form} />}
        {step === "delivery" && <DeliveryStep form={form} />}
        {step === "review" && <ReviewStep form={form} onEdit={steps.editStep} />}
      </Animated.View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  step: { gap: spacing.md },
})
