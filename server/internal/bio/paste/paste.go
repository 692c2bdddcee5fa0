// Package paste finds the sequences that a user pasted into prose.
package paste

import (
	"regexp"
	"strings"

	"foldwell/server/internal/bio"
)

const (
	// A run without a header needs more letters than an acronym or, in lower case, than a long word.
	minUpperCaseLength = 20
	minLowerCaseLength = 30
	minHeaderedLength  = 5
	// groupLength is the width of a GenBank or UniProt group, and the minimum width of a wrapped line.
	groupLength = 10
)

var (
	// wordPattern matches a FASTA header line or a run of letters with alignment gaps.
	wordPattern = regexp.MustCompile(`>[^\r\n]*[\r\n]|[A-Za-z]+(?:-+[A-Za-z]+)*`)
	// separatorPattern matches what may stand between two parts of one sequence.
	separatorPattern = regexp.MustCompile(`^[\s\p{Z}\p{Cf}\d-]*$`)
	blankLinePattern = regexp.MustCompile(`\n[ \t\r]*\n`)
	// These match the position numbers, gaps and stop symbol around a sequence.
	leadingNumberPattern  = regexp.MustCompile(`(?:(?:^|\n)[ \t]*\d+[ \t]+)?-*$`)
	trailingNumberPattern = regexp.MustCompile(`^-*\*?(?:[ \t]+\d+[ \t\r]*(?:\n|$))?`)
	lineEndPattern        = regexp.MustCompile(`^[-*.\d \t\r]*(?:\n|$)`)
)

// ExtractSequences returns the sequences in text, and the text without them and their headers.
// It reads FASTA records and bare sequences: wrapped, grouped, numbered, gapped or in lower case.
func ExtractSequences(text string) ([]bio.SequenceRecord, string) {
	var records []bio.SequenceRecord
	var prose strings.Builder
	proseStart := 0
	for offset := 0; offset < len(text); {
		first, isFound := findWord(text, offset)
		if !isFound {
			break
		}
		record, end, isSequence := readRecord(text, first)
		if !isSequence {
			offset = end
			continue
		}
		records = append(records, record)
		prose.WriteString(leadingNumberPattern.ReplaceAllString(text[proseStart:first.start], "") + " ")
		offset = end + len(trailingNumberPattern.FindString(text[end:]))
		proseStart = offset
	}
	prose.WriteString(text[proseStart:])
	return records, strings.TrimSpace(prose.String())
}

// readRecord reads the record that starts at first. It also returns the offset at which to continue.
func readRecord(text string, first word) (bio.SequenceRecord, int, bool) {
	if first.isHeader() {
		return readHeaderedRecord(text, first)
	}
	if len(first.text) < groupLength || !first.canStartSequence() {
		return bio.SequenceRecord{}, first.end, false
	}
	residues, end := readResidues(text, first)
	minLength := minUpperCaseLength
	if !first.isUpperCase() && bio.DetectSequenceType(residues) == bio.SequenceTypeProtein {
		minLength = minLowerCaseLength
	}
	if len(residues) < minLength || !hasResidueComposition(residues) {
		return bio.SequenceRecord{}, first.end, false
	}
	return newRecord("", residues), end, true
}

func readHeaderedRecord(text string, header word) (bio.SequenceRecord, int, bool) {
	first, isFound := findWord(text, header.end)
	if isFound && !first.isHeader() && separatorPattern.MatchString(text[header.end:first.start]) {
		residues, end := readResidues(text, first)
		isWholeLine := first.isUpperCase() && lineEndPattern.MatchString(text[end:])
		isLongEnough := len(residues) >= minUpperCaseLength || (isWholeLine && len(residues) >= minHeaderedLength)
		if isLongEnough && hasResidueComposition(residues) {
			return newRecord(header.text[1:], residues), end, true
		}
	}
	// The ">" is a quotation mark or a comparison, so the rest of its line is prose.
	return bio.SequenceRecord{}, header.start + 1, false
}

// readResidues joins first with the words that continue it, and returns the end of the last one.
func readResidues(text string, first word) (string, int) {
	var residues strings.Builder
	residues.WriteString(first.getResidues())
	previous := first
	for partCount := 1; ; partCount++ {
		next, isFound := findWord(text, previous.end)
		if !isFound || !continuesSequence(text, first, previous, next, partCount) {
			return residues.String(), previous.end
		}
		residues.WriteString(next.getResidues())
		previous = next
	}
}

// continuesSequence tells the next group or line of a sequence from the next sequence or from prose.
func continuesSequence(text string, first, previous, next word, partCount int) bool {
	separator := text[previous.end:next.start]
	if next.isHeader() || !separatorPattern.MatchString(separator) || next.isUpperCase() != first.isUpperCase() {
		return false
	}
	if len(previous.text) < groupLength || next.isCapitalized() || !hasResidueComposition(next.getResidues()) {
		return false
	}
	isGrouped := len(first.text) == groupLength
	isOnNewLine := strings.ContainsAny(separator, "\r\n")
	endsLine := lineEndPattern.MatchString(text[next.end:])
	hasFullWidth := len(previous.text) == len(first.text)
	switch {
	case blankLinePattern.MatchString(separator) && !isGrouped && !(hasFullWidth && isStandardLineWidth(len(first.text))):
		return false
	case len(next.text) == len(first.text) && hasFullWidth:
		return true
	case isGrouped:
		return len(next.text) < groupLength && (endsLine || (next.isUpperCase() && len(next.text) > 1))
	case isOnNewLine:
		return endsLine || len(next.text) >= minUpperCaseLength || (next.isUpperCase() && partCount > 1 && len(next.text) > 4)
	default:
		// Line breaks that became spaces, as when a wrapped sequence passes through a one-line field.
		return hasFullWidth && isStandardLineWidth(len(first.text)) && len(next.text) < len(first.text) &&
			(endsLine || len(next.text) >= minUpperCaseLength || (next.isUpperCase() && len(next.text) > 4))
	}
}

func isStandardLineWidth(width int) bool {
	return width%groupLength == 0 && width >= 50 && width <= 80
}

func newRecord(header, residues string) bio.SequenceRecord {
	name, description, _ := strings.Cut(strings.Join(strings.Fields(header), " "), " ")
	return bio.SequenceRecord{Name: name, Description: description, Sequence: residues, Type: bio.DetectSequenceType(residues)}
}
