import { useEffect, useEffectEvent, useState } from "react"
import { useTranslation } from "react-i18next"

import { useToast } from "@/components"
import { getSequenceChanges } from "@/domain/orderChanges"
import type { OrderValues } from "@/domain/orderValues"
import { api, type Attachment, getErrorMessage, type NamedSequence } from "@/services/api"

import type { OrderFormState } from "../useOrderForm"

export type SequenceImport = ReturnType<typeof useSequenceImport>

/** Takes a sequence from a drive file into the form and attaches that file. */
export function useSequenceImport(
  { getValues, applyChanges }: OrderFormState,
  initialFile?: Attachment,
) {
  const { t } = useTranslation()
  const showToast = useToast()
  const [fetchPreview, { isFetching }] = api.useLazyGetFilePreviewQuery()
  const [recordChoice, setRecordChoice] = useState<{ file: Attachment; records: NamedSequence[] }>()

  /** Applies `changes`, and offers to undo them if they overwrite a sequence. */
  function replaceSequence(changes: Partial<OrderValues>, message: string) {
    const { sequenceText, seqType, name, attachments } = getValues()
    applyChanges(changes)
    if (sequenceText === "") return
    const restoreSequence = () => applyChanges({ sequenceText, seqType, name, attachments })
    showToast(message, { action: { label: t("lab.draft.undo"), onPress: restoreSequence } })
  }

  function importRecord(file: Attachment, record: NamedSequence) {
    const { service, attachments } = getValues()
    setRecordChoice(undefined)
    replaceSequence(
      {
        ...getSequenceChanges(record, service),
        attachments: [file, ...attachments.filter(({ id }) => id !== file.id)],
      },
      t("lab.sequence.replaced"),
    )
  }

  async function importFile(file: Attachment) {
    const { data: preview, error } = await fetchPreview({ id: file.id })
    if (!preview) {
      showToast(getErrorMessage(error), { tone: "danger" })
    } else if (preview.sequences.length === 0) {
      showToast(preview.problem ?? t("lab.sequence.noRecords", { name: file.name }), {
        tone: "danger",
      })
    } else if (preview.sequences.length === 1 && !preview.isTruncated) {
      importRecord(file, preview.sequences[0])
    } else {
      setRecordChoice({ file, records: preview.sequences })
    }
  }

  const importInitialFile = useEffectEvent(importFile)
  useEffect(() => {
    if (initialFile) void importInitialFile(initialFile)
  }, [initialFile])

  return {
    isFetching,
    recordChoice,
    importFile,
    importRecord,
    dismissRecordChoice: () => setRecordChoice(undefined),
    clearSequence: () => replaceSequence({ sequenceText: "" }, t("lab.sequence.cleared")),
  }
}
