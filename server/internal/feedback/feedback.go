// Package feedback stores what users write to the operators.
package feedback

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"foldwell/server/internal/api"
	"foldwell/server/internal/apperror"
	"foldwell/server/internal/drive"
)

// Service stores and lists feedback.
type Service struct {
	DB *gorm.DB
}

// Entry is feedback with the address of its author.
type Entry struct {
	api.Feedback
	Email string
}

type feedbackRow struct {
	api.Feedback
	IdempotencyKey *uuid.UUID
}

func (feedbackRow) TableName() string { return "feedback" }

// CreateFeedback stores request, and retains its screenshot if that is later deleted from the drive.
func (s Service) CreateFeedback(ctx context.Context, userID uuid.UUID, request api.NewFeedback) (api.Feedback, error) {
	text := strings.TrimSpace(request.Text)
	if text == "" {
		return api.Feedback{}, apperror.ErrFieldRequired.WithField("text")
	}
	row := feedbackRow{
		Feedback:       api.Feedback{ID: uuid.New(), UserID: userID, Text: text, ScreenshotFileID: request.ScreenshotFileID},
		IdempotencyKey: request.IdempotencyKey,
	}
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&row)
		if result.Error != nil {
			return fmt.Errorf("insert feedback of user %s: %w", userID, result.Error)
		}
		if result.RowsAffected == 0 {
			row = feedbackRow{}
			return tx.Where("user_id = ? AND idempotency_key = ?", userID, request.IdempotencyKey).Take(&row).Error
		}
		if row.ScreenshotFileID == nil {
			return nil
		}
		link := drive.Link{Kind: drive.LinkKindFeedback, RecordID: row.ID}
		return drive.LinkFiles(tx, userID, []uuid.UUID{*row.ScreenshotFileID}, link)
	})
	return row.Feedback, err
}

// ListFeedback returns the feedback of all users, oldest first.
func (s Service) ListFeedback(ctx context.Context) ([]Entry, error) {
	var entries []Entry
	err := s.DB.WithContext(ctx).Model(&feedbackRow{}).Select("feedback.*, users.email").
		Joins("JOIN users ON users.id = feedback.user_id").Order("feedback.created_at").Scan(&entries).Error
	if err != nil {
		return nil, fmt.Errorf("list feedback: %w", err)
	}
	return entries, nil
}
