import { type RefObject, useRef, useState } from "react"
import { Keyboard, type ScrollView } from "react-native"
import { useNavigation, usePreventRemove } from "@react-navigation/native"

import { STEP_FIELDS } from "@/domain/orderSchema"
import { ORDER_STEPS, type OrderStep } from "@/domain/orderSteps"

import type { OrderFormState } from "./useOrderForm"

const BACK_ACTION_TYPES = ["GO_BACK", "POP"]

export function useStepNavigation(
  form: OrderFormState,
  initialStep: OrderStep,
  scrollRef: RefObject<ScrollView | null>,
) {
  const navigation = useNavigation()
  const [{ step, isFromReview }, setState] = useState({ step: initialStep, isFromReview: false })
  const isClosingRef = useRef(false)
  const steps = ORDER_STEPS[form.values.service]
  const stepIndex = steps.indexOf(step)
  const nextStep = isFromReview ? "review" : steps.at(stepIndex + 1)

  function openStep(targetStep: OrderStep, isEdit = false) {
    Keyboard.dismiss()
    setState({ step: targetStep, isFromReview: isEdit })
    scrollRef.current?.scrollTo({ y: 0, animated: false })
  }

  async function openNextStep() {
    const isValid = await form.trigger(STEP_FIELDS[step], { shouldFocus: true })
    if (isValid && nextStep) openStep(nextStep)
  }

  // The header's arrow, Android's back button and the iOS swipe all go back one step.
  usePreventRemove(stepIndex > 0 || isFromReview, ({ data: { action } }) => {
    if (isClosingRef.current || !BACK_ACTION_TYPES.includes(action.type))
      navigation.dispatch(action)
    else if (isFromReview) void openNextStep()
    else openStep(steps[stepIndex - 1])
  })

  function closeForm() {
    isClosingRef.current = true
    navigation.goBack()
  }

  return {
    step,
    nextStep,
    isFromReview,
    hasPreviousStep: stepIndex > 0 && !isFromReview,
    openNextStep,
    goBack: navigation.goBack,
    editStep: (targetStep: OrderStep) => openStep(targetStep, true),
    closeForm,
  }
}
