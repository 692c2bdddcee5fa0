package drive

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const removalBatchSize = 10_000

// ScheduleOwnerFileRemoval queues the removal of all stored objects of a user whom tx deletes.
func ScheduleOwnerFileRemoval(tx *gorm.DB, ownerID uuid.UUID) error {
	if err := lockOwner(tx, ownerID); err != nil {
		return err
	}
	return scheduleObjectRemoval(tx,
		"SELECT id FROM files WHERE owner_id = ? UNION SELECT id FROM uploads WHERE owner_id = ?", ownerID, ownerID)
}

// ExpireUploads deletes the uploads that received nothing for a day, which releases their quota.
func (s *Service) ExpireUploads(ctx context.Context) error {
	db, now := s.db.WithContext(ctx), s.db.NowFunc()
	if err := db.Where("expires_at <= ? AND received_bytes = size_bytes", now).Delete(&uploadRow{}).Error; err != nil {
		return fmt.Errorf("delete complete uploads: %w", err)
	}
	return scheduleObjectRemoval(db, "DELETE FROM uploads WHERE expires_at <= ? AND received_bytes < size_bytes RETURNING id", now)
}

// RemoveScheduledObjects removes one batch of queued objects from storage. One that fails stays queued.
func (s *Service) RemoveScheduledObjects(ctx context.Context) error {
	db := s.db.WithContext(ctx)
	var keys []uuid.UUID
	if err := db.Table("object_removals").Limit(removalBatchSize).Pluck("object_key", &keys).Error; err != nil {
		return fmt.Errorf("list object removals: %w", err)
	}
	var removedKeys []uuid.UUID
	var errs []error
	for _, key := range keys {
		if err := s.disk.RemoveObject(key); err != nil {
			errs = append(errs, err)
		} else {
			removedKeys = append(removedKeys, key)
		}
	}
	if len(removedKeys) > 0 {
		errs = append(errs, db.Exec("DELETE FROM object_removals WHERE object_key IN ?", removedKeys).Error)
	}
	return errors.Join(errs...)
}

// deleteFiles takes the selected files out of the drive, and deletes those that have no link.
func deleteFiles(tx *gorm.DB, ownerID uuid.UUID, files *gorm.DB) error {
	if err := files.Select("state", "folder_id").Updates(fileRow{State: fileStateRetained}).Error; err != nil {
		return fmt.Errorf("delete files of user %s: %w", ownerID, err)
	}
	return scheduleObjectRemoval(tx, `UPDATE files SET state = 'deleted', tags = '[]', search_text = ''
		WHERE owner_id = ? AND state = 'retained' AND NOT EXISTS (SELECT FROM file_links WHERE file_id = files.id)
		RETURNING id`, ownerID)
}

// scheduleObjectRemoval runs statement and queues the removal of each id that it returns.
func scheduleObjectRemoval(tx *gorm.DB, statement string, arguments ...any) error {
	err := tx.Exec("WITH objects AS (?) INSERT INTO object_removals SELECT id FROM objects ON CONFLICT DO NOTHING",
		gorm.Expr(statement, arguments...)).Error
	if err != nil {
		return fmt.Errorf("schedule object removal: %w", err)
	}
	return nil
}
