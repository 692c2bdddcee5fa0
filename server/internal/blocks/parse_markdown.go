package blocks

import (
	"regexp"
	"strings"
	"unicode"

	"github.com/yuin/goldmark"
	"github.com/yuin/goldmark/ast"
	"github.com/yuin/goldmark/extension"
	extensionast "github.com/yuin/goldmark/extension/ast"
	"github.com/yuin/goldmark/text"

	"foldwell/server/internal/api"
)

var markdownParser = goldmark.New(goldmark.WithExtensions(extension.Table)).Parser()

// CommonMark does not close emphasis between punctuation and a letter, as in "**注意：**内容".
// ParseMarkdown pads such bold text with emphasisPadding, which spanWriter removes again.
const emphasisPadding = "\u2060"

var boldPattern = regexp.MustCompile(`\*\*([^*\s](?:[^*\n]*[^*\s])?)\*\*`)

// markdownSource is the text to which the nodes of a syntax tree refer.
type markdownSource []byte

// ParseMarkdown converts a model's prose to blocks. A code block becomes a code paragraph and never
// a sequence block, so that a sequence typed by the model cannot be ordered with one tap.
func ParseMarkdown(markdown string) []api.Block {
	if strings.ContainsFunc(markdown, func(character rune) bool { return unicode.Is(unicode.Han, character) }) {
		markdown = boldPattern.ReplaceAllString(markdown, "**"+emphasisPadding+"${1}"+emphasisPadding+"**")
	}
	source := markdownSource(markdown)
	return source.convertChildren(markdownParser.Parse(text.NewReader(source)))
}

func (s markdownSource) convertChildren(parent ast.Node) []api.Block {
	var blocks []api.Block
	for child := parent.FirstChild(); child != nil; child = child.NextSibling() {
		switch node := child.(type) {
		case *ast.Heading:
			if heading := s.extractText(node); heading != "" {
				blocks = append(blocks, NewHeading(heading))
			}
		case *ast.List:
			blocks = append(blocks, newStyledList(s.convertListItems(node, 0)))
		case *extensionast.Table:
			blocks = append(blocks, s.convertTable(node))
		case *ast.Blockquote:
			blocks = append(blocks, s.convertChildren(node)...)
		default:
			if spans := s.convertSpans(node); len(spans) > 0 {
				blocks = append(blocks, NewStyledParagraph(spans))
			}
		}
	}
	return blocks
}

func (s markdownSource) convertListItems(list *ast.List, depth int) []api.ListItem {
	var items []api.ListItem
	number := list.Start
	for node := list.FirstChild(); node != nil; node = node.NextSibling() {
		item := api.ListItem{Depth: depth, Spans: s.convertSpans(node)}
		if list.IsOrdered() {
			item.Number = new(number)
			number++
		}
		items = append(items, item)
		for child := node.FirstChild(); child != nil; child = child.NextSibling() {
			if nestedList, isList := child.(*ast.List); isList {
				items = append(items, s.convertListItems(nestedList, depth+1)...)
			}
		}
	}
	return items
}

func (s markdownSource) convertTable(table *extensionast.Table) api.Block {
	var rows [][]string
	for row := table.FirstChild(); row != nil; row = row.NextSibling() {
		var cells []string
		for cell := row.FirstChild(); cell != nil; cell = cell.NextSibling() {
			cells = append(cells, s.extractText(cell))
		}
		rows = append(rows, cells)
	}
	return NewTable("", rows[0], rows[1:])
}

func (s markdownSource) extractText(node ast.Node) string {
	return JoinSpans(s.convertSpans(node))
}
