package requesters

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"foldwell/server/internal/api"
	"foldwell/server/internal/database"
	"foldwell/server/internal/points"
)

// FindRecord returns the record with recordID if viewer owns it or is staff.
// Otherwise it returns apperror.ErrNotFound.
func FindRecord[Row any](db *gorm.DB, viewer api.User, recordID uuid.UUID) (Row, error) {
	if viewer.Role != api.RoleStaff {
		db = db.Where("owner_id = ?", viewer.ID)
	}
	var row Row
	if err := db.Take(&row, "id = ?", recordID).Error; err != nil {
		return row, fmt.Errorf("find record %s: %w", recordID, database.TranslateNotFound(err))
	}
	return row, nil
}

// LockRecord is FindRecord with a row lock. It locks the owner's user row first, in the same order
// as account deletion, to avoid a deadlock.
func LockRecord[Row any](tx *gorm.DB, viewer api.User, recordID uuid.UUID) (Row, error) {
	var row Row
	ownerQuery := tx.Model(&row).Select("owner_id").Where("id = ?", recordID)
	if err := tx.Exec("SELECT FROM users WHERE id = (?) FOR NO KEY UPDATE", ownerQuery).Error; err != nil {
		return row, fmt.Errorf("lock owner of record %s: %w", recordID, err)
	}
	return FindRecord[Row](tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}), viewer, recordID)
}

// FindRepeatedRequest loads into row the owner's record with idempotencyKey, if there is one.
// It locks the user row, so concurrent requests with one key create one record.
func FindRepeatedRequest[Row any](tx *gorm.DB, row *Row, ownerID uuid.UUID, idempotencyKey *uuid.UUID) (bool, error) {
	if _, err := points.LockBalance(tx, ownerID); err != nil {
		return false, err
	}
	result := tx.Where("owner_id = ? AND idempotency_key = ?", ownerID, idempotencyKey).Find(row)
	if result.Error != nil {
		return false, fmt.Errorf("find request by idempotency key %v: %w", idempotencyKey, result.Error)
	}
	return result.RowsAffected > 0, nil
}
