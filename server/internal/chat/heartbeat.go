package chat

import (
	"context"
	"log/slog"
	"maps"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// localTurns tracks the turns that run in this process and sends one heartbeat for all of them.
type localTurns struct {
	db                *gorm.DB
	heartbeatInterval time.Duration

	mutex          sync.Mutex
	cancelFuncs    map[uuid.UUID]context.CancelFunc
	stopHeartbeats context.CancelFunc
}

// addTurn keeps the turn alive until ctx ends. It calls cancel once the turn is stopped, deleted or
// failed by recovery.
func (l *localTurns) addTurn(ctx context.Context, turnID uuid.UUID, cancel context.CancelFunc) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if len(l.cancelFuncs) == 0 {
		heartbeatContext, stopHeartbeats := context.WithCancel(context.WithoutCancel(ctx))
		l.cancelFuncs, l.stopHeartbeats = map[uuid.UUID]context.CancelFunc{}, stopHeartbeats
		go l.sendHeartbeats(heartbeatContext)
	}
	l.cancelFuncs[turnID] = cancel
	context.AfterFunc(ctx, func() { l.removeTurn(turnID) })
}

func (l *localTurns) removeTurn(turnID uuid.UUID) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	delete(l.cancelFuncs, turnID)
	if len(l.cancelFuncs) == 0 {
		l.stopHeartbeats()
	}
}

// cancelTurn spares a turn of this process the wait for the next heartbeat.
func (l *localTurns) cancelTurn(turnID uuid.UUID) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if cancel, isLocal := l.cancelFuncs[turnID]; isLocal {
		cancel()
	}
}

func (l *localTurns) countTurns() int {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return len(l.cancelFuncs)
}

func (l *localTurns) sendHeartbeats(ctx context.Context) {
	for waitForInterval(ctx, l.heartbeatInterval) == nil {
		if err := l.sendHeartbeat(ctx); err != nil && ctx.Err() == nil {
			slog.WarnContext(ctx, "turn heartbeat failed", "error", err)
		}
	}
}

func (l *localTurns) sendHeartbeat(ctx context.Context) error {
	l.mutex.Lock()
	turnIDs := slices.Collect(maps.Keys(l.cancelFuncs))
	l.mutex.Unlock()

	db := l.db.WithContext(ctx)
	var activeIDs []uuid.UUID
	if err := db.Model(&turnRow{}).Where("id IN ? AND NOT is_stopped", turnIDs).Where(runningCondition).Pluck("id", &activeIDs).Error; err != nil {
		return err
	}
	for _, turnID := range turnIDs {
		if !slices.Contains(activeIDs, turnID) {
			l.cancelTurn(turnID)
		}
	}
	// SKIP LOCKED avoids a deadlock with an account deletion, which also locks several turns.
	return db.Exec("UPDATE turns SET heartbeat_at = now() WHERE id IN (SELECT id FROM turns WHERE id IN ? FOR UPDATE SKIP LOCKED)", activeIDs).Error
}
