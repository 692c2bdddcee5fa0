package chat_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// listSequenceNames returns the sequences that the last request describes to the model, the newest last.
func (f fixture) listSequenceNames(t *testing.T) []string {
	t.Helper()
	contexts := f.model.listContexts(t)
	var names []string
	for _, sequence := range contexts[len(contexts)-1].Sequences {
		names = append(names, sequence.Name)
	}
	return names
}

func TestNewProteinIsAnalyzedAutomatically(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.getAnswer(t, lysozyme)
	f.model.addReply("Done.")

	answer := f.getAnswer(t, ubiquitin)

	require.Len(t, answer.ToolCalls, 1)
	assert.Equal(t, map[string]any{"sequence": "seq2"}, answer.ToolCalls[0].Input)
}

func TestKnownProteinAndDNAAreNotAnalyzedAutomatically(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.getAnswer(t, lysozyme)

	for name, question := range map[string]string{"known protein": strings.ToLower(lysozyme), "DNA": strings.Repeat("ATGC", 30)} {
		f.model.addReply("Done.")

		assert.Equal(t, turnCost, f.getAnswer(t, question).PointsCharged, name)
	}
}

func TestAmbiguousPasteHasANotice(t *testing.T) {
	t.Parallel()
	const melittin, magainin = "GIGAVLKVLTTGLPALISWIKRKRQQ", "GIGKFLHSAKKFGKAFVGEIMNS"
	f := newFixture(t)

	answer := f.getAnswer(t, melittin+"\n"+magainin)

	assertSingleNotice(t, answer, "read as one sequence of 49")
}

func TestSequenceOutlivesTheHistory(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.getAnswer(t, ">lysozyme\n"+lysozyme)
	f.fillHistory(t)

	f.getAnswer(t, "Hello")

	assert.Equal(t, []string{"lysozyme"}, f.listSequenceNames(t))
}

func TestFollowUpRefersToTheSequenceOfAFailedQuestion(t *testing.T) {
	t.Parallel()
	const questionWithSequence = failingQuestion + "\n>ubiquitin\n" + ubiquitin
	for name, failingQuestions := range map[string][]string{
		"one failure":                     {questionWithSequence},
		"an earlier follow-up failed too": {questionWithSequence, failingQuestion},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)
			f.getAnswer(t, ">lysozyme\n"+lysozyme)
			for _, question := range failingQuestions {
				f.getAnswer(t, question)
			}

			f.getAnswer(t, "Hello")

			assert.Equal(t, []string{"lysozyme", "ubiquitin"}, f.listSequenceNames(t))
		})
	}
}
