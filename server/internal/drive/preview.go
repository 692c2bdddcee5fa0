package drive

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"strings"

	"github.com/google/uuid"

	"foldwell/server/internal/api"
	"foldwell/server/internal/bio"
	"foldwell/server/internal/bio/structure"
	"foldwell/server/internal/locale"
)

// Limits of a preview.
const (
	previewTextBytes     = 16 << 10
	previewParsedBytes   = 1 << 20
	previewSequenceCount = 200
	previewRowCount      = 50
	previewColumnCount   = 30
	previewLabelLength   = 200
)

var errInvalidContent = errors.New("content does not match the extension")

// GetPreview parses a bounded part of a file. For invalid content it returns the start of the
// text, if any, with the cause as Problem.
func (s *Service) GetPreview(ctx context.Context, viewer Viewer, fileID uuid.UUID, language api.Language) (api.FilePreview, error) {
	file, object, err := s.OpenDownload(ctx, viewer, fileID)
	if err != nil {
		return api.FilePreview{}, err
	}
	content := NewContent(file, object)
	preview, err := content.buildPreview(language)
	if err := errors.Join(err, content.Close()); err != nil {
		return api.FilePreview{}, fmt.Errorf("preview file %s: %w", fileID, err)
	}
	return preview, nil
}

func (c *Content) buildPreview(language api.Language) (api.FilePreview, error) {
	preview := api.FilePreview{Kind: api.PreviewKindNone, Sequences: []api.NamedSequence{}}
	text := Text{IsBinary: true}
	kind, err := c.detectKind()
	if err == nil && c.File.Mime != workbookMIME {
		text, err = c.ReadText(previewTextBytes)
	}
	if err != nil {
		return preview, err
	}
	if c.File.SizeBytes == 0 || (!text.IsBinary && !text.IsTruncated && strings.TrimSpace(text.Value) == "") {
		preview.Problem = new(locale.Translate(language, "preview.empty", nil))
		return preview, nil
	}
	if !text.IsBinary {
		preview.Text, preview.IsTextTruncated = &text.Value, text.IsTruncated
	}

	switch err := c.addParsedContent(&preview, kind); {
	case isStorageError(err):
		return preview, err
	case err != nil:
		preview.Problem = new(DescribeContentError(err, language))
	default:
		preview.Kind = kind
	}
	return preview, nil
}

func (c *Content) addParsedContent(preview *api.FilePreview, kind api.PreviewKind) error {
	switch {
	case kind == api.PreviewKindNone:
		return nil
	case kind == api.PreviewKindImage:
		return c.checkImageSignature()
	case preview.Text == nil && c.File.Mime != workbookMIME:
		return errInvalidContent
	case kind == api.PreviewKindStructure:
		return c.addStructure(preview)
	case kind == api.PreviewKindTable:
		return c.addTable(preview)
	case kind == api.PreviewKindSequence:
		records, isTruncated, err := c.readSequenceRecords(previewSequenceCount, previewParsedBytes)
		preview.Sequences, preview.IsTruncated = convertSequenceRecords(records), isTruncated
		return err
	default:
		preview.IsTruncated = preview.IsTextTruncated
		return nil
	}
}

func (c *Content) checkImageSignature() error {
	sample, err := io.ReadAll(io.LimitReader(c.NewReader(), 16))
	isHEIF := bytes.Contains(sample, []byte("ftyp"))
	if err == nil && !isHEIF && !strings.HasPrefix(http.DetectContentType(sample), "image/") {
		return errInvalidContent
	}
	return err
}

func (c *Content) addTable(preview *api.FilePreview) error {
	table, err := c.readTable(previewRowCount, previewParsedBytes)
	if err != nil {
		return err
	}
	preview.IsTruncated = table.IsTruncated || len(table.Columns) > previewColumnCount
	preview.Table = &api.TableContent{Columns: truncateRow(table.Columns), Rows: make([][]string, len(table.Rows))}
	for index, row := range table.Rows {
		preview.Table.Rows[index] = truncateRow(row)
	}
	return nil
}

func truncateRow(row []string) []string {
	cells := make([]string, min(len(row), previewColumnCount))
	for index := range cells {
		cells[index] = truncateLabel(row[index])
	}
	return cells
}

func truncateLabel(label string) string {
	if prefix := fmt.Sprintf("%.*s", previewLabelLength, label); prefix != label {
		return prefix + "…"
	}
	return label
}

func convertSequenceRecords(records []bio.SequenceRecord) []api.NamedSequence {
	sequences := make([]api.NamedSequence, len(records))
	for index, record := range records {
		sequences[index] = api.NamedSequence{Name: truncateLabel(record.Name), Sequence: record.Sequence, SeqType: api.SeqType(record.Type)}
	}
	return sequences
}

// DescribeContentError tells users why a Read method of Content or a preview failed.
func DescribeContentError(err error, language api.Language) string {
	if syntaxErr, isSyntaxErr := errors.AsType[*bio.SyntaxError](err); isSyntaxErr {
		return locale.Translate(language, "preview.syntax", locale.Data{"Line": syntaxErr.LineNumber, "Text": syntaxErr.Text})
	}
	if syntaxErr, isSyntaxErr := errors.AsType[*structure.SyntaxError](err); isSyntaxErr && !errors.Is(err, errReadLimit) {
		return locale.Translate(language, "preview.invalid_atom", locale.Data{"Line": syntaxErr.Line})
	}
	messageID := "preview.corrupt"
	switch {
	case errors.Is(err, errReadLimit), errors.Is(err, bio.ErrTableTooLarge):
		messageID = "preview.too_large"
	case errors.Is(err, bio.ErrNoRecords):
		messageID = "preview.no_records"
	case errors.Is(err, bio.ErrIncompleteRecord):
		messageID = "preview.incomplete"
	case errors.Is(err, structure.ErrNoAtoms):
		messageID = "preview.no_atoms"
	}
	return locale.Translate(language, messageID, nil)
}
