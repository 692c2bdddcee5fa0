// Package jobs runs asynq tasks and periodic jobs inside the server process.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"runtime/debug"
	"sync"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

// taskCheckInterval bounds the delay before an idle worker starts a chat turn.
const taskCheckInterval = 25 * time.Millisecond

// Runner enqueues and runs tasks, and runs periodic jobs.
type Runner struct {
	queuePrefix  string
	client       *asynq.Client
	servers      []*asynq.Server
	mux          *asynq.ServeMux
	periodicJobs []periodicJob

	// Each task holds a read lock, because asynq does not wait for the tasks that it cancels.
	runningTasks       sync.RWMutex
	goroutines         sync.WaitGroup
	cancelPeriodicJobs context.CancelFunc
}

type periodicJob struct {
	name     string
	interval time.Duration
	run      func(ctx context.Context) error
}

// NewRunner returns a Runner whose queue names start with queuePrefix.
// Stop gives running tasks shutdownTimeout to finish.
func NewRunner(redisClient *redis.Client, queuePrefix string, shutdownTimeout time.Duration) *Runner {
	runner := &Runner{
		queuePrefix:        queuePrefix,
		client:             asynq.NewClientFromRedisClient(redisClient),
		mux:                asynq.NewServeMux(),
		cancelPeriodicJobs: func() {},
	}
	for queue, workerCount := range workerCounts {
		runner.servers = append(runner.servers, asynq.NewServerFromRedisClient(redisClient, asynq.Config{
			Queues:            map[string]int{runner.getQueueName(queue): 1},
			Concurrency:       workerCount,
			TaskCheckInterval: taskCheckInterval,
			ShutdownTimeout:   shutdownTimeout,
			Logger:            asynqLogger{},
			LogLevel:          asynq.WarnLevel,
		}))
	}
	return runner
}

// AddPeriodicJob makes every server process call run at Start and then once per interval.
// run must tolerate concurrent calls. Periodic jobs do not depend on Redis.
func (r *Runner) AddPeriodicJob(name string, interval time.Duration, run func(ctx context.Context) error) {
	r.periodicJobs = append(r.periodicJobs, periodicJob{name: name, interval: interval, run: run})
}

// RunPeriodicJobs runs each periodic job once, in the order of registration.
func (r *Runner) RunPeriodicJobs(ctx context.Context) error {
	for _, job := range r.periodicJobs {
		if err := job.run(ctx); err != nil {
			return fmt.Errorf("run periodic job %s: %w", job.name, err)
		}
	}
	return nil
}

// Start starts the workers and the periodic jobs.
func (r *Runner) Start() error {
	for _, server := range r.servers {
		if err := server.Start(r.mux); err != nil {
			return fmt.Errorf("start workers: %w", err)
		}
	}
	ctx, cancel := context.WithCancel(context.Background())
	r.cancelPeriodicJobs = cancel
	// The first runs are sequential, so that they share one database connection.
	r.goroutines.Go(func() {
		for _, job := range r.periodicJobs {
			runAndLogFailure(ctx, job.name, job.run)
			r.goroutines.Go(func() { repeatJob(ctx, job) })
		}
	})
	return nil
}

// Stop waits for running tasks, cancels those that exceed the shutdown timeout,
// and returns once all tasks and periodic jobs have returned.
func (r *Runner) Stop() {
	r.cancelPeriodicJobs()
	for _, server := range r.servers {
		r.goroutines.Go(server.Shutdown)
	}
	r.goroutines.Wait()
	r.runningTasks.Lock()
	defer r.runningTasks.Unlock()
}

func (r *Runner) getQueueName(queue Queue) string {
	return r.queuePrefix + string(queue)
}

func repeatJob(ctx context.Context, job periodicJob) {
	ticks := time.Tick(job.interval)
	for {
		select {
		case <-ticks:
			runAndLogFailure(ctx, job.name, job.run)
		case <-ctx.Done():
			return
		}
	}
}

func runAndLogFailure(ctx context.Context, name string, run func(ctx context.Context) error) {
	defer func() {
		if value := recover(); value != nil {
			slog.Error("job panicked", "job", name, "panic", value, "stack", string(debug.Stack()))
		}
	}()
	if err := run(ctx); err != nil && !errors.Is(ctx.Err(), context.Canceled) {
		slog.Error("job failed", "job", name, "error", err)
	}
}
