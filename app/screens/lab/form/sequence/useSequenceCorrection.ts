import { useCallback } from "react"
import { useNavigation } from "@react-navigation/native"

import { hasEnteredContent } from "@/domain/orderValues"
import { readSequenceRecords } from "@/domain/sequenceRecords"
import type { ScreenProps } from "@/navigators/routes"
import { useAppDispatch } from "@/store/hooks"
import { orderDraftRemoved } from "@/store/orderDrafts"

import type { ApplyChanges, OrderFormState } from "../useOrderForm"

/** Applies a correction. One that changes the service moves the sequence to that service's form. */
export function useSequenceCorrection({ getValues, applyChanges }: OrderFormState): ApplyChanges {
  const navigation = useNavigation<ScreenProps<"OrderForm">["navigation"]>()
  const dispatch = useAppDispatch()

  return useCallback(
    ({ service, ...changes }) => {
      if (!service) return applyChanges(changes)

      const values = { ...getValues(), ...changes }
      const [{ sequence }] = readSequenceRecords(values.sequenceText)
      if (!hasEnteredContent({ ...values, name: "", sequenceText: "" }))
        dispatch(orderDraftRemoved(values.service))
      navigation.replace("OrderForm", {
        service,
        prefill: {
          kind: "sequence",
          sequence: { name: values.name, sequence, seqType: values.seqType },
        },
      })
    },
    [applyChanges, dispatch, getValues, navigation],
  )
}
