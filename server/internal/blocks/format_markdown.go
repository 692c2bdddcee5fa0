package blocks

import (
	"slices"
	"strconv"
	"strings"

	"foldwell/server/internal/api"
)

const fastaLineLength = 60

var markdownEscaper = strings.NewReplacer(
	`\`, `\\`, "*", `\*`, "`", "\\`", "[", `\[`, "<", `\<`, "|", `\|`, " _", ` \_`,
)

// FormatMarkdown converts an answer to a Markdown document. Next steps and charts are omitted.
func FormatMarkdown(blocks []api.Block) string {
	var sections []string
	for _, block := range blocks {
		if section := formatBlock(block); section != "" {
			sections = append(sections, section)
		}
	}
	return strings.Join(sections, "\n\n") + "\n"
}

// FormatFASTA returns the sequence blocks as FASTA records, or "" if there are none.
func FormatFASTA(blocks []api.Block) string {
	var builder strings.Builder
	for _, block := range Filter[api.SequenceBlock](blocks) {
		// Readers take the first word of a header as the name of its record.
		builder.WriteString(">" + strings.Join(strings.Fields(block.Content.Name), "_") + "\n")
		for line := range slices.Chunk([]byte(block.Content.Sequence), fastaLineLength) {
			builder.WriteString(string(line) + "\n")
		}
	}
	return builder.String()
}

func formatBlock(block api.Block) string {
	switch variant := Decode(block).(type) {
	case api.HeadingBlock:
		return "## " + formatLine(variant.Content)
	case api.ParagraphBlock:
		return formatSpans(variant.Content)
	case api.ListBlock:
		return formatList(variant.Content.Items)
	case api.TableBlock:
		return formatTable(variant.Content)
	case api.SequenceBlock:
		return "```\n" + FormatFASTA([]api.Block{block}) + "```"
	case api.FileBlock:
		return formatSpans([]api.TextSpan{{Text: variant.Content.Name, IsCode: true}})
	default:
		return ""
	}
}

func formatSpans(spans []api.TextSpan) string {
	var builder strings.Builder
	for _, span := range spans {
		if span.IsCode && strings.Contains(span.Text, "\n") {
			builder.WriteString("```\n" + span.Text + "\n```")
			continue
		}
		// A delimiter must be adjacent to its text, so surrounding whitespace stays outside it.
		text := strings.TrimSpace(span.Text)
		prefix, suffix, _ := strings.Cut(span.Text, text)
		builder.WriteString(prefix + applyStyle(text, span) + suffix)
	}
	return builder.String()
}

func applyStyle(text string, style api.TextSpan) string {
	switch {
	case text == "":
		return ""
	case style.IsCode && strings.Contains(text, "`"):
		text = "`` " + text + " ``"
	case style.IsCode:
		text = "`" + text + "`"
	default:
		text = markdownEscaper.Replace(text)
	}
	if style.IsItalic {
		text = "*" + text + "*"
	}
	if style.IsBold {
		text = "**" + text + "**"
	}
	return text
}

func formatList(items []api.ListItem) string {
	lines := make([]string, len(items))
	for index, item := range items {
		marker := "-"
		if item.Number != nil {
			marker = strconv.Itoa(*item.Number) + "."
		}
		lines[index] = strings.Repeat("    ", item.Depth) + marker + " " + formatSpans(item.Spans)
	}
	return strings.Join(lines, "\n")
}

func formatTable(table api.TableContent) string {
	var lines []string
	if table.Title != nil {
		lines = append(lines, "**"+formatLine(*table.Title)+"**", "")
	}
	lines = append(lines, formatTableRow(table.Columns), "|"+strings.Repeat(" --- |", len(table.Columns)))
	for _, row := range table.Rows {
		lines = append(lines, formatTableRow(row))
	}
	return strings.Join(lines, "\n")
}

func formatTableRow(cells []string) string {
	var builder strings.Builder
	for _, cell := range cells {
		builder.WriteString("| " + formatLine(cell) + " ")
	}
	return builder.String() + "|"
}

func formatLine(text string) string {
	return markdownEscaper.Replace(CollapseWhitespace(text))
}

// CollapseWhitespace returns text on one line, trimmed and with single spaces.
func CollapseWhitespace(text string) string {
	return strings.Join(strings.Fields(text), " ")
}
