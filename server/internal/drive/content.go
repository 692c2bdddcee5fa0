package drive

import (
	"bytes"
	"cmp"
	"context"
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"os"
	"regexp"
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"

	"foldwell/server/internal/api"
	"foldwell/server/internal/bio"
)

const formatSampleBytes = 1024

var (
	// errReadLimit replaces io.EOF at a limit, so that a parser cannot take a part for the whole.
	errReadLimit = errors.New("read limit reached")

	sequenceStartPattern = regexp.MustCompile(`^\s*(>[^\r\n]*[\r\n]+\s*[A-Za-z*-]{10}|LOCUS\s)`)
)

// Content is an open file. Each Read method starts from the first byte.
type Content struct {
	File   api.DriveFile
	object Object
}

// Object holds the stored bytes of a file.
type Object interface {
	io.ReaderAt
	io.Closer
}

// Text is the start of a file as valid UTF-8 without NUL. Value is empty for a binary file.
type Text struct {
	Value       string
	IsTruncated bool
	IsBinary    bool
}

// NewContent returns the Content of file, whose bytes are in object.
func NewContent(file api.DriveFile, object Object) *Content {
	fileType := getFileType(file.Name)
	file.Mime, file.Category = fileType.mime, cmp.Or(file.Category, fileType.category)
	return &Content{File: file, object: object}
}

// OpenFile opens a file of the owner's drive. The caller closes it.
func (s *Service) OpenFile(ctx context.Context, ownerID, fileID uuid.UUID) (*Content, error) {
	file, err := getActiveFile(s.db.WithContext(ctx), ownerID, fileID)
	if err != nil {
		return nil, err
	}
	object, err := s.disk.OpenObject(fileID)
	if err != nil {
		return nil, err
	}
	return NewContent(file.toAPI(), object), nil
}

// OpenDownload opens the stored bytes of a file that GetFile grants to viewer. The caller closes them.
func (s *Service) OpenDownload(ctx context.Context, viewer Viewer, fileID uuid.UUID) (api.DriveFile, *os.File, error) {
	file, err := s.GetFile(ctx, viewer, fileID)
	if err != nil {
		return file, nil, err
	}
	object, err := s.disk.OpenObject(fileID)
	return file, object, err
}

// Close releases the file.
func (c *Content) Close() error {
	return c.object.Close()
}

// NewReader returns the content from its first byte, decompressed if the name ends in ".gz".
func (c *Content) NewReader() io.Reader {
	return c.newBoundedReader(MaxFileBytes)
}

// ReadTable returns up to maxRowCount rows of a workbook or of delimited text.
func (c *Content) ReadTable(maxRowCount int) (bio.Table, error) {
	return c.readTable(maxRowCount, MaxFileBytes)
}

// ReadText returns up to maxBytes of text. A workbook gives its first sheet, separated by tabs.
func (c *Content) ReadText(maxBytes int) (Text, error) {
	if kind := getFileType(c.File.Name).previewKind; kind == api.PreviewKindNone || kind == api.PreviewKindImage {
		return Text{IsBinary: true}, nil
	}
	var text Text
	var err error
	if c.File.Mime == workbookMIME {
		text, err = c.readWorkbookText(maxBytes)
	} else {
		text, err = readTextPrefix(c.NewReader(), maxBytes)
	}
	if err != nil && !isStorageError(err) {
		return Text{IsBinary: true}, nil
	}
	return text, err
}

func (c *Content) readWorkbookText(maxBytes int) (Text, error) {
	table, err := c.ReadTable(maxBytes / 8)
	if err != nil {
		return Text{}, err
	}
	var buffer bytes.Buffer
	writer := csv.NewWriter(&buffer)
	writer.Comma = '\t'
	for _, row := range append([][]string{table.Columns}, table.Rows...) {
		if err := writer.WriteAll([][]string{row}); err != nil {
			return Text{}, fmt.Errorf("format workbook %s: %w", c.File.ID, err)
		}
		if buffer.Len() > maxBytes {
			break
		}
	}
	text, err := readTextPrefix(&buffer, maxBytes)
	text.IsTruncated = text.IsTruncated || table.IsTruncated
	return text, err
}

func (c *Content) readTable(maxRowCount int, maxBytes int64) (bio.Table, error) {
	if c.File.Mime == workbookMIME {
		return bio.ReadWorkbookTable(c.object, c.File.SizeBytes, maxRowCount)
	}
	table, err := bio.ReadDelimitedTable(c.newBoundedReader(maxBytes), maxRowCount)
	if errors.Is(err, errReadLimit) && len(table.Rows) > 0 {
		table.IsTruncated, err = true, nil
	}
	return table, err
}

// detectKind returns the kind that the extension implies or, for ".txt" and unknown extensions,
// the kind of the content.
func (c *Content) detectKind() (api.PreviewKind, error) {
	if kind := getFileType(c.File.Name).previewKind; kind != "" {
		return kind, nil
	}
	switch sample, err := c.ReadText(formatSampleBytes); {
	case err != nil || sample.IsBinary:
		return api.PreviewKindNone, err
	case sequenceStartPattern.MatchString(sample.Value):
		return api.PreviewKindSequence, nil
	default:
		return api.PreviewKindText, nil
	}
}

func readTextPrefix(reader io.Reader, maxBytes int) (Text, error) {
	prefix, err := io.ReadAll(io.LimitReader(bio.NewTextReader(reader), int64(maxBytes)+1))
	if err != nil {
		return Text{}, fmt.Errorf("read the first %d bytes: %w", maxBytes, err)
	}
	value := strings.ToValidUTF8(string(prefix[:min(len(prefix), maxBytes)]), "")
	if isBinary(value[:min(len(value), formatSampleBytes)]) {
		return Text{IsBinary: true}, nil
	}
	return Text{Value: strings.ReplaceAll(value, "\x00", ""), IsTruncated: len(prefix) > maxBytes}, nil
}

// isBinary reports whether over a fifth of sample is control characters or invalid UTF-8.
func isBinary(sample string) bool {
	binaryCount := 0
	for _, character := range sample {
		if character == utf8.RuneError || character < '\t' || (character > '\r' && character < ' ') {
			binaryCount++
		}
	}
	return binaryCount*5 > utf8.RuneCountInString(sample)
}

// isStorageError tells a failure of the disk from invalid content.
func isStorageError(err error) bool {
	_, isPathError := errors.AsType[*os.PathError](err)
	return isPathError
}
