package chat

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"foldwell/server/internal/api"
	"foldwell/server/internal/bio/paste"
	"foldwell/server/internal/drive"
	"foldwell/server/internal/points"
	"foldwell/server/internal/prompt"
)

// maxQueuedTurnCount is the number of turns that may wait behind the running one.
const maxQueuedTurnCount = 5

// SendMessage queues a turn. fallbackLanguage applies to a question without words.
func (s *Service) SendMessage(ctx context.Context, ownerID, conversationID uuid.UUID, fallbackLanguage api.Language, input api.NewMessage) (api.Turn, error) {
	question := strings.TrimSpace(input.Text)
	if question == "" && len(input.AttachmentFileIDs) == 0 {
		return api.Turn{}, errMessageBlank
	}
	_, prose := paste.ExtractSequences(question)
	turn := turnRow{
		ConversationID:    conversationID,
		OwnerID:           ownerID,
		IdempotencyKey:    input.IdempotencyKey,
		Question:          question,
		AttachmentFileIDs: drive.DeduplicateFileIDs(input.AttachmentFileIDs),
		Language:          prompt.DetectLanguage(prose, fallbackLanguage),
	}
	return s.queueTurn(ctx, turn, func(tx *gorm.DB) error {
		return drive.CheckFilesOwned(tx, ownerID, turn.AttachmentFileIDs)
	})
}

// RetryMessage queues the input of a failed turn again. A repeated call returns the same turn.
func (s *Service) RetryMessage(ctx context.Context, ownerID, messageID uuid.UUID) (api.Turn, error) {
	failed, err := getTurn(s.DB.WithContext(ctx), ownerID, messageID)
	if err != nil {
		return api.Turn{}, err
	}
	if failed.Status != api.MessageStatusFailed {
		return api.Turn{}, errMessageNotFailed
	}
	turn := turnRow{
		ConversationID:    failed.ConversationID,
		OwnerID:           ownerID,
		IdempotencyKey:    &failed.ID,
		Question:          failed.Question,
		AttachmentFileIDs: failed.AttachmentFileIDs,
		Language:          failed.Language,
	}
	return s.queueTurn(ctx, turn, func(tx *gorm.DB) error {
		return updateTurn(tx, failed.ID, turnRow{IsRetried: true})
	})
}

// queueTurn inserts turn unless its idempotency key is known. beforeInsert joins the transaction.
func (s *Service) queueTurn(ctx context.Context, turn turnRow, beforeInsert func(tx *gorm.DB) error) (api.Turn, error) {
	var messages api.Turn
	err := s.runOwnerTransaction(ctx, turn.OwnerID, func(tx *gorm.DB, balance int) error {
		conversation, err := getConversation(tx, turn.OwnerID, turn.ConversationID)
		if err != nil {
			return err
		}
		var duplicates []turnRow
		err = selectTurns(tx).Find(&duplicates, "conversation_id = ? AND idempotency_key = ?", conversation.ID, turn.IdempotencyKey).Error
		switch {
		case err != nil:
			return err
		case len(duplicates) > 0:
			messages, err = describeTurn(tx, duplicates[0])
			return err
		case balance < points.TurnCost:
			return points.ErrInsufficientPoints
		case conversation.UnfinishedCount > maxQueuedTurnCount:
			return errQueueFull
		}
		if err := beforeInsert(tx); err != nil {
			return err
		}
		messages, err = insertTurn(tx, conversation, turn)
		return err
	})
	if err != nil {
		return api.Turn{}, fmt.Errorf("queue a turn in conversation %s: %w", turn.ConversationID, err)
	}
	s.triggerNextTurn(ctx, turn.getQueueKey())
	return messages, nil
}

func insertTurn(tx *gorm.DB, conversation conversationRow, turn turnRow) (api.Turn, error) {
	turn.ID, turn.UserMessageID, turn.Status = uuid.New(), uuid.New(), api.MessageStatusQueued
	if err := tx.Create(&turn).Error; err != nil {
		return api.Turn{}, err
	}
	messages, err := describeTurn(tx, turn)
	if err != nil {
		return api.Turn{}, err
	}
	summary := summarizeQuestion(messages.UserMessage, turn.Language)
	values := map[string]any{"last_message": abbreviateText(summary, maxExcerptLength), "last_message_at": turn.CreatedAt}
	if conversation.HasDefaultTitle {
		values["title"], values["has_default_title"] = buildTitle(summary), false
	}
	return messages, tx.Model(&conversation).Updates(values).Error
}
