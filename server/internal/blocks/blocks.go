// Package blocks builds the parts of an answer and converts between them and Markdown.
package blocks

import (
	"fmt"
	"math"

	"foldwell/server/internal/api"
)

// chartPrecision limits chart values to three decimals, which shortens the JSON of a long chart.
const chartPrecision = 1000

// NewHeading returns a section heading.
func NewHeading(text string) api.Block {
	return encodeBlock((*api.Block).FromHeadingBlock, api.HeadingBlock{Content: text})
}

// NewParagraph returns a paragraph of unstyled text. The text is not parsed as Markdown.
func NewParagraph(text string) api.Block {
	return NewStyledParagraph([]api.TextSpan{{Text: text}})
}

// NewStyledParagraph returns a paragraph of spans.
func NewStyledParagraph(spans []api.TextSpan) api.Block {
	return encodeBlock((*api.Block).FromParagraphBlock, api.ParagraphBlock{Content: spans})
}

// NewList returns a bullet list of unstyled texts.
func NewList(texts ...string) api.Block {
	items := make([]api.ListItem, len(texts))
	for index, text := range texts {
		items[index].Spans = []api.TextSpan{{Text: text}}
	}
	return newStyledList(items)
}

func newStyledList(items []api.ListItem) api.Block {
	return encodeBlock((*api.Block).FromListBlock, api.ListBlock{Content: api.ListContent{Items: items}})
}

// NewTable returns a table whose rows each have one cell for each column. The title may be empty.
func NewTable(title string, columns []string, rows [][]string) api.Block {
	content := api.TableContent{Columns: columns, Rows: append([][]string{}, rows...)}
	if title != "" {
		content.Title = &title
	}
	return encodeBlock((*api.Block).FromTableBlock, api.TableBlock{Content: content})
}

// NewSequence returns a sequence block. Highlights are 1-based and inclusive.
func NewSequence(sequence api.NamedSequence, highlights ...api.SequenceRange) api.Block {
	return encodeBlock((*api.Block).FromSequenceBlock, api.SequenceBlock{Content: api.SequenceContent{
		Name:       sequence.Name,
		Sequence:   sequence.Sequence,
		SeqType:    sequence.SeqType,
		Highlights: append([]api.SequenceRange{}, highlights...),
	}})
}

// HighlightPositions returns one single-residue range for each 1-based position.
func HighlightPositions(positions []int) []api.SequenceRange {
	ranges := make([]api.SequenceRange, len(positions))
	for index, position := range positions {
		ranges[index] = api.SequenceRange{Start: position, End: position}
	}
	return ranges
}

// NewChart returns a line or bar chart. Its values must be finite.
func NewChart(content api.ChartContent) api.Block {
	values := make([]float64, len(content.Values))
	for index, value := range content.Values {
		values[index] = math.Round(value*chartPrecision) / chartPrecision
	}
	content.Values = values
	return encodeBlock((*api.Block).FromChartBlock, api.ChartBlock{Content: content})
}

// NewFile returns a block that opens a drive file.
func NewFile(file api.DriveFile) api.Block {
	return NewAttachment(api.Attachment{ID: file.ID, Name: file.Name, Category: file.Category, SizeBytes: file.SizeBytes})
}

// NewAttachment returns a file block for an attachment, which may be deleted.
func NewAttachment(attachment api.Attachment) api.Block {
	return encodeBlock((*api.Block).FromFileBlock, api.FileBlock{Content: attachment})
}

// encodeBlock panics on a value that JSON cannot represent, which is a defect of the caller.
func encodeBlock[Variant any](assign func(*api.Block, Variant) error, variant Variant) api.Block {
	var block api.Block
	if err := assign(&block, variant); err != nil {
		panic(fmt.Errorf("encode %T: %w", variant, err))
	}
	return block
}

// Decode returns the variant of block, such as api.TableBlock, or nil for an unknown type.
func Decode(block api.Block) any {
	variant, err := block.ValueByDiscriminator()
	if err != nil {
		return nil
	}
	return variant
}

// Filter returns the blocks of one variant, such as api.TableBlock, in order.
func Filter[Variant any](blocks []api.Block) []Variant {
	var variants []Variant
	for _, block := range blocks {
		if variant, isMatch := Decode(block).(Variant); isMatch {
			variants = append(variants, variant)
		}
	}
	return variants
}
