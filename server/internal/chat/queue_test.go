package chat_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"foldwell/server/internal/api"
	"foldwell/server/internal/apitest"
)

func (f fixture) postMessage(t testing.TB, body api.NewMessage) apitest.Response {
	t.Helper()
	return f.Send(t, http.MethodPost, f.buildConversationPath("/messages"), body)
}

func (f fixture) waitForLastAnswer(t testing.TB) {
	t.Helper()
	messages := f.listMessages(t)
	f.WaitForAnswer(t, messages[len(messages)-1].ID)
}

func TestQueuedTurnsRunInOrder(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.startHeldTurn(t)
	f.sendQuestion(t, "Second")
	f.sendQuestion(t, "Third")

	f.releaseHeldTurns()
	f.waitForLastAnswer(t)

	questions, _ := f.model.listQuestions(t)
	assert.Equal(t, []string{heldQuestion, "Second", "Third"}, questions)
	f.assertSettled(t, initialBalance-3)
}

func TestConversationReportsItsRunningAndQueuedTurns(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.startHeldTurn(t)
	f.sendQuestion(t, "Second")

	conversation := apitest.Get[api.Conversation](t, f.Client, f.buildConversationPath(""))

	assert.True(t, conversation.IsAnswering)
	assert.Equal(t, 1, conversation.QueuedCount)
}

func TestConcurrentSendsFillOneRunningAndFiveQueuedTurns(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	statusCounts := apitest.CountConcurrentStatuses(20, func() apitest.Response {
		return f.postMessage(t, api.NewMessage{Text: heldQuestion})
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 6, http.StatusConflict: 14}, statusCounts)
	f.postMessage(t, api.NewMessage{Text: "Seventh"}).RequireError(t, http.StatusConflict, "queue_full")
	f.releaseHeldTurns()
	f.waitForLastAnswer(t)
	f.assertSettled(t, initialBalance-6)
}

func TestRepeatedSendCreatesOneTurnEvenWithTheLastPointSpent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.SetBalance(t, 1)
	body := api.NewMessage{Text: "Hello", IdempotencyKey: new(uuid.New())}

	statusCounts := apitest.CountConcurrentStatuses(10, func() apitest.Response { return f.postMessage(t, body) })
	f.waitForLastAnswer(t)
	f.postMessage(t, body).RequireSuccess(t)

	assert.Equal(t, map[int]int{http.StatusCreated: 10}, statusCounts)
	assert.Len(t, f.listMessages(t), 2)
	f.assertSettled(t, 0)
}

func TestCancelledTurnCostsNothingAndLeavesTheHistory(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.startHeldTurn(t)
	cancelledID := f.sendQuestion(t, "Second")
	stream := f.OpenStream(t, cancelledID)
	f.sendQuestion(t, "Third")

	f.Delete(t, buildMessagePath(cancelledID, ""))
	f.Delete(t, buildMessagePath(cancelledID, ""))

	assert.Equal(t, api.MessageStatusCancelled, stream.ReadResult(t).Message.Status)
	f.releaseHeldTurns()
	f.waitForLastAnswer(t)
	questions, _ := f.model.listQuestions(t)
	assert.Equal(t, []string{heldQuestion, "Third"}, questions)
	f.assertSettled(t, initialBalance-2)
}

func TestCancelAndStopApplyToDifferentStatuses(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	runningID, queuedID := f.startHeldTurn(t), f.sendQuestion(t, "Second")

	f.Send(t, http.MethodDelete, buildMessagePath(runningID, ""), nil).RequireError(t, http.StatusConflict, "message_not_queued")
	f.Send(t, http.MethodPost, buildMessagePath(queuedID, "/stop"), nil).RequireError(t, http.StatusConflict, "message_not_running")
}

func TestStopAndFailureDoNotHaltTheQueue(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	runningID := f.startHeldTurn(t)
	f.sendQuestion(t, failingQuestion)
	lastID := f.sendQuestion(t, "Third")

	apitest.Post[api.TurnResult](t, f.Client, buildMessagePath(runningID, "/stop"), nil)

	assert.Equal(t, api.MessageStatusDone, f.WaitForAnswer(t, lastID).Status)
	f.assertSettled(t, initialBalance-2)
}

func TestSendAtBalanceZeroIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.SetBalance(t, 0)

	failure := f.postMessage(t, api.NewMessage{Text: "Hello"}).RequireError(t, http.StatusPaymentRequired, "insufficient_points")

	assert.Contains(t, failure.Message, "Not enough points")
	assert.Empty(t, f.listMessages(t))
}

func TestQueuedTurnsThatStartAtBalanceZeroFailWithoutCharge(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.SetBalance(t, 2)
	f.startHeldTurn(t)
	messageIDs := []uuid.UUID{f.sendQuestion(t, "Second"), f.sendQuestion(t, "Third"), f.sendQuestion(t, "Fourth")}

	f.releaseHeldTurns()

	assert.Nil(t, f.WaitForAnswer(t, messageIDs[0]).FailureCode)
	assert.Equal(t, new(api.FailureCodeInsufficientPoints), f.WaitForAnswer(t, messageIDs[1]).FailureCode)
	assert.Equal(t, new(api.FailureCodeInsufficientPoints), f.WaitForAnswer(t, messageIDs[2]).FailureCode)
	f.assertSettled(t, 0)
}

func TestParallelConversationsNeverOverdrawTheBalance(t *testing.T) {
	t.Parallel()
	const conversationCount, balance = 8, 11
	f := newFixture(t)
	var messageIDs []uuid.UUID
	for range conversationCount {
		f.conversationID = f.CreateConversation(t)
		f.startHeldTurn(t)
		messageIDs = append(messageIDs, f.sendQuestion(t, lysozyme))
	}
	f.SetBalance(t, balance)

	f.releaseHeldTurns()

	chargedPoints := 0
	for _, messageID := range messageIDs {
		chargedPoints += f.WaitForAnswer(t, messageID).PointsCharged
	}
	assert.GreaterOrEqual(t, chargedPoints, balance-1)
	f.assertSettled(t, balance-chargedPoints)
}

func TestBlankMessageIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.postMessage(t, api.NewMessage{Text: " \n"}).RequireError(t, http.StatusBadRequest, "message_blank")
}

func TestMessageLimitCountsCodePoints(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.postMessage(t, api.NewMessage{Text: strings.Repeat("酶", 20_001)}).RequireError(t, http.StatusBadRequest, "field_too_long")
	f.postMessage(t, api.NewMessage{Text: strings.Repeat("酶", 20_000)}).RequireSuccess(t)
}
