package paste

import "slices"

const (
	// Lines outside this range of widths are more often whole sequences than wrapped parts of one.
	minWrappedLineWidth = 40
	maxWrappedLineWidth = 120
	// minFullLinePercent is the width of a full line, in a proportional font, relative to the widest.
	minFullLinePercent = 80
)

// groupLines divides adjacent lines without a header into sequences. isCertain is false when their
// widths allow another reading.
func groupLines(text string, lines []word) (groups [][]word, isCertain bool) {
	maxWidth := len(slices.MaxFunc(lines, func(a, b word) int { return len(a.text) - len(b.text) }).text)
	switch hasOneWidth := countWrappedLines(lines) == len(lines); {
	case hasOneWidth && len(lines) > 2:
		return [][]word{lines}, maxWidth >= minWrappedLineWidth
	case maxWidth > maxWrappedLineWidth:
		return splitLines(lines), true
	case hasOneWidth || hasSimilarWidths(text, lines, maxWidth):
		return [][]word{lines}, false
	default:
		return splitLines(lines), false
	}
}

// countWrappedLines counts the leading lines of one width, and a shorter line that follows them.
func countWrappedLines(lines []word) int {
	for index, line := range lines {
		switch width := len(lines[0].text); {
		case len(line.text) > width:
			return index
		case len(line.text) < width:
			return index + 1
		}
	}
	return len(lines)
}

// hasSimilarWidths reports the lines of a sequence copied from a document. The first line may be
// partial if it follows prose, or if a standard width or several full lines show the wrapping.
func hasSimilarWidths(text string, lines []word, maxWidth int) bool {
	fullLines := lines[:len(lines)-1]
	if len(fullLines) < 2 || maxWidth < minWrappedLineWidth {
		return false
	}
	if lines[0].followsProse(text) || len(fullLines) > 2 || fullLines[1].hasStandardWidth() {
		fullLines = fullLines[1:]
	}
	minWidth := maxWidth * minFullLinePercent / 100
	return !slices.ContainsFunc(fullLines, func(line word) bool { return len(line.text) < minWidth })
}

// splitLines returns one group for each line, but keeps lines of a standard width together.
func splitLines(lines []word) [][]word {
	var groups [][]word
	for len(lines) > 0 {
		lineCount := 1
		if lines[0].hasStandardWidth() {
			lineCount = countWrappedLines(lines)
		}
		groups, lines = append(groups, lines[:lineCount]), lines[lineCount:]
	}
	return groups
}
