package chat_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/internal/llm"
	"foldwell/server/internal/prompt"
)

func TestHistoryIsTheLastTwentyMessagesAndSequencesOutliveIt(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.getAnswer(t, ">lyz\n"+lysozyme)
	for index := range 10 {
		f.getAnswer(t, fmt.Sprint("Question ", index))
	}
	f.getAnswer(t, failingQuestion)

	f.getAnswer(t, "Newest")

	questions, contexts := f.model.listQuestions(t)
	require.Len(t, questions, 11)
	assert.Len(t, f.model.listContents(llm.RoleAssistant), 10)
	assert.Equal(t, []string{prompt.System}, f.model.listContents(llm.RoleSystem))
	assert.Equal(t, []string{"Question 0", "Question 9", "Newest"}, []string{questions[0], questions[9], questions[10]})
	assert.Equal(t, "lyz", contexts[10].Sequences[0].Name)
}

func TestOnlyANewProteinIsAnalyzedAutomatically(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	assert.Len(t, f.getAnswer(t, lysozyme).ToolCalls, 1)
	f.model.addReply("Known.")
	assert.Empty(t, f.getAnswer(t, strings.ToLower(lysozyme)).ToolCalls)
	f.model.addReply("DNA.")
	assert.Empty(t, f.getAnswer(t, strings.Repeat("ATGC", 30)).ToolCalls)
	assert.Equal(t, map[string]any{"sequence": "seq3"}, f.getAnswer(t, ubiquitin).ToolCalls[0].Input)
}

func TestFollowUpUsesTheEarlierSequenceAndItsResults(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.getAnswer(t, lysozyme)

	answer := f.getAnswer(t, "Is it soluble?")

	_, contexts := f.model.listQuestions(t)
	require.Len(t, answer.ToolCalls, 1)
	assert.Equal(t, "predict_solubility", answer.ToolCalls[0].Tool)
	assert.Contains(t, answer.ToolCalls[0].InputRows[0].Value, "129 aa")
	assert.Equal(t, "analyze_sequence", contexts[0].ToolResults[0].Tool)
}

func TestFollowUpToAFailedQuestionUsesItsSequence(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.getAnswer(t, lysozyme)
	f.getAnswer(t, failingQuestion+" "+ubiquitin)

	answer := f.getAnswer(t, "Is it soluble?")

	require.Len(t, answer.ToolCalls, 1)
	assert.Contains(t, answer.ToolCalls[0].InputRows[0].Value, "76 aa")
}
