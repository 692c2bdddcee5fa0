import { useEffect, useState } from "react"
import { zodResolver } from "@hookform/resolvers/zod"
import { useForm } from "react-hook-form"
import { useStore } from "react-redux"

import { MAX_ATTACHMENT_COUNT } from "@/domain/attachments"
import { consultSchema, type ConsultValues } from "@/domain/consultSchemas"
import type { StackRoutes } from "@/navigators/routes"
import type { RootState } from "@/store"
import { consultFormChanged, consultFormCleared, selectConsultForm } from "@/store/consultDraft"
import { appendPrefill } from "@/utils/appendPrefill"

type Prefill = StackRoutes["ConsultForm"]

const EMPTY_VALUES: ConsultValues = {
  topic: "ai_review",
  mode: "message",
  question: "",
  attachments: [],
  preferredSlots: [],
}

function mergePrefill(
  draft: ConsultValues,
  { topic, question, attachments = [] }: Prefill,
): ConsultValues {
  const attachmentsById = new Map(
    [...draft.attachments, ...attachments].map((file) => [file.id, file]),
  )
  return {
    ...draft,
    topic: topic ?? draft.topic,
    question: appendPrefill(draft.question, question),
    attachments: [...attachmentsById.values()].slice(-MAX_ATTACHMENT_COUNT),
  }
}

function hasContent({ question, attachments, preferredSlots }: ConsultValues): boolean {
  return question.trim() !== "" || attachments.length > 0 || preferredSlots.length > 0
}

/** Starts from the saved draft and `prefill`, and saves every change as the draft. */
export function useConsultForm(prefill: Prefill) {
  const store = useStore<RootState>()
  const [defaultValues] = useState(() =>
    mergePrefill(selectConsultForm(store.getState())?.values ?? EMPTY_VALUES, prefill),
  )
  const form = useForm({ defaultValues, mode: "onChange", resolver: zodResolver(consultSchema) })
  const { subscribe } = form

  useEffect(() => {
    // The store freezes what it receives, and the form mutates its own values.
    const saveDraft = ({ values }: { values: ConsultValues }) =>
      store.dispatch(
        hasContent(values)
          ? consultFormChanged({ values: structuredClone(values) })
          : consultFormCleared(),
      )
    saveDraft({ values: defaultValues })
    return subscribe({ formState: { values: true }, callback: saveDraft })
  }, [defaultValues, store, subscribe])

  return form
}
