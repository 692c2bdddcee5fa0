import type { NamedSequence, OrderOptions, OrderService } from "./orderTypes"
import {
  getDefaultConditions,
  getDefaultInduction,
  getDefaultPurification,
  type OrderValues,
} from "./orderValues"
import { detectSequenceType } from "./sequence"
import { formatFasta, getRecordLabel, readSequenceRecords } from "./sequenceRecords"

/** Fewer letters than this, entered at once, are typing and do not identify a sequence type. */
const MIN_PASTE_LENGTH = 10

/**
 * Returns `changes` together with the fields that follow from them. A field that the researcher
 * has edited, and therefore differs from its derived value, is never overwritten.
 */
export function addDependentChanges(
  values: OrderValues,
  changes: Partial<OrderValues>,
  options: OrderOptions,
): Partial<OrderValues> {
  const { host, vector, inducer, sequenceText } = changes
  return {
    ...(sequenceText !== undefined && deriveSequenceFields(values, sequenceText)),
    ...(host !== undefined &&
      containsFields(values, getDefaultConditions(options, values.host)) &&
      getDefaultConditions(options, host)),
    ...(vector !== undefined &&
      containsFields(values, getDefaultPurification(options, values.vector)) &&
      getDefaultPurification(options, vector)),
    // Each inducer has its own unit, so a concentration does not carry over.
    ...(inducer !== undefined &&
      inducer !== values.inducer &&
      getDefaultInduction(options, values.host, inducer)),
    ...changes,
  }
}

/** Returns the fields that take a sequence from chat or from a drive file into the form. */
export function getSequenceChanges(
  { name, sequence, seqType }: NamedSequence,
  service: OrderService,
) {
  const header = name.replace(/[\s\u0085]+/g, " ").trim()
  return {
    name: getRecordLabel(header),
    sequenceText: formatFasta(header, sequence),
    // Synthesis reads every sequence as DNA, so a protein gets the error that offers expression.
    seqType: service === "synthesis" ? "dna" : seqType,
  } satisfies Partial<OrderValues>
}

function deriveSequenceFields(values: OrderValues, sequenceText: string): Partial<OrderValues> {
  const previousRecord = readSequenceRecords(values.sequenceText).at(0)
  const { name = "", sequence = "" } = readSequenceRecords(sequenceText).at(0) ?? {}
  const fields: Partial<OrderValues> = {}

  if (values.name === getRecordLabel(previousRecord?.name ?? "")) fields.name = getRecordLabel(name)
  const isFirstPaste = !previousRecord?.sequence && sequence.length >= MIN_PASTE_LENGTH
  if (isFirstPaste && values.service !== "synthesis") {
    fields.seqType = detectSequenceType(sequence) ?? values.seqType
  }
  // An edit keeps the header or the letters. The file of a replaced record is detached, so that
  // the lab does not receive two targets.
  const isEdit =
    (name !== "" && name === previousRecord?.name) || sequence === previousRecord?.sequence
  if (values.sourceFileId && !isEdit) {
    fields.attachments = values.attachments.filter(({ id }) => id !== values.sourceFileId)
    fields.sourceFileId = ""
    fields.isStructureChain = false
  }
  return fields
}

export function containsFields(values: OrderValues, fields: Partial<OrderValues>): boolean {
  return (Object.keys(fields) as (keyof OrderValues)[]).every((key) => values[key] === fields[key])
}
