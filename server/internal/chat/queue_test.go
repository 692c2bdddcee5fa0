package chat_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"foldwell/server/internal/api"
	"foldwell/server/internal/apitest"
)

func TestQueuedTurnsRunInOrder(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.startHeldTurn(t)
	f.sendQuestion(t, "Second")
	f.sendQuestion(t, "Third")

	f.releaseHeldTurns()
	f.waitForLastAnswer(t)

	assert.Equal(t, []string{heldQuestion, "Second", "Third"}, f.model.listQuestions())
	f.assertSettled(t, initialBalance-3*turnCost)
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
	f.assertSettled(t, initialBalance-6*turnCost)
}

func TestStopAndFailureDoNotHaltTheQueue(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	runningID := f.startHeldTurn(t)
	f.sendQuestion(t, failingQuestion)
	lastID := f.sendQuestion(t, "Third")

	f.stopTurn(t, runningID)

	assert.Equal(t, api.MessageStatusDone, f.WaitForAnswer(t, lastID).Status)
	f.assertSettled(t, initialBalance-2*turnCost)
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
	assert.Less(t, balance-chargedPoints, toolCost, "no call is skipped while the balance covers it")
	f.assertSettled(t, balance-chargedPoints)
}
