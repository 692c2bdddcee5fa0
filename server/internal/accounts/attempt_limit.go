package accounts

import (
	"fmt"
	"math"
	"time"

	"gorm.io/gorm"

	"foldwell/server/internal/locale"
)

var (
	codeAttemptLimit     = attemptLimit{action: "code", maxAttemptCount: 20, window: 24 * time.Hour}
	passwordAttemptLimit = attemptLimit{action: "password", maxAttemptCount: 10, window: 15 * time.Minute}
)

// attemptLimit allows an address maxAttemptCount attempts in the window that its first one opens.
// The counters are in PostgreSQL so that emptying Redis does not reset them.
type attemptLimit struct {
	action          string
	maxAttemptCount int
	window          time.Duration
}

type attemptCounter struct {
	AttemptCount int
	ExpiresAt    time.Time
}

// checkAttemptsRemain returns errTooManyAttempts if one more attempt would exceed the limit.
func (l attemptLimit) checkAttemptsRemain(db *gorm.DB, emailHash []byte) error {
	var counter attemptCounter
	err := db.Where("email_hash = ? AND action = ? AND expires_at > ?", emailHash, l.action, db.NowFunc()).Find(&counter).Error
	if err != nil {
		return fmt.Errorf("read %s attempts: %w", l.action, err)
	}
	return l.checkAttemptCount(counter.AttemptCount+1, counter.ExpiresAt.Sub(db.NowFunc()))
}

// recordAttempt counts one attempt atomically, and returns errTooManyAttempts if it exceeds the limit.
func (l attemptLimit) recordAttempt(db *gorm.DB, emailHash []byte) error {
	now := db.NowFunc()
	var counter attemptCounter
	err := db.Raw(`
		INSERT INTO attempt_counters AS counter (action, email_hash, attempt_count, expires_at) VALUES (?, ?, 1, ?)
		ON CONFLICT (email_hash, action) DO UPDATE SET
			attempt_count = CASE WHEN counter.expires_at > ? THEN counter.attempt_count + 1 ELSE 1 END,
			expires_at = CASE WHEN counter.expires_at > ? THEN counter.expires_at ELSE excluded.expires_at END
		RETURNING attempt_count, expires_at`,
		l.action, emailHash, now.Add(l.window), now, now).Scan(&counter).Error
	if err != nil {
		return fmt.Errorf("record %s attempt: %w", l.action, err)
	}
	return l.checkAttemptCount(counter.AttemptCount, counter.ExpiresAt.Sub(now))
}

func (l attemptLimit) resetAttempts(db *gorm.DB, emailHash []byte) error {
	return db.Where("email_hash = ? AND action = ?", emailHash, l.action).Delete(&attemptCounter{}).Error
}

func (l attemptLimit) checkAttemptCount(attemptCount int, remainingWindow time.Duration) error {
	if attemptCount <= l.maxAttemptCount {
		return nil
	}
	data := locale.Data{"Count": int(math.Ceil(remainingWindow.Minutes()))}
	if remainingWindow > time.Hour {
		data["Hours"] = int(math.Ceil(remainingWindow.Hours()))
	}
	return errTooManyAttempts.WithData(data)
}
