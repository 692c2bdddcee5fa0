package tools

import (
	"context"
	"errors"
	"runtime"
	"time"

	"foldwell/server/internal/apperror"
	"foldwell/server/internal/programs"
)

// jobQueueTimeout leaves a queued job enough of a tool call's 60 seconds to finish.
const jobQueueTimeout = 30 * time.Second

// ErrServerBusy reports a docking or modeling job that did not reach the front of the queue.
var ErrServerBusy = apperror.New(apperror.KindRateLimited, "structure_jobs_busy")

// longJobs runs the tools that occupy CPUs for many seconds.
type longJobs struct {
	limiter *programs.JobLimiter
}

// newLongJobs gives long jobs half of the CPUs, and at least one slot.
func newLongJobs() longJobs {
	slotCount := max(1, runtime.GOMAXPROCS(0)/2/programs.JobThreadCount)
	return longJobs{limiter: programs.NewJobLimiter(slotCount, jobQueueTimeout)}
}

// runLongJob calls run once a job slot is free.
func runLongJob[Output any](ctx context.Context, jobs longJobs, run func() (Output, error)) (output Output, err error) {
	if err := jobs.limiter.AcquireSlot(ctx); errors.Is(err, programs.ErrBusy) {
		return output, ErrServerBusy
	} else if err != nil {
		return output, err
	}
	defer jobs.limiter.ReleaseSlot()
	return run()
}
