import type { ButtonAction } from "@/components"
import type { Correction, Finding, Severity } from "@/domain/checks/finding"
import { i18n } from "@/i18n"
import type { SequenceRange } from "@/services/api"
import type { Tone } from "@/theme"

export const SEVERITY_TONES: Record<Severity, Tone> = {
  error: "danger",
  warning: "warning",
  note: "accent",
  passed: "success",
}

const MAX_LISTED_RANGE_COUNT = 4

/** Digits are not grouped, because ranges are listed with commas between them. */
export function formatRange({ start, end }: SequenceRange): string {
  return start === end ? String(start) : `${start}–${end}`
}

/** Returns the text of `finding` in the interface language. A passed check has no message. */
export function describeFinding({ kind, parameters, ranges }: Finding, isSubmitted = false) {
  const options = {
    ...parameters,
    positions: formatPositions(ranges),
    context: isSubmitted ? "submitted" : undefined,
    defaultValue: "",
  }
  return {
    title: i18n.t(`findings.titles.${kind}`, options),
    message: i18n.t(`findings.messages.${kind}`, options),
  }
}

export function getCorrectionActions(
  finding: Finding,
  onCorrect: (changes: Correction["changes"]) => void,
): ButtonAction[] {
  return finding.corrections.map(({ kind, name, changes }) => ({
    label: i18n.t(`findings.corrections.${kind}`, { name }),
    onPress: () => onCorrect(changes),
  }))
}

function formatPositions(ranges: SequenceRange[]): string {
  const positions = ranges.slice(0, MAX_LISTED_RANGE_COUNT).map(formatRange).join(", ")
  const remainder = ranges.length - MAX_LISTED_RANGE_COUNT
  return remainder > 0 ? i18n.t("findings.morePositions", { positions, remainder }) : positions
}
