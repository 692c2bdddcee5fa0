package fakemodel

import (
	"encoding/json"
	"fmt"

	"golang.org/x/text/language"
	"golang.org/x/text/message"
	"golang.org/x/text/number"

	"foldwell/server/internal/tools"
)

// decodeCatalogOutput is decodeOutput for a tool that may report missing evidence.
func decodeCatalogOutput[Output any](write func(question Question, output Output) string) AnswerWriter {
	return func(question Question, encoded json.RawMessage) (string, error) {
		var missing tools.MissingEvidence
		if err := json.Unmarshal(encoded, &missing); err != nil {
			return "", err
		}
		if missing.Statement != "" {
			return question.Localize(Text{"## The catalogue has no answer\n\n%s", "## 蛋白库中没有相关证据\n\n%s"}, missing.Statement), nil
		}
		return decodeOutput(write)(question, encoded)
	}
}

func formatNumber[Number int | float64](value Number) string {
	return message.NewPrinter(language.English).Sprint(number.Decimal(value, number.MaxFractionDigits(10)))
}

func describeProtein(question Question, protein tools.ProteinSummary) string {
	details := protein.Accession
	if protein.Organism != "" {
		details = fmt.Sprintf("*%s*, %s", protein.Organism, protein.Accession)
	}
	return question.Localize(Text{"**%s** (%s)", "**%s**（%s）"}, protein.Name, details)
}
