// Package notifications registers devices and delivers pushes to them through an outbox table.
package notifications

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"foldwell/server/internal/jobs"
	"foldwell/server/internal/push"
)

// Service registers devices and sends the pushes that QueuePush stored.
type Service struct {
	db     *gorm.DB
	runner *jobs.Runner
	sender push.Sender
}

type device struct {
	ID        uuid.UUID
	SessionID uuid.UUID
	Token     string
}

// NewService returns a Service and registers its jobs with runner.
func NewService(db *gorm.DB, runner *jobs.Runner, sender push.Sender) *Service {
	service := &Service{db: db, runner: runner, sender: sender}
	sendPushesTask.Handle(runner, service.sendPushes)
	runner.AddPeriodicJob("dispatch_pushes", time.Second, service.dispatchDuePushes)
	runner.AddPeriodicJob("check_push_receipts", 5*time.Minute, service.checkReceipts)
	return service
}

// RegisterDevice makes token the push token of sessionID. A session that held it before loses it,
// together with its pending pushes.
func (s *Service) RegisterDevice(ctx context.Context, sessionID uuid.UUID, token string) error {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// A row that matches both values is kept, so that registering again loses no pending push.
		if err := tx.Where("(session_id = @sessionID OR token = @token) AND (session_id, token) <> (@sessionID, @token)",
			map[string]any{"sessionID": sessionID, "token": token}).Delete(&device{}).Error; err != nil {
			return err
		}
		return tx.Clauses(clause.OnConflict{DoNothing: true}).
			Create(&device{ID: uuid.New(), SessionID: sessionID, Token: token}).Error
	})
	if err != nil {
		return fmt.Errorf("register device: %w", err)
	}
	return nil
}

// UnregisterDevice removes the push token of sessionID, if it has one.
func (s *Service) UnregisterDevice(ctx context.Context, sessionID uuid.UUID) error {
	return s.db.WithContext(ctx).Where("session_id = ?", sessionID).Delete(&device{}).Error
}
