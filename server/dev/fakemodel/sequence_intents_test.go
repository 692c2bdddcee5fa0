package fakemodel_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"foldwell/server/dev/fakemodel/fakemodeltest"
	"foldwell/server/dev/samplecatalog/catalogtest"
	"foldwell/server/internal/tools/toolstest"
)

func TestCatalogQuestionsBecomeToolCalls(t *testing.T) {
	t.Parallel()
	sampleCatalog := catalogtest.OpenSample(t)
	for question, expected := range map[string]string{
		"What is the function of EGFR?":      "get_protein map[name:EGFR]",
		"Is EGFR a membrane protein?":        "get_protein map[name:EGFR]; analyze_sequence map[sequence:P00533]",
		"预测碳酸酐酶的 kcat":                       "get_protein map[name:carbonic anhydrase]; predict_kcat map[sequence:P00918]",
		"筛选产淀粉酶的细菌":                          "search_proteins map[keywords:amylase organism:bacteria]",
		"查找植物来源的漆黄素合酶":                       "search_proteins map[keywords:漆黄素合酶 organism:plants]",
		"Find EC 3.2.1 enzymes, pH below 6":  "search_proteins map[ecNumber:3.2.1 maxOptimumPh:6]",
		"Find lipases that work at 60-70 °C": "search_proteins map[keywords:lipases maxOptimumCelsius:70 minOptimumCelsius:60]",
		"类黄酮生物合成通路有哪些蛋白？":                    "search_proteins map[pathway:flavonoid biosynthesis]",
		"Does serotonin bind HTR2A?":         "match_receptors map[ligand:serotonin receptor:HTR2A]",
		"What is the meaning of life?":       "",
	} {
		workspace := toolstest.NewWorkspace()
		workspace.Catalog = sampleCatalog

		var calls []string
		for _, card := range fakemodeltest.Ask(t, workspace, question).Cards {
			calls = append(calls, fmt.Sprint(card.Tool, " ", card.Input))
		}

		assert.Equal(t, expected, strings.Join(calls, "; "), question)
	}
}
