package programs

import (
	"context"
	"errors"
	"time"
)

// JobThreadCount is the number of threads that one long job may use.
const JobThreadCount = 2

// ErrBusy reports a job that found no free slot within the limiter's queue timeout.
var ErrBusy = errors.New("all job slots are in use")

// JobLimiter bounds the number of long jobs that run at once, so that requests keep some CPUs.
type JobLimiter struct {
	slots        chan struct{}
	queueTimeout time.Duration
}

// NewJobLimiter returns a limiter for slotCount concurrent jobs.
func NewJobLimiter(slotCount int, queueTimeout time.Duration) *JobLimiter {
	return &JobLimiter{slots: make(chan struct{}, slotCount), queueTimeout: queueTimeout}
}

// AcquireSlot waits for a free slot. Unless it returns an error, the caller must call ReleaseSlot.
func (l *JobLimiter) AcquireSlot(ctx context.Context) error {
	ctx, cancel := context.WithTimeoutCause(ctx, l.queueTimeout, ErrBusy)
	defer cancel()
	select {
	case l.slots <- struct{}{}:
		return nil
	case <-ctx.Done():
		return context.Cause(ctx)
	}
}

// ReleaseSlot frees a slot for the job that has waited longest.
func (l *JobLimiter) ReleaseSlot() {
	<-l.slots
}
