package notifications

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"foldwell/server/internal/api"
	"foldwell/server/internal/push"
)

const (
	// The delay doubles with each attempt, so the last one starts after about 17 hours.
	firstRetryDelay = time.Minute
	maxAttemptCount = 11
)

// Target is the record that a push opens.
type Target = push.Target

type pendingPush struct {
	ID           uuid.UUID
	DeviceID     uuid.UUID
	Device       device
	Title        string
	Body         string
	Target       Target `gorm:"serializer:json"`
	AttemptCount int
	DueAt        time.Time
	CreatedAt    time.Time
}

// QueuePush stores one push for each device of the user, to be sent after tx commits.
// renderText receives the user's language. Its result must contain no text that users wrote, because
// a push passes through other companies' servers and appears on the lock screen.
func QueuePush(tx *gorm.DB, userID uuid.UUID, target Target, renderText func(language api.Language) (title, body string)) error {
	var recipients []struct {
		DeviceID uuid.UUID
		Language api.Language
	}
	// The lock keeps a concurrent sign-out from failing tx with a foreign key violation.
	err := tx.Raw(`
		SELECT devices.id AS device_id, users.language
		FROM users
		JOIN sessions ON sessions.user_id = users.id
		JOIN devices ON devices.session_id = sessions.id
		WHERE users.id = ?
		FOR KEY SHARE OF devices SKIP LOCKED`, userID).Scan(&recipients).Error
	if err != nil {
		return fmt.Errorf("find devices of user %s: %w", userID, err)
	}
	for _, recipient := range recipients {
		title, body := renderText(recipient.Language)
		err := tx.Omit("Device").Create(&pendingPush{
			ID:       uuid.New(),
			DeviceID: recipient.DeviceID,
			Title:    title,
			Body:     body,
			Target:   target,
			DueAt:    tx.NowFunc(),
		}).Error
		if err != nil {
			return fmt.Errorf("queue push for user %s: %w", userID, err)
		}
	}
	return nil
}

// dispatchDuePushes enqueues one task for each device with due pushes. It postpones the rows
// first, so a push whose task fails or is lost becomes due again.
func (s *Service) dispatchDuePushes(ctx context.Context) error {
	db := s.db.WithContext(ctx)
	var duePushes []pendingPush
	err := db.Raw(`
		WITH due_pushes AS (
			SELECT id FROM pending_pushes WHERE due_at <= ? ORDER BY due_at LIMIT ? FOR UPDATE SKIP LOCKED
		)
		UPDATE pending_pushes
		SET due_at = ?::timestamptz + make_interval(secs => ? * 2 ^ attempt_count), attempt_count = attempt_count + 1
		WHERE id IN (SELECT id FROM due_pushes)
		RETURNING id, device_id, attempt_count`,
		db.NowFunc(), push.MaxMessageCount, db.NowFunc(), firstRetryDelay.Seconds()).Scan(&duePushes).Error
	if err != nil {
		return fmt.Errorf("claim due pushes: %w", err)
	}

	// Expo rejects a whole request that mixes tokens of several projects, so devices share no request.
	pushIDsByDevice := map[uuid.UUID][]uuid.UUID{}
	for _, duePush := range duePushes {
		if duePush.AttemptCount <= maxAttemptCount {
			pushIDsByDevice[duePush.DeviceID] = append(pushIDsByDevice[duePush.DeviceID], duePush.ID)
			continue
		}
		slog.Warn("push discarded", "pushId", duePush.ID, "attemptCount", maxAttemptCount)
		if err := db.Delete(&duePush).Error; err != nil {
			return fmt.Errorf("discard push %s: %w", duePush.ID, err)
		}
	}
	for _, pushIDs := range pushIDsByDevice {
		if err := sendPushesTask.Enqueue(ctx, s.runner, pushIDs); err != nil {
			return err
		}
	}
	return nil
}
