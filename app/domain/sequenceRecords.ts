export interface SequenceRecord {
  /** The FASTA header or GenBank locus name; empty for a bare sequence. */
  name: string
  sequence: string
  /** The first GenBank line number or LOCUS length that disagrees with the letter count. */
  numberingMismatch: { stated: number; actual: number } | null
}

interface RecordLines {
  name: string
  statedLength: number | null
  lines: string[]
}

const LINE_BREAK = /[\n\r\v\f\u0085\u2028\u2029]/
const INVISIBLE_CHARACTERS = /[\u00AD\u061C\u180E\u200B-\u200F\u202A-\u202E\u2060-\u206F\uFEFF]/g
const FULL_WIDTH_CHARACTERS = /[\uFF01-\uFF5E]/g
const FULL_WIDTH_OFFSET = 0xfee0
// Each keyword contains O or U, so no valid DNA or protein line matches.
const GENBANK_ANNOTATION = /^(LOCUS|DEFINITION|ACCESSION|FEATURES)\s/
const GENBANK_LOCUS = /^LOCUS\s+(\S+)(?:\s+(\d+)\s+(?:bp|aa))?/
const GENBANK_ORIGIN = /^ORIGIN\b|^\s*ORIGIN\s*$/
export const MAX_LABEL_LENGTH = 120
const NUMBERED_LINE = /^\d+\s+[A-Z]/

/** Splits FASTA, GenBank or bare text into upper-case records without formatting characters. */
export function readSequenceRecords(input: string): SequenceRecord[] {
  const text = input
    .replace(INVISIBLE_CHARACTERS, "")
    .replace(FULL_WIDTH_CHARACTERS, (character) =>
      String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
    )
  return groupLinesByRecord(text.split(LINE_BREAK)).map(joinRecordLines)
}

/** Returns `sequence` as FASTA text, or bare when `name` is empty. */
export function formatFasta(name: string, sequence: string): string {
  return name ? `>${name}\n${sequence}` : sequence
}

/** Returns the single-record `input` with `sequence` in place of its own, under the same name. */
export function replaceRecordSequence(input: string, sequence: string): string {
  return formatFasta(readSequenceRecords(input).at(0)?.name ?? "", sequence)
}

/** Returns the whole `header`, which may name a mutation, or the identifier of a database header. */
export function getRecordLabel(header: string): string {
  if (header.length <= MAX_LABEL_LENGTH && !header.includes("|")) return header
  // UniProt and NCBI identifiers end with the entry name: sp|P42212|GFP_AEQVI.
  const identifier = header.split(/\s/, 1)[0].split("|").filter(Boolean).at(-1) ?? ""
  return Array.from(identifier).slice(0, MAX_LABEL_LENGTH).join("")
}

function groupLinesByRecord(lines: string[]): RecordLines[] {
  const records: RecordLines[] = []
  let state: "betweenRecords" | "annotation" | "sequence" = "betweenRecords"

  for (const rawLine of lines) {
    const line = rawLine.trim()
    if (line === "") continue

    if (GENBANK_ORIGIN.test(rawLine)) {
      if (state !== "annotation") records.push({ name: "", statedLength: null, lines: [] })
      state = "sequence"
    } else if (line === "//") {
      state = "betweenRecords"
    } else if (state === "annotation") {
      continue
    } else if (GENBANK_ANNOTATION.test(line)) {
      const [, name = "", length] = GENBANK_LOCUS.exec(line) ?? []
      records.push({ name, statedLength: length ? Number(length) : null, lines: [] })
      state = "annotation"
    } else if (line.startsWith(">")) {
      records.push({ name: line.slice(1).trim(), statedLength: null, lines: [] })
      state = "sequence"
    } else if (state === "betweenRecords") {
      records.push({ name: "", statedLength: null, lines: [line] })
      state = "sequence"
    } else {
      records.at(-1)?.lines.push(line)
    }
  }
  return records
}

function joinRecordLines({ name, statedLength, lines }: RecordLines): SequenceRecord {
  let sequence = ""
  let numberingMismatch: SequenceRecord["numberingMismatch"] = null

  for (const line of lines.map(convertAsciiToUpperCase)) {
    const isNumbered = NUMBERED_LINE.test(line)
    const tokens = line.split(/\s+/)
    for (const [index, token] of tokens.entries()) {
      if (!isNumbered || !/^\d+$/.test(token)) {
        sequence += token
        continue
      }
      // A number at the end of a line labels the previous letter; any other labels the next one.
      const actual = index === tokens.length - 1 ? sequence.length : sequence.length + 1
      if (Number(token) !== actual) numberingMismatch ??= { stated: Number(token), actual }
    }
  }
  if (sequence !== "" && statedLength !== null && statedLength !== sequence.length) {
    numberingMismatch ??= { stated: statedLength, actual: sequence.length }
  }
  return { name, sequence, numberingMismatch }
}

/** `toUpperCase` on the whole text would map "ß" to the valid residues "SS". */
function convertAsciiToUpperCase(text: string): string {
  return text.replace(/[a-z]+/g, (letters) => letters.toUpperCase())
}
