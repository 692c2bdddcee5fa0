import { useState } from "react"
import { randomUUID } from "expo-crypto"
import { useStore } from "react-redux"

import { getSequenceChanges } from "@/domain/orderChanges"
import { convertOrderToValues, createDefaultValues } from "@/domain/orderValues"
import type { OrderPrefill } from "@/navigators/routes"
import type { Order, OrderOptions, OrderService } from "@/services/api"
import type { RootState } from "@/store"
import { type OrderDraft, selectOrderDrafts } from "@/store/orderDrafts"

import { DraftConflict } from "../DraftConflict"
import { NewOrderPage } from "./NewOrderPage"
import { OrderForm } from "./OrderForm"

interface DraftResolverProps {
  service: OrderService
  options: OrderOptions
  prefill?: OrderPrefill
  previousOrder?: Order
}

/** Opens the form on the saved draft or a new one. A pre-fill replaces a draft only if confirmed. */
export function DraftResolver(props: DraftResolverProps) {
  const { service, options, prefill } = props
  const store = useStore<RootState>()
  // Read once: from here on the form owns the values and writes them to the store.
  const [savedDraft] = useState(() => selectOrderDrafts(store.getState())[service])
  const [draft, setDraft] = useState(() => savedDraft ?? createDraft(props))
  const [hasConflict, setHasConflict] = useState(Boolean(savedDraft && prefill))

  function replaceDraft() {
    setDraft(createDraft(props))
    setHasConflict(false)
  }

  if (hasConflict) {
    return (
      <NewOrderPage>
        <DraftConflict
          draft={draft}
          onContinue={() => setHasConflict(false)}
          onReplace={replaceDraft}
        />
      </NewOrderPage>
    )
  }
  const initialFile = prefill?.kind === "file" && draft !== savedDraft ? prefill.file : undefined
  return <OrderForm initialDraft={draft} initialFile={initialFile} options={options} />
}

function createDraft({ service, options, prefill, previousOrder }: DraftResolverProps): OrderDraft {
  const idempotencyKey = randomUUID()
  const defaults = createDefaultValues(service, options, new Date())
  if (previousOrder) {
    const values = { ...convertOrderToValues(previousOrder, options), deadline: defaults.deadline }
    return { values, step: "review", idempotencyKey }
  }
  const values = {
    ...defaults,
    ...(prefill?.kind === "sequence" && getSequenceChanges(prefill.sequence, service)),
  }
  return { values, step: "sequence", idempotencyKey }
}
