package fakemodel

import (
	"fmt"
	"slices"
	"strings"

	"golang.org/x/text/language"
	"golang.org/x/text/message"
	"golang.org/x/text/number"

	"foldwell/server/internal/api"
	"foldwell/server/internal/prompt"
	"foldwell/server/internal/tools"
)

// Text is one text in both languages.
type Text struct {
	English string
	Chinese string
}

// Localize returns text in the language of the question, formatted with values as by fmt.Sprintf.
// Without values the text is returned unchanged.
func (q Question) Localize(text Text, values ...any) string {
	format := text.English
	if q.Language == api.LanguageZh {
		format = text.Chinese
	}
	if len(values) == 0 {
		return format
	}
	return fmt.Sprintf(format, values...)
}

func joinItems(question Question, items []string) string {
	return strings.Join(items, question.Localize(Text{", ", "、"}))
}

func formatNumber[Number int | float64](value Number) string {
	return message.NewPrinter(language.English).Sprint(number.Decimal(value, number.MaxFractionDigits(10)))
}

func describeProtein(question Question, protein tools.ProteinSummary) string {
	if protein.Organism == "" {
		return question.Localize(Text{"**%s** (%s)", "**%s**（%s）"}, protein.Name, protein.Accession)
	}
	return question.Localize(Text{"**%s** (*%s*, %s)", "**%s**（*%s*，%s）"}, protein.Name, protein.Organism, protein.Accession)
}

// formatNextSteps returns the block that ends an answer with one chip for each line.
func formatNextSteps(lines ...string) string {
	return prompt.NextStepsFence + "\n" + strings.Join(lines, "\n") + "\n```"
}

// formatOrderStep returns the line of formatNextSteps that orders the sequence called name, or "".
func formatOrderStep(question Question, name string) string {
	for _, sequence := range slices.Backward(question.Sequences) {
		if sequence.Name == name {
			return "order: " + sequence.Label
		}
	}
	return ""
}
