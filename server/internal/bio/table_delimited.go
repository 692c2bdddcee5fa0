package bio

import (
	"bufio"
	"bytes"
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"regexp"

	"golang.org/x/text/runes"
	"golang.org/x/text/transform"
)

const delimiterSampleBytes = 64 << 10

// separatorHintPattern matches the first line with which Excel names a file's delimiter.
var separatorHintPattern = regexp.MustCompile(`(?i)^\s*"?sep=([,;|\t])"?[,;\t]*[\r\n]`)

// ReadDelimitedTable reads up to maxRowCount rows separated by commas, semicolons, tabs or bars.
// With a read error it returns the complete rows before it.
func ReadDelimitedTable(reader io.Reader, maxRowCount int) (Table, error) {
	buffered := bufio.NewReaderSize(NewTextReader(reader), delimiterSampleBytes)
	// The decoder repeats a read error, so the CSV reader reports the one that Peek discards.
	sample, _ := buffered.Peek(delimiterSampleBytes)
	usesCarriageReturns := !bytes.ContainsRune(sample, '\n')
	delimiter := detectDelimiter(sample, usesCarriageReturns)
	if hint := separatorHintPattern.FindSubmatch(sample); hint != nil {
		delimiter = rune(hint[1][0])
		// The line ending stays, so that line numbers count the hint.
		if _, err := buffered.Discard(len(hint[0]) - 1); err != nil {
			return Table{}, fmt.Errorf("skip the sep= line: %w", err)
		}
	}

	builder := tableBuilder{maxRowCount: maxRowCount}
	readErr := readDelimitedRows(buffered, delimiter, usesCarriageReturns, builder.addRow)
	table, err := builder.buildTable()
	if readErr != nil {
		return table, fmt.Errorf("read table with delimiter %q: %w", delimiter, readErr)
	}
	return table, err
}

// detectDelimiter returns the delimiter that splits the most rows of sample into equally many
// cells. The comma loses ties, since it may be a decimal separator.
func detectDelimiter(sample []byte, usesCarriageReturns bool) rune {
	bestDelimiter, bestRowCount := ',', 0
	for _, delimiter := range "\t;,|" {
		var builder tableBuilder
		err := readDelimitedRows(bytes.NewReader(sample), delimiter, usesCarriageReturns, builder.addRow)
		if _, rowCount := findModalWidth(builder.rows); err == nil && rowCount > bestRowCount {
			bestDelimiter, bestRowCount = delimiter, rowCount
		}
	}
	return bestDelimiter
}

// readDelimitedRows calls addRow with each row until it returns false.
func readDelimitedRows(reader io.Reader, delimiter rune, usesCarriageReturns bool, addRow func([]string, int) bool) error {
	if usesCarriageReturns {
		reader = transform.NewReader(reader, runes.Map(replaceCarriageReturn))
	}
	csvReader := csv.NewReader(reader)
	csvReader.Comma = delimiter
	csvReader.FieldsPerRecord = -1
	csvReader.LazyQuotes = true
	csvReader.ReuseRecord = true
	csvReader.TrimLeadingSpace = delimiter != '\t'
	for {
		cells, err := csvReader.Read()
		if errors.Is(err, io.EOF) {
			return nil
		}
		if err != nil {
			return err
		}
		if lineNumber, _ := csvReader.FieldPos(0); !addRow(cells, lineNumber) {
			return nil
		}
	}
}

func replaceCarriageReturn(character rune) rune {
	if character == '\r' {
		return '\n'
	}
	return character
}
