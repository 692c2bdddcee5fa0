package chat_test

import (
	"context"
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/internal/api"
	"foldwell/server/internal/apitest"
	"foldwell/server/internal/chat"
	"foldwell/server/internal/llm"
	"foldwell/server/internal/tools"
	"foldwell/server/internal/wiring"
)

type fakeToolInput struct {
	Action string `json:"action"`
}

func runFakeTool(ctx context.Context, _ *tools.Call, input fakeToolInput) (tools.Result, error) {
	switch input.Action {
	case "block":
		<-ctx.Done()
		return tools.Result{}, ctx.Err()
	case "busy":
		return tools.Result{}, tools.ErrServerBusy
	case "refuse":
		return tools.Result{}, tools.ErrUnknownFile
	default:
		return tools.Result{Summary: input.Action, Data: input}, nil
	}
}

func useFakeTools(options *wiring.Options) {
	options.Tools = tools.Registry{
		tools.Define(tools.Definition[fakeToolInput]{Name: tools.AnalyzeSequenceToolName, Run: runFakeTool}),
		tools.Define(tools.Definition[fakeToolInput]{Name: "dock", UnavailableReason: "no docking program", Run: runFakeTool}),
	}
}

func newFakeToolCall(action string) llm.ToolCall {
	return llm.ToolCall{ID: llm.NewToolCallID(), Name: tools.AnalyzeSequenceToolName, Arguments: fmt.Sprintf(`{"action":%q}`, action)}
}

func TestCallsThatNeverRanAreAnsweredAndCostNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t, useFakeTools)
	f.model.addReply("",
		llm.ToolCall{ID: "a", Name: "unknown", Arguments: "{}"},
		llm.ToolCall{ID: "b", Name: "dock", Arguments: `{"action":"run"}`},
		llm.ToolCall{ID: "c", Name: tools.AnalyzeSequenceToolName, Arguments: `{"action":`})
	f.model.addReply("Sorry.")

	answer := f.getAnswer(t, "Hello")

	assert.Empty(t, answer.ToolCalls)
	assert.Len(t, f.model.listContents(llm.RoleTool), 3)
	f.assertSettled(t, initialBalance-1)
}

func TestCallThatFindsNoJobSlotCostsNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t, useFakeTools)
	f.model.addReply("", newFakeToolCall("run"), newFakeToolCall("busy"))
	f.model.addReply("Sorry.")

	answer := f.getAnswer(t, "Hello")

	assert.Equal(t, []string{"A calculation could not start, so it was not charged."}, answer.Notices)
	f.assertSettled(t, initialBalance-3)
}

func TestUnavailableToolIsWithheldWithItsReason(t *testing.T) {
	t.Parallel()
	f := newFixture(t, useFakeTools)

	f.getAnswer(t, "Hello")

	_, contexts := f.model.listQuestions(t)
	assert.Len(t, f.model.getLastRequest().Tools, 1)
	assert.Equal(t, map[string]string{"dock": "no docking program"}, contexts[0].UnavailableTools)
}

func TestRepeatedCallIsChargedOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t, useFakeTools)
	f.model.addReply("", newFakeToolCall("run"))
	f.model.addReply("", newFakeToolCall("run"))
	f.model.addReply("Done.")

	assert.Len(t, f.getAnswer(t, "Hello").ToolCalls, 1)
	f.assertSettled(t, initialBalance-3)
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
	f.assertSettled(t, initialBalance-17)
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

func TestTurnWithTwoPointsRunsWithoutToolsAndSaysSo(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.SetBalance(t, 2)

	answer := f.getAnswer(t, "Analyse "+lysozyme)

	assert.Empty(t, f.model.getLastRequest().Tools)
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
		"refuse": "That file is not in your drive. Attach it again.",
		"block":  "This calculation took too long and was stopped.",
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

func TestStopEndsARunningToolAndSkipsTheNext(t *testing.T) {
	t.Parallel()
	f := newFixture(t, useFakeTools)
	f.model.addReply("", newFakeToolCall("block"), newFakeToolCall("run"))
	messageID := f.sendQuestion(t, "Hello")
	f.OpenStream(t, messageID).ReadUntil(t, func(event chat.Event) bool { return event.Name == "toolcall" })

	answer := apitest.Post[api.TurnResult](t, f.Client, buildMessagePath(messageID, "/stop"), nil).Message

	require.Len(t, answer.ToolCalls, 1)
	assert.Equal(t, "Stopped before it finished.", answer.ToolCalls[0].OutputSummary)
	f.assertSettled(t, initialBalance-3)
}
