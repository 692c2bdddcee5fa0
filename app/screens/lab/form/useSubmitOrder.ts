import { randomUUID } from "expo-crypto"
import { StackActions, useNavigation } from "@react-navigation/native"
import type { FieldErrors } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { triggerHaptic, useToast } from "@/components"
import { STEP_FIELDS } from "@/domain/orderSchema"
import { ORDER_STEPS, type OrderStep } from "@/domain/orderSteps"
import { convertValuesToRequest, matchesOrder, type OrderValues } from "@/domain/orderValues"
import { useRequestPushPermission } from "@/hooks/useRequestPushPermission"
import { getErrorMessage } from "@/services/api"
import { orderApi } from "@/services/api/orderApi"
import { useAppDispatch } from "@/store/hooks"
import { orderDraftRemoved, orderDraftSaved } from "@/store/orderDrafts"

import type { OrderFormState } from "./useOrderForm"

export function useSubmitOrder(
  form: OrderFormState,
  idempotencyKey: string,
  editStep: (step: OrderStep) => void,
) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const dispatch = useAppDispatch()
  const showToast = useToast()
  const requestPushPermission = useRequestPushPermission()
  const [createOrder, { error }] = orderApi.useCreateOrderMutation()

  async function sendOrder(values: OrderValues) {
    const newOrder = { ...convertValuesToRequest(values, form.options), idempotencyKey }
    const { data: order } = await createOrder({ newOrder })
    if (!order) return

    const { id, orderNumber } = order
    if (matchesOrder(values, order, form.options)) {
      dispatch(orderDraftRemoved(values.service))
      showToast(t("lab.form.submitted", { orderNumber }))
    } else {
      // An earlier attempt reached the server but its response was lost, and the draft was edited since.
      dispatch(orderDraftSaved({ values, step: "review", idempotencyKey: randomUUID() }))
      showToast(t("lab.form.alreadySubmitted", { orderNumber }), { tone: "danger" })
    }
    dispatch(
      orderApi.util.upsertQueryEntries([{ endpointName: "getOrder", arg: { id }, value: order }]),
    )
    triggerHaptic()
    if (navigation.isFocused())
      navigation.dispatch(StackActions.replace("OrderDetail", { orderId: id }))
    void requestPushPermission()
  }

  function openFirstInvalidStep(errors: FieldErrors<OrderValues>) {
    const invalidStep = ORDER_STEPS[form.values.service].find((step) =>
      STEP_FIELDS[step].some((field) => errors[field]),
    )
    if (invalidStep) editStep(invalidStep)
  }

  return {
    submitOrder: () => form.handleSubmit(sendOrder, openFirstInvalidStep)(),
    submitError: error && getErrorMessage(error),
  }
}
