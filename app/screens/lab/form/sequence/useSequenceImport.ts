import { useEffect, useEffectEvent, useState } from "react"
import { useTranslation } from "react-i18next"

import { useToast } from "@/components"
import { getSequenceChanges } from "@/domain/orderChanges"
import type { OrderValues } from "@/domain/orderValues"
import {
  api,
  type Attachment,
  type FilePreview,
  getErrorMessage,
  type NamedSequence,
} from "@/services/api"

import type { OrderFormState } from "../useOrderForm"

export type SequenceImport = ReturnType<typeof useSequenceImport>

interface SequenceSource {
  file: Attachment
  records: NamedSequence[]
  isStructure: boolean
}

/** Takes a sequence from a drive file into the form and attaches that file. */
export function useSequenceImport(
  { getValues, applyChanges }: OrderFormState,
  initialFile?: Attachment,
) {
  const { t } = useTranslation()
  const showToast = useToast()
  const [fetchPreview, { isFetching }] = api.useLazyGetFilePreviewQuery()
  const [recordChoice, setRecordChoice] = useState<SequenceSource>()

  /** Applies `changes`, and offers to undo them if they overwrite a sequence. */
  function replaceSequence(changes: Partial<OrderValues>, message: string) {
    const { sequenceText, seqType, name, attachments, sourceFileId, isStructureChain } = getValues()
    applyChanges(changes)
    if (sequenceText === "") return
    const restoreSequence = () =>
      applyChanges({ sequenceText, seqType, name, attachments, sourceFileId, isStructureChain })
    showToast(message, { action: { label: t("lab.draft.undo"), onPress: restoreSequence } })
  }

  function importRecord({ file, isStructure }: SequenceSource, record: NamedSequence) {
    const { service, attachments, sourceFileId } = getValues()
    const replacedFileIds = [file.id, sourceFileId]
    setRecordChoice(undefined)
    replaceSequence(
      {
        ...getSequenceChanges(record, service),
        attachments: [file, ...attachments.filter(({ id }) => !replacedFileIds.includes(id))],
        sourceFileId: file.id,
        isStructureChain: isStructure,
      },
      t("lab.sequence.replaced"),
    )
  }

  function importPreview(file: Attachment, preview: FilePreview) {
    const records = preview.sequences.map(({ name, seqType, sequence, fullSequence }) => ({
      name,
      seqType,
      sequence: fullSequence ?? sequence,
    }))
    const source = { file, records, isStructure: preview.kind === "structure" }
    if (records.length === 0) {
      showToast(preview.problem ?? t("lab.sequence.noRecords", { name: file.name }), {
        tone: "danger",
      })
    } else if (records.length === 1 && !preview.isTruncated) {
      importRecord(source, records[0])
    } else {
      setRecordChoice(source)
    }
  }

  function importFile(file: Attachment) {
    fetchPreview({ id: file.id })
      .unwrap()
      .then((preview) => importPreview(file, preview))
      .catch((error: unknown) => showToast(getErrorMessage(error), { tone: "danger" }))
  }

  const importInitialFile = useEffectEvent(importFile)
  useEffect(() => {
    if (initialFile) importInitialFile(initialFile)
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
