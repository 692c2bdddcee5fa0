package paste

import (
	"regexp"
	"strings"
)

// maxAcronymLength is the longest upper-case word that is taken for prose, as in "IMAC".
const maxAcronymLength = 4

var (
	// itemBreakPattern matches a blank line and the hyphen of a list item.
	itemBreakPattern = regexp.MustCompile(`\n[ \t\r]*(?:\n|- )`)
	// invisiblePattern matches the zero-width characters with which web pages wrap long words.
	invisiblePattern = regexp.MustCompile(`^\p{Cf}+$`)
)

// sequenceRun is the groups or lines of one sequence that have been read so far.
type sequenceRun struct {
	text        string
	first, last word
	words       []word
	hasHeader   bool
	// isIrregular means that a line was joined without the evidence of a standard width or grouping.
	isIrregular bool
}

// readRun returns first with the words that continue it.
func readRun(text string, first word, hasHeader bool) sequenceRun {
	run := sequenceRun{text: text, first: first, last: first, words: []word{first}, hasHeader: hasHeader}
	for {
		next, isFound := findWord(text, run.last.end)
		switch {
		case isFound && run.isNextRegularPart(next):
		case isFound && run.isNextIrregularLine(next):
			run.isIrregular = true
		default:
			return run
		}
		run.words, run.last = append(run.words, next), next
	}
}

func (r sequenceRun) getSeparator(next word) string {
	return r.text[r.last.end:next.start]
}

// canPrecede tells residues from a header, punctuation and words in another letter case.
func (r sequenceRun) canPrecede(next word) bool {
	isAdjacent := !next.isHeader() && len(r.last.text) >= groupLength && separatorPattern.MatchString(r.getSeparator(next))
	return isAdjacent && next.isUpperCase() == r.first.isUpperCase() && !next.isCapitalized()
}

func (r sequenceRun) isNextRegularPart(next word) bool {
	switch separator := r.getSeparator(next); {
	case invisiblePattern.MatchString(separator):
		return !next.isHeader()
	case len(r.first.text) == groupLength:
		return r.canPrecede(next) && r.isNextGroup(next, separator)
	default:
		return r.canPrecede(next) && r.isNextStandardLine(next)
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

// isNextStandardLine joins lines of a standard width across blank lines and spaces too, which is what
// line breaks become in some editors and one-line fields.
func (r sequenceRun) isNextStandardLine(next word) bool {
	width := len(r.first.text)
	isWrapped := r.first.hasStandardWidth() && len(r.last.text) == width
	return isWrapped && (len(next.text) == width || (len(next.text) < width && r.isLastLine(next)))
}

func (r sequenceRun) isLastLine(next word) bool {
	isAcronym := len(next.text) <= maxAcronymLength || strings.Contains(next.text, "-")
	return r.endsLine(next) || len(next.text) >= minUpperCaseLength || (next.isUpperCase() && !isAcronym)
}

// isNextIrregularLine accepts a line of any width directly below the last one.
func (r sequenceRun) isNextIrregularLine(next word) bool {
	separator := r.getSeparator(next)
	isNextLine := strings.Contains(separator, "\n") && !itemBreakPattern.MatchString(separator)
	if !isNextLine || len(r.first.text) == groupLength || !r.canPrecede(next) {
		return false
	}
	isSecondLine := r.first == r.last
	hasWholeLines := isSecondLine || strings.Contains(r.text[r.first.end:r.words[1].start], "\n")
	isWrapped := r.hasHeader || (hasWholeLines && len(r.last.text) >= minUpperCaseLength)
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
