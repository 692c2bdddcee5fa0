package chat

import (
	"sync"

	"github.com/google/uuid"

	"foldwell/server/internal/apperror"
	"foldwell/server/internal/locale"
)

// maxLiveStreamCount limits the streams of unfinished turns that one user has open in one process,
// because each holds a connection of StreamRedis. A device needs one. If its network drops packets, it
// abandons one every 12 seconds without closing it, which is 25 within the default TurnTimeout.
const maxLiveStreamCount = 50

var errTooManyStreams = apperror.New(apperror.KindRateLimited, "too_many_streams").WithData(locale.Data{"Count": maxLiveStreamCount})

// streamLimiter enforces maxLiveStreamCount.
type streamLimiter struct {
	mutex          sync.Mutex
	countsByUserID map[uuid.UUID]int
}

func (l *streamLimiter) hasFreeSlot(userID uuid.UUID) bool {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return l.countsByUserID[userID] < maxLiveStreamCount
}

// acquireSlot returns errTooManyStreams if the user has no free slot.
func (l *streamLimiter) acquireSlot(userID uuid.UUID) error {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if l.countsByUserID[userID] == maxLiveStreamCount {
		return errTooManyStreams
	}
	l.countsByUserID[userID]++
	return nil
}

func (l *streamLimiter) releaseSlot(userID uuid.UUID) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.countsByUserID[userID]--
	if l.countsByUserID[userID] == 0 {
		delete(l.countsByUserID, userID)
	}
}
