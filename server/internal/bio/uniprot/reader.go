package uniprot

import (
	"bufio"
	"bytes"
	"errors"
	"fmt"
	"io"
	"iter"
	"strings"

	"foldwell/server/internal/bio"
)

// ScanEntries yields the entries of a flat file or a FASTA file, gzipped or not, and holds one entry
// in memory at a time. An error names its line and ends the iteration.
func ScanEntries(reader io.Reader) iter.Seq2[*Entry, error] {
	content, err := bio.DecompressInput(reader)
	if err != nil {
		return func(yield func(*Entry, error) bool) { yield(nil, err) }
	}
	text := bufio.NewReader(&lineCountingReader{reader: bio.NewTextReader(content)})
	// The decoder repeats a read error, so the scan reports the one that Peek discards.
	prefix, _ := text.Peek(text.Size())
	if bytes.HasPrefix(bytes.TrimSpace(prefix), []byte(">")) {
		return scanFASTA(text)
	}
	return scanFlatFile(text)
}

func scanFlatFile(text io.Reader) iter.Seq2[*Entry, error] {
	return func(yield func(*Entry, error) bool) {
		var parser flatFileParser
		lineNumber := 0
		scanner := bufio.NewScanner(text)
		for scanner.Scan() && scanner.Err() == nil {
			lineNumber++
			entry, err := parser.parseLine(strings.TrimRight(scanner.Text(), " \t"))
			if err != nil {
				yield(nil, fmt.Errorf("line %d: %w", lineNumber, err))
				return
			}
			if entry != nil && !yield(entry, nil) {
				return
			}
		}
		if err := scanner.Err(); errors.Is(err, bufio.ErrTooLong) {
			yield(nil, fmt.Errorf("line %d: %w", lineNumber+1, err))
		} else if err != nil {
			yield(nil, err)
		} else if parser.contentsByCode != nil {
			yield(nil, fmt.Errorf("line %d: %w", lineNumber, errUnterminatedEntry))
		}
	}
}

// lineCountingReader adds the current line to a read error, such as that of a truncated archive.
type lineCountingReader struct {
	reader       io.Reader
	newlineCount int
}

func (r *lineCountingReader) Read(buffer []byte) (int, error) {
	byteCount, err := r.reader.Read(buffer)
	r.newlineCount += bytes.Count(buffer[:byteCount], []byte("\n"))
	if err != nil && !errors.Is(err, io.EOF) {
		err = fmt.Errorf("line %d: %w", r.newlineCount+1, err)
	}
	return byteCount, err
}
