// Package accounts implements sign-in, sessions, the profile and account deletion.
package accounts

import (
	"cmp"
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"errors"
	"strings"

	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"foldwell/server/internal/apperror"
	"foldwell/server/internal/mail"
)

// ErrAgreementRequired refuses a user who has not accepted the agreement.
var ErrAgreementRequired = apperror.New(apperror.KindForbidden, "agreement_required")

var (
	errInvalidEmail       = apperror.New(apperror.KindInvalid, "invalid_email")
	errPasswordTooShort   = apperror.New(apperror.KindInvalid, "password_too_short")
	errPasswordTooLong    = apperror.New(apperror.KindInvalid, "password_too_long")
	errInvalidCode        = apperror.New(apperror.KindUnauthorized, "invalid_code")
	errInvalidCredentials = apperror.New(apperror.KindUnauthorized, "invalid_credentials")
	errCodeRecentlySent   = apperror.New(apperror.KindRateLimited, "code_recently_sent")
	errTooManyAttempts    = apperror.New(apperror.KindRateLimited, "too_many_attempts")
	errMailUnavailable    = apperror.New(apperror.KindUnavailable, "mail_unavailable")
)

// Service manages accounts. Its responses never reveal whether an address has an account.
type Service struct {
	db               *gorm.DB
	mailer           mail.Mailer
	secret           []byte
	passwordHashCost int
}

// NewService returns a Service that signs tokens and hashes codes with secret.
// A passwordHashCost of 0 selects bcrypt.DefaultCost.
func NewService(db *gorm.DB, mailer mail.Mailer, secret string, passwordHashCost int) *Service {
	return &Service{db: db, mailer: mailer, secret: []byte(secret), passwordHashCost: cmp.Or(passwordHashCost, bcrypt.DefaultCost)}
}

// DeleteExpiredRows removes expired codes, attempt counters and sessions.
func (s *Service) DeleteExpiredRows(ctx context.Context) error {
	db := s.db.WithContext(ctx)
	now := db.NowFunc()
	return errors.Join(
		db.Where("sent_at <= ?", now.Add(-codeLifetime)).Delete(&signInCode{}).Error,
		db.Where("expires_at <= ?", now).Delete(&attemptCounter{}).Error,
		db.Where("last_used_at <= ?", now.Add(-sessionIdleTimeout)).Delete(&sessionRow{}).Error,
	)
}

// computeHash is keyed, because an unkeyed hash of a 6-digit code is reversed by enumeration.
func (s *Service) computeHash(values ...string) []byte {
	hash := hmac.New(sha256.New, s.secret)
	hash.Write([]byte(strings.Join(values, "\x00")))
	return hash.Sum(nil)
}
