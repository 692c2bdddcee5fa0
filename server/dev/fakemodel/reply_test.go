package fakemodel_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"foldwell/server/dev/samplecatalog/catalogtest"
)

func assertDirectAnswers(t *testing.T, expectedTextsByQuestion map[string]string) {
	t.Helper()
	for question, expected := range expectedTextsByQuestion {
		assert.Contains(t, newConversation(nil).RequestFirstReply(t, question).Content, expected, question)
	}
}

func TestMessageWithoutATaskGetsAMatchingReply(t *testing.T) {
	t.Parallel()
	assertDirectAnswers(t, map[string]string{
		"Hello":                        "What are you working on?",
		"你好":                           "想研究什么",
		"Thanks, that helps!":          "You are welcome",
		"好的，谢谢":                        "不客气",
		"What is the meaning of life?": "I did not understand",
		"今天天气怎么样？":                     "我没有理解",
	})
}

func TestUnsupportedRequestStatesTheLimit(t *testing.T) {
	t.Parallel()
	assertDirectAnswers(t, map[string]string{
		"Design a binder against EGFR":   "cannot design a binder",
		"帮我设计一个能结合 EGFR 的纳米抗体":           "不能设计结合分子",
		"Run an MD simulation":           "cannot run a simulation",
		"Generate a TIM barrel backbone": "cannot generate that fold",
		"What is the Km of P00698?":      "No tool computes that",
	})
}

func TestRequestWithoutItsInputAsksForIt(t *testing.T) {
	t.Parallel()
	assertDirectAnswers(t, map[string]string{
		"Draft an experiment plan":        "Paste its amino acid sequence",
		"Predict the activity of P0A3E0":  "Which variants?",
		"Find the pockets":                "Which structure?",
		"Does aspirin bind this protein?": "Which structure?",
		"Run protein–protein docking":     "two PDB or mmCIF files",
	})
}

func TestUnavailableDockingNamesTheMissingPrograms(t *testing.T) {
	t.Parallel()
	conversation := newConversation(nil)
	conversation.UnavailableTools = map[string]string{"dock_ligand": "vina is not on PATH"}

	reply := conversation.RequestFirstReply(t, "Dock biotin", addStructure(t, conversation, "bpti.pdb"))

	assert.Contains(t, reply.Content, "AutoDock Vina")
}

func TestToolErrorIsReported(t *testing.T) {
	t.Parallel()

	answer := newConversation(nil).Ask(t, "Generate a six-helix bundle")

	assert.Equal(t, "## This could not be computed\n\n"+answer.Cards[0].OutputSummary, answer.Text)
}

func TestComparisonAnswersForEachSequence(t *testing.T) {
	t.Parallel()

	answer := newConversation(nil).Ask(t, "Compare these:\n>AmyA\n"+basicProtein+"\n>LipB\n"+acidicProtein)

	assert.Regexp(t, `(?s)^## AmyA: A small, basic protein.*## LipB: A small, acidic protein`, answer.Text)
}

func TestCatalogAnswerLeadsWithWhatWasAsked(t *testing.T) {
	t.Parallel()
	sampleCatalog := catalogtest.OpenSample(t)
	for question, expectedPattern := range map[string]string{
		"How fast is carbonic anhydrase?":        `(?s)^## Measured kcat: 1,000,000.*P00918`,
		"Predict the kcat and best pH of P00698": `(?s)^## Measured optimum: pH 6.*no answer`,
		"Is luciferase soluble?":                 `^## The catalogue has no answer\n\n.*luciferase.*$`,
		"Does EGFR bind EGF?":                    `^## Yes`,
		"What is the active site of ABL1?":       `^## .*\n\n.*active site: \*\*D363`,
		"EGFR 参与哪些信号通路？":                         `^## .*\n\n.*Signaling by EGFR`,
	} {
		assert.Regexp(t, expectedPattern, newConversation(sampleCatalog).Ask(t, question).Text)
	}
}
