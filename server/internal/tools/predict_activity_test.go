package tools_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"foldwell/server/dev/fakemodel/fakemodeltest"
	"foldwell/server/internal/api"
	"foldwell/server/internal/blocks"
	"foldwell/server/internal/tools"
)

// formatUbiquitinAssay writes 40 variants as a German spreadsheet does. Activity peaks at position 20.
func formatUbiquitinAssay(valueHeader string) []byte {
	lines := []string{"Platte 1", "", "Variante;" + valueHeader, "WT;3,5", "K27A;n.d."}
	for position := 11; position <= 20; position++ {
		for _, mutant := range []string{"Ala", "Asn", "His", "Trp"} {
			lines = append(lines, fmt.Sprintf("%c%d%s;%d,5", humanUbiquitin[position-1], position, mutant, position-11))
		}
	}
	return []byte(strings.Join(lines, "\r\n"))
}

func TestActivityModelRanksUntestedVariantsFromSpreadsheet(t *testing.T) {
	t.Parallel()
	workspace := newSampleWorkspace(t)

	outcome := workspace.RunTool(t, "predict_activity", map[string]any{
		"sequence":   workspace.AddProtein("=Ubiquitin", humanUbiquitin),
		"dataFileId": workspace.AddFile(t, "plate.csv", formatUbiquitinAssay("=Umsatz")),
	})

	prediction := requireToolData[tools.ActivityPrediction](t, outcome)
	assert.Equal(t, []int{40, 1}, []int{prediction.Training.VariantCount, prediction.Training.SkippedRowCount})
	assert.Greater(t, prediction.Training.CrossValidatedSpearman, 0.9)
	assert.Regexp(t, `^S20[^ANHW]$`, prediction.Variants[0].Variant)
	assert.NotContains(t, readRankingFile(t, workspace, outcome), "=")
}

func TestQuestionAboutAttachedMeasurementsTrainsAModel(t *testing.T) {
	t.Parallel()
	workspace := newSampleWorkspace(t)
	workspace.AddProtein("Ubiquitin", humanUbiquitin)
	fileID := workspace.AddFile(t, "plate.csv", formatUbiquitinAssay("Umsatz"))
	for _, question := range []string{"Which variants should I test next?", "根据我的数据预测突变体活性"} {
		answer := fakemodeltest.Ask(t, workspace, question, fileID)

		assert.Regexp(t, `(?s)^## S20.* 40 .*Spearman`, answer.Text)
	}
}

func TestColumnHeaderSelectsRankingDirection(t *testing.T) {
	t.Parallel()
	workspace := newSampleWorkspace(t)
	for header, expectedPattern := range map[string]string{"Km (mM)": `(?s)lowest first.*Ubiquitin_K11`, "kcat/Km": `(?s)highest first.*Ubiquitin_S20`} {
		outcome := workspace.RunTool(t, "predict_activity", map[string]any{
			"sequence":   workspace.AddProtein("Ubiquitin", humanUbiquitin),
			"dataFileId": workspace.AddFile(t, "plate.csv", formatUbiquitinAssay(header)),
		})

		assert.Regexp(t, expectedPattern, blocks.FormatMarkdown(outcome.Blocks))
	}
}

func TestVariantWithoutHomologsGetsNoPercentile(t *testing.T) {
	t.Parallel()

	answer := fakemodeltest.Ask(t, newSampleWorkspace(t), "What would E35Q do to activity? "+henLysozyme)

	assert.Contains(t, answer.Text, "Too little evidence")
	assert.NotContains(t, blocks.FormatMarkdown(answer.Blocks), "Percentile")
}

func TestVariantAtActiveSiteIsFlagged(t *testing.T) {
	t.Parallel()

	outcome := newSampleWorkspace(t).RunTool(t, "predict_activity", map[string]any{"sequence": "P00533", "variants": []string{"D837N"}})

	assert.True(t, requireToolData[tools.ActivityPrediction](t, outcome).Variants[0].IsAtAnnotatedSite)
}

func TestActivityPredictionNamesTheCauseOfBadInput(t *testing.T) {
	t.Parallel()
	workspace := newSampleWorkspace(t)
	label := workspace.AddProtein("Ubiquitin", humanUbiquitin)
	for _, testCase := range []struct{ variants, table, expected string }{
		{"", "", "Name the variants"},
		{"A6R", "", "A6R does not match Ubiquitin, which has K at position 6"},
		{"G99A", "", "which has 76 residues"},
		{"K6del", "", "“K6del” is not a substitution"},
		{"", "well,od\nA1,1\n", "no column of variants"},
		{"", "variant,note\nK6R,good\n", "no column of numbers"},
		{"", "variant,kcat,Km\nK6R,1,2\n", "measurements: kcat, Km"},
		{"", "variant,rate\nK6R,1\nK6A,>5\n", "“>5” in row 3"},
		{"", "variant,rate\nK6R,1\nK6A,2\n", "the table has 2"},
		{"", "variant,rate\nQ1A,1\nF3A,2\nK5A,3\nG9A,4\nP18A,5\n", "shifted by +1"},
	} {
		arguments := map[string]any{"sequence": label, "variants": strings.Fields(testCase.variants)}
		if testCase.table != "" {
			arguments["dataFileId"] = workspace.AddFile(t, "plate.csv", []byte(testCase.table))
		}
		var summaries []string
		for _, workspace.Language = range bothLanguages {
			card := workspace.RunTool(t, "predict_activity", arguments).Card
			assert.Equal(t, api.ToolCallStatusError, card.Status, testCase.expected)
			summaries = append(summaries, card.OutputSummary)
		}

		assert.Contains(t, summaries[0], testCase.expected)
		assert.Regexp(t, `\p{Han}`, summaries[1])
	}
}
