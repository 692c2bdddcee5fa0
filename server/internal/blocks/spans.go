package blocks

import (
	"regexp"
	"strings"

	"github.com/yuin/goldmark/ast"
	extensionast "github.com/yuin/goldmark/extension/ast"
	"github.com/yuin/goldmark/util"

	"foldwell/server/internal/api"
)

// htmlTagReplacements maps the formatting tags that models write to plain text. Other text in angle
// brackets, such as "<target>", is kept.
var htmlTagReplacements = []struct {
	pattern *regexp.Regexp
	text    string
}{
	{regexp.MustCompile(`(?i)<br\s*/?>`), "\n"},
	{regexp.MustCompile(`(?i)<sup>`), "^"},
	{regexp.MustCompile(`(?i)</?(sub|sup|b|i|u|em|strong)>`), ""},
}

// JoinSpans returns the text of spans without their styles.
func JoinSpans(spans []api.TextSpan) string {
	var builder strings.Builder
	for _, span := range spans {
		builder.WriteString(span.Text)
	}
	return builder.String()
}

// spanWriter flattens a syntax tree into spans and merges adjacent spans of equal style.
type spanWriter struct {
	source markdownSource
	spans  []api.TextSpan
}

func (s markdownSource) convertSpans(node ast.Node) []api.TextSpan {
	writer := spanWriter{source: s, spans: []api.TextSpan{}}
	writer.writeNode(node, api.TextSpan{})
	return writer.spans
}

func (w *spanWriter) writeNode(node ast.Node, style api.TextSpan) {
	// convertListItems turns a nested list into items of its own.
	if node.Kind() == ast.KindList && node.Parent().Kind() == ast.KindListItem {
		return
	}
	w.writeSeparator(node)
	switch node := node.(type) {
	case *ast.Text:
		w.writeTextNode(node, style)
	case *ast.CodeSpan:
		style.IsCode = true
	case *ast.Emphasis:
		style.IsBold = style.IsBold || node.Level == 2
		style.IsItalic = style.IsItalic || node.Level == 1
	case *ast.AutoLink:
		w.writeText(string(node.Label(w.source)), style)
	case *ast.RawHTML:
		w.writeText(replaceHTMLTags(string(node.Segments.Value(w.source))), style)
	case *ast.HTMLBlock:
		w.writeText(strings.TrimSpace(replaceHTMLTags(string(node.Lines().Value(w.source)))), style)
	case *ast.FencedCodeBlock, *ast.CodeBlock:
		w.writeText(strings.TrimRight(string(node.Lines().Value(w.source)), "\r\n"), api.TextSpan{IsCode: true})
	}
	for child := node.FirstChild(); child != nil; child = child.NextSibling() {
		w.writeNode(child, style)
	}
	if link, isLink := node.(*ast.Link); isLink {
		w.writeText(" ("+string(link.Destination)+")", style)
	}
}

func (w *spanWriter) writeSeparator(node ast.Node) {
	switch {
	case len(w.spans) == 0 || node.Type() != ast.TypeBlock || node.PreviousSibling() == nil:
	case node.Kind() == extensionast.KindTableCell:
		w.writeText(" | ", api.TextSpan{})
	default:
		w.writeText("\n", api.TextSpan{})
	}
}

func (w *spanWriter) writeTextNode(node *ast.Text, style api.TextSpan) {
	value := node.Value(w.source)
	if !node.IsRaw() {
		value = util.UnescapePunctuations(util.ResolveEntityNames(util.ResolveNumericReferences(value)))
	}
	w.writeText(string(value), style)
	if node.SoftLineBreak() || node.HardLineBreak() {
		w.writeText("\n", style)
	}
}

func (w *spanWriter) writeText(text string, style api.TextSpan) {
	if text = strings.ReplaceAll(text, emphasisPadding, ""); text == "" {
		return
	}
	if len(w.spans) > 0 {
		last := &w.spans[len(w.spans)-1]
		if last.IsBold == style.IsBold && last.IsItalic == style.IsItalic && last.IsCode == style.IsCode {
			last.Text += text
			return
		}
	}
	style.Text = text
	w.spans = append(w.spans, style)
}

func replaceHTMLTags(html string) string {
	for _, replacement := range htmlTagReplacements {
		html = replacement.pattern.ReplaceAllLiteralString(html, replacement.text)
	}
	return html
}
