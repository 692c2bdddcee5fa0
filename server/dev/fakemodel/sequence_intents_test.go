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

func formatToolCalls(answer fakemodeltest.Answer) string {
	var calls []string
	for _, card := range answer.Cards {
		calls = append(calls, fmt.Sprint(card.Tool, " ", card.Input))
	}
	return strings.Join(calls, "; ")
}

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
		"I need a thermostable xylanase":     "search_proteins map[keywords:xylanase minOptimumCelsius:55]",
		"推荐几个耐热的淀粉酶":                         "search_proteins map[keywords:amylase minOptimumCelsius:55]",
		"有没有人源的跨膜蛋白？":                        "search_proteins map[isMembrane:true organism:human]",
		"What do we know about p53?":         "get_protein map[name:p53]",
		"Which signalling pathway has EGFR?": "get_protein map[name:EGFR section:pathways]",
		"How do I make P0A3E0 faster?":       "rank_mutations map[goal:activity sequence:P0A3E0]",
		"Stabilise P0A3E0, keep Y9, 50-52":   "rank_mutations map[goal:stability keptPositions:[9 50 51 52] sequence:P0A3E0]",
		"让 P0A3E0 更耐热，保留第 9 位和第 50 位":        "rank_mutations map[goal:stability keptPositions:[9 50] sequence:P0A3E0]",
		"Predict the activity of P0A3E0":     "",
		"What is the meaning of life?":       "",
	} {
		workspace := toolstest.NewWorkspace()
		workspace.Catalog = sampleCatalog

		assert.Equal(t, expected, formatToolCalls(fakemodeltest.Ask(t, workspace, question)), question)
	}
}

func TestFollowUpUsesEarlierSequenceUnlessItNamesAnotherProtein(t *testing.T) {
	t.Parallel()
	sampleCatalog := catalogtest.OpenSample(t)
	for question, expected := range map[string]string{
		"Now predict the solubility of EGFR": "get_protein map[name:EGFR]; predict_solubility map[sequence:P00533]",
		"预测溶菌酶的溶解性":                          "get_protein map[name:lysozyme]; predict_solubility map[sequence:P00698]",
		"Will luciferase be soluble?":        "get_protein map[name:luciferase]",
		"Will it be soluble in PBS?":         "predict_solubility map[sequence:seq1]",
		"Solubility in BL21?":                "predict_solubility map[sequence:seq1]",
		"Suggest more stable variants":       "rank_mutations map[goal:stability sequence:seq1]",
		"更稳定一点":                              "rank_mutations map[goal:stability sequence:seq1]",
		"Predict the solubility again":       "predict_solubility map[sequence:seq1]",
	} {
		workspace := toolstest.NewWorkspace()
		workspace.Catalog = sampleCatalog
		workspace.AddProtein("Linker", strings.Repeat("EAAAK", 6))

		assert.Equal(t, expected, formatToolCalls(fakemodeltest.Ask(t, workspace, question)), question)
	}
}
