package chat

import (
	"context"
	"errors"
	"fmt"
	"log/slog"

	"github.com/google/uuid"

	"foldwell/server/internal/api"
	"foldwell/server/internal/jobs"
)

// runNextTurnTask carries a conversation ID. Running it more often than needed has no effect.
var runNextTurnTask = jobs.Task[uuid.UUID]{Name: "run_next_turn", Queue: jobs.QueueTurns}

var (
	errTimeout     = errors.New("model or turn timeout exceeded")
	errModelFailed = errors.New("model failed")
)

// triggerNextTurn only logs a failure, because recoverTurns repeats a lost trigger.
func (s *Service) triggerNextTurn(ctx context.Context, conversationID uuid.UUID) {
	if err := runNextTurnTask.Enqueue(ctx, s.Jobs, conversationID); err != nil {
		slog.WarnContext(ctx, "turn trigger failed", "conversationId", conversationID, "error", err)
	}
}

func (s *Service) runNextTurn(ctx context.Context, conversationID uuid.UUID) error {
	turn, err := s.claimNextTurn(ctx, conversationID)
	if err != nil || turn.ID == uuid.Nil {
		return err
	}
	if turn.isFinished() {
		s.publishTurnEnd(ctx, turn.ID)
		s.triggerNextTurn(ctx, conversationID)
		return nil
	}
	output, failureCode := s.runTurn(ctx, turn)

	// The result is stored during a shutdown too, and retried through a short database outage.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), s.Timing.HeartbeatTimeout)
	defer cancel()
	for {
		err := s.finishTurn(ctx, turn.turnRow, &output, failureCode)
		if err == nil || waitForInterval(ctx, s.Timing.HeartbeatInterval) != nil {
			return err
		}
	}
}

// runTurn returns what the turn produced, and a failure code unless it ran to its end.
func (s *Service) runTurn(ctx context.Context, turn claimedTurn) (turnOutput, api.FailureCode) {
	events := s.startEventPublisher(ctx, turn.ID)
	defer events.close()
	ctx, cancel := context.WithTimeoutCause(ctx, s.Timing.TurnTimeout, errTimeout)
	defer cancel()
	s.localTurns.addTurn(ctx, turn.ID, cancel)

	runner := newTurnRunner(s, turn, events.publishEvent)
	err := runner.generateAnswer(ctx)
	output := runner.buildOutput()
	switch {
	case err == nil:
		return output, ""
	case errors.Is(err, errTimeout) || errors.Is(context.Cause(ctx), errTimeout):
		slog.WarnContext(ctx, "turn timed out", "messageId", turn.ID)
		return output, api.FailureCodeTimeout
	case ctx.Err() != nil || errors.Is(err, errTurnNotRunning) || ignoreNotFound(err) == nil:
		return output, api.FailureCodeInterrupted
	}
	slog.ErrorContext(ctx, "turn failed", "messageId", turn.ID, "error", err)
	if errors.Is(err, errModelFailed) {
		return output, api.FailureCodeModelError
	}
	return output, api.FailureCodeInterrupted
}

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

	var stalledIDs []uuid.UUID
	err = db.Model(&turnRow{}).Where(unfinishedCondition).Group("conversation_id").Having("bool_and("+queuedCondition+")").
		Pluck("conversation_id", &stalledIDs).Error
	if err != nil {
		failures = append(failures, fmt.Errorf("list stalled conversations: %w", err))
	}
	for _, conversationID := range stalledIDs {
		s.triggerNextTurn(ctx, conversationID)
	}
	return errors.Join(failures...)
}
