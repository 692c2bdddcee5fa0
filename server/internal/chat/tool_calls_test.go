package chat_test

import (
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/internal/api"
	"foldwell/server/internal/llm"
	"foldwell/server/internal/tools"
	"foldwell/server/internal/wiring"
)

func TestUnknownUnavailableAndMalformedCallsCostNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t, useFakeTools)
	f.model.addReply("",
		llm.ToolCall{ID: "a", Name: "unknown", Arguments: "{}"},
		llm.ToolCall{ID: "b", Name: unavailableToolName, Arguments: `{"action":"run"}`},
		llm.ToolCall{ID: "c", Name: tools.AnalyzeSequenceToolName, Arguments: `{"action":`})
	f.model.addReply("Sorry.")

	answer := f.getAnswer(t, "Hello")

	assert.Empty(t, answer.ToolCalls)
	assert.Len(t, f.model.listContents(llm.RoleTool), 3)
	f.assertSettled(t, initialBalance-turnCost)
}

func TestCallThatStartsNoComputationCostsNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t, useFakeTools)

	for _, action := range []string{actionRefuseInput, actionReportBusy} {
		f.model.addReply("", newFakeToolCall("run"), newFakeToolCall(action))
		f.model.addReply("Sorry.")

		answer := f.getAnswer(t, "Hello")

		assert.Equal(t, turnCost+toolCost, answer.PointsCharged, action)
		assert.Equal(t, []string{"A calculation could not start, so it was not charged."}, answer.Notices, action)
	}
	f.assertSettled(t, initialBalance-2*(turnCost+toolCost))
}

func TestProteinToolGivenDNACostsNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.model.addReply("", llm.ToolCall{ID: "a", Name: tools.AnalyzeSequenceToolName, Arguments: `{"sequence":"seq1"}`})
	f.model.addReply("Sorry.")

	answer := f.getAnswer(t, strings.Repeat("ATGC", 30))

	require.Len(t, answer.ToolCalls, 1)
	assert.Contains(t, answer.ToolCalls[0].OutputSummary, "needs a protein")
	f.assertSettled(t, initialBalance-turnCost)
}

func TestCallThatFailsDuringItsComputationIsCharged(t *testing.T) {
	t.Parallel()
	f := newFixture(t, useFakeTools)
	f.model.addReply("", newFakeToolCall(actionFail))
	f.model.addReply("Sorry.")

	f.getAnswer(t, "Hello")

	f.assertSettled(t, initialBalance-turnCost-toolCost)
}

func TestUnavailableToolIsWithheldWithItsReason(t *testing.T) {
	t.Parallel()
	f := newFixture(t, useFakeTools)

	f.getAnswer(t, "Hello")

	contexts := f.model.listContexts(t)
	assert.Len(t, f.model.getLastRequest().Tools, 1)
	assert.Equal(t, map[string]string{unavailableToolName: "no docking program"}, contexts[0].UnavailableTools)
}

func TestRepeatedCallIsChargedOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t, useFakeTools)
	f.model.addReply("", newFakeToolCall("run"))
	f.model.addReply("", newFakeToolCall("run"))
	f.model.addReply("Done.")

	assert.Len(t, f.getAnswer(t, "Hello").ToolCalls, 1)
	f.assertSettled(t, initialBalance-turnCost-toolCost)
}

func TestTurnRunsAtMostEightCalls(t *testing.T) {
	t.Parallel()
	f := newFixture(t, useFakeTools)
	for index := range 9 {
		f.model.addReply("", newFakeToolCall(fmt.Sprint("run ", index)))
	}
	f.model.addReply("Done.")

	answer := f.getAnswer(t, "Hello")

	assert.Len(t, answer.ToolCalls, 8)
	assert.Equal(t, []string{"One answer runs at most 8 calculations. Ask again for the rest."}, answer.Notices)
	assert.Empty(t, f.model.getLastRequest().Tools)
	f.assertSettled(t, initialBalance-turnCost-8*toolCost)
}

func TestModelThatNeverStopsCallingFailsWithARefund(t *testing.T) {
	t.Parallel()
	f := newFixture(t, useFakeTools)
	for range 20 {
		f.model.addReply("", newFakeToolCall("run"))
	}

	assert.Equal(t, new(api.FailureCodeModelError), f.getAnswer(t, "Hello").FailureCode)
	f.assertSettled(t, initialBalance)
}

func TestTurnWithTwoPointsRunsWithoutToolsAndHasANotice(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.SetBalance(t, 2)

	answer := f.getAnswer(t, "Analyse "+lysozyme)

	assert.Empty(t, f.model.getLastRequest().Tools)
	assert.True(t, f.model.listContexts(t)[0].LacksToolPoints)
	assert.Equal(t, []string{"This answer was written without research tools, because each one needs 2 points."}, answer.Notices)
	f.assertSettled(t, 1)
}

func TestCallBeyondTheBalanceIsSkippedWithANotice(t *testing.T) {
	t.Parallel()
	f := newFixture(t, useFakeTools)
	f.SetBalance(t, 4)
	f.model.addReply("", newFakeToolCall("first"), newFakeToolCall("second"))
	f.model.addReply("Done.")

	answer := f.getAnswer(t, "Hello")

	assert.Len(t, answer.ToolCalls, 1)
	assert.Equal(t, []string{"A calculation was skipped, because each one needs 2 points."}, answer.Notices)
	f.assertSettled(t, 1)
}

func TestToolErrorReachesTheCardAndTheModel(t *testing.T) {
	t.Parallel()
	f := newFixture(t, useFakeTools, func(options *wiring.Options) { options.ChatTiming.ToolTimeout = 10 * time.Millisecond })
	for action, expected := range map[string]string{
		actionRefuseInput: "That file is not in your drive. Attach it again.",
		actionBlock:       "This calculation took too long and was stopped.",
		actionFail:        "This calculation failed on the server.",
	} {
		f.model.addReply("", newFakeToolCall(action))
		f.model.addReply("Sorry.")

		answer := f.getAnswer(t, "Hello")

		require.Len(t, answer.ToolCalls, 1)
		assert.Equal(t, api.ToolCallStatusError, answer.ToolCalls[0].Status)
		assert.Equal(t, expected, answer.ToolCalls[0].OutputSummary)
		assert.Contains(t, f.model.listContents(llm.RoleTool)[0], expected)
	}
}
