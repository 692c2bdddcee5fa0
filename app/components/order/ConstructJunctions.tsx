import type { ReactNode } from "react"

import { Text } from "@/components"

import type { ConstructPart } from "./constructParts"

interface ConstructJunctionsProps {
  protein: string
  parts: ConstructPart[]
}

const MAX_SEGMENT_LENGTH = 24
const SEGMENT_END_LENGTH = 4
/** A zero-width space, which lets the line wrap between segments. */
const BREAK_OPPORTUNITY = "\u200B"

/** The protein with the middle of each long segment elided, so every junction can be read. */
export function ConstructJunctions({ protein, parts }: ConstructJunctionsProps) {
  const segments: ReactNode[] = []
  let index = 0
  for (const { label, start, end, tone } of parts) {
    if (tone === "muted") continue
    segments.push(
      shortenSegment(protein.slice(index, start - 1)),
      <Text key={label + start} color={tone} weight="semiBold">
        {shortenSegment(protein.slice(start - 1, end))}
      </Text>,
    )
    index = end
  }

  return (
    <Text variant="monoSmall" color="muted">
      {segments}
      {shortenSegment(protein.slice(index))}
    </Text>
  )
}

function shortenSegment(residues: string): string {
  if (residues.length <= MAX_SEGMENT_LENGTH) return residues + BREAK_OPPORTUNITY
  return `${residues.slice(0, SEGMENT_END_LENGTH)}…${residues.slice(-SEGMENT_END_LENGTH)}${BREAK_OPPORTUNITY}`
}
