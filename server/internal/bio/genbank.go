package bio

import (
	"errors"
	"fmt"
	"io"
	"iter"
	"regexp"
	"strconv"
	"strings"
)

// ErrIncompleteRecord reports a GenBank record that ends before the length on its LOCUS line.
var ErrIncompleteRecord = errors.New("record is incomplete")

var locusLengthPattern = regexp.MustCompile(`(?i)\s(\d{1,12})\s+(bp|aa)\b`)

// genBankEntry accumulates the lines of one record.
type genBankEntry struct {
	record         SequenceRecord
	section        string
	declaredLength int
	residues       []byte
}

// ScanGenBank yields the ORIGIN sequence of each GenBank or GenPept record, like ScanFASTA.
func ScanGenBank(reader io.Reader) iter.Seq2[SequenceRecord, error] {
	return func(yield func(SequenceRecord, error) bool) {
		var entry genBankEntry
		recordCount := 0
		scanner := NewTextLineScanner(reader)
		for lineNumber := 1; scanner.Scan(); lineNumber++ {
			if line := scanner.Text(); strings.TrimFunc(line, isBlankRune) != "//" {
				if err := entry.addLine(line, lineNumber); err != nil {
					yield(SequenceRecord{}, err)
					return
				}
				continue
			}
			if len(entry.residues) > 0 {
				if recordCount++; !yield(entry.buildRecord(), nil) {
					return
				}
			}
			entry = genBankEntry{}
		}

		switch err := scanner.Err(); {
		case err != nil:
			yield(SequenceRecord{}, fmt.Errorf("read GenBank: %w", err))
		case len(entry.residues) < entry.declaredLength:
			yield(SequenceRecord{}, fmt.Errorf("%w: %q has %d of %d residues",
				ErrIncompleteRecord, entry.record.Name, len(entry.residues), entry.declaredLength))
		case len(entry.residues) > 0:
			yield(entry.buildRecord(), nil)
		case recordCount == 0:
			yield(SequenceRecord{}, ErrNoRecords)
		}
	}
}

func (e *genBankEntry) addLine(line string, lineNumber int) (err error) {
	if e.section == "ORIGIN" {
		e.residues, err = appendResidues(e.residues, []byte(line), lineNumber)
		return err
	}
	words := strings.FieldsFunc(line, isBlankRune)
	if len(words) == 0 {
		return nil
	}
	if isContinuation := strings.HasPrefix(line, "     ") || line[0] == '\t'; !isContinuation {
		e.section, words = strings.ToUpper(words[0]), words[1:]
	}
	switch {
	case e.section == "DEFINITION":
		e.record.Description = strings.TrimSpace(e.record.Description + " " + strings.Join(words, " "))
	case e.section == "LOCUS" && len(words) > 0:
		e.record.Name = words[0]
		if match := locusLengthPattern.FindStringSubmatch(line); match != nil {
			e.declaredLength, err = strconv.Atoi(match[1])
			e.record.Type = SequenceTypeDNA
			if strings.EqualFold(match[2], "aa") {
				e.record.Type = SequenceTypeProtein
			}
		}
	}
	return err
}

func (e *genBankEntry) buildRecord() SequenceRecord {
	record := e.record
	record.Sequence = normalizeResidues(string(e.residues))
	if record.Type == "" {
		record.Type = DetectSequenceType(record.Sequence)
	}
	return record
}
