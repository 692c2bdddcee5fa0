import { memo } from "react"
import { StyleSheet } from "react-native"

import { Card, LineChart, Text } from "@/components"
import type { Block } from "@/services/api"
import { spacing } from "@/theme"

import { FileBlock } from "./FileBlock"
import { ListBlock } from "./ListBlock"
import { RichText } from "./RichText"
import { SequenceBlock } from "./SequenceBlock"
import { TableBlock } from "./TableBlock"

export const AnswerBlock = memo(function AnswerBlock({
  block: { type, content },
}: {
  block: Block
}) {
  switch (type) {
    case "heading":
      return (
        <Text role="heading" variant="heading" style={styles.heading}>
          {content}
        </Text>
      )
    case "paragraph":
      return <RichText spans={content} />
    case "list":
      return <ListBlock items={content.items} />
    case "table":
      return <TableBlock {...content} />
    case "sequence":
      return <SequenceBlock {...content} />
    case "chart":
      return (
        <Card>
          <Text variant="label">{content.title}</Text>
          <LineChart {...content} label={content.title} startX={content.xStart} />
        </Card>
      )
    case "file":
      return <FileBlock file={content} />
    default:
      // AnswerFooter shows "steps". A type from a newer server is skipped.
      return null
  }
})

const styles = StyleSheet.create({
  heading: { marginTop: spacing.xxs, marginBottom: -6 },
})
