package drive

import (
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"foldwell/server/internal/api"
)

type fileState string

const (
	fileStateActive   fileState = "active"
	fileStateRetained fileState = "retained"
)

type fileRow struct {
	ID         uuid.UUID
	OwnerID    uuid.UUID
	FolderID   *uuid.UUID
	Name       string
	NameKey    string
	SearchText string
	Category   api.FileCategory
	Tags       []string `gorm:"serializer:json"`
	SizeBytes  int64
	Mime       string
	State      fileState
	CreatedAt  time.Time
}

func (fileRow) TableName() string { return "files" }

func (f fileRow) toAPI() api.DriveFile {
	return api.DriveFile{
		ID:         f.ID,
		OwnerID:    f.OwnerID,
		FolderID:   f.FolderID,
		Name:       f.Name,
		Category:   f.Category,
		Tags:       f.Tags,
		SizeBytes:  f.SizeBytes,
		Mime:       f.Mime,
		IsRetained: f.State == fileStateRetained,
		CreatedAt:  f.CreatedAt.UTC(),
	}
}

// selectActiveFiles selects the files that the owner sees in the drive.
func selectActiveFiles(tx *gorm.DB, ownerID uuid.UUID) *gorm.DB {
	return tx.Model(&fileRow{}).Where("owner_id = ? AND state = 'active'", ownerID)
}

func getActiveFile(tx *gorm.DB, ownerID, fileID uuid.UUID) (fileRow, error) {
	return takeRow[fileRow](selectActiveFiles(tx, ownerID).Where("id = ?", fileID), ErrFileNotFound)
}

// saveFileRow makes the name unique in its folder, derives the other columns and upserts file.
// The caller holds the owner's lock.
func saveFileRow(tx *gorm.DB, file *fileRow) error {
	siblings := selectActiveFiles(tx, file.OwnerID).
		Where("container_id = ? AND id <> ?", getContainerID(file.OwnerID, file.FolderID), file.ID)
	stem, extension := splitExtension(file.Name)
	name, err := findUniqueName(siblings, stem, extension)
	if err != nil {
		return err
	}
	file.Name, file.NameKey, file.Mime = name, strings.ToLower(name), getFileType(name).mime
	file.Tags = normalizeTags(file.Tags)
	file.SearchText = strings.ToLower(name + " " + strings.Join(file.Tags, " "))
	if err := tx.Save(file).Error; err != nil {
		return fmt.Errorf("save file %s: %w", file.ID, err)
	}
	return nil
}
