package chat_test

import (
	"errors"
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"foldwell/server/internal/api"
	"foldwell/server/internal/apitest"
	"foldwell/server/internal/points"
	"foldwell/server/internal/wiring"
)

// insertOrphanedTurn writes the rows that a killed server or a lost trigger leaves behind.
func (f fixture) insertOrphanedTurn(t *testing.T, status api.MessageStatus, heartbeatAge time.Duration) uuid.UUID {
	t.Helper()
	turnID := uuid.New()
	tx := f.Server.App.DB.Begin()
	require.NoError(t, tx.Exec(`
		INSERT INTO turns (id, user_message_id, conversation_id, owner_id, created_at, question, attachment_file_ids, language, status, heartbeat_at)
		VALUES (?, gen_random_uuid(), ?, ?, now(), 'Hello', '[]', 'en', ?, now() - make_interval(secs => ?))`,
		turnID, f.conversationID, f.User.ID, status, heartbeatAge.Seconds()).Error)
	if status == api.MessageStatusRunning {
		require.NoError(t, points.ReservePoints(tx, f.User.ID, turnID, turnCost+toolCost))
	}
	require.NoError(t, tx.Commit().Error)
	return turnID
}

func (f fixture) expireHeartbeats(t *testing.T) {
	t.Helper()
	require.NoError(t, f.Server.App.DB.Exec("UPDATE turns SET heartbeat_at = now() - interval '1 hour'").Error)
}

// startSecondServer returns the same user and conversation on another server with the same stores.
func (f fixture) startSecondServer(t *testing.T) fixture {
	t.Helper()
	client := *f.Client
	client.Server = f.Server.StartReplica(t)
	f.Client = &client
	return f
}

func TestRecoveryRefundsTheTurnOfAKilledServerAndContinuesTheQueue(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	const defaultHeartbeatTimeout = 30 * time.Second
	stream := f.OpenStream(t, f.insertOrphanedTurn(t, api.MessageStatusRunning, defaultHeartbeatTimeout+time.Second))
	queuedID := f.sendQuestion(t, "Second")

	f.Server.RunPeriodicJobs(t)

	assert.Equal(t, new(api.FailureCodeInterrupted), stream.ReadResult(t).Message.FailureCode)
	assert.Equal(t, api.MessageStatusDone, f.WaitForAnswer(t, queuedID).Status)
	f.assertSettled(t, initialBalance-turnCost)
}

func TestHeartbeatProtectsALiveTurnFromRecovery(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	messageID := f.startHeldTurn(t)
	f.expireHeartbeats(t)
	require.Eventually(t, func() bool {
		return f.Server.App.DB.Exec("SELECT FROM turns WHERE heartbeat_at > now() - interval '1 minute'").RowsAffected == 1
	}, apitest.WaitTimeout, apitest.PollInterval)

	f.Server.RunPeriodicJobs(t)
	f.releaseHeldTurns()

	assert.Equal(t, api.MessageStatusDone, f.WaitForAnswer(t, messageID).Status)
}

func TestWorkerThatOutlivesItsRefundChargesNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t, func(options *wiring.Options) {
		options.ChatTiming.HeartbeatInterval = time.Hour
		options.Config.ShutdownTimeout = apitest.WaitTimeout
	})
	messageID := f.startHeldTurn(t, lysozyme)
	f.expireHeartbeats(t)
	f.Server.RunPeriodicJobs(t)

	f.releaseHeldTurns()
	// The restart waits until the worker has returned.
	f.Server.Restart(t)

	assert.Equal(t, api.MessageStatusFailed, f.WaitForAnswer(t, messageID).Status)
	f.assertSettled(t, initialBalance)
}

