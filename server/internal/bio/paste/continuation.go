package paste

import (
	"regexp"
	"strings"
)

const (
	// maxWrappedLineWidth is the widest line that is taken for a part of a sequence without a header.
	maxWrappedLineWidth = 120
	// maxAcronymLength is the longest upper-case word that is taken for prose, as in "IMAC".
	maxAcronymLength = 4
)

var (
	blankLinePattern = regexp.MustCompile(`\n[ \t\r]*\n`)
	// invisiblePattern matches the zero-width characters with which web pages wrap long words.
	invisiblePattern = regexp.MustCompile(`^\p{Cf}+$`)
)

// sequenceRun is the groups or lines of one sequence that have been read so far.
type sequenceRun struct {
	text        string
	first, last word
	hasHeader   bool
}

// readResidues joins first with the words that continue it, and returns the end of the last one.
func readResidues(text string, first word, hasHeader bool) (string, int) {
	run := sequenceRun{text: text, first: first, last: first, hasHeader: hasHeader}
	var residues strings.Builder
	for {
		residues.WriteString(run.last.getResidues())
		next, isFound := findWord(text, run.last.end)
		if !isFound || !run.isContinuedBy(next) {
			return residues.String(), run.last.end
		}
		run.last = next
	}
}

// isContinuedBy tells the next group or line of a sequence from the next sequence and from prose.
func (r sequenceRun) isContinuedBy(next word) bool {
	separator := r.text[r.last.end:next.start]
	switch {
	case invisiblePattern.MatchString(separator):
		return !next.isHeader()
	case next.isHeader(), len(r.last.text) < groupLength, !separatorPattern.MatchString(separator):
		return false
	case next.isUpperCase() != r.first.isUpperCase(), next.isCapitalized():
		return false
	case len(r.first.text) == groupLength:
		return r.isNextGroup(next, separator)
	case r.hasStandardWidth():
		return len(next.text) == len(r.first.text) || (len(next.text) < len(r.first.text) && r.isLastLine(next))
	default:
		return r.isNextIrregularLine(next, separator)
	}
}

func (r sequenceRun) isNextGroup(next word, separator string) bool {
	switch {
	case len(next.text) >= groupLength:
		return len(next.text) == groupLength && (next.isUpperCase() || hasResidueComposition(next.getResidues()))
	case !strings.Contains(separator, "\n"):
		return r.endsLine(next) || (next.isUpperCase() && len(next.text) > 1)
	default:
		const digits = "0123456789"
		isNumbered := strings.ContainsAny(r.text[r.first.start:r.last.end], digits)
		return r.endsLine(next) && (!isNumbered || strings.ContainsAny(separator, digits))
	}
}

// hasStandardWidth reports full lines of 50, 60, 70 or 80 letters. They are joined across blank
// lines and spaces too, which is what line breaks become in some editors and one-line fields.
func (r sequenceRun) hasStandardWidth() bool {
	width := len(r.first.text)
	return width == len(r.last.text) && width%groupLength == 0 && width >= 50 && width <= 80
}

func (r sequenceRun) isLastLine(next word) bool {
	isAcronym := len(next.text) <= maxAcronymLength || strings.Contains(next.text, "-")
	return r.endsLine(next) || len(next.text) >= minUpperCaseLength || (next.isUpperCase() && !isAcronym)
}

// isNextIrregularLine accepts the uneven lines of a sequence copied from a document.
func (r sequenceRun) isNextIrregularLine(next word, separator string) bool {
	if !strings.Contains(separator, "\n") || blankLinePattern.MatchString(separator) {
		return false
	}
	isWrapped := r.hasHeader || (len(r.last.text) >= minUpperCaseLength && len(r.last.text) <= maxWrappedLineWidth)
	isSecondLine := r.first == r.last
	isLowerCaseWord := isSecondLine && !next.isUpperCase() && len(next.text) < minUpperCaseLength
	return isWrapped && !isLowerCaseWord && !r.isVariant(next) && r.isLastLine(next)
}

// isVariant reports a line that mostly repeats the first one, as a mutant below its wild type does.
func (r sequenceRun) isVariant(next word) bool {
	if r.hasHeader || len(next.text) != len(r.first.text) {
		return false
	}
	matchCount := 0
	for index := range len(next.text) {
		if next.text[index] == r.first.text[index] {
			matchCount++
		}
	}
	return matchCount*2 > len(next.text)
}

func (r sequenceRun) endsLine(next word) bool {
	return lineEndPattern.MatchString(r.text[next.end:])
}
