package drive

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"foldwell/server/internal/api"
)

type folderRow struct {
	ID             uuid.UUID
	OwnerID        uuid.UUID
	ParentID       *uuid.UUID
	Name           string
	NameKey        string
	IdempotencyKey *uuid.UUID
	FileCount      int `gorm:"->"`
	FolderCount    int `gorm:"->"`
}

func (folderRow) TableName() string { return "folders" }

func (f folderRow) toAPI() api.Folder {
	return api.Folder{
		ID:          f.ID,
		OwnerID:     f.OwnerID,
		ParentID:    f.ParentID,
		Name:        f.Name,
		FileCount:   f.FileCount,
		FolderCount: f.FolderCount,
	}
}

// CreateFolder creates a folder, with a suffix if a sibling has its name.
func (s *Service) CreateFolder(ctx context.Context, ownerID uuid.UUID, request api.NewFolder) (api.Folder, error) {
	var folder folderRow
	err := s.updateDrive(ctx, ownerID, func(tx *gorm.DB) (err error) {
		repeated := selectFoldersWithCounts(tx, ownerID).Where("idempotency_key = ?", request.IdempotencyKey)
		if folder, err = takeRow[folderRow](repeated, ErrFolderNotFound); !errors.Is(err, ErrFolderNotFound) {
			return err
		}
		folder = folderRow{
			ID:             uuid.New(),
			OwnerID:        ownerID,
			ParentID:       request.ParentID,
			Name:           request.Name,
			IdempotencyKey: request.IdempotencyKey,
		}
		return saveFolderRow(tx, &folder)
	})
	return folder.toAPI(), err
}

// UpdateFolder renames or moves a folder. It returns ErrFolderCycle for a move into its own tree.
func (s *Service) UpdateFolder(ctx context.Context, ownerID, folderID uuid.UUID, update api.FolderUpdate) (api.Folder, error) {
	var folder folderRow
	err := s.updateDrive(ctx, ownerID, func(tx *gorm.DB) (err error) {
		folder, err = takeRow[folderRow](selectFoldersWithCounts(tx, ownerID).Where("id = ?", folderID), ErrFolderNotFound)
		if err != nil {
			return err
		}
		if update.Name != nil {
			folder.Name = *update.Name
		}
		folder.ParentID = resolveFolderID(folder.ParentID, update.ParentID)

		var hasCycle bool
		err = tx.Raw("SELECT (? IN (?)) IS TRUE", folder.ParentID, selectFolderTreeIDs(tx, folderID)).Scan(&hasCycle).Error
		if err != nil {
			return fmt.Errorf("search the tree of folder %s: %w", folderID, err)
		}
		if hasCycle {
			return ErrFolderCycle
		}
		return saveFolderRow(tx, &folder)
	})
	return folder.toAPI(), err
}

// DeleteFolder deletes a folder with its subfolders and files. Linked files are retained, and
// incomplete uploads move to the root.
func (s *Service) DeleteFolder(ctx context.Context, ownerID, folderID uuid.UUID) error {
	return s.updateDrive(ctx, ownerID, func(tx *gorm.DB) error {
		if err := checkFolderOwned(tx, ownerID, &folderID); err != nil {
			return err
		}
		files := selectActiveFiles(tx, ownerID).Where("folder_id IN (?)", selectFolderTreeIDs(tx, folderID))
		if err := deleteFiles(tx, ownerID, files); err != nil {
			return err
		}
		return tx.Delete(&folderRow{ID: folderID}).Error
	})
}

func selectFoldersWithCounts(tx *gorm.DB, ownerID uuid.UUID) *gorm.DB {
	return tx.Model(&folderRow{}).Where("owner_id = ?", ownerID).Select(`folders.*,
		(SELECT count(*) FROM files WHERE folder_id = folders.id) AS file_count,
		(SELECT count(*) FROM folders AS child WHERE child.parent_id = folders.id) AS folder_count`)
}

// selectFolderTreeIDs selects folderID and the IDs of its descendants.
func selectFolderTreeIDs(tx *gorm.DB, folderID uuid.UUID) *gorm.DB {
	return tx.Raw(`WITH RECURSIVE tree AS (
		SELECT id FROM folders WHERE id = ?
		UNION SELECT folders.id FROM folders JOIN tree ON folders.parent_id = tree.id
	) SELECT id FROM tree`, folderID)
}

// checkFolderOwned returns ErrFolderNotFound unless folderID is nil or a folder of the owner.
func checkFolderOwned(tx *gorm.DB, ownerID uuid.UUID, folderID *uuid.UUID) error {
	if folderID == nil {
		return nil
	}
	_, err := takeRow[folderRow](tx.Where("id = ? AND owner_id = ?", folderID, ownerID), ErrFolderNotFound)
	return err
}

// saveFolderRow checks the parent, makes the name unique in it and upserts folder.
func saveFolderRow(tx *gorm.DB, folder *folderRow) error {
	name, err := normalizeName(folder.Name)
	if err != nil {
		return err
	}
	if err := checkFolderOwned(tx, folder.OwnerID, folder.ParentID); err != nil {
		return err
	}
	siblings := tx.Model(&folderRow{}).
		Where("container_id = ? AND id <> ?", getContainerID(folder.OwnerID, folder.ParentID), folder.ID)
	if name, err = findUniqueName(siblings, name, ""); err != nil {
		return err
	}
	folder.Name, folder.NameKey = name, strings.ToLower(name)
	if err := tx.Save(folder).Error; err != nil {
		return fmt.Errorf("save folder %s: %w", folder.ID, err)
	}
	return nil
}
