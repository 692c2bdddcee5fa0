package toolstest

import (
	"bytes"
	"context"

	"github.com/google/uuid"

	"foldwell/server/internal/api"
	"foldwell/server/internal/apperror"
	"foldwell/server/internal/drive"
)

// FakeFileStore is the in-memory drive of one user.
type FakeFileStore struct {
	// SaveError, unless nil, is returned by SaveFile.
	SaveError error
	files     map[uuid.UUID]fakeFile
}

type fakeFile struct {
	*bytes.Reader
	metadata api.DriveFile
	content  []byte
}

func (fakeFile) Close() error { return nil }

// OpenFile implements tools.FileStore.
func (s *FakeFileStore) OpenFile(_ context.Context, _, fileID uuid.UUID) (*drive.Content, error) {
	file, isFound := s.files[fileID]
	if !isFound {
		return nil, apperror.ErrNotFound
	}
	return drive.NewContent(file.metadata, file), nil
}

// SaveFile implements tools.FileStore.
func (s *FakeFileStore) SaveFile(_ context.Context, ownerID uuid.UUID, name string, content []byte) (api.DriveFile, error) {
	if s.SaveError != nil {
		return api.DriveFile{}, s.SaveError
	}
	metadata := api.DriveFile{ID: uuid.New(), OwnerID: ownerID, Name: name, SizeBytes: int64(len(content))}
	// NewContent derives the category and the MIME type from the name.
	metadata = drive.NewContent(metadata, nil).File
	s.files[metadata.ID] = fakeFile{Reader: bytes.NewReader(content), metadata: metadata, content: content}
	return metadata, nil
}

// GetContent returns the bytes of a stored file.
func (s *FakeFileStore) GetContent(fileID uuid.UUID) []byte {
	return s.files[fileID].content
}
