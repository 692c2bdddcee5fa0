package chat_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/internal/api"
	"foldwell/server/internal/chat"
)

func TestCancelledTurnNeverRunsAndCostsNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.startHeldTurn(t)
	cancelledID := f.sendQuestion(t, "Second")
	f.sendQuestion(t, "Third")

	f.Delete(t, buildMessagePath(cancelledID, ""))
	f.releaseHeldTurns()
	f.waitForLastAnswer(t)

	assert.Equal(t, []string{heldQuestion, "Third"}, f.model.listQuestions())
	f.assertSettled(t, initialBalance-2*turnCost)
}

func TestCancelEndsTheStreamOfItsTurn(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.startHeldTurn(t)
	messageID := f.sendQuestion(t, "Second")
	stream := f.OpenStream(t, messageID)

	f.Delete(t, buildMessagePath(messageID, ""))

	assert.Equal(t, api.MessageStatusCancelled, stream.ReadResult(t).Message.Status)
}

func TestRepeatedCancelSucceeds(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.startHeldTurn(t)
	path := buildMessagePath(f.sendQuestion(t, "Second"), "")
	f.Delete(t, path)

	response := f.Send(t, http.MethodDelete, path, nil)

	assert.Equal(t, http.StatusNoContent, response.StatusCode)
}

func TestRunningTurnCannotBeCancelled(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.Send(t, http.MethodDelete, buildMessagePath(f.startHeldTurn(t), ""), nil)

	response.RequireError(t, http.StatusConflict, "message_not_queued")
}

func TestQueuedTurnCannotBeStopped(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.startHeldTurn(t)

	response := f.Send(t, http.MethodPost, buildMessagePath(f.sendQuestion(t, "Second"), "/stop"), nil)

	response.RequireError(t, http.StatusConflict, "message_not_running")
}

func TestStopKeepsTheTextAndChargesTheReservation(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	messageID := f.startHeldTurn(t, lysozyme)

	result := f.stopTurn(t, messageID)

	assert.Equal(t, api.MessageStatusDone, result.Message.Status)
	assert.True(t, result.Message.IsStopped)
	assert.NotEmpty(t, result.Message.Text)
	assert.Contains(t, listBlockTypes(t, result.Message.Blocks), "table")
	f.assertSettled(t, initialBalance-turnCost-toolCost)
}

func TestRepeatedStopReturnsTheSameResult(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	messageID := f.startHeldTurn(t)

	expected := f.stopTurn(t, messageID)

	assert.Equal(t, expected, f.stopTurn(t, messageID))
}

func TestStopEndsARunningToolAndSkipsTheNext(t *testing.T) {
	t.Parallel()
	f := newFixture(t, useFakeTools)
	f.model.addReply("", newFakeToolCall(actionBlock), newFakeToolCall("run"))
	messageID := f.sendQuestion(t, "Hello")
	f.OpenStream(t, messageID).ReadUntil(t, func(event chat.Event) bool { return event.Name == "toolcall" })

	answer := f.stopTurn(t, messageID).Message

	require.Len(t, answer.ToolCalls, 1)
	assert.Equal(t, "Stopped before it finished.", answer.ToolCalls[0].OutputSummary)
	f.assertSettled(t, initialBalance-turnCost-toolCost)
}
