package bio

import (
	"errors"
	"slices"
	"strings"
)

const (
	maxTableColumnCount = 512
	maxTableCellCount   = 2_000_000
	// headerSearchRowCount is the number of leading rows among which the header is searched.
	headerSearchRowCount = 50
)

// ErrTableTooLarge reports a workbook that exceeds the size limit, packed or unpacked.
var ErrTableTooLarge = errors.New("workbook exceeds the size limit")

// Table is the first table of a file, without title rows, empty rows and empty columns. Each row
// has one cell for each column. IsTruncated reports that rows or columns were left out.
type Table struct {
	Columns []string
	Rows    [][]string
	// LineNumbers holds the 1-based line or sheet row of each of Rows.
	LineNumbers []int
	IsTruncated bool

	decimalSeparator string
}

// tableBuilder collects the non-empty rows of a file.
type tableBuilder struct {
	maxRowCount int
	rows        [][]string
	lineNumbers []int
	columnCount int
	isTruncated bool
}

// addRow stores a copy of cells. It returns false when the builder is full.
func (b *tableBuilder) addRow(cells []string, lineNumber int) bool {
	for index, cell := range cells {
		cells[index] = strings.TrimFunc(cell, isBlankRune)
	}
	for len(cells) > 0 && cells[len(cells)-1] == "" {
		cells = cells[:len(cells)-1]
	}
	if len(cells) == 0 {
		return true
	}
	if len(cells) > maxTableColumnCount {
		cells, b.isTruncated = cells[:maxTableColumnCount], true
	}
	columnCount := max(b.columnCount, len(cells))
	if len(b.rows)-headerSearchRowCount >= b.maxRowCount || len(b.rows)*columnCount > maxTableCellCount {
		b.isTruncated = true
		return false
	}
	b.rows, b.columnCount = append(b.rows, slices.Clone(cells)), columnCount
	b.lineNumbers = append(b.lineNumbers, lineNumber)
	return true
}

func (b *tableBuilder) buildTable() (Table, error) {
	if len(b.rows) == 0 {
		return Table{}, ErrNoRecords
	}
	headerIndex := findHeaderIndex(b.rows)
	rows := removeEmptyColumns(b.rows[headerIndex:], b.columnCount)
	table := Table{Columns: rows[0], Rows: rows[1:], IsTruncated: b.isTruncated}
	table.decimalSeparator = detectDecimalSeparator(table.Rows)
	if len(table.Rows) > b.maxRowCount {
		table.Rows, table.IsTruncated = table.Rows[:b.maxRowCount], true
	}
	table.LineNumbers = b.lineNumbers[headerIndex+1:][:len(table.Rows)]
	return table, nil
}

// findHeaderIndex returns the first row that is as wide as most rows. Titles and instrument
// settings above a table are narrower.
func findHeaderIndex(rows [][]string) int {
	width, _ := findModalWidth(rows[:min(len(rows), headerSearchRowCount)])
	return slices.IndexFunc(rows, func(row []string) bool { return len(row) >= width })
}

// findModalWidth returns the most frequent cell count above 1, and the number of rows that have it.
func findModalWidth(rows [][]string) (width, rowCount int) {
	rowCountByWidth := map[int]int{}
	for _, row := range rows {
		if len(row) < 2 {
			continue
		}
		rowCountByWidth[len(row)]++
		if count := rowCountByWidth[len(row)]; count > rowCount || (count == rowCount && len(row) > width) {
			width, rowCount = len(row), count
		}
	}
	return width, rowCount
}

// removeEmptyColumns returns rows of equal length without the columns that have no value.
func removeEmptyColumns(rows [][]string, columnCount int) [][]string {
	hasValue := make([]bool, columnCount)
	for _, row := range rows {
		for columnIndex, cell := range row {
			hasValue[columnIndex] = hasValue[columnIndex] || cell != ""
		}
	}
	result := make([][]string, len(rows))
	for rowIndex, row := range rows {
		for columnIndex, cell := range slices.Concat(row, make([]string, columnCount-len(row))) {
			if hasValue[columnIndex] {
				result[rowIndex] = append(result[rowIndex], cell)
			}
		}
	}
	return result
}
