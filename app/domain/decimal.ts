const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/
const AMBIGUOUS_COMMA = /^[1-9]\d{0,2},\d{3}$/

/**
 * Parses a non-negative number with a decimal point or comma. Returns NaN for any other `text`,
 * including "1,000", which is either 1 or 1000.
 */
export function parseDecimal(text: string): number {
  const asciiText = text.normalize("NFKC").replace("。", ".").trim()
  if (!DECIMAL.test(asciiText) || AMBIGUOUS_COMMA.test(asciiText)) return NaN
  return Number(asciiText.replace(",", "."))
}

export function isInRange(value: number, range: { min: number; max: number }): boolean {
  return value >= range.min && value <= range.max
}
