package bio

import (
	"errors"
	"io"
	"slices"
	"strings"
	"unicode"
)

// ErrNotAligned reports records whose column counts differ.
var ErrNotAligned = errors.New("records are not aligned: their column counts differ")

// hhsuiteAnnotationNames are a3m records that hold predictions, not homologs.
var hhsuiteAnnotationNames = []string{"ss_pred", "ss_conf", "ss_dssp", "sa_dssp"}

// ReadMultipleAlignment reads up to maxRowCount rows of an aligned FASTA, a2m or a3m file. It keeps
// the columns in which the first record has a residue, in upper case, with '-' for a gap.
func ReadMultipleAlignment(reader io.Reader, maxRowCount int) ([]SequenceRecord, error) {
	var rows []SequenceRecord
	for row, err := range scanRawFASTA(reader) {
		if err != nil {
			return nil, err
		}
		if !slices.Contains(hhsuiteAnnotationNames, row.Name) {
			rows = append(rows, row)
		}
		if len(rows) == maxRowCount {
			break
		}
	}
	if len(rows) == 0 {
		return nil, ErrNoRecords
	}
	if !hasEqualColumnCounts(rows) {
		for index := range rows {
			rows[index].Sequence = removeInsertStates(rows[index].Sequence)
		}
	}
	query := rows[0].Sequence
	if !hasEqualColumnCounts(rows) || normalizeResidues(query) == "" {
		return nil, ErrNotAligned
	}
	sequenceType := DetectSequenceType(query)
	for index := range rows {
		rows[index].Sequence = projectOnQuery(rows[index].Sequence, query)
		rows[index].Type = sequenceType
	}
	return rows, nil
}

func hasEqualColumnCounts(rows []SequenceRecord) bool {
	return !slices.ContainsFunc(rows, func(row SequenceRecord) bool {
		return len(row.Sequence) != len(rows[0].Sequence)
	})
}

// removeInsertStates drops the residues that a3m writes in lower case and does not pad.
func removeInsertStates(row string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLower(character) || character == '.' {
			return -1
		}
		return character
	}, row)
}

func projectOnQuery(row, query string) string {
	projected := make([]byte, 0, len(query))
	for index := range len(query) {
		switch {
		case !unicode.IsLetter(rune(query[index])):
		case unicode.IsLetter(rune(row[index])):
			projected = append(projected, row[index])
		default:
			projected = append(projected, '-')
		}
	}
	return strings.ToUpper(string(projected))
}
