package jobs

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/hibiken/asynq"
)

// Queue names a pool of workers. Tasks in one queue never wait for those in another.
type Queue string

// The queues.
const (
	QueueTurns      Queue = "turns"
	QueueBackground Queue = "background"
)

// Workers mostly wait for the network, so their counts are far above the CPU count.
var workerCounts = map[Queue]int{QueueTurns: 500, QueueBackground: 20}

// Task is a kind of background work. A task is never retried: PostgreSQL records what remains
// to be done, and a periodic job enqueues it again.
type Task[Payload any] struct {
	Name  string
	Queue Queue
}

// Enqueue schedules one run of the task in any server process.
func (t Task[Payload]) Enqueue(ctx context.Context, runner *Runner, payload Payload) error {
	encodedPayload, err := json.Marshal(payload)
	if err != nil {
		return fmt.Errorf("encode payload of task %s: %w", t.Name, err)
	}
	task := asynq.NewTask(t.Name, encodedPayload, asynq.Queue(runner.getQueueName(t.Queue)), asynq.MaxRetry(0))
	if _, err := runner.client.EnqueueContext(ctx, task); err != nil {
		return fmt.Errorf("enqueue task %s: %w", t.Name, err)
	}
	return nil
}

// Handle sets the function that runs the task. Call it before Runner.Start.
func (t Task[Payload]) Handle(runner *Runner, handle func(ctx context.Context, payload Payload) error) {
	runner.mux.HandleFunc(t.Name, func(ctx context.Context, task *asynq.Task) error {
		runner.runningTasks.RLock()
		defer runner.runningTasks.RUnlock()
		runAndLogFailure(ctx, t.Name, func(ctx context.Context) error {
			var payload Payload
			if err := json.Unmarshal(task.Payload(), &payload); err != nil {
				return fmt.Errorf("decode payload: %w", err)
			}
			return handle(ctx, payload)
		})
		return nil
	})
}
