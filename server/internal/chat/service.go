// Package chat stores conversations and runs their turns, one at a time and in order.
//
// PostgreSQL owns the queue and the points. Redis only triggers workers and carries live events.
// Every transaction that changes a turn's status or points locks the user row first.
package chat

import (
	"cmp"
	"context"
	"runtime"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"foldwell/server/internal/apperror"
	"foldwell/server/internal/jobs"
	"foldwell/server/internal/llm"
	"foldwell/server/internal/points"
	"foldwell/server/internal/tools"
)

var (
	errQueueFull          = apperror.New(apperror.KindConflict, "queue_full")
	errMessageBlank       = apperror.New(apperror.KindInvalid, "message_blank")
	errMessageNotQueued   = apperror.New(apperror.KindConflict, "message_not_queued")
	errMessageNotRunning  = apperror.New(apperror.KindConflict, "message_not_running")
	errMessageNotFailed   = apperror.New(apperror.KindConflict, "message_not_failed")
	errMessageNotFinished = apperror.New(apperror.KindConflict, "message_not_finished")
)

// Timing holds the timeouts and intervals of a turn. A zero field takes its default.
type Timing struct {
	ToolTimeout time.Duration
	TurnTimeout time.Duration
	// HeartbeatInterval is how often a worker marks its turn as alive and checks for a stop.
	HeartbeatInterval time.Duration
	// HeartbeatTimeout is the heartbeat age at which recovery fails and refunds a turn.
	HeartbeatTimeout time.Duration
	// StopTimeout is how long a stop request waits for the worker before it refunds the turn.
	StopTimeout             time.Duration
	RecoveryInterval        time.Duration
	StreamHeartbeatInterval time.Duration
	// EventRetention is how long Redis keeps the events of a finished or deleted turn. Only streams
	// that are already open read them.
	EventRetention time.Duration
}

// Dependencies are the collaborators and settings of a Service.
type Dependencies struct {
	DB    *gorm.DB
	Redis *redis.Client
	// StreamRedis serves blocking reads, each of which occupies a connection.
	StreamRedis *redis.Client
	RedisPrefix string
	Jobs        *jobs.Runner
	// ShutdownStarted is closed to end the open streams.
	ShutdownStarted <-chan struct{}

	Model           llm.Model
	Tools           tools.Registry
	ToolEnvironment tools.Environment
	// ModelTimeout is the longest time without output while a model request is open.
	ModelTimeout time.Duration
	// MaxAttachmentBytes limits the total attachment text of one model request.
	MaxAttachmentBytes int
	Timing             Timing
}

// Service implements the conversation and message operations and the turn worker.
type Service struct {
	Dependencies
	localTurns    *localTurns
	streamLimiter *streamLimiter
	// parserSlots bounds memory use, because the parser of a structure holds all of its atoms.
	parserSlots *semaphore.Weighted
}

// NewService returns a Service and registers its worker and recovery job with dependencies.Jobs.
func NewService(dependencies Dependencies) *Service {
	timing := dependencies.Timing
	dependencies.Timing = Timing{
		ToolTimeout:             cmp.Or(timing.ToolTimeout, time.Minute),
		TurnTimeout:             cmp.Or(timing.TurnTimeout, 5*time.Minute),
		HeartbeatInterval:       cmp.Or(timing.HeartbeatInterval, time.Second),
		HeartbeatTimeout:        cmp.Or(timing.HeartbeatTimeout, 30*time.Second),
		StopTimeout:             cmp.Or(timing.StopTimeout, 5*time.Second),
		RecoveryInterval:        cmp.Or(timing.RecoveryInterval, 10*time.Second),
		StreamHeartbeatInterval: cmp.Or(timing.StreamHeartbeatInterval, 5*time.Second),
		EventRetention:          cmp.Or(timing.EventRetention, 5*time.Second),
	}
	service := &Service{
		Dependencies:  dependencies,
		localTurns:    &localTurns{db: dependencies.DB, heartbeatInterval: dependencies.Timing.HeartbeatInterval},
		streamLimiter: &streamLimiter{countsByUserID: map[uuid.UUID]int{}},
		parserSlots:   semaphore.NewWeighted(int64(runtime.GOMAXPROCS(0))),
	}
	runNextTurnTask.Handle(service.Jobs, service.runNextTurn)
	service.Jobs.AddPeriodicJob("recover_turns", service.Timing.RecoveryInterval, service.recoverTurns)
	return service
}

// runOwnerTransaction runs operation in a transaction that holds the lock on the owner's row.
func (s *Service) runOwnerTransaction(ctx context.Context, ownerID uuid.UUID, operation func(tx *gorm.DB, balance int) error) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		balance, err := points.LockBalance(tx, ownerID)
		if err != nil {
			return err
		}
		return operation(tx, balance)
	})
}

// waitForInterval returns after interval, or with the error of ctx if that ends first.
func waitForInterval(ctx context.Context, interval time.Duration) error {
	select {
	case <-ctx.Done():
		return ctx.Err()
	case <-time.After(interval):
		return nil
	}
}
