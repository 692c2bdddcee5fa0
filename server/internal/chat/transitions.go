package chat

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"foldwell/server/internal/api"
	"foldwell/server/internal/apperror"
	"foldwell/server/internal/blocks"
	"foldwell/server/internal/points"
)

// claimStatement starts the oldest unfinished turn of a conversation, unless that is already running.
const claimStatement = `
	UPDATE turns SET status = 'running', heartbeat_at = now()
	WHERE id = (SELECT id FROM turns WHERE conversation_id = ? AND ` + unfinishedCondition + ` ORDER BY ordinal LIMIT 1)
		AND ` + queuedCondition + `
	RETURNING *`

var errTurnNotRunning = errors.New("turn is stopped or no longer running")

// claimedTurn is a turn that left the queue: running, or failed for lack of points.
type claimedTurn struct {
	turnRow
	// remainingBalance is the owner's balance after the reservation for the turn itself.
	remainingBalance int
}

// claimNextTurn starts the oldest queued turn. Its ID is uuid.Nil if one is running or none is queued.
func (s *Service) claimNextTurn(ctx context.Context, queue queueKey) (claimedTurn, error) {
	var claimed claimedTurn
	err := s.runOwnerTransaction(ctx, queue.OwnerID, func(tx *gorm.DB, balance int) error {
		err := tx.Raw(claimStatement, queue.ConversationID).Scan(&claimed.turnRow).Error
		if err != nil || claimed.ID == uuid.Nil {
			return err
		}
		claimed.remainingBalance = balance - points.TurnCost
		if claimed.remainingBalance < 0 {
			claimed.Status = api.MessageStatusFailed
			return failTurn(tx, claimed.turnRow, api.FailureCodeInsufficientPoints)
		}
		return points.ReservePoints(tx, claimed.OwnerID, claimed.ID, points.TurnCost)
	})
	if err != nil {
		return claimedTurn{}, ignoreNotFound(fmt.Errorf("claim a turn of conversation %s: %w", queue.ConversationID, err))
	}
	return claimed, nil
}

// reserveToolPoints reserves the cost of one tool call while the turn is running and not stopped.
func (s *Service) reserveToolPoints(ctx context.Context, turn turnRow) error {
	return s.runOwnerTransaction(ctx, turn.OwnerID, func(tx *gorm.DB, _ int) error {
		current, err := getTurn(tx, turn.OwnerID, turn.ID)
		if err != nil {
			return err
		}
		if current.Status != api.MessageStatusRunning || current.IsStopped {
			return errTurnNotRunning
		}
		return points.ReservePoints(tx, turn.OwnerID, turn.ID, points.ToolCost)
	})
}

// releaseToolPoints returns the cost of a tool call that was reserved and never ran.
func (s *Service) releaseToolPoints(ctx context.Context, turn turnRow) error {
	return s.runOwnerTransaction(ctx, turn.OwnerID, func(tx *gorm.DB, _ int) error {
		return points.ReleasePoints(tx, turn.OwnerID, turn.ID, points.ToolCost)
	})
}

// finishTurn ends a turn that is still running, and triggers the next one. It stores output and
// settles if failureCode is empty or the user stopped the turn. Otherwise, and always when output is
// nil, it refunds.
func (s *Service) finishTurn(ctx context.Context, turn turnRow, output *turnOutput, failureCode api.FailureCode) error {
	var queuedCount int64
	err := s.runOwnerTransaction(ctx, turn.OwnerID, func(tx *gorm.DB, _ int) error {
		current, err := getTurn(tx, turn.OwnerID, turn.ID)
		if err != nil || current.Status != api.MessageStatusRunning {
			return err
		}
		err = tx.Model(&turnRow{}).Where("conversation_id = ?", turn.ConversationID).Where(queuedCondition).Count(&queuedCount).Error
		if err != nil {
			return err
		}
		if output != nil && (failureCode == "" || current.IsStopped) {
			return completeTurn(tx, current, *output)
		}
		return failTurn(tx, current, failureCode)
	})
	if ignoreNotFound(err) != nil {
		return fmt.Errorf("finish turn %s: %w", turn.ID, err)
	}
	s.publishTurnEnd(ctx, turn.ID)
	if queuedCount > 0 {
		s.triggerNextTurn(ctx, turn.getQueueKey())
	}
	return nil
}

func completeTurn(tx *gorm.DB, turn turnRow, output turnOutput) error {
	chargedPoints, err := points.SettlePoints(tx, turn.OwnerID, turn.ID, turn.ConversationID)
	if err != nil {
		return err
	}
	if err := updateTurn(tx, turn.ID, turnRow{Status: api.MessageStatusDone, PointsCharged: chargedPoints, Output: output}); err != nil {
		return err
	}
	if err := insertSearchEntry(tx, turn, blocks.FormatMarkdown(output.Answer.Blocks)); err != nil {
		return err
	}
	// Updates skips an empty LastMessage, which keeps the question as the excerpt.
	excerpt := conversationRow{LastMessage: summarizeAnswer(output.Answer.Blocks), LastMessageAt: tx.NowFunc()}
	return tx.Model(&conversationRow{ID: turn.ConversationID}).Updates(excerpt).Error
}

func failTurn(tx *gorm.DB, turn turnRow, failureCode api.FailureCode) error {
	if err := points.RefundPoints(tx, turn.OwnerID, turn.ID); err != nil {
		return err
	}
	if err := insertSearchEntry(tx, turn, ""); err != nil {
		return err
	}
	return updateTurn(tx, turn.ID, turnRow{Status: api.MessageStatusFailed, FailureCode: &failureCode})
}

// ignoreNotFound drops the error of a turn whose conversation or owner has been deleted.
func ignoreNotFound(err error) error {
	if errors.Is(err, apperror.ErrNotFound) {
		return nil
	}
	return err
}
