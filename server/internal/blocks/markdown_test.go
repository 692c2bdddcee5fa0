package blocks_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"foldwell/server/internal/api"
	"foldwell/server/internal/blocks"
)

func TestParseMarkdownConvertsMarkupToStyledSpans(t *testing.T) {
	for markdown, expected := range map[string][]api.TextSpan{
		"Use **cation** *exchange*": {{Text: "Use "}, {Text: "cation", IsBold: true}, {Text: " "}, {Text: "exchange", IsItalic: true}},
		"***both***`a\\*b`":         {{Text: "both", IsBold: true, IsItalic: true}, {Text: `a\*b`, IsCode: true}},
		"**注意：**先透析":                {{Text: "注意：", IsBold: true}, {Text: "先透析"}},
		`W62\* &amp; 5&#176;C`:      {{Text: "W62* & 5°C"}},
		"first\nsecond":             {{Text: "first\nsecond"}},
		"k<sub>cat</sub> 10<sup>5":  {{Text: "kcat 10^5"}},
		"Replace <target> here":     {{Text: "Replace <target> here"}},
		"[Docs](https://a.example)": {{Text: "Docs (https://a.example)"}},
		"> quoted":                  {{Text: "quoted"}},
		"```fasta\n>a\nMKV\n```":    {{Text: ">a\nMKV", IsCode: true}},
	} {
		t.Run(markdown, func(t *testing.T) {
			paragraphs := blocks.Filter[api.ParagraphBlock](blocks.ParseMarkdown(markdown))

			require.Len(t, paragraphs, 1)
			assert.Equal(t, expected, paragraphs[0].Content)
		})
	}
}

func TestParseMarkdownFlattensNestedLists(t *testing.T) {
	expected := []api.ListItem{
		{Number: new(3), Spans: []api.TextSpan{{Text: "Lyse"}}},
		{Depth: 1, Spans: []api.TextSpan{{Text: "on ice"}}},
		{Number: new(4), Spans: []api.TextSpan{{Text: "Spin\nKeep the supernatant"}}},
	}

	lists := blocks.Filter[api.ListBlock](blocks.ParseMarkdown("3. Lyse\n   - on ice\n4. Spin\n\n   Keep the supernatant"))

	require.Len(t, lists, 1)
	assert.Equal(t, expected, lists[0].Content.Items)
}

func TestParseMarkdownPadsShortTableRows(t *testing.T) {
	expected := []api.Block{blocks.NewTable("", []string{"Name", "pH"}, [][]string{{"Tris", "8"}, {"MES", ""}})}

	actual := blocks.ParseMarkdown("| Name | pH |\n|---|---|\n| *Tris* | 8 |\n| MES |")

	assert.Equal(t, expected, actual)
}

func TestParseMarkdownRemovesTheStylesOfAHeading(t *testing.T) {
	assert.Equal(t, []api.Block{blocks.NewHeading("Buffers")}, blocks.ParseMarkdown("## **Buffers**"))
}

func TestParseMarkdownOmitsThematicBreaks(t *testing.T) {
	assert.Empty(t, blocks.ParseMarkdown("---"))
}

func TestFormatMarkdownRoundTrips(t *testing.T) {
	expected := []api.Block{
		blocks.NewHeading("Stop codon W62*"),
		blocks.NewStyledParagraph([]api.TextSpan{{Text: "2*3*4 <b> "}, {Text: "bold", IsBold: true}, {Text: " "}, {Text: "a`b", IsCode: true}}),
		blocks.NewList("first", "second"),
		blocks.NewTable("", []string{"Entry"}, [][]string{{"sp|P00698|LYSC"}}),
	}

	assert.Equal(t, expected, blocks.ParseMarkdown(blocks.FormatMarkdown(expected)))
}

func TestFormatFASTAWrapsAt60Letters(t *testing.T) {
	sequence := blocks.NewSequence(api.NamedSequence{Name: "Variant\nH15L", Sequence: strings.Repeat("M", 61), SeqType: api.SeqTypeProtein})

	actual := blocks.FormatFASTA([]api.Block{blocks.NewHeading("Ignored"), sequence})

	assert.Equal(t, ">Variant_H15L\n"+strings.Repeat("M", 60)+"\nM\n", actual)
}

// openapi.yaml declares the arrays of a block as required, and a nil slice is encoded as null.
func TestParseMarkdownNeverProducesNull(t *testing.T) {
	fragments := rapid.SampledFrom([]string{"\n", "\n\n", "- ", "1. ", "#", "**", "`", "```", "|", "|-|\n", "> ", "<b>", "    ", "a", "酶"})
	rapid.Check(t, func(t *rapid.T) {
		for _, block := range blocks.ParseMarkdown(strings.Join(rapid.SliceOf(fragments).Draw(t, "fragments"), "")) {
			encoded, err := block.MarshalJSON()

			require.NoError(t, err)
			assert.NotContains(t, string(encoded), "null")
		}
	})
}
