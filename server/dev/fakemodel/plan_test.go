package fakemodel_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestPlanFollowsTheComputedProperties(t *testing.T) {
	t.Parallel()
	for question, expectedTexts := range map[string][]string{
		"Draft an experiment plan for " + basicProtein:  {"300 bp", "SHuffle", "cation exchange", "ε = 55,000"},
		"Draft an experiment plan for " + acidicProtein: {"360 bp", "anion exchange", "BCA assay"},
		"请起草实验方案：" + basicProtein:                       {"300 bp", "SHuffle", "阳离子交换", "ε = 55,000"},
	} {
		answer := newConversation(nil).Ask(t, question)

		for _, expected := range expectedTexts {
			assert.Contains(t, answer.Text, expected)
		}
	}
}

func TestAnswerWithoutAToolCallOffersAnOrder(t *testing.T) {
	t.Parallel()
	conversation := newConversation(nil)
	conversation.Ask(t, "Analyse "+basicProtein)

	for _, question := range []string{"Draft an experiment plan for it", "How do I order it?"} {
		assert.Contains(t, conversation.RequestFirstReply(t, question).Content, "\norder: seq1\n", question)
	}
}
