import { ScrollView } from "react-native"

import { Card, Text } from "@/components"

import { ExpandableItems } from "./ExpandableItems"

const MAX_UNWRAPPED_LINE_LENGTH = 200

interface TextPreviewProps {
  text: string
  /** Prose wraps. Formats with fixed columns scroll horizontally. */
  isWrapped: boolean
}

export function TextPreview({ text, isWrapped }: TextPreviewProps) {
  const lines = text.trimEnd().split(/\r\n|\r|\n/)
  const isScrollable = !isWrapped && lines.every((line) => line.length <= MAX_UNWRAPPED_LINE_LENGTH)

  function renderLines(visibleLines: string[]) {
    const content = (
      <Text selectable variant={isWrapped ? "body" : "monoSmall"}>
        {visibleLines.join("\n")}
      </Text>
    )
    return <Card>{isScrollable ? <ScrollView horizontal>{content}</ScrollView> : content}</Card>
  }

  return (
    <ExpandableItems items={lines} initialCount={20}>
      {renderLines}
    </ExpandableItems>
  )
}
