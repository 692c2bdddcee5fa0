// English and Chinese write digits, groups and decimals alike.
const numberFormat = new Intl.NumberFormat("en-US")

const BYTE_UNITS = ["B", "KB", "MB", "GB", "TB"]
const BYTES_PER_UNIT = 1024

/** "10,000" or "6.125", with at most three decimals. */
export function formatNumber(value: number): string {
  return numberFormat.format(value)
}

/** "742 B", "1.2 MB" or "80 KB": binary units, with one decimal below 10. */
export function formatBytes(sizeBytes: number): string {
  let value = sizeBytes
  let unitIndex = 0
  while (Math.round(value) >= BYTES_PER_UNIT && unitIndex < BYTE_UNITS.length - 1) {
    value /= BYTES_PER_UNIT
    unitIndex += 1
  }
  const roundedValue = Number(value.toFixed(value < 10 ? 1 : 0))
  return `${formatNumber(roundedValue)} ${BYTE_UNITS[unitIndex]}`
}
