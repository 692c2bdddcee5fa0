package accounts

import (
	"context"
	"fmt"
	"net/mail"
	"regexp"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"foldwell/server/internal/api"
	"foldwell/server/internal/apperror"
	"foldwell/server/internal/database"
	"foldwell/server/internal/points"
)

// maxEmailBytes is the limit of RFC 5321.
const maxEmailBytes = 254

// emailPattern adds two rules to net/mail: printable ASCII only, and a domain with a dot.
var emailPattern = regexp.MustCompile(`^[!-~]+@[a-z0-9-]+(\.[a-z0-9-]+)+$`)

// GetUserByEmail returns the user with the address email, or apperror.ErrNotFound.
func GetUserByEmail(db *gorm.DB, email string) (api.User, error) {
	var user api.User
	email, err := normalizeEmail(email)
	if err != nil {
		return user, err
	}
	err = db.Where("email = ?", email).Take(&user).Error
	return user, database.TranslateNotFound(err)
}

// SetRole changes the role of a user. No HTTP route calls it.
func SetRole(db *gorm.DB, userID uuid.UUID, role api.Role) (api.User, error) {
	return updateUser(db, userID, map[string]any{"role": role})
}

// AcceptAgreement records the time of the first acceptance.
func (s *Service) AcceptAgreement(ctx context.Context, userID uuid.UUID) (api.User, error) {
	agreedAt := gorm.Expr("coalesce(agreed_at, ?)", s.db.NowFunc())
	return updateUser(s.db.WithContext(ctx), userID, map[string]any{"agreed_at": agreedAt})
}

// UpdateProfile changes the fields that are present in update.
func (s *Service) UpdateProfile(ctx context.Context, userID uuid.UUID, update api.AccountUpdate) (api.User, error) {
	changes := map[string]any{"language": gorm.Expr("coalesce(?, language)", update.Language)}
	textFields := map[string]*string{"display_name": update.DisplayName, "org": update.Org, "job_title": update.JobTitle}
	for column, value := range textFields {
		if value != nil {
			changes[column] = strings.Join(strings.Fields(*value), " ")
		}
	}
	return updateUser(s.db.WithContext(ctx), userID, changes)
}

func updateUser(db *gorm.DB, userID uuid.UUID, changes map[string]any) (api.User, error) {
	var user api.User
	result := db.Model(&user).Clauses(clause.Returning{}).Where("id = ?", userID).Updates(changes)
	if result.Error != nil {
		return user, fmt.Errorf("update user %s: %w", userID, result.Error)
	}
	if result.RowsAffected == 0 {
		return user, apperror.ErrNotFound
	}
	return user, nil
}

// findOrCreateUser credits the sign-up points to a new user in the same transaction.
func findOrCreateUser(tx *gorm.DB, email string, language api.Language) (api.User, error) {
	newUser := api.User{ID: uuid.New(), Email: email, Role: api.RoleResearcher, Language: language}
	result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&newUser)
	if result.Error != nil {
		return api.User{}, fmt.Errorf("create user: %w", result.Error)
	}
	if result.RowsAffected == 1 {
		if err := points.AddPoints(tx, newUser.ID, api.PointsReasonSignup, points.SignupCredit); err != nil {
			return api.User{}, err
		}
	}
	return GetUserByEmail(tx, email)
}

func normalizeEmail(input string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(input))
	address, err := mail.ParseAddress(email)
	if err != nil || address.Address != email || len(email) > maxEmailBytes || !emailPattern.MatchString(email) {
		return "", errInvalidEmail
	}
	return email, nil
}
