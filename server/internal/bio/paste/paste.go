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
	// wordPattern matches the start of a FASTA header or a run of letters with alignment gaps.
	wordPattern = regexp.MustCompile(`>|[A-Za-z]+(?:-+[A-Za-z]+)*`)
	// separatorPattern matches what may stand between two parts of one sequence.
	separatorPattern = regexp.MustCompile(`^[\s\p{Z}\p{Cf}\d-]*$`)
	// trailingResiduesPattern matches a line that ends in the start of a sequence, so is no header.
	trailingResiduesPattern = regexp.MustCompile(`([A-Z]{20}|[a-z]{30}|[A-Z]{10} [A-Z]{10})\s*$`)
	// These match the position numbers, gaps and stop symbol around a sequence.
	leadingNumberPattern  = regexp.MustCompile(`(?:(?:^|\n)[ \t]*\d+[ \t]+)?-*$`)
	trailingNumberPattern = regexp.MustCompile(`^-*\*?(?:[ \t]+\d+[ \t\r]*(?:\n|$))?`)
	lineEndPattern        = regexp.MustCompile(`^[-*.\d \t\r]*(?:\n|$)`)
	// alignmentRowPattern tells gaps from the hyphens of "EGFR-RAS-RAF-MEK-ERK-MAPK" or an InChIKey.
	alignmentRowPattern = regexp.MustCompile(`--|[A-Za-z]{15}`)
	// terminalGroupPattern matches the end groups of a peptide, as in "Ac-GIGAVLKVLT…KRQQ-NH2".
	terminalGroupPattern = regexp.MustCompile(`\b(?:Ac|H2N|[Bb]iotin)-|(?:\bH-[A-Z]+)?-(?:CO)?(?:NH[2₂]|OH\b)|-amide\b`)
	// englishPattern matches the prose that has the composition of a protein: a long enzyme name, and
	// two or three 10-letter words.
	englishPattern = regexp.MustCompile(`(?i)^(?:[a-z-]{0,45}ases?|(?:[a-z]{7,8}(?:ing|ed|es|ly|ity|ive|ent|ate|ase|al|ic|ts|rs)\b\s*){2,3}[a-z]{0,9})$`)
)

// ExtractSequences returns the sequences in text, and the text without them and their headers.
// It reads FASTA records and bare sequences: wrapped, grouped, numbered, gapped or in lower case.
func ExtractSequences(text string) ([]bio.SequenceRecord, string) {
	var records []bio.SequenceRecord
	var prose strings.Builder
	maskedText := maskTerminalHyphens(text)
	proseStart, rejectedEnd := 0, 0
	for offset := 0; offset < len(text); {
		first, isFound := findWord(maskedText, offset)
		if !isFound {
			break
		}
		// A line is tried as a header once, which keeps the scan linear.
		if first.isHeader() && first.end == rejectedEnd {
			offset = first.start + 1
			continue
		}
		record, end, isSequence := readRecord(maskedText, first)
		if !isSequence {
			offset, rejectedEnd = end, max(rejectedEnd, first.end)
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

// maskTerminalHyphens separates end groups from the residues without changing any byte offset.
func maskTerminalHyphens(text string) string {
	var masked strings.Builder
	for line := range strings.Lines(text) {
		if strings.Contains(line, "-") && !strings.HasPrefix(line, ">") {
			line = terminalGroupPattern.ReplaceAllStringFunc(line, func(match string) string { return strings.ReplaceAll(match, "-", ":") })
		}
		masked.WriteString(line)
	}
	return masked.String()
}

// readRecord reads the record that starts at first. It also returns the offset at which to continue.
func readRecord(text string, first word) (bio.SequenceRecord, int, bool) {
	if first.isHeader() {
		return readHeaderedRecord(text, first)
	}
	if len(first.text) < groupLength || !first.canStartSequence() {
		return bio.SequenceRecord{}, first.end, false
	}
	residues, end := readResidues(text, first, false)
	minLength := minUpperCaseLength
	if !first.isUpperCase() && bio.DetectSequenceType(residues) == bio.SequenceTypeProtein {
		minLength = minLowerCaseLength
	}
	if len(residues) < minLength || !hasResidueComposition(residues) || englishPattern.MatchString(text[first.start:end]) {
		return bio.SequenceRecord{}, end, false
	}
	return newRecord("", residues), end, true
}

func readHeaderedRecord(text string, header word) (bio.SequenceRecord, int, bool) {
	first, isFound := findWord(text, header.end)
	isFound = isFound && !trailingResiduesPattern.MatchString(header.text)
	if isFound && !first.isHeader() && separatorPattern.MatchString(text[header.end:first.start]) {
		residues, end := readResidues(text, first, true)
		startsLine := header.start == 0 || text[header.start-1] == '\n'
		isWholeLine := startsLine && first.isUpperCase() && lineEndPattern.MatchString(text[end:])
		isLongEnough := len(residues) >= minUpperCaseLength || (isWholeLine && len(residues) >= minHeaderedLength)
		if isLongEnough && hasResidueComposition(residues) {
			return newRecord(header.text[1:], residues), end, true
		}
	}
	// The ">" is a quotation mark or a comparison, so the rest of its line is prose.
	return bio.SequenceRecord{}, header.start + 1, false
}

func newRecord(header, residues string) bio.SequenceRecord {
	name, description, _ := strings.Cut(strings.Join(strings.Fields(header), " "), " ")
	return bio.SequenceRecord{Name: name, Description: description, Sequence: residues, Type: bio.DetectSequenceType(residues)}
}
