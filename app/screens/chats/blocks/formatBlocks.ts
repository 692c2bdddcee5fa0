import type { Block, ListItem, TextSpan } from "@/services/api"

/** Formats an answer for the clipboard: tables as tab-separated rows and sequences as FASTA. */
export function formatBlocks(blocks: readonly Block[]): string {
  return blocks.map(formatBlock).filter(Boolean).join("\n\n")
}

function formatBlock({ type, content }: Block): string {
  switch (type) {
    case "heading":
      return content
    case "paragraph":
      return joinSpans(content)
    case "list":
      return content.items.map(formatListItem).join("\n")
    case "table": {
      const lines = [content.columns, ...content.rows].map((cells) => cells.join("\t"))
      return (content.title ? [content.title, ...lines] : lines).join("\n")
    }
    case "sequence":
      return `>${content.name}\n${content.sequence}`
    case "file":
      return content.name
    default:
      return ""
  }
}

function formatListItem({ spans, depth, number }: ListItem): string {
  const marker = number === undefined ? "-" : `${number}.`
  return `${"  ".repeat(depth)}${marker} ${joinSpans(spans)}`
}

function joinSpans(spans: TextSpan[]): string {
  return spans.map((span) => span.text).join("")
}
