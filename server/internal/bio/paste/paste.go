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

// Passage is a stretch of text that holds one sequence, or several on adjacent lines.
type Passage struct {
	Records []bio.SequenceRecord
	// AmbiguousLineCount, unless 0, is the number of lines that could also be divided otherwise.
	AmbiguousLineCount int
	start, end         int
}

// ExtractSequences returns the sequences in text, and the text without them and their headers.
func ExtractSequences(text string) ([]bio.SequenceRecord, string) {
	var records []bio.SequenceRecord
	var prose strings.Builder
	proseStart := 0
	for _, passage := range FindPassages(text) {
		records = append(records, passage.Records...)
		prose.WriteString(leadingNumberPattern.ReplaceAllString(text[proseStart:passage.start], "") + " ")
		proseStart = passage.end + len(trailingNumberPattern.FindString(text[passage.end:]))
	}
	prose.WriteString(text[proseStart:])
	return records, strings.TrimSpace(prose.String())
}

// FindPassages reads FASTA records and bare sequences: wrapped, grouped, numbered, gapped or in
// lower case.
func FindPassages(text string) []Passage {
	var passages []Passage
	text = maskTerminalHyphens(text)
	rejectedEnd := 0
	for offset := 0; ; {
		first, isFound := findWord(text, offset)
		if !isFound {
			return passages
		}
		// A line is tried as a header once, which keeps the scan linear.
		if first.isHeader() && first.end == rejectedEnd {
			offset = first.start + 1
			continue
		}
		passage := readPassage(text, first)
		passage.start, offset = first.start, passage.end
		if len(passage.Records) > 0 {
			passages = append(passages, passage)
		} else {
			rejectedEnd = max(rejectedEnd, first.end)
		}
	}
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

// readPassage reads the records that start at first. Without any, its end is where to continue.
func readPassage(text string, first word) Passage {
	if first.isHeader() {
		return readHeaderedPassage(text, first)
	}
	if len(first.text) < groupLength || !first.canStartSequence() {
		return Passage{end: first.end}
	}
	run := readRun(text, first, false)
	groups, isCertain := [][]word{run.words}, true
	if run.isIrregular {
		groups, isCertain = groupLines(text, run.words)
	}
	passage, lineCount := Passage{end: run.last.end}, 0
	for _, group := range groups {
		if isSequence(text, group) {
			passage.Records = append(passage.Records, newRecord("", joinResidues(group)))
			passage.end = group[len(group)-1].end
			lineCount += len(group)
		}
	}
	if !isCertain && lineCount > 1 {
		passage.AmbiguousLineCount = lineCount
	}
	return passage
}

// isSequence tells the words of a sequence without a header from prose.
func isSequence(text string, words []word) bool {
	residues, minLength := joinResidues(words), minUpperCaseLength
	if !words[0].isUpperCase() && bio.DetectSequenceType(residues) == bio.SequenceTypeProtein {
		minLength = minLowerCaseLength
	}
	return len(residues) >= minLength && hasResidueComposition(residues) &&
		!englishPattern.MatchString(text[words[0].start:words[len(words)-1].end])
}

func readHeaderedPassage(text string, header word) Passage {
	first, isFound := findWord(text, header.end)
	isFound = isFound && !trailingResiduesPattern.MatchString(header.text)
	if isFound && !first.isHeader() && separatorPattern.MatchString(text[header.end:first.start]) {
		run := readRun(text, first, true)
		residues, end := joinResidues(run.words), run.last.end
		startsLine := header.start == 0 || text[header.start-1] == '\n'
		isWholeLine := startsLine && first.isUpperCase() && lineEndPattern.MatchString(text[end:])
		isLongEnough := len(residues) >= minUpperCaseLength || (isWholeLine && len(residues) >= minHeaderedLength)
		if isLongEnough && hasResidueComposition(residues) {
			return Passage{Records: []bio.SequenceRecord{newRecord(header.text[1:], residues)}, end: end}
		}
	}
	// The ">" is a quotation mark or a comparison, so the rest of its line is prose.
	return Passage{end: header.start + 1}
}

func newRecord(header, residues string) bio.SequenceRecord {
	name, description, _ := strings.Cut(strings.Join(strings.Fields(header), " "), " ")
	return bio.SequenceRecord{Name: name, Description: description, Sequence: residues, Type: bio.DetectSequenceType(residues)}
}
