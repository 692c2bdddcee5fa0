package drive

import (
	"context"
	"time"

	"github.com/google/uuid"

	"foldwell/server/internal/api"
	"foldwell/server/internal/database"
	"foldwell/server/internal/pagination"
)

var filesNewestFirst = pagination.Order[fileRow, time.Time]{
	Column:       "created_at",
	IDColumn:     "id",
	IsDescending: true,
	GetKey:       func(file fileRow) (time.Time, uuid.UUID) { return file.CreatedAt, file.ID },
}

var foldersByName = pagination.Order[folderRow, string]{
	Column:   "name_key",
	IDColumn: "id",
	GetKey:   func(folder folderRow) (string, uuid.UUID) { return folder.NameKey, folder.ID },
}

// ListFiles returns one page of a folder, newest first. A search or a category filter without a
// folder covers all folders.
func (s *Service) ListFiles(ctx context.Context, ownerID uuid.UUID, params api.ListFilesParams) (api.FilePage, error) {
	db := s.db.WithContext(ctx)
	if err := checkFolderOwned(db, ownerID, params.FolderID); err != nil {
		return api.FilePage{}, err
	}
	terms := database.SplitSearchTerms(params.Query)
	query := database.FilterByTerms(selectActiveFiles(db, ownerID), "search_text", terms)
	if params.Category != nil {
		query = query.Where("category = ?", params.Category)
	}
	if params.FolderID != nil || (len(terms) == 0 && params.Category == nil) {
		query = query.Where("container_id = ?", getContainerID(ownerID, params.FolderID))
	}
	rows, nextCursor, err := filesNewestFirst.FindPage(query, params.Cursor, params.Limit)
	page := api.FilePage{Items: make([]api.DriveFile, len(rows)), NextCursor: nextCursor}
	for index, row := range rows {
		page.Items[index] = row.toAPI()
	}
	return page, err
}

// ListFolders returns one page of subfolders by name. A search without a parent covers all folders.
func (s *Service) ListFolders(ctx context.Context, ownerID uuid.UUID, params api.ListFoldersParams) (api.FolderPage, error) {
	db := s.db.WithContext(ctx)
	if err := checkFolderOwned(db, ownerID, params.ParentID); err != nil {
		return api.FolderPage{}, err
	}
	terms := database.SplitSearchTerms(params.Query)
	query := database.FilterByTerms(selectFoldersWithCounts(db, ownerID), "name_key", terms)
	if params.ParentID != nil || len(terms) == 0 {
		query = query.Where("container_id = ?", getContainerID(ownerID, params.ParentID))
	}
	rows, nextCursor, err := foldersByName.FindPage(query, params.Cursor, params.Limit)
	page := api.FolderPage{Items: make([]api.Folder, len(rows)), NextCursor: nextCursor}
	for index, row := range rows {
		page.Items[index] = row.toAPI()
	}
	return page, err
}
