package accounts

import (
	"context"
	"fmt"
	"unicode/utf8"

	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"foldwell/server/internal/api"
	"foldwell/server/internal/locale"
)

const (
	minPasswordLength = 8
	// maxPasswordBytes is the input limit of bcrypt.
	maxPasswordBytes = 72
)

// SignInWithPassword returns a new session, or the same refusal for a wrong password,
// an account without a password and an unknown address.
func (s *Service) SignInWithPassword(ctx context.Context, credentials api.PasswordCredentials) (api.Session, error) {
	email, err := normalizeEmail(credentials.Email)
	if err != nil {
		return api.Session{}, err
	}
	db, emailHash := s.db.WithContext(ctx), s.computeHash(email)
	if err := passwordAttemptLimit.recordAttempt(db, emailHash); err != nil {
		return api.Session{}, err
	}
	var passwordHash string
	if err := db.Raw("SELECT password_hash FROM users WHERE email = ?", email).Scan(&passwordHash).Error; err != nil {
		return api.Session{}, fmt.Errorf("read password hash: %w", err)
	}
	if !s.isPasswordCorrect(passwordHash, credentials.Password) {
		return api.Session{}, errInvalidCredentials
	}

	var session api.Session
	err = db.Transaction(func(tx *gorm.DB) error {
		// The password may have been replaced during the comparison.
		var user api.User
		result := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthShare}).
			Where("email = ? AND password_hash = ?", email, passwordHash).Find(&user)
		if result.Error != nil {
			return fmt.Errorf("lock user: %w", result.Error)
		}
		if result.RowsAffected == 0 {
			return errInvalidCredentials
		}
		if session, err = s.createSession(tx, user); err != nil {
			return err
		}
		return passwordAttemptLimit.resetAttempts(tx, emailHash)
	})
	return session, err
}

// setPassword also revokes every session of user and lifts the limit on password attempts.
func (s *Service) setPassword(tx *gorm.DB, user api.User, password string) error {
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(password), s.passwordHashCost)
	if err != nil {
		return fmt.Errorf("hash password: %w", err)
	}
	if _, err := updateUser(tx, user.ID, map[string]any{"password_hash": string(passwordHash)}); err != nil {
		return err
	}
	if err := tx.Where("user_id = ?", user.ID).Delete(&sessionRow{}).Error; err != nil {
		return fmt.Errorf("revoke sessions of user %s: %w", user.ID, err)
	}
	return passwordAttemptLimit.resetAttempts(tx, s.computeHash(user.Email))
}

func validatePassword(password string) error {
	if len(password) > maxPasswordBytes {
		return errPasswordTooLong
	}
	if utf8.RuneCountInString(password) < minPasswordLength {
		return errPasswordTooShort.WithData(locale.Data{"Count": minPasswordLength})
	}
	return nil
}

func (s *Service) isPasswordCorrect(passwordHash, password string) bool {
	if len(password) > maxPasswordBytes {
		return false
	}
	if passwordHash == "" {
		// Hashing takes as long as a comparison, so the response time does not reveal an account.
		_, _ = bcrypt.GenerateFromPassword([]byte(password), s.passwordHashCost)
		return false
	}
	return bcrypt.CompareHashAndPassword([]byte(passwordHash), []byte(password)) == nil
}
