package drive

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"foldwell/server/internal/api"
)

// GetStorageUsage returns the bytes that the owner's files and incomplete uploads use.
func (s *Service) GetStorageUsage(ctx context.Context, ownerID uuid.UUID) (api.StorageUsage, error) {
	usedBytes, err := sumUsedBytes(s.db.WithContext(ctx), ownerID)
	return api.StorageUsage{UsedBytes: usedBytes, QuotaBytes: QuotaBytes, MaxFileBytes: MaxFileBytes}, err
}

// checkQuota returns an error unless a file of sizeBytes fits. The caller holds the owner's lock.
func checkQuota(tx *gorm.DB, ownerID uuid.UUID, sizeBytes int64) error {
	if sizeBytes > MaxFileBytes {
		return ErrFileTooLarge
	}
	usedBytes, err := sumUsedBytes(tx, ownerID)
	if err == nil && usedBytes+sizeBytes > QuotaBytes {
		return ErrQuotaExceeded
	}
	return err
}

func sumUsedBytes(tx *gorm.DB, ownerID uuid.UUID) (int64, error) {
	var usedBytes int64
	err := tx.Raw(`SELECT COALESCE(sum(size_bytes), 0) FROM (
		SELECT size_bytes FROM files WHERE owner_id = ? AND state = 'active'
		UNION ALL SELECT size_bytes FROM uploads WHERE owner_id = ? AND received_bytes < size_bytes
	) AS sizes`, ownerID, ownerID).Scan(&usedBytes).Error
	if err != nil {
		return 0, fmt.Errorf("sum the storage of user %s: %w", ownerID, err)
	}
	return usedBytes, nil
}
