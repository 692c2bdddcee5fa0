package fakemodel_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/dev/fakemodel/fakemodeltest"
	"foldwell/server/internal/tools/toolstest"
)

var (
	basicProtein  = strings.Repeat("MKRSWGCKAT", 10)
	acidicProtein = strings.Repeat("MEDSAGTEQN", 12)
)

func TestUnknownQuestionNamesTheStandInAndItsCapabilities(t *testing.T) {
	for question, expectedTexts := range map[string][]string{
		"What is the weather like?": {"development stand-in", "- Draft an experiment plan"},
		"今天天气怎么样？":                  {"模型替身", "- 为序列起草实验方案"},
	} {
		answer := fakemodeltest.Ask(t, toolstest.NewWorkspace(), question)

		assert.Empty(t, answer.Cards)
		for _, expected := range expectedTexts {
			assert.Contains(t, answer.Text, expected)
		}
	}
}

func TestPlanFollowsTheComputedProperties(t *testing.T) {
	for question, expectedTexts := range map[string][]string{
		"Draft an experiment plan for " + basicProtein:  {"300 bp", "SHuffle", "cation exchange", "ε = 55,000"},
		"Draft an experiment plan for " + acidicProtein: {"360 bp", "anion exchange", "BCA assay"},
		"请起草实验方案：" + basicProtein:                       {"阳离子交换"},
	} {
		answer := fakemodeltest.Ask(t, toolstest.NewWorkspace(), question)

		for _, expected := range expectedTexts {
			assert.Contains(t, answer.Text, expected)
		}
	}
}

func TestPlanWithoutASequenceAsksForOne(t *testing.T) {
	answer := fakemodeltest.Ask(t, toolstest.NewWorkspace(), "Draft an experiment plan")

	assert.Empty(t, answer.Cards)
	assert.Contains(t, answer.Text, "Paste its amino acid sequence")
}

func TestFollowUpUsesTheNamedOrElseTheNewestSequence(t *testing.T) {
	workspace := toolstest.NewWorkspace()
	namedLabel, newestLabel := workspace.AddProtein("AmyA", basicProtein), workspace.AddProtein("LipB", acidicProtein)

	for question, expected := range map[string]string{"Is it soluble?": newestLabel, "Is amyA soluble?": namedLabel} {
		cards := fakemodeltest.Ask(t, workspace, question).Cards

		require.Len(t, cards, 1)
		assert.Equal(t, expected, cards[0].Input["sequence"])
	}
}
