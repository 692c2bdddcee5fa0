import { useRef, useState } from "react"
import { randomUUID } from "expo-crypto"
import { zodResolver } from "@hookform/resolvers/zod"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"

import {
  Button,
  Callout,
  FormTextField,
  Screen,
  StackHeader,
  triggerHaptic,
  useToast,
} from "@/components"
import { ConnectionBanner } from "@/containers/ConnectionBanner"
import { feedbackSchema, MAX_FEEDBACK_LENGTH } from "@/domain/accountSchemas"
import { useIsOnline } from "@/hooks/useIsOnline"
import type { ScreenProps } from "@/navigators/routes"
import { getErrorMessage, useCreateFeedbackMutation } from "@/services/api"
import { feedbackDraftChanged, selectFeedbackDraft } from "@/store/feedbackDraft"
import { useAppDispatch, useAppSelector } from "@/store/hooks"
import { appendPrefill } from "@/utils/appendPrefill"

import { ScreenshotField } from "./ScreenshotField"
import { useScreenshot } from "./useScreenshot"

export function FeedbackScreen({ navigation, route }: ScreenProps<"Feedback">) {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const showToast = useToast()
  const isOnline = useIsOnline()
  const draft = useAppSelector(selectFeedbackDraft)
  const [createFeedback] = useCreateFeedbackMutation()
  const { screenshot, setScreenshot, uploadScreenshot } = useScreenshot()
  const [errorMessage, setErrorMessage] = useState<string>()
  const idempotencyKey = useRef<string>(undefined)
  const { control, formState, handleSubmit, setValue } = useForm({
    defaultValues: { text: appendPrefill(draft, route.params.text) },
    resolver: zodResolver(feedbackSchema),
  })

  function changeText(text: string) {
    idempotencyKey.current = undefined
    setValue("text", text, { shouldValidate: true })
    dispatch(feedbackDraftChanged(text))
  }

  async function sendFeedback({ text }: { text: string }) {
    setErrorMessage(undefined)
    idempotencyKey.current ??= randomUUID()
    try {
      const screenshotFileId = await uploadScreenshot()
      await createFeedback({
        newFeedback: { text, screenshotFileId, idempotencyKey: idempotencyKey.current },
      }).unwrap()
    } catch (error) {
      setErrorMessage(getErrorMessage(error))
      return
    }
    dispatch(feedbackDraftChanged(""))
    triggerHaptic()
    showToast(t("me.feedback.sent"))
    if (navigation.isFocused()) navigation.goBack()
  }

  return (
    <Screen
      isScrollable
      header={
        <StackHeader
          title={t("me.feedback.title")}
          subtitle={draft && t("me.feedback.draftSaved")}
          onBack={navigation.goBack}
        />
      }
      banner={<ConnectionBanner />}
      footer={
        <Button
          label={t("me.feedback.send")}
          isDisabled={!isOnline}
          onPress={() => handleSubmit(sendFeedback)()}
        />
      }
    >
      {errorMessage !== undefined && (
        <Callout tone="danger" title={t("me.feedback.failedTitle")} message={errorMessage} />
      )}
      <FormTextField
        control={control}
        name="text"
        multiline
        label={t("me.feedback.label")}
        placeholder={t("me.feedback.placeholder")}
        maxCount={MAX_FEEDBACK_LENGTH}
        onChangeText={changeText}
      />
      <ScreenshotField
        value={screenshot}
        onChange={setScreenshot}
        isDisabled={formState.isSubmitting}
      />
    </Screen>
  )
}
