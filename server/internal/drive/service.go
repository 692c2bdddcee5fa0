// Package drive keeps each user's files and folders: uploads, the quota, links to other records
// and previews.
package drive

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"foldwell/server/internal/apperror"
	"foldwell/server/internal/storage"
)

// Size limits.
const (
	MaxFileBytes  = 100 << 20
	QuotaBytes    = 5 << 30
	MaxChunkBytes = 1 << 20
)

// Errors that users may see.
var (
	ErrFileNotFound   = apperror.New(apperror.KindNotFound, "file_not_found")
	ErrFolderNotFound = apperror.New(apperror.KindNotFound, "folder_not_found")
	ErrFolderCycle    = apperror.New(apperror.KindConflict, "folder_cycle")
	ErrFileTooLarge   = apperror.New(apperror.KindTooLarge, "file_too_large")
	ErrQuotaExceeded  = apperror.New(apperror.KindTooLarge, "quota_exceeded")
	ErrUploadNotFound = apperror.New(apperror.KindNotFound, "upload_not_found")
	ErrOffsetMismatch = apperror.New(apperror.KindConflict, "upload_offset_mismatch")
	ErrInvalidChunk   = apperror.New(apperror.KindInvalid, "upload_chunk_invalid")
)

// Service implements the drive.
type Service struct {
	db   *gorm.DB
	disk *storage.Disk
}

// NewService returns a Service that keeps file content on disk.
func NewService(db *gorm.DB, disk *storage.Disk) *Service {
	return &Service{db: db, disk: disk}
}

// updateDrive runs update in a transaction that holds the owner's lock.
func (s *Service) updateDrive(ctx context.Context, ownerID uuid.UUID, update func(tx *gorm.DB) error) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := lockOwner(tx, ownerID); err != nil {
			return err
		}
		return update(tx)
	})
}

// lockOwner serializes changes to one user's quota, names, folder tree and links.
func lockOwner(tx *gorm.DB, ownerID uuid.UUID) error {
	if err := tx.Exec("SELECT FROM users WHERE id = ? FOR NO KEY UPDATE", ownerID).Error; err != nil {
		return fmt.Errorf("lock user %s: %w", ownerID, err)
	}
	return nil
}

// takeRow returns the row that query selects, or notFoundErr.
func takeRow[Row any](query *gorm.DB, notFoundErr error) (Row, error) {
	var row Row
	err := query.Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return row, notFoundErr
	}
	return row, err
}

// getContainerID returns the value of the container_id column for entries of folderID.
func getContainerID(ownerID uuid.UUID, folderID *uuid.UUID) uuid.UUID {
	if folderID == nil {
		return ownerID
	}
	return *folderID
}
