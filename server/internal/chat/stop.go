package chat

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"foldwell/server/internal/api"
)

const stopPollInterval = 25 * time.Millisecond

// CancelMessage cancels a queued turn at no charge. Cancelling it again has no effect.
func (s *Service) CancelMessage(ctx context.Context, ownerID, messageID uuid.UUID) error {
	err := s.runOwnerTransaction(ctx, ownerID, func(tx *gorm.DB, _ int) error {
		turn, err := getTurn(tx, ownerID, messageID)
		if err != nil {
			return err
		}
		if turn.Status != api.MessageStatusQueued && turn.Status != api.MessageStatusCancelled {
			return errMessageNotQueued
		}
		return updateTurn(tx, messageID, turnRow{Status: api.MessageStatusCancelled})
	})
	if err != nil {
		return fmt.Errorf("cancel turn %s: %w", messageID, err)
	}
	s.publishTurnEnd(ctx, messageID)
	return nil
}

// StopMessage asks the worker to finish a running turn with its text so far, and waits for that.
// A turn that has already finished is returned unchanged.
func (s *Service) StopMessage(ctx context.Context, ownerID, messageID uuid.UUID) (api.TurnResult, error) {
	err := s.runOwnerTransaction(ctx, ownerID, func(tx *gorm.DB, _ int) error {
		turn, err := getTurn(tx, ownerID, messageID)
		if err != nil || turn.isFinished() {
			return err
		}
		if turn.Status == api.MessageStatusQueued {
			return errMessageNotRunning
		}
		return updateTurn(tx, messageID, turnRow{IsStopped: true})
	})
	if err != nil {
		return api.TurnResult{}, fmt.Errorf("stop turn %s: %w", messageID, err)
	}
	s.localTurns.cancelTurn(messageID)
	return s.waitForStoppedTurn(ctx, ownerID, messageID)
}

// waitForStoppedTurn fails and refunds the turn if its worker does not respond within StopTimeout.
func (s *Service) waitForStoppedTurn(ctx context.Context, ownerID, turnID uuid.UUID) (api.TurnResult, error) {
	db := s.DB.WithContext(ctx)
	deadline := time.Now().Add(s.Timing.StopTimeout)
	for {
		turn, err := getTurn(db, ownerID, turnID)
		switch {
		case err != nil:
		case turn.isFinished():
			return describeTurnResult(db, turn)
		case time.Now().After(deadline):
			err = s.finishTurn(ctx, turn, nil, api.FailureCodeInterrupted)
		default:
			err = waitForInterval(ctx, stopPollInterval)
		}
		if err != nil {
			return api.TurnResult{}, err
		}
	}
}
