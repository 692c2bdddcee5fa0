package drive

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"slices"
	"strings"

	"github.com/google/uuid"

	"foldwell/server/internal/api"
	"foldwell/server/internal/database"
)

// SaveFile stores generated content in the root of the drive, under the rules of an upload. If the
// drive already has content under name, with or without a " (n)" suffix, it returns that file.
func (s *Service) SaveFile(ctx context.Context, ownerID uuid.UUID, name string, content []byte) (api.DriveFile, error) {
	if file, err := s.findIdenticalFile(ctx, ownerID, name, content); !errors.Is(err, ErrFileNotFound) {
		return file, err
	}
	return s.uploadContent(ctx, ownerID, name, content)
}

func (s *Service) findIdenticalFile(ctx context.Context, ownerID uuid.UUID, name string, content []byte) (api.DriveFile, error) {
	var candidates []fileRow
	err := selectActiveFiles(s.db.WithContext(ctx), ownerID).Where("size_bytes = ?", len(content)).Find(&candidates).Error
	if err != nil {
		return api.DriveFile{}, fmt.Errorf("list files of %d bytes of user %s: %w", len(content), ownerID, err)
	}
	for _, candidate := range candidates {
		if !strings.EqualFold(removeDuplicateSuffix(candidate.Name), removeDuplicateSuffix(database.NormalizeText(name))) {
			continue
		}
		storedContent, err := s.readObject(candidate.ID)
		if err != nil {
			slog.WarnContext(ctx, "skip unreadable file in content comparison", "fileID", candidate.ID, "error", err)
		} else if bytes.Equal(storedContent, content) {
			return candidate.toAPI(), nil
		}
	}
	return api.DriveFile{}, ErrFileNotFound
}

func (s *Service) readObject(key uuid.UUID) ([]byte, error) {
	object, err := s.disk.OpenObject(key)
	if err != nil {
		return nil, err
	}
	defer object.Close()
	return io.ReadAll(object)
}

func (s *Service) uploadContent(ctx context.Context, ownerID uuid.UUID, name string, content []byte) (api.DriveFile, error) {
	request := api.NewUpload{Name: name, SizeBytes: int64(len(content))}
	// A generated table holds predictions, which must not be filed as measurements.
	if getFileType(name).category == api.FileCategoryWetlab {
		request.Category = new(api.FileCategoryDocument)
	}
	upload, err := s.CreateUpload(ctx, ownerID, request)
	if err != nil {
		return api.DriveFile{}, err
	}
	uploadID := upload.ID
	for chunk := range slices.Chunk(content, MaxChunkBytes) {
		if upload, err = s.AppendChunk(ctx, ownerID, uploadID, upload.Offset, chunk); err != nil {
			return api.DriveFile{}, errors.Join(err, s.CancelUpload(context.WithoutCancel(ctx), ownerID, uploadID))
		}
	}
	return *upload.File, nil
}
