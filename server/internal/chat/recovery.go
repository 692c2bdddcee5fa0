package chat

import (
	"context"
	"errors"
	"fmt"
	"log/slog"

	"foldwell/server/internal/api"
)

// recoverTurns refunds the turns of dead workers and triggers the queues that have no running turn.
// Heartbeats use the database's clock, so the clocks of several servers need not agree.
func (s *Service) recoverTurns(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	var staleTurns []turnRow
	err := selectTurns(db).Where(runningCondition).
		Find(&staleTurns, "heartbeat_at < now() - make_interval(secs => ?)", s.Timing.HeartbeatTimeout.Seconds()).Error
	if err != nil {
		return fmt.Errorf("list turns with a stale heartbeat: %w", err)
	}
	var failures []error
	for _, turn := range staleTurns {
		slog.WarnContext(ctx, "refunding turn with a stale heartbeat", "messageId", turn.ID)
		failures = append(failures, s.finishTurn(ctx, turn, nil, api.FailureCodeInterrupted))
	}

	var stalledQueues []queueKey
	err = db.Model(&turnRow{}).Where(unfinishedCondition).Group("owner_id, conversation_id").
		Having("bool_and(" + queuedCondition + ")").Find(&stalledQueues).Error
	if err != nil {
		failures = append(failures, fmt.Errorf("list stalled conversations: %w", err))
	}
	for _, queue := range stalledQueues {
		s.triggerNextTurn(ctx, queue)
	}
	return errors.Join(failures...)
}
