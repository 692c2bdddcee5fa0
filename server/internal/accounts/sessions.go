package accounts

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"foldwell/server/internal/api"
	"foldwell/server/internal/apperror"
)

const (
	sessionIdleTimeout = 90 * 24 * time.Hour
	// sessionRenewalInterval spares most requests the write of last_used_at.
	sessionRenewalInterval = 24 * time.Hour
)

// Identity is the authenticated sender of a request.
type Identity struct {
	SessionID uuid.UUID
	User      api.User
}

type sessionRow struct {
	ID         uuid.UUID
	UserID     uuid.UUID
	User       api.User
	LastUsedAt time.Time
}

func (sessionRow) TableName() string { return "sessions" }

// AuthenticateToken loads the session that token names. It returns apperror.ErrUnauthorized
// if the token is invalid, or if its session is revoked or has expired.
func (s *Service) AuthenticateToken(ctx context.Context, token string) (Identity, error) {
	sessionID, err := s.parseSessionID(token)
	if err != nil {
		return Identity{}, apperror.ErrUnauthorized
	}
	db := s.db.WithContext(ctx)
	now := db.NowFunc()
	var session sessionRow
	result := db.InnerJoins("User").Where("sessions.id = ? AND last_used_at > ?", sessionID, now.Add(-sessionIdleTimeout)).Find(&session)
	if result.Error != nil {
		return Identity{}, fmt.Errorf("load session: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return Identity{}, apperror.ErrUnauthorized
	}
	if now.Sub(session.LastUsedAt) > sessionRenewalInterval {
		if err := db.Model(&sessionRow{ID: sessionID}).Update("last_used_at", now).Error; err != nil {
			return Identity{}, fmt.Errorf("renew session: %w", err)
		}
	}
	return Identity{SessionID: sessionID, User: session.User}, nil
}

// RevokeSession invalidates the token of sessionID and removes its push token.
func (s *Service) RevokeSession(ctx context.Context, sessionID uuid.UUID) error {
	return s.db.WithContext(ctx).Delete(&sessionRow{ID: sessionID}).Error
}

func (s *Service) createSession(tx *gorm.DB, user api.User) (api.Session, error) {
	session := sessionRow{ID: uuid.New(), UserID: user.ID, LastUsedAt: tx.NowFunc()}
	if err := tx.Omit("User").Create(&session).Error; err != nil {
		return api.Session{}, fmt.Errorf("create session of user %s: %w", user.ID, err)
	}
	claims := jwt.RegisteredClaims{ID: session.ID.String(), Subject: user.ID.String()}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.secret)
	return api.Session{Token: token, User: user}, err
}

func (s *Service) parseSessionID(token string) (uuid.UUID, error) {
	var claims jwt.RegisteredClaims
	getSecret := func(*jwt.Token) (any, error) { return s.secret, nil }
	if _, err := jwt.ParseWithClaims(token, &claims, getSecret, jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name})); err != nil {
		return uuid.Nil, err
	}
	return uuid.Parse(claims.ID)
}
