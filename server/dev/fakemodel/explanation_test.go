package fakemodel_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"foldwell/server/internal/tools"
)

func TestQuestionAboutDockingScoreIsAnsweredFromTheResult(t *testing.T) {
	t.Parallel()
	conversation := newConversation(nil)
	conversation.AddTurn(t, "Dock benzamidine", newToolResult(t, "dock_ligand", tools.LigandDocking{Scores: []float64{-5.8}}))

	for _, question := range []string{"What does the docking score mean?", "What is the Kd?", "Is that good?", "这个打分说明什么？"} {
		assert.Regexp(t, `(?s)-5\.8 kcal/mol.*Vina`, conversation.RequestFirstReply(t, question).Content, question)
	}
}

func TestQuestionAboutReliabilityRepeatsTheMethodOfTheLatestResult(t *testing.T) {
	t.Parallel()
	conversation := newConversation(nil)
	conversation.Ask(t, "Analyse "+basicProtein)
	expected := conversation.Ask(t, "Is it soluble?").Cards[0].Method

	assert.Contains(t, conversation.RequestFirstReply(t, "How reliable is that solubility prediction?").Content, expected)
}

func TestTermIsDefinedWithoutAResult(t *testing.T) {
	t.Parallel()
	for _, question := range []string{"What is GRAVY?", "GRAVY 是什么意思？"} {
		assert.Contains(t, newConversation(nil).RequestFirstReply(t, question).Content, "Kyte–Doolittle", question)
	}
}
