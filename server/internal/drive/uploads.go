package drive

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"foldwell/server/internal/api"
	"foldwell/server/internal/apperror"
)

const uploadIdleTimeout = 24 * time.Hour

type uploadRow struct {
	ID             uuid.UUID
	OwnerID        uuid.UUID
	FolderID       *uuid.UUID
	Name           string
	Category       api.FileCategory
	SizeBytes      int64
	ReceivedBytes  int64
	IdempotencyKey *uuid.UUID
	ExpiresAt      time.Time
}

func (uploadRow) TableName() string { return "uploads" }

// CreateUpload reserves quota for a file. An empty file is complete at once.
func (s *Service) CreateUpload(ctx context.Context, ownerID uuid.UUID, request api.NewUpload) (api.Upload, error) {
	name, err := normalizeName(request.Name)
	if err != nil {
		return api.Upload{}, err
	}
	var upload uploadRow
	err = s.updateDrive(ctx, ownerID, func(tx *gorm.DB) (err error) {
		repeated := tx.Where("owner_id = ? AND idempotency_key = ?", ownerID, request.IdempotencyKey)
		if upload, err = takeRow[uploadRow](repeated, ErrUploadNotFound); !errors.Is(err, ErrUploadNotFound) {
			return err
		}
		if err := checkFolderOwned(tx, ownerID, request.FolderID); err != nil {
			return err
		}
		if err := checkQuota(tx, ownerID, request.SizeBytes); err != nil {
			return err
		}
		upload = uploadRow{
			ID:             uuid.New(),
			OwnerID:        ownerID,
			FolderID:       request.FolderID,
			Name:           name,
			Category:       getFileType(name).category,
			SizeBytes:      request.SizeBytes,
			IdempotencyKey: request.IdempotencyKey,
		}
		if request.Category != nil {
			upload.Category = *request.Category
		}
		return s.storeChunk(tx, &upload, nil)
	})
	if err != nil {
		return api.Upload{}, err
	}
	return s.describeUpload(ctx, upload)
}

// GetUpload returns the offset to resume from, and the file once the upload is complete.
func (s *Service) GetUpload(ctx context.Context, ownerID, uploadID uuid.UUID) (api.Upload, error) {
	upload, err := getUploadRow(s.db.WithContext(ctx), ownerID, uploadID)
	if err != nil {
		return api.Upload{}, err
	}
	return s.describeUpload(ctx, upload)
}

// AppendChunk stores chunk. It returns ErrOffsetMismatch unless offset is the stored offset.
func (s *Service) AppendChunk(ctx context.Context, ownerID, uploadID uuid.UUID, offset int64, chunk []byte) (api.Upload, error) {
	upload, err := getUploadRow(s.db.WithContext(ctx), ownerID, uploadID)
	if err != nil {
		return api.Upload{}, err
	}
	if len(chunk) > MaxChunkBytes {
		return api.Upload{}, apperror.ErrRequestTooLarge
	}
	endOffset := offset + int64(len(chunk))
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		// Only the last chunk creates a file. The owner's lock always precedes the upload's.
		if endOffset == upload.SizeBytes {
			if err := lockOwner(tx, ownerID); err != nil {
				return err
			}
		}
		upload, err = getUploadRow(tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}), ownerID, uploadID)
		switch {
		case err != nil:
			return err
		case offset != upload.ReceivedBytes:
			return ErrOffsetMismatch
		case len(chunk) == 0 || endOffset > upload.SizeBytes:
			return ErrInvalidChunk
		default:
			return s.storeChunk(tx, &upload, chunk)
		}
	})
	if err != nil {
		return api.Upload{}, fmt.Errorf("append chunk to upload %s at offset %d: %w", uploadID, offset, err)
	}
	return s.describeUpload(ctx, upload)
}

// CancelUpload discards an incomplete upload. It leaves the file of a complete one in the drive.
func (s *Service) CancelUpload(ctx context.Context, ownerID, uploadID uuid.UUID) error {
	db := s.db.WithContext(ctx)
	if _, err := getUploadRow(db, ownerID, uploadID); err != nil {
		return err
	}
	return scheduleObjectRemoval(db, "DELETE FROM uploads WHERE id = ? AND received_bytes < size_bytes RETURNING id", uploadID)
}

func getUploadRow(tx *gorm.DB, ownerID, uploadID uuid.UUID) (uploadRow, error) {
	return takeRow[uploadRow](tx.Where("id = ? AND owner_id = ?", uploadID, ownerID), ErrUploadNotFound)
}

// storeChunk syncs chunk to disk before it advances the offset, so that after a crash the stored
// offset is never ahead of the stored bytes. The last offset commits with the file row.
func (s *Service) storeChunk(tx *gorm.DB, upload *uploadRow, chunk []byte) error {
	if err := s.disk.WriteChunk(upload.ID, upload.ReceivedBytes, chunk); err != nil {
		return err
	}
	now := tx.NowFunc()
	upload.ReceivedBytes += int64(len(chunk))
	upload.ExpiresAt = now.Add(uploadIdleTimeout)
	if err := tx.Save(upload).Error; err != nil || upload.ReceivedBytes < upload.SizeBytes {
		return err
	}
	return saveFileRow(tx, &fileRow{
		ID:        upload.ID,
		OwnerID:   upload.OwnerID,
		FolderID:  upload.FolderID,
		Name:      upload.Name,
		Category:  upload.Category,
		SizeBytes: upload.SizeBytes,
		State:     fileStateActive,
		CreatedAt: now,
	})
}

func (s *Service) describeUpload(ctx context.Context, upload uploadRow) (api.Upload, error) {
	result := api.Upload{ID: upload.ID, Offset: upload.ReceivedBytes}
	if upload.ReceivedBytes < upload.SizeBytes {
		return result, nil
	}
	file, err := s.GetFile(ctx, Viewer{ID: upload.OwnerID}, upload.ID)
	result.File = &file
	return result, err
}
