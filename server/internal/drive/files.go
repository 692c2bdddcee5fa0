package drive

import (
	"context"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"gorm.io/gorm"

	"foldwell/server/internal/api"
)

// Viewer is the user who reads a file.
type Viewer struct {
	ID      uuid.UUID
	IsStaff bool
}

// GetFile returns an active or retained file of viewer. Staff get only a file that an order or
// consultation references.
func (s *Service) GetFile(ctx context.Context, viewer Viewer, fileID uuid.UUID) (api.DriveFile, error) {
	query := s.db.WithContext(ctx).Where("id = ? AND state <> 'deleted'", fileID)
	if viewer.IsStaff {
		query = query.Where("EXISTS (SELECT FROM file_links WHERE file_id = files.id AND kind <> ?)", LinkKindFeedback)
	} else {
		query = query.Where("owner_id = ?", viewer.ID)
	}
	file, err := takeRow[fileRow](query, ErrFileNotFound)
	return file.toAPI(), err
}

// UpdateFile changes the fields that update specifies.
func (s *Service) UpdateFile(ctx context.Context, ownerID, fileID uuid.UUID, update api.FileUpdate) (api.DriveFile, error) {
	var file fileRow
	err := s.updateDrive(ctx, ownerID, func(tx *gorm.DB) (err error) {
		if file, err = getActiveFile(tx, ownerID, fileID); err != nil {
			return err
		}
		if update.Name != nil {
			if file.Name, err = normalizeName(*update.Name); err != nil {
				return err
			}
		}
		if update.Category != nil {
			file.Category = *update.Category
		}
		if update.Tags != nil {
			file.Tags = *update.Tags
		}
		file.FolderID = resolveFolderID(file.FolderID, update.FolderID)
		if err := checkFolderOwned(tx, ownerID, file.FolderID); err != nil {
			return err
		}
		return saveFileRow(tx, &file)
	})
	return file.toAPI(), err
}

// DeleteFile removes a file from the drive. A linked file is retained.
func (s *Service) DeleteFile(ctx context.Context, ownerID, fileID uuid.UUID) error {
	return s.updateDrive(ctx, ownerID, func(tx *gorm.DB) error {
		if _, err := getActiveFile(tx, ownerID, fileID); err != nil {
			return err
		}
		return deleteFiles(tx, ownerID, selectActiveFiles(tx, ownerID).Where("id = ?", fileID))
	})
}

// resolveFolderID returns currentID when update is absent, and nil, the root, when it is null.
func resolveFolderID(currentID *uuid.UUID, update nullable.Nullable[uuid.UUID]) *uuid.UUID {
	switch {
	case !update.IsSpecified():
		return currentID
	case update.IsNull():
		return nil
	default:
		return new(update.MustGet())
	}
}
