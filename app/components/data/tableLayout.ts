export interface TableColumn {
  label: string
  /** Right-aligns the column in the monospaced font. Inferred from the cells when omitted. */
  isNumeric?: boolean
}

export interface ColumnLayout {
  isNumeric: boolean
  /** Width at which only long prose wraps. */
  preferredWidth: number
  /** Smallest width at which the cells stay readable. */
  minWidth: number
}

export const CELL_PADDING = 7

const FIGURE = /^[<>≤≥~≈±+−-]?\s?\d[\d.,]*(?![\dA-Za-z]{3}$)/
const PLACEHOLDER = /^[-–—]?$/
const WIDE_CHARACTER = /[\u2e80-\uffef]/g
const MAX_FIGURE_LENGTH = 22
const CELL_GLYPH_WIDTH = 7.7
const HEADER_GLYPH_WIDTH = 6.9
const MAX_TEXT_WIDTH = 210
const MIN_WRAPPED_TEXT_WIDTH = 96

/** Estimates each column's widths from its character counts, scaled by the system `fontScale`. */
export function computeColumnLayouts(
  columns: readonly TableColumn[],
  rows: readonly (readonly string[])[],
  fontScale: number,
): ColumnLayout[] {
  return columns.map((column, columnIndex) => {
    const cells = rows.map((row) => row[columnIndex] ?? "")
    const isNumeric = column.isNumeric ?? (columnIndex > 0 && containsOnlyFigures(cells))
    const cellWidth = Math.min(MAX_TEXT_WIDTH, measureWidest(cells, CELL_GLYPH_WIDTH))
    const wordWidth = measureWidest(cells.flatMap(splitWords), CELL_GLYPH_WIDTH)
    const headerWidth = Math.min(
      MAX_TEXT_WIDTH,
      measureWidest(column.label.split(" "), HEADER_GLYPH_WIDTH),
    )
    const wrappedWidth = isNumeric
      ? cellWidth
      : Math.min(cellWidth, Math.max(wordWidth, MIN_WRAPPED_TEXT_WIDTH, cellWidth * 0.6))
    const addPadding = (width: number) =>
      Math.ceil(Math.max(width, headerWidth) * fontScale) + 2 * CELL_PADDING

    return { isNumeric, preferredWidth: addPadding(cellWidth), minWidth: addPadding(wrappedWidth) }
  })
}

function containsOnlyFigures(cells: string[]): boolean {
  const values = cells.filter((cell) => !PLACEHOLDER.test(cell))
  return (
    values.length > 0 &&
    values.every((value) => value.length <= MAX_FIGURE_LENGTH && FIGURE.test(value))
  )
}

function splitWords(text: string): string[] {
  return text.replace(WIDE_CHARACTER, " ").split(" ")
}

function measureWidest(texts: string[], glyphWidth: number): number {
  return texts.reduce((widest, text) => Math.max(widest, countGlyphWidths(text) * glyphWidth), 0)
}

function countGlyphWidths(text: string): number {
  const wideCount = text.match(WIDE_CHARACTER)?.length ?? 0
  const broadCount = text.match(/[A-Zmw]/g)?.length ?? 0
  const digitCount = text.match(/\d/g)?.length ?? 0
  return text.length + wideCount * 0.85 + broadCount * 0.35 + digitCount * 0.1
}
