package chat

import (
	"context"
	"errors"
	"log/slog"

	"github.com/google/uuid"

	"foldwell/server/internal/api"
	"foldwell/server/internal/apperror"
	"foldwell/server/internal/jobs"
)

// queueKey identifies the queue of one conversation.
type queueKey struct {
	OwnerID        uuid.UUID
	ConversationID uuid.UUID
}

// runNextTurnTask has no effect when it runs more often than needed.
var runNextTurnTask = jobs.Task[queueKey]{Name: "run_next_turn", Queue: jobs.QueueTurns}

var (
	errTimeout     = errors.New("model or turn timeout exceeded")
	errModelFailed = errors.New("model failed")
)

// triggerNextTurn only logs a failure, because recoverTurns repeats a lost trigger.
func (s *Service) triggerNextTurn(ctx context.Context, queue queueKey) {
	if err := runNextTurnTask.Enqueue(ctx, s.Jobs, queue); err != nil {
		slog.WarnContext(ctx, "turn trigger failed", "conversationId", queue.ConversationID, "error", err)
	}
}

func (s *Service) runNextTurn(ctx context.Context, queue queueKey) error {
	turn, err := s.claimNextTurn(ctx, queue)
	if err != nil || turn.ID == uuid.Nil {
		return err
	}
	if turn.isFinished() {
		s.publishTurnEnd(ctx, turn.ID)
		s.triggerNextTurn(ctx, queue)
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
	case ctx.Err() != nil || errors.Is(err, errTurnNotRunning) || errors.Is(err, apperror.ErrNotFound):
		return output, api.FailureCodeInterrupted
	}
	slog.ErrorContext(ctx, "turn failed", "messageId", turn.ID, "error", err)
	if errors.Is(err, errModelFailed) {
		return output, api.FailureCodeModelError
	}
	return output, api.FailureCodeInterrupted
}
