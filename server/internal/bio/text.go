package bio

import (
	"bufio"
	"bytes"
	"fmt"
	"io"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

// maxTextLineBytes admits a whole unwrapped sequence file on one line.
const maxTextLineBytes = 128 << 20

// SyntaxError reports text that the file format does not allow. LineNumber is 1-based.
type SyntaxError struct {
	LineNumber int
	Text       string
}

func (e *SyntaxError) Error() string {
	return fmt.Sprintf("unexpected %q on line %d", e.Text, e.LineNumber)
}

// NewTextReader decodes UTF-8, or UTF-16 with a byte order mark, to valid UTF-8 without the mark.
func NewTextReader(reader io.Reader) io.Reader {
	return transform.NewReader(reader, unicode.BOMOverride(unicode.UTF8.NewDecoder()))
}

// NewTextLineScanner scans decoded lines that end in LF, CRLF or CR.
func NewTextLineScanner(reader io.Reader) *bufio.Scanner {
	scanner := bufio.NewScanner(NewTextReader(reader))
	scanner.Buffer(nil, maxTextLineBytes)

	// The decoder returns 4 KiB a read. Searching a long line from its start after each read
	// would take quadratic time.
	searchedCount := 0
	scanner.Split(func(data []byte, isAtEOF bool) (int, []byte, error) {
		end := len(data)
		if index := bytes.IndexAny(data[searchedCount:], "\r\n"); index >= 0 {
			end = searchedCount + index
		}
		if len(data) == 0 || (!isAtEOF && end >= len(data)-1) {
			searchedCount = end
			return 0, nil, nil
		}
		searchedCount = 0
		if bytes.HasPrefix(data[end:], []byte("\r\n")) {
			return end + 2, data[:end], nil
		}
		return min(end+1, len(data)), data[:end], nil
	})
	return scanner
}
