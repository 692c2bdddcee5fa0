package chat

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestStreamSlotsAreLimitedForEachUser(t *testing.T) {
	limiter, userID := streamLimiter{countsByUserID: map[uuid.UUID]int{}}, uuid.New()
	for range maxLiveStreamCount {
		require.NoError(t, limiter.acquireSlot(userID))
	}

	assert.ErrorIs(t, limiter.acquireSlot(userID), errTooManyStreams)
	assert.NoError(t, limiter.acquireSlot(uuid.New()))
}
