package mutation

import (
	"bytes"
	"errors"

	"foldwell/server/internal/bio"
	"foldwell/server/internal/bio/align"
)

const (
	// MaxAlignmentRowCount is the number of rows of a multiple alignment that a profile uses.
	MaxAlignmentRowCount = 5000

	maxFirstRowLength   = 10_000
	minFirstRowIdentity = 0.9
	minFirstRowCoverage = 0.5
)

// ErrUnrelatedAlignment reports a multiple alignment that was not built for the query.
var ErrUnrelatedAlignment = errors.New("first row of the alignment does not match the query")

// ProjectAlignment returns the homolog rows of a result of bio.ReadMultipleAlignment, with one column
// for each residue of query. The first record may differ from query by a tag, a truncation or a few
// substitutions.
func ProjectAlignment(query string, records []bio.SequenceRecord) ([]string, error) {
	firstRow := records[0].Sequence
	if len(firstRow) > maxFirstRowLength {
		return nil, ErrUnrelatedAlignment
	}
	alignment := align.AlignLocal(query, firstRow)
	if alignment.Identity() < minFirstRowIdentity ||
		alignment.Coverage(min(len(query), len(firstRow))) < minFirstRowCoverage {
		return nil, ErrUnrelatedAlignment
	}
	queryPositions := alignment.MapSubjectPositions()
	rows := make([]string, len(records)-1)
	for index, record := range records[1:] {
		row := bytes.Repeat([]byte{align.Gap}, len(query))
		for columnPosition, queryPosition := range queryPositions {
			row[queryPosition-1] = record.Sequence[columnPosition-1]
		}
		rows[index] = string(row)
	}
	return rows, nil
}