func TestAnswerIsStoredAfterATransientDatabaseError(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	var hasFailed atomic.Bool
	require.NoError(t, f.Server.App.DB.Callback().Create().Register("fail_first_ledger_entry", func(db *gorm.DB) {
		if db.Statement.Table == "points_entries" && !hasFailed.Swap(true) {
			db.Error = errors.New("connection lost")
		}
	}))

	answer := f.getAnswer(t, "Hello")

	require.True(t, hasFailed.Load())
	assert.Equal(t, api.MessageStatusDone, answer.Status)
	f.assertSettled(t, initialBalance-turnCost)
}

func TestStopRefundsATurnWithoutAWorker(t *testing.T) {
	t.Parallel()
	f := newFixture(t, func(options *wiring.Options) { options.ChatTiming.StopTimeout = time.Millisecond })
	messageID := f.insertOrphanedTurn(t, api.MessageStatusRunning, 0)

	result := f.stopTurn(t, messageID)

	assert.Equal(t, new(api.FailureCodeInterrupted), result.Message.FailureCode)
	f.assertSettled(t, initialBalance)
}

func TestRestartRefundsTheRunningTurnAndResumesTheQueue(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	runningID := f.startHeldTurn(t, lysozyme)
	queuedID := f.sendQuestion(t, "Second")

	f.Server.Restart(t)

	assert.Equal(t, new(api.FailureCodeInterrupted), f.WaitForAnswer(t, runningID).FailureCode)
	assert.Equal(t, api.MessageStatusDone, f.WaitForAnswer(t, queuedID).Status)
	f.assertSettled(t, initialBalance-turnCost)
}

func TestRecoveryRepeatsALostTrigger(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	messageID := f.insertOrphanedTurn(t, api.MessageStatusQueued, 0)

	f.Server.RunPeriodicJobs(t)

	assert.Equal(t, api.MessageStatusDone, f.WaitForAnswer(t, messageID).Status)
	f.assertSettled(t, initialBalance-turnCost)
}

func TestEmptiedRedisLosesNoEventAndRepeatsNone(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	runningID := f.startHeldTurn(t, lysozyme)
	queuedID := f.sendQuestion(t, "Second")
	earlyStream := f.OpenStream(t, runningID)
	earlyStream.WaitForText(t)

	f.Server.ClearRedis(t)
	lateStream := f.OpenStream(t, runningID)
	lateStream.WaitForText(t)
	f.releaseHeldTurns()

	assert.Equal(t, earlyStream.ReadResult(t).Message, lateStream.ReadResult(t).Message)
	assert.Equal(t, earlyStream.Events[:len(earlyStream.Events)-1], lateStream.Events[:len(lateStream.Events)-1])
	assert.Equal(t, api.MessageStatusDone, f.WaitForAnswer(t, queuedID).Status)
	f.assertSettled(t, initialBalance-2*turnCost-toolCost)
}

func TestTwoServersShareOneQueue(t *testing.T) {
	t.Parallel()
	first := newFixture(t)
	second := first.startSecondServer(t)
	senders := make(chan fixture, 12)
	for range cap(senders) / 2 {
		senders <- first
		senders <- second
	}

	statusCounts := apitest.CountConcurrentStatuses(cap(senders), func() apitest.Response {
		return (<-senders).postMessage(t, api.NewMessage{Text: heldQuestion + " " + lysozyme})
	})
	first.releaseHeldTurns()
	second.waitForLastAnswer(t)

	assert.Equal(t, map[int]int{http.StatusCreated: 6, http.StatusConflict: 6}, statusCounts)
	first.assertSettled(t, initialBalance-6*turnCost-toolCost)
}

func TestStopReachesAWorkerOnAnotherServer(t *testing.T) {
	t.Parallel()
	first := newFixture(t)
	messageID := first.startHeldTurn(t)
	second := first.startSecondServer(t)

	answer := second.stopTurn(t, messageID).Message

	assert.True(t, answer.IsStopped)
	assert.NotEmpty(t, answer.Text)
	first.assertSettled(t, initialBalance-turnCost)
}
