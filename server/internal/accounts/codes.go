package accounts

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"errors"
	"fmt"
	"math"
	"math/big"
	"strings"
	"time"

	"golang.org/x/text/width"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"foldwell/server/internal/api"
	"foldwell/server/internal/locale"
	"foldwell/server/internal/mail"
)

const (
	codeLifetime       = 10 * time.Minute
	codeResendInterval = time.Minute
	maxAttemptsPerCode = 5
)

type signInCode struct {
	EmailHash    []byte
	CodeHash     []byte
	AttemptCount int
	SentAt       time.Time
}

// RequestCode e-mails a new code, which replaces any earlier one for the address.
// It sends within the request, so that the user learns of a failure and the code is never stored.
func (s *Service) RequestCode(ctx context.Context, email string, language api.Language) error {
	email, err := normalizeEmail(email)
	if err != nil {
		return err
	}
	db, emailHash := s.db.WithContext(ctx), s.computeHash(email)
	if err := codeAttemptLimit.checkAttemptsRemain(db, emailHash); err != nil {
		return err
	}
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return fmt.Errorf("generate code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)
	row := signInCode{EmailHash: emailHash, CodeHash: s.computeHash(email, code), SentAt: db.NowFunc()}
	if err := storeCode(db, row); err != nil {
		return err
	}

	data := locale.Data{"Code": code, "Minutes": int(codeLifetime.Minutes())}
	err = s.mailer.SendMessage(ctx, mail.Message{
		To:      email,
		Subject: locale.Translate(language, "accounts.code_email.subject", data),
		Body:    locale.Translate(language, "accounts.code_email.body", data),
	})
	if err != nil {
		return errors.Join(errMailUnavailable, err, deleteCode(db, emailHash))
	}
	return nil
}

// VerifyCode signs in with a code. It creates the account, in language, if there is none.
// With a password, it also sets that password and revokes the account's other sessions.
func (s *Service) VerifyCode(ctx context.Context, request api.CodeVerification, language api.Language) (api.Session, error) {
	email, err := normalizeEmail(request.Email)
	if err != nil {
		return api.Session{}, err
	}
	if request.Password != nil {
		if err := validatePassword(*request.Password); err != nil {
			return api.Session{}, err
		}
	}

	var session api.Session
	var isCodeCorrect bool
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// A wrong code is not an error here, because the transaction must commit the failed attempt.
		if isCodeCorrect, err = s.consumeCode(tx, email, request.Code); err != nil || !isCodeCorrect {
			return err
		}
		user, err := findOrCreateUser(tx, email, language)
		if err != nil {
			return err
		}
		if request.Password != nil {
			if err := s.setPassword(tx, user, *request.Password); err != nil {
				return err
			}
		}
		session, err = s.createSession(tx, user)
		return err
	})
	if err == nil && !isCodeCorrect {
		return session, errInvalidCode
	}
	return session, err
}

// consumeCode deletes the live code of email if input matches it, and otherwise counts a failure.
func (s *Service) consumeCode(tx *gorm.DB, email, input string) (bool, error) {
	emailHash := s.computeHash(email)
	var row signInCode
	result := tx.Model(&row).Clauses(clause.Returning{}).
		Where("email_hash = ? AND sent_at > ? AND attempt_count < ?", emailHash, tx.NowFunc().Add(-codeLifetime), maxAttemptsPerCode).
		Update("attempt_count", gorm.Expr("attempt_count + 1"))
	if result.Error != nil {
		return false, fmt.Errorf("count code attempt: %w", result.Error)
	}
	if err := codeAttemptLimit.checkAttemptsRemain(tx, emailHash); err != nil || result.RowsAffected == 0 {
		return false, err
	}
	// A pasted code may contain spaces, and Chinese keyboards may produce full-width digits.
	code := strings.Join(strings.Fields(width.Narrow.String(input)), "")
	if !hmac.Equal(row.CodeHash, s.computeHash(email, code)) {
		return false, codeAttemptLimit.recordAttempt(tx, emailHash)
	}
	return true, deleteCode(tx, emailHash)
}

// storeCode returns errCodeRecentlySent if the address received a code within codeResendInterval.
func storeCode(db *gorm.DB, row signInCode) error {
	result := db.Exec(`
		INSERT INTO sign_in_codes (attempt_count, email_hash, code_hash, sent_at) VALUES (0, ?, ?, ?)
		ON CONFLICT (email_hash) DO UPDATE SET attempt_count = 0, code_hash = excluded.code_hash, sent_at = excluded.sent_at
		WHERE sign_in_codes.sent_at <= ?`,
		row.EmailHash, row.CodeHash, row.SentAt, row.SentAt.Add(-codeResendInterval))
	if result.Error != nil || result.RowsAffected == 1 {
		return result.Error
	}
	var previous signInCode
	if err := db.Where("email_hash = ?", row.EmailHash).Find(&previous).Error; err != nil {
		return fmt.Errorf("read previous code: %w", err)
	}
	remainingInterval := previous.SentAt.Add(codeResendInterval).Sub(row.SentAt)
	return errCodeRecentlySent.WithData(locale.Data{"Count": max(1, int(math.Ceil(remainingInterval.Seconds())))})
}

func deleteCode(db *gorm.DB, emailHash []byte) error {
	return db.Where("email_hash = ?", emailHash).Delete(&signInCode{}).Error
}
