package bio

import (
	"bytes"
	"fmt"
	"io"
	"iter"
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"
)

// prosePattern matches a short word before another. Sequences are grouped by 10 or not at all.
var prosePattern = regexp.MustCompile(`\b[A-Za-z]{1,9}\s+[A-Za-z]+`)

// ScanFASTA yields each record in upper case, without gaps, position numbers or a final stop.
// A sequence without a header is a record with an empty name. An error ends the iteration, and a
// record that a read error interrupted is not yielded.
func ScanFASTA(reader io.Reader) iter.Seq2[SequenceRecord, error] {
	return func(yield func(SequenceRecord, error) bool) {
		recordCount := 0
		for record, err := range scanRawFASTA(reader) {
			if err != nil {
				yield(SequenceRecord{}, err)
				return
			}
			if record.Sequence = normalizeResidues(record.Sequence); record.Sequence == "" {
				continue
			}
			record.Type = DetectSequenceType(record.Sequence)
			recordCount++
			if !yield(record, nil) {
				return
			}
		}
		if recordCount == 0 {
			yield(SequenceRecord{}, ErrNoRecords)
		}
	}
}

// scanRawFASTA yields each non-empty record with its case, gaps and stops.
func scanRawFASTA(reader io.Reader) iter.Seq2[SequenceRecord, error] {
	return func(yield func(SequenceRecord, error) bool) {
		var header string
		var residues []byte
		yieldRecord := func() bool {
			return len(residues) == 0 || yield(newFASTARecord(header, residues), nil)
		}

		scanner := NewTextLineScanner(reader)
		for lineNumber := 1; scanner.Scan(); lineNumber++ {
			var err error
			switch line := bytes.TrimFunc(scanner.Bytes(), isBlankRune); {
			case len(line) == 0 || line[0] == ';' || line[0] == '#':
			case line[0] == '>':
				if !yieldRecord() {
					return
				}
				header, residues = string(line), residues[:0]
			case header == "" && prosePattern.Match(line):
				err = &SyntaxError{LineNumber: lineNumber, Text: fmt.Sprintf("%.20s", line)}
			default:
				residues, err = appendResidues(residues, line, lineNumber)
			}
			if err != nil {
				yield(SequenceRecord{}, err)
				return
			}
		}
		if err := scanner.Err(); err != nil {
			yield(SequenceRecord{}, fmt.Errorf("read FASTA: %w", err))
			return
		}
		yieldRecord()
	}
}

func newFASTARecord(header string, residues []byte) SequenceRecord {
	record := SequenceRecord{Sequence: string(residues)}
	if words := strings.FieldsFunc(strings.TrimPrefix(header, ">"), isBlankRune); len(words) > 0 {
		record.Name, record.Description = words[0], strings.Join(words[1:], " ")
	}
	return record
}

// appendResidues appends the letters, gaps and stops of line, and skips digits and whitespace.
func appendResidues(residues, line []byte, lineNumber int) ([]byte, error) {
	for index := 0; index < len(line); {
		character, size := utf8.DecodeRune(line[index:])
		switch {
		case 'A' <= character && character <= 'Z', 'a' <= character && character <= 'z',
			character == '-', character == '.', character == '*':
			residues = append(residues, line[index])
		case !unicode.IsDigit(character) && !isBlankRune(character):
			return nil, &SyntaxError{LineNumber: lineNumber, Text: string(character)}
		}
		index += size
	}
	return residues, nil
}

func normalizeResidues(residues string) string {
	ungapped := strings.ReplaceAll(strings.ReplaceAll(residues, "-", ""), ".", "")
	return strings.TrimRight(strings.ToUpper(ungapped), "*")
}

// isBlankRune reports whitespace, control characters and zero-width characters.
func isBlankRune(character rune) bool {
	return unicode.IsSpace(character) || unicode.In(character, unicode.Cc, unicode.Cf)
}
