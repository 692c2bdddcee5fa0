import { useMemo } from "react"
import { type Control, useWatch } from "react-hook-form"
import { useDebounce } from "use-debounce"

import { buildOrderDesign } from "@/domain/orderDesign"
import type { OrderValues } from "@/domain/orderValues"
import type { OrderOptions } from "@/services/api"

const TYPING_DEBOUNCE_MS = 200
const TYPING_MAX_WAIT_MS = 600

/** Follows the form at once, except that rapid edits of the sequence text are debounced. */
export function useOrderDesign(control: Control<OrderValues>, options: OrderOptions) {
  const [sequenceText] = useDebounce(
    useWatch({ control, name: "sequenceText" }),
    TYPING_DEBOUNCE_MS,
    {
      leading: true,
      maxWait: TYPING_MAX_WAIT_MS,
    },
  )
  const otherValues = useWatch({
    control,
    compute: (values: OrderValues) => ({ ...values, sequenceText: "" }),
  })

  return useMemo(
    () => buildOrderDesign({ ...otherValues, sequenceText }, options, new Date()),
    [otherValues, sequenceText, options],
  )
}
