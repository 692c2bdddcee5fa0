import { memo, useRef } from "react"
import { Keyboard, View } from "react-native"

import { Card, Divider, SequenceView, type SequenceViewHandle } from "@/components"
import { FindingRow, SEVERITY_TONES } from "@/components/order"
import { checkSequence } from "@/domain/checks/sequenceChecks"
import type { OrderDesign } from "@/domain/orderDesign"

import type { ApplyChanges } from "../useOrderForm"
import { SequenceFindingCallout } from "./SequenceFindingCallout"
import { SequenceStats } from "./SequenceStats"

interface SequenceReportProps {
  design: OrderDesign
  onCorrect: ApplyChanges
  onScrollTo: (offset: number) => void
}

/** The findings, statistics and numbered view of the sequence. */
export const SequenceReport = memo(function SequenceReport({
  design,
  onCorrect,
  onScrollTo,
}: SequenceReportProps) {
  const sequenceViewRef = useRef<SequenceViewHandle>(null)
  const cardOffsetRef = useRef(0)
  const { sequence, error } = design.parsed
  // Positions count code points, and an invalid character can take two UTF-16 units.
  const letters = error === "invalid_characters" ? Array.from(sequence) : sequence
  const findings = checkSequence(design)
  const passedFindings = findings.filter(({ severity }) => severity === "passed")
  const openFindings = findings.filter(({ severity }) => severity !== "passed")
  const highlights = openFindings.flatMap(({ ranges, severity }) =>
    ranges.map(({ start, end }) => ({ start, end, tone: SEVERITY_TONES[severity] })),
  )

  function showPosition(position: number) {
    Keyboard.dismiss()
    sequenceViewRef.current?.scrollToPosition(position)
    onScrollTo(cardOffsetRef.current)
  }

  return (
    <>
      {openFindings.map((finding) => (
        <SequenceFindingCallout
          key={finding.kind}
          finding={finding}
          letters={letters}
          onCorrect={onCorrect}
          onShowPosition={showPosition}
        />
      ))}
      {sequence !== "" && (
        <View onLayout={({ nativeEvent }) => (cardOffsetRef.current = nativeEvent.layout.y)}>
          <Card>
            <SequenceStats design={design} length={letters.length} />
            <Divider />
            <SequenceView
              ref={sequenceViewRef}
              sequence={letters}
              highlights={highlights}
              collapsedLineCount={highlights.length > 0 ? 8 : 4}
            />
            {passedFindings.length > 0 && <Divider />}
            {passedFindings.map((finding) => (
              <FindingRow key={finding.kind} finding={finding} />
            ))}
          </Card>
        </View>
      )}
    </>
  )
})
