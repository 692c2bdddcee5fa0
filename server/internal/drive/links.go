package drive

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"foldwell/server/internal/api"
)

// LinkKind is the kind of record that references a file.
type LinkKind string

// Each kind of link retains its file. Feedback gives staff no access to it.
const (
	LinkKindOrder        LinkKind = "order"
	LinkKindConsultation LinkKind = "consultation"
	LinkKindFeedback     LinkKind = "feedback"
)

// Link identifies a record, with the optional fields that the deletion warning shows of it.
type Link struct {
	Kind        LinkKind
	RecordID    uuid.UUID
	OrderName   *string
	OrderNumber *string
	Service     *api.OrderService
	Topic       *api.ConsultTopic
}

type linkRow struct {
	Link
	FileID uuid.UUID
}

func (linkRow) TableName() string { return "file_links" }

// DeduplicateFileIDs returns the first occurrence of each of fileIDs. The result is never nil.
func DeduplicateFileIDs(fileIDs []uuid.UUID) []uuid.UUID {
	distinctIDs := []uuid.UUID{}
	for _, fileID := range fileIDs {
		if !slices.Contains(distinctIDs, fileID) {
			distinctIDs = append(distinctIDs, fileID)
		}
	}
	return distinctIDs
}

// CheckFilesOwned returns ErrFileNotFound unless each of fileIDs is in the owner's drive.
func CheckFilesOwned(tx *gorm.DB, ownerID uuid.UUID, fileIDs []uuid.UUID) error {
	for _, fileID := range fileIDs {
		if _, err := getActiveFile(tx, ownerID, fileID); err != nil {
			return err
		}
	}
	return nil
}

// LinkFiles makes fileIDs outlive their deletion from the drive. It returns
// ErrFileNotFound unless each is an active or retained file of the owner.
func LinkFiles(tx *gorm.DB, ownerID uuid.UUID, fileIDs []uuid.UUID, link Link) error {
	if len(fileIDs) == 0 {
		return nil
	}
	if err := lockOwner(tx, ownerID); err != nil {
		return err
	}
	rows := make([]linkRow, len(fileIDs))
	for index, fileID := range fileIDs {
		file := tx.Where("id = ? AND owner_id = ? AND state <> 'deleted'", fileID, ownerID)
		if _, err := takeRow[fileRow](file, ErrFileNotFound); err != nil {
			return err
		}
		rows[index] = linkRow{Link: link, FileID: fileID}
	}
	if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&rows).Error; err != nil {
		return fmt.Errorf("link files to %s %s: %w", link.Kind, link.RecordID, err)
	}
	return nil
}

// ListAttachments describes linked files in the order of fileIDs, with one query. A retained file
// is not marked as deleted.
func ListAttachments(tx *gorm.DB, fileIDs []uuid.UUID) ([]api.Attachment, error) {
	return listAttachments(tx, fileIDs, fileStateActive, fileStateRetained)
}

// ListUnlinkedAttachments is ListAttachments for references without a link, such as chat's: a
// file that left the drive is marked as deleted.
func ListUnlinkedAttachments(tx *gorm.DB, fileIDs []uuid.UUID) ([]api.Attachment, error) {
	return listAttachments(tx, fileIDs, fileStateActive)
}

func listAttachments(tx *gorm.DB, fileIDs []uuid.UUID, readableStates ...fileState) ([]api.Attachment, error) {
	attachments := make([]api.Attachment, 0, len(fileIDs))
	if len(fileIDs) == 0 {
		return attachments, nil
	}
	var files []fileRow
	if err := tx.Where("id IN ?", fileIDs).Find(&files).Error; err != nil {
		return nil, fmt.Errorf("list %d attachments: %w", len(fileIDs), err)
	}
	filesByID := make(map[uuid.UUID]fileRow, len(files))
	for _, file := range files {
		filesByID[file.ID] = file
	}
	for _, fileID := range fileIDs {
		if file, exists := filesByID[fileID]; exists {
			attachments = append(attachments, api.Attachment{
				ID:        file.ID,
				Name:      file.Name,
				Category:  file.Category,
				SizeBytes: file.SizeBytes,
				IsDeleted: !slices.Contains(readableStates, file.State),
			})
		}
	}
	return attachments, nil
}

// ListFileLinks returns the orders and consultations that reference a file.
func (s *Service) ListFileLinks(ctx context.Context, ownerID, fileID uuid.UUID) (api.FileLinkList, error) {
	if _, err := s.GetFile(ctx, Viewer{ID: ownerID}, fileID); err != nil {
		return api.FileLinkList{}, err
	}
	return listRequestLinks(selectLinks(s.db.WithContext(ctx)).Where("file_id = ?", fileID))
}

// ListFolderLinks returns the orders and consultations that reference any file below a folder.
func (s *Service) ListFolderLinks(ctx context.Context, ownerID, folderID uuid.UUID) (api.FileLinkList, error) {
	db := s.db.WithContext(ctx)
	if err := checkFolderOwned(db, ownerID, &folderID); err != nil {
		return api.FileLinkList{}, err
	}
	return listRequestLinks(selectLinks(db).Where("folder_id IN (?)", selectFolderTreeIDs(db, folderID)))
}

func selectLinks(tx *gorm.DB) *gorm.DB {
	return tx.Table("file_links").Joins("JOIN files ON files.id = file_id")
}

func listRequestLinks(links *gorm.DB) (api.FileLinkList, error) {
	list := api.FileLinkList{Items: []api.FileLink{}}
	err := links.Select("file_links.*, files.name AS file_name").Where("kind <> ?", LinkKindFeedback).
		Order("name_key, order_number, record_id").Scan(&list.Items).Error
	if err != nil {
		return list, fmt.Errorf("list file links: %w", err)
	}
	return list, nil
}
