package programs

import (
	"context"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestJobLimiterRefusesJobAfterQueueTimeout(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		limiter := NewJobLimiter(1, time.Minute)
		require.NoError(t, limiter.AcquireSlot(t.Context()))

		assert.ErrorIs(t, limiter.AcquireSlot(t.Context()), ErrBusy)
	})
}

func TestJobLimiterAdmitsQueuedJobAfterRelease(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		limiter := NewJobLimiter(1, time.Minute)
		require.NoError(t, limiter.AcquireSlot(t.Context()))
		time.AfterFunc(time.Second, limiter.ReleaseSlot)

		assert.NoError(t, limiter.AcquireSlot(t.Context()))
	})
}

func TestJobLimiterStopsWaitingWhenContextEnds(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	assert.ErrorIs(t, NewJobLimiter(0, time.Hour).AcquireSlot(ctx), context.Canceled)
}
