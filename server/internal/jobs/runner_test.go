package jobs

import (
	"context"
	"errors"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/internal/redistest"
)

var (
	turnTask       = Task[string]{Name: "turn", Queue: QueueTurns}
	backgroundTask = Task[string]{Name: "background", Queue: QueueBackground}
)

func createRunner(t *testing.T, shutdownTimeout time.Duration) *Runner {
	t.Helper()
	namespace := redistest.NewNamespace(t)
	runner := NewRunner(namespace.Client, namespace.Prefix, shutdownTimeout)
	t.Cleanup(runner.Stop)
	return runner
}

func TestBackgroundTaskRunsWhileAllTurnWorkersAreBusy(t *testing.T) {
	t.Parallel()
	runner := createRunner(t, time.Minute)
	var idleTurnWorkers sync.WaitGroup
	turnTask.Handle(runner, func(context.Context, string) error {
		idleTurnWorkers.Done()
		<-t.Context().Done()
		return nil
	})
	payloads := make(chan string, 1)
	backgroundTask.Handle(runner, func(_ context.Context, payload string) error {
		payloads <- payload
		return nil
	})
	for range workerCounts[QueueTurns] {
		idleTurnWorkers.Add(1)
		require.NoError(t, turnTask.Enqueue(t.Context(), runner, ""))
	}
	require.NoError(t, runner.Start())
	idleTurnWorkers.Wait()

	require.NoError(t, backgroundTask.Enqueue(t.Context(), runner, "push"))

	assert.Equal(t, "push", <-payloads)
}

func TestStopCancelsTaskAfterTimeoutAndWaitsForIt(t *testing.T) {
	t.Parallel()
	runner := createRunner(t, time.Millisecond)
	started := make(chan struct{})
	var taskError error
	turnTask.Handle(runner, func(ctx context.Context, _ string) error {
		close(started)
		<-ctx.Done()
		taskError = ctx.Err()
		return nil
	})
	require.NoError(t, runner.Start())
	require.NoError(t, turnTask.Enqueue(t.Context(), runner, ""))
	<-started

	runner.Stop()

	assert.ErrorIs(t, taskError, context.Canceled)
}

func TestStopLetsTaskFinishWithinTimeout(t *testing.T) {
	t.Parallel()
	runner := createRunner(t, time.Minute)
	started, stopping := make(chan struct{}), make(chan struct{})
	runner.AddPeriodicJob("detect_stop", time.Hour, func(ctx context.Context) error {
		<-ctx.Done()
		close(stopping)
		return nil
	})
	taskError := errors.New("task did not finish")
	turnTask.Handle(runner, func(ctx context.Context, _ string) error {
		close(started)
		<-stopping
		taskError = ctx.Err()
		return nil
	})
	require.NoError(t, runner.Start())
	require.NoError(t, turnTask.Enqueue(t.Context(), runner, ""))
	<-started

	runner.Stop()

	assert.NoError(t, taskError)
}

func TestPeriodicJobRepeatsAfterErrorAndPanic(t *testing.T) {
	t.Parallel()
	runner := createRunner(t, time.Minute)
	var runCount atomic.Int32
	runner.AddPeriodicJob("fail_twice", time.Millisecond, func(context.Context) error {
		switch runCount.Add(1) {
		case 1:
			return errors.New("first run")
		case 2:
			panic("second run")
		default:
			return nil
		}
	})

	require.NoError(t, runner.Start())

	assert.Eventually(t, func() bool { return runCount.Load() > 2 }, time.Minute, time.Millisecond)
}
