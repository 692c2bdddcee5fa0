// Package requesters holds the ownership rules that orders and consultations share.
package requesters

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"foldwell/server/internal/api"
)

// ListRequesters returns the contact details of the users in userIDs, keyed by user id.
func ListRequesters(db *gorm.DB, userIDs []uuid.UUID) (map[uuid.UUID]*api.Requester, error) {
	var rows []struct {
		ID uuid.UUID
		api.Requester
	}
	err := db.Table("users").Select("id, display_name, org, email").Where("id IN ?", userIDs).Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list %d requesters: %w", len(userIDs), err)
	}
	requestersByID := make(map[uuid.UUID]*api.Requester, len(rows))
	for _, row := range rows {
		requestersByID[row.ID] = &row.Requester
	}
	return requestersByID, nil
}

// GetRequester returns the contact details of the user with userID, or nil after account deletion.
func GetRequester(db *gorm.DB, userID uuid.UUID) (*api.Requester, error) {
	requestersByID, err := ListRequesters(db, []uuid.UUID{userID})
	return requestersByID[userID], err
}
