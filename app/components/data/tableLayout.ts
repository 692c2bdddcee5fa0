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

/** A number with an optional unit. The lookahead excludes identifiers such as "1AKI". */
const FIGURE = /^[<>≤≥~≈±+−-]?\s?\d(?![A-Za-z]\w{2}$)/
const PLACEHOLDER = /^[-–—]?$/
const WIDE_CHARACTER = /[\u2e80-\uffef]/g
const MAX_FIGURE_LENGTH = 22
const MAX_UNWRAPPED_HEADER_LENGTH = 10
const GLYPH_WIDTHS = { figure: 7.6, text: 7.2, header: 6.6 }
const MAX_TEXT_WIDTH = 210
const MIN_WRAPPED_TEXT_WIDTH = 104

/** Estimates each column's widths from its character counts, scaled by the system `fontScale`. */
export function computeColumnLayouts(
  columns: readonly TableColumn[],
  rows: readonly (readonly string[])[],
  fontScale: number,
): ColumnLayout[] {
  return columns.map(({ label, isNumeric: isDeclaredNumeric }, columnIndex) => {
    const cells = rows.map((row) => row[columnIndex] ?? "")
    const isNumeric = isDeclaredNumeric ?? (columnIndex > 0 && containsMostlyFigures(cells))
    const glyphWidth = isNumeric ? GLYPH_WIDTHS.figure : GLYPH_WIDTHS.text
    const cellWidth = Math.min(MAX_TEXT_WIDTH, measureWidest(cells, glyphWidth))
    const wordWidth = measureWidest(cells.flatMap(splitWords), glyphWidth)
    const wrappedWidth = Math.min(cellWidth, Math.max(wordWidth, MIN_WRAPPED_TEXT_WIDTH))
    const headerLines =
      label.length > MAX_UNWRAPPED_HEADER_LENGTH ? label.split(/ |(?=（)/) : [label]
    const headerWidth = Math.min(MAX_TEXT_WIDTH, measureWidest(headerLines, GLYPH_WIDTHS.header))
    const fitHeaderAndPadding = (width: number) =>
      Math.ceil(Math.max(width, headerWidth) * fontScale) + 2 * CELL_PADDING

    return {
      isNumeric,
      preferredWidth: fitHeaderAndPadding(cellWidth),
      minWidth: fitHeaderAndPadding(isNumeric ? cellWidth : wrappedWidth),
    }
  })
}

function containsMostlyFigures(cells: string[]): boolean {
  const values = cells.filter((cell) => !PLACEHOLDER.test(cell))
  const figureCount = values.filter((value) => FIGURE.test(value)).length
  return (
    figureCount > values.length / 2 && values.every((value) => value.length <= MAX_FIGURE_LENGTH)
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
  return text.length + wideCount + broadCount * 0.45 + digitCount * 0.18
}
