import type { Tone } from "@/theme"

/** A string of single-unit letters, or one element for each character. */
export type SequenceLetters = string | readonly string[]

/** `start` and `end` are 1-based and inclusive. */
export interface SequenceHighlight {
  start: number
  end: number
  tone: Tone
}

export interface LineSegment {
  text: string
  tone?: Tone
}

const GROUP_LENGTH = 10

/** Returns the letter count of the most whole groups, at least one, that fit in `width`. */
export function fitLineLength(width: number, glyphWidth: number): number {
  const groupCount = Math.floor((width / glyphWidth + 1) / (GROUP_LENGTH + 1))
  return Math.max(1, groupCount) * GROUP_LENGTH
}

/** Returns the tone at each 0-based index. A later highlight overrides an earlier one. */
export function mapTonesByIndex(
  length: number,
  highlights: readonly SequenceHighlight[],
): (Tone | undefined)[] {
  const tones = new Array<Tone | undefined>(length)
  for (const { start, end, tone } of highlights) {
    tones.fill(tone, Math.max(0, start - 1), Math.max(0, end))
  }
  return tones
}

/** Splits the line at `startIndex` into runs of one tone, with a plain space between groups. */
export function splitLineSegments(
  sequence: SequenceLetters,
  tonesByIndex: readonly (Tone | undefined)[],
  startIndex: number,
  lineLength: number,
): LineSegment[] {
  const segments: LineSegment[] = []
  function appendText(text: string, tone?: Tone) {
    const lastSegment = segments.at(-1)
    if (lastSegment && lastSegment.tone === tone) lastSegment.text += text
    else segments.push({ text, tone })
  }

  const endIndex = Math.min(sequence.length, startIndex + lineLength)
  for (let index = startIndex; index < endIndex; index++) {
    if (index > startIndex && index % GROUP_LENGTH === 0) appendText(" ")
    appendText(sequence[index] ?? "", tonesByIndex[index])
  }
  return segments
}
