import { useState } from "react"
import { useTranslation } from "react-i18next"

import type { ButtonAction } from "@/components"
import { formatRange } from "@/components/order"
import type { Finding } from "@/domain/checks/finding"

import { FindingCallout } from "../FindingCallout"
import type { ApplyChanges } from "../useOrderForm"

interface SequenceFindingCalloutProps {
  finding: Finding
  letters: ArrayLike<string>
  onCorrect: ApplyChanges
  onShowPosition: (position: number) => void
}

/** Positions are paged, so 10,000 invalid characters render no more buttons than a few. */
const PAGE_SIZE = 6

/** A finding with a button for each position, which scrolls the numbered view there. */
export function SequenceFindingCallout({
  finding,
  letters,
  onCorrect,
  onShowPosition,
}: SequenceFindingCalloutProps) {
  const { t } = useTranslation()
  const [requestedOffset, setRequestedOffset] = useState(0)
  const { ranges, severity } = finding
  const offset = requestedOffset < ranges.length ? requestedOffset : 0
  const remainder = ranges.length - offset - PAGE_SIZE

  const actions: ButtonAction[] = ranges.slice(offset, offset + PAGE_SIZE).map((range) => ({
    label:
      severity === "error"
        ? t("lab.sequence.invalidCharacter", {
            character: describeCharacter(letters[range.start - 1]),
            position: range.start,
          })
        : t("lab.sequence.showRange", { range: formatRange(range) }),
    onPress: () => onShowPosition(range.start),
  }))
  if (ranges.length > PAGE_SIZE) {
    actions.push({
      label:
        remainder > 0
          ? t("lab.sequence.morePositions", { remainder })
          : t("lab.sequence.firstPositions"),
      onPress: () => setRequestedOffset(offset + PAGE_SIZE),
    })
  }

  return <FindingCallout finding={finding} onCorrect={onCorrect} extraActions={actions} />
}

/** Adds the code point to a character that may be invisible or, like Cyrillic А, look valid. */
function describeCharacter(character: string): string {
  if (/^[!-~]$/.test(character)) return character
  const codePoint = character.codePointAt(0) ?? 0
  return `${character} (U+${codePoint.toString(16).toUpperCase().padStart(4, "0")})`
}
