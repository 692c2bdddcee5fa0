package chat

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"foldwell/server/internal/locale"
	"foldwell/server/internal/prompt"
	"foldwell/server/internal/tools"
)

const bytesPerKilobyte = 1 << 10

// attachmentReader shares MaxAttachmentBytes among the files of one model request, in reading order.
type attachmentReader struct {
	runner         *turnRunner
	remainingBytes int
	// filesByID holds the files read so far without their text, which a request includes only once.
	filesByID map[uuid.UUID]prompt.File
}

func newAttachmentReader(runner *turnRunner) *attachmentReader {
	return &attachmentReader{runner: runner, remainingBytes: runner.service.MaxAttachmentBytes, filesByID: map[uuid.UUID]prompt.File{}}
}

func (a *attachmentReader) readFiles(ctx context.Context, fileIDs []uuid.UUID, isCurrent bool) ([]prompt.File, error) {
	var files []prompt.File
	for _, fileID := range fileIDs {
		if file, isRead := a.filesByID[fileID]; isRead {
			files = append(files, file)
			continue
		}
		maxKilobytes := min(a.remainingBytes, prompt.MaxFileTextBytes) / bytesPerKilobyte
		file, err := a.readFile(ctx, fileID, maxKilobytes*bytesPerKilobyte)
		if err != nil {
			return nil, fmt.Errorf("read attachment %s: %w", fileID, err)
		}
		files = append(files, file)
		a.remainingBytes -= len(file.Text)
		file.Text = ""
		a.filesByID[fileID] = file

		// An earlier attachment had its notice in its own turn, unless new ones displace it now.
		isDisplaced := len(a.runner.turn.AttachmentFileIDs) > 0 && maxKilobytes*bytesPerKilobyte < prompt.MaxFileTextBytes
		if isCurrent || (isDisplaced && file.IsTruncated) {
			a.addNotice(file, maxKilobytes)
		}
	}
	return files, nil
}

func (a *attachmentReader) readFile(ctx context.Context, fileID uuid.UUID, maxTextBytes int) (prompt.File, error) {
	content, err := a.runner.workspace.OpenFile(ctx, fileID.String())
	if errors.Is(err, tools.ErrUnknownFile) {
		return prompt.File{ID: fileID, IsDeleted: true}, nil
	}
	if err != nil {
		return prompt.File{}, err
	}
	defer content.Close()
	return prompt.ReadFile(content, maxTextBytes)
}

func (a *attachmentReader) addNotice(file prompt.File, maxKilobytes int) {
	data := locale.Data{"FileName": file.Name, "SizeKilobytes": maxKilobytes}
	switch {
	case file.IsDeleted:
		a.runner.addNotice("chat.notices.file_deleted", data)
	case file.IsBinary:
		a.runner.addNotice("chat.notices.file_unreadable", data)
	case file.IsTruncated && maxKilobytes == 0:
		a.runner.addNotice("chat.notices.file_omitted", data)
	case file.IsTruncated:
		a.runner.addNotice("chat.notices.file_truncated", data)
	}
}
