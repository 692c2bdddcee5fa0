package mutation

import (
	"errors"
	"fmt"
	"regexp"
	"slices"
	"strings"

	"golang.org/x/text/width"

	"foldwell/server/internal/bio"
)

var (
	// ErrNoVariantColumn reports a table in which no column holds mutation notation.
	ErrNoVariantColumn = errors.New("table has no column of variants")

	// auxiliaryColumnPattern matches the headers of numeric columns that are not a measurement.
	auxiliaryColumnPattern = regexp.MustCompile(
		`(?i)^(|#|n|no\.?|id|index|row|pos|position|plate|well|clone|batch|rep|replicate|sd|se|sem|std|stdev|error|序号|编号|位点|标准差)$`)
	replicateColumnPattern = regexp.MustCompile(`(?i)^(rep|replicate|run|trial|重复|平行)[ ._#-]*\d+$`)
	meanColumnPattern      = regexp.MustCompile(`(?i)^(mean|average|avg|平均值?|均值)$`)
	// numericCellPattern matches what looks like a value, even an ambiguous or censored one, but no date.
	numericCellPattern = regexp.MustCompile(`^[-+−<>≤≥~]?[\d.,'\pZ]*\d([eE][-+]?\d+)?[%\pZ]*(±.*)?$`)
)

// ValueColumnError reports that the column of measurements is missing or ambiguous.
type ValueColumnError struct {
	// NumericColumns lists the headers from which the caller can choose.
	NumericColumns []string
}

func (e *ValueColumnError) Error() string {
	return fmt.Sprintf("cannot select the value column among numeric columns %q", e.NumericColumns)
}

// findVariantColumn returns the index of the column with the most substitutions, or -1.
func findVariantColumn(table bio.Table) int {
	bestIndex, bestCount := -1, 0
	for index := range table.Columns {
		count := countCells(table, index, func(cell string) bool {
			variant, _ := parseNotation(cell)
			return len(variant) > 0
		})
		if count > bestCount {
			bestIndex, bestCount = index, count
		}
	}
	return bestIndex
}

// moveHeaderToRows treats the first row as data, and numbers the columns from 1.
func moveHeaderToRows(table bio.Table) bio.Table {
	table.Rows = slices.Concat([][]string{table.Columns}, table.Rows)
	table.LineNumbers = slices.Concat([]int{table.LineNumbers[0] - 1}, table.LineNumbers)
	table.Columns = make([]string, len(table.Columns))
	for index := range table.Columns {
		table.Columns[index] = fmt.Sprintf("#%d", index+1)
	}
	return table
}

func findValueColumns(table bio.Table, variantIndex int, valueColumn string) ([]int, error) {
	var candidateIndexes []int
	for index, header := range table.Columns {
		switch {
		case index == variantIndex || !isNumericColumn(table, index):
		case valueColumn != "" && strings.EqualFold(header, valueColumn):
			return []int{index}, nil
		case !auxiliaryColumnPattern.MatchString(header):
			candidateIndexes = append(candidateIndexes, index)
		}
	}
	otherIndexes := slices.DeleteFunc(slices.Clone(candidateIndexes), func(index int) bool {
		return replicateColumnPattern.MatchString(table.Columns[index])
	})
	switch {
	case valueColumn != "" || len(candidateIndexes) == 0:
	case len(candidateIndexes) == 1 || len(otherIndexes) == 0:
		return candidateIndexes, nil
	case len(otherIndexes) == 1 && meanColumnPattern.MatchString(table.Columns[otherIndexes[0]]):
		return otherIndexes, nil
	}
	return nil, &ValueColumnError{NumericColumns: selectCells(table.Columns, candidateIndexes)}
}

func isNumericColumn(table bio.Table, columnIndex int) bool {
	numberCount := countCells(table, columnIndex, func(cell string) bool { return numericCellPattern.MatchString(width.Fold.String(cell)) })
	return 2*numberCount > len(table.Rows)-countCells(table, columnIndex, isMissingValue)
}

func selectCells(row []string, columnIndexes []int) []string {
	cells := make([]string, len(columnIndexes))
	for index, columnIndex := range columnIndexes {
		cells[index] = row[columnIndex]
	}
	return cells
}

func countCells(table bio.Table, columnIndex int, matches func(cell string) bool) int {
	count := 0
	for _, row := range table.Rows {
		if matches(row[columnIndex]) {
			count++
		}
	}
	return count
}
