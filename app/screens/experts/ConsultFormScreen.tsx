import { useEffect, useRef } from "react"
import { Keyboard, type ScrollView } from "react-native"
import { useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { Button, Callout, Screen, StackHeader, triggerHaptic, useToast } from "@/components"
import { ConnectionBanner } from "@/containers/ConnectionBanner"
import type { ConsultValues } from "@/domain/consultSchemas"
import { useIsOnline } from "@/hooks/useIsOnline"
import { usePointsSummary } from "@/hooks/usePointsSummary"
import { useRequestPoints } from "@/hooks/useRequestPoints"
import { useRequestPushPermission } from "@/hooks/useRequestPushPermission"
import type { ScreenProps } from "@/navigators/routes"
import { getErrorMessage, isApiError } from "@/services/api"
import { consultApi } from "@/services/api/consultApi"
import { consultFormCleared, selectConsultForm } from "@/store/consultDraft"
import { useAppDispatch, useAppSelector } from "@/store/hooks"

import { ConsultFields } from "./ConsultFields"
import { DiscardDraftButton } from "./DiscardDraftButton"
import { useConsultForm } from "./useConsultForm"

export function ConsultFormScreen({ route, navigation }: ScreenProps<"ConsultForm">) {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const showToast = useToast()
  const isOnline = useIsOnline()
  const requestPoints = useRequestPoints()
  const requestPushPermission = useRequestPushPermission()
  const costPoints = usePointsSummary().data?.consultCostPoints
  const draft = useAppSelector(selectConsultForm)
  const { control, formState, handleSubmit } = useConsultForm(route.params)
  const [createConsultation, { error }] = consultApi.useCreateConsultationMutation()
  const mode = useWatch({ control, name: "mode" })
  const hasSlotError = mode === "meeting" && formState.errors.preferredSlots !== undefined
  const lacksPoints = isApiError(error) && error.code === "insufficient_points"
  const scrollRef = useRef<ScrollView>(null)

  // The error disables the button, and the slots are below the fold on a small phone.
  useEffect(() => {
    if (!hasSlotError) return
    Keyboard.dismiss()
    scrollRef.current?.scrollToEnd()
  }, [hasSlotError])

  function formatCost() {
    if (costPoints === undefined) return undefined
    return costPoints === 0 ? t("experts.form.free") : t("experts.form.cost", { count: costPoints })
  }

  async function submitConsultation({ attachments, preferredSlots, ...fields }: ConsultValues) {
    const { data: consultation } = await createConsultation({
      newConsultation: {
        ...fields,
        preferredSlots: fields.mode === "meeting" ? preferredSlots : [],
        attachmentFileIds: attachments.map(({ id }) => id),
        idempotencyKey: draft?.idempotencyKey,
      },
    })
    if (!consultation) return
    dispatch(consultFormCleared())
    triggerHaptic()
    showToast(t("experts.form.sent"))
    requestPushPermission()
    if (navigation.isFocused())
      navigation.replace("ConsultThread", { consultationId: consultation.id })
  }

  return (
    <Screen
      isScrollable
      scrollRef={scrollRef}
      header={
        <StackHeader
          title={t("experts.form.title")}
          subtitle={[formatCost(), draft && t("experts.form.draftSaved")]
            .filter(Boolean)
            .join(" · ")}
          trailing={draft && <DiscardDraftButton onDiscarded={navigation.goBack} />}
          onBack={navigation.goBack}
        />
      }
      banner={<ConnectionBanner />}
      footer={
        <>
          {error && (
            <Callout
              tone="danger"
              title={getErrorMessage(error)}
              actions={
                lacksPoints
                  ? [{ label: t("common.points.request"), onPress: requestPoints }]
                  : undefined
              }
            />
          )}
          <Button
            label={t(`experts.form.submit.${mode}`)}
            isDisabled={!isOnline || hasSlotError}
            onPress={() => handleSubmit(submitConsultation)()}
          />
        </>
      }
    >
      <ConsultFields control={control} />
    </Screen>
  )
}
