import type { TextSpan } from "@/services/api"

/** Code, bold or italic text. The closing marker is optional at the end of the input. */
const INLINE_MARKUP =
  /(`[^`\n]*(?:`|$)|\*\*(?:[^*\n]|\*[^*\n]+\*)*(?:\*\*|\*?$)|\B\*(?:[^\s*][^*\n]*(?:\*|$)|$))/

/**
 * Styles Markdown that is still streaming, so that its markers are never shown. This is only a
 * preview: the server's parsed block replaces it.
 */
export function parseOpenText(markdown: string): TextSpan[] {
  const text = markdown
    .replace(/^(?:```.*|\|[-:| ]*)$\n?/gm, "")
    .replace(/^#{1,6}(?: +(.*))?$/gm, "**$1**")
    .replace(/^( *)[-*+] /gm, "$1• ")
    .replace(/^\| *(.*?)[ |]*$/gm, (_row, cells: string) => cells.replace(/ *\| */g, " · "))
    .trim()

  return text
    .split(INLINE_MARKUP)
    .map((part, index) => (index % 2 === 0 ? { text: part } : parseMarkup(part)))
    .filter((span) => span.text !== "")
}

function parseMarkup(markup: string): TextSpan {
  if (markup.startsWith("`")) return { text: markup.replaceAll("`", ""), isCode: true }
  const text = markup.replaceAll("*", "")
  return markup.startsWith("**") ? { text, isBold: true } : { text, isItalic: true }
}
