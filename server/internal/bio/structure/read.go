package structure

import (
	"bufio"
	"errors"
	"fmt"
	"io"
	"math"
	"strconv"
	"strings"

	"foldwell/server/internal/bio"
)

const (
	maxLineBytes = 1 << 20
	// maxMagnitude bounds each number, so that grid indices derived from it cannot overflow.
	maxMagnitude = 100_000
	// maxTextBytes bounds a title or another value that spans lines.
	maxTextBytes = 1000
)

// ErrNoAtoms reports an input without atom records other than water and hydrogen.
var ErrNoAtoms = errors.New("input has no PDB or mmCIF atom records")

// SyntaxError reports a record that cannot be parsed. Line is 1-based.
type SyntaxError struct {
	Line  int
	Cause error
}

func (e *SyntaxError) Error() string {
	return fmt.Sprintf("line %d: %v", e.Line, e.Cause)
}

func (e *SyntaxError) Unwrap() error {
	return e.Cause
}

// Read parses a PDB or mmCIF file, in UTF-8 or in UTF-16 with a byte order mark. It stops after
// the first model, or at maxAtomCount heavy atoms, where it sets IsTruncated.
// Invalid content gives ErrNoAtoms or a *SyntaxError.
func Read(reader io.Reader, maxAtomCount int) (*Structure, error) {
	scanner := bio.NewTextLineScanner(reader)
	scanner.Buffer(nil, maxLineBytes)

	builder := &structureBuilder{remainingAtomCount: maxAtomCount}
	var parser lineParser
	lineNumber := 0
	for !builder.isComplete() && scanner.Scan() {
		lineNumber++
		line := scanner.Text()
		content := strings.TrimSpace(line)
		if content == "" || content[0] == '#' {
			continue
		}
		if parser == nil {
			parser = selectParser(content, builder)
		}
		// After a failed read the scanner still yields the partial line, which is no syntax error.
		if err := parser.parseLine(line); err != nil && scanner.Err() == nil {
			return nil, &SyntaxError{Line: lineNumber, Cause: err}
		}
	}
	switch err := scanner.Err(); {
	case errors.Is(err, bufio.ErrTooLong):
		return nil, &SyntaxError{Line: lineNumber + 1, Cause: err}
	case err != nil:
		return nil, fmt.Errorf("read structure at line %d: %w", lineNumber, err)
	case len(builder.residues) == 0:
		return nil, ErrNoAtoms
	case !builder.isComplete() && parser.hasPartialRecord():
		return nil, &SyntaxError{Line: lineNumber, Cause: io.ErrUnexpectedEOF}
	}
	return builder.buildStructure(), nil
}

type lineParser interface {
	parseLine(line string) error
	hasPartialRecord() bool
}

func selectParser(firstLine string, builder *structureBuilder) lineParser {
	if hasKeyword(firstLine, "data_") || hasKeyword(firstLine, "loop_") || firstLine[0] == '_' {
		return &cifParser{builder: builder}
	}
	return &pdbParser{builder: builder}
}

func hasKeyword(text, keyword string) bool {
	return len(text) >= len(keyword) && strings.EqualFold(text[:len(keyword)], keyword)
}

// parseNumber returns the value of text, or 0 and false if it is not a number within maxMagnitude.
func parseNumber(text string) (float64, bool) {
	value, err := strconv.ParseFloat(text, 64)
	if err != nil || math.IsNaN(value) || math.Abs(value) > maxMagnitude {
		return 0, false
	}
	return value, true
}

// appendText joins a continuation line to text, keeping at most maxTextBytes of printable UTF-8.
func appendText(text, continuation string) string {
	joined := strings.Join(strings.FieldsFunc(text+" "+continuation, func(r rune) bool { return r <= ' ' }), " ")
	return strings.ToValidUTF8(joined[:min(len(joined), maxTextBytes)], "")
}
