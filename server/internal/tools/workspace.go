package tools

import (
	"context"
	"errors"
	"regexp"
	"strings"

	"github.com/google/uuid"

	"foldwell/server/internal/api"
	"foldwell/server/internal/apperror"
	"foldwell/server/internal/catalog"
	"foldwell/server/internal/drive"
	"foldwell/server/internal/locale"
)

// Errors about a file that a tool was given.
var (
	ErrUnknownFile    = apperror.New(apperror.KindInvalid, "unknown_file_reference")
	ErrUnreadableFile = apperror.New(apperror.KindInvalid, "unreadable_file_content")
)

var fileNameSeparatorPattern = regexp.MustCompile(`[^\pL\pN]+`)

// FileStore is the part of the drive that tools use.
type FileStore interface {
	OpenFile(ctx context.Context, ownerID, fileID uuid.UUID) (*drive.Content, error)
	SaveFile(ctx context.Context, ownerID uuid.UUID, name string, content []byte) (api.DriveFile, error)
}

// Environment holds the services that tools use.
type Environment struct {
	Files   FileStore
	Catalog *catalog.Service
}

// Workspace is what the tools of one turn share: the user's files and the conversation's sequences.
type Workspace struct {
	Environment
	OwnerID uuid.UUID
	// Language is the language of the question.
	Language api.Language
	// Sequences are the labeled sequences of the conversation, the most recently labeled one last.
	Sequences []Sequence

	labeledSequences []Sequence
	shownNotes       []string
}

// Translate renders a locale message in the language of the question.
func (w *Workspace) Translate(messageID string, data locale.Data) string {
	return locale.Translate(w.Language, messageID, data)
}

// OpenFile opens one of the user's drive files. The caller closes it.
func (w *Workspace) OpenFile(ctx context.Context, fileID string) (*drive.Content, error) {
	id, err := uuid.Parse(strings.TrimSpace(fileID))
	if err != nil {
		return nil, ErrUnknownFile
	}
	content, err := w.Files.OpenFile(ctx, w.OwnerID, id)
	if codedError, isCoded := errors.AsType[*apperror.Error](err); isCoded && codedError.Kind == apperror.KindNotFound {
		return nil, ErrUnknownFile
	}
	return content, err
}

// SaveFile stores content in the user's drive. A full drive is an error for the user.
func (w *Workspace) SaveFile(ctx context.Context, name string, content []byte) (api.DriveFile, error) {
	return w.Files.SaveFile(ctx, w.OwnerID, name, content)
}

func formatFileName(title, extension string) string {
	return strings.Trim(fileNameSeparatorPattern.ReplaceAllString(title, "_"), "_") + extension
}

// NewUnreadableFileError converts the error of a Read method of content to an error for the user.
func (w *Workspace) NewUnreadableFileError(content *drive.Content, err error) *apperror.Error {
	reason := drive.DescribeContentError(err, w.Language)
	return ErrUnreadableFile.WithData(locale.Data{"FileName": content.File.Name, "Reason": reason})
}
