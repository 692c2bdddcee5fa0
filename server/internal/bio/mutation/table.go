package mutation

import (
	"errors"
	"fmt"
	"regexp"
	"slices"
	"strings"

	"gonum.org/v1/gonum/stat"

	"foldwell/server/internal/bio"
)

var (
	// ErrNoVariantColumn reports a table in which no column holds mutation notation.
	ErrNoVariantColumn = errors.New("table has no column of variants")

	// auxiliaryColumnPattern matches the headers of numeric columns that are not a measurement.
	auxiliaryColumnPattern = regexp.MustCompile(
		`(?i)^(|#|n|no\.?|id|index|row|pos|position|plate|well|clone|batch|rep|replicate|sd|se|sem|std|stdev|error|序号|编号|位点|标准差)$`)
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

// NumberError reports a cell that has digits but is not one unambiguous number.
type NumberError struct {
	VariantText string
	Cell        string
}

func (e *NumberError) Error() string {
	return fmt.Sprintf("value %q of variant %s is not an unambiguous number", e.Cell, e.VariantText)
}

// Assay holds the measurements of a variant table.
type Assay struct {
	ValueColumn string
	// Measurements has the mean of each variant's replicates, without the wild type.
	Measurements  []Measurement
	WildTypeValue *float64
	// SkippedRows holds the variant cell of each row without a substitution or without a value,
	// such as a blank control, a stop codon or "n.d.".
	SkippedRows []string
}

// ReadAssay reads the variants of sequence and their values from table. An empty valueColumn selects
// the only numeric column. The error is ErrNoVariantColumn, a *ValueColumnError, a *NumberError or a
// *MismatchError.
func ReadAssay(table bio.Table, sequence, valueColumn string) (Assay, error) {
	variantIndex := findVariantColumn(table)
	if variantIndex < 0 {
		return Assay{}, ErrNoVariantColumn
	}
	if _, isHeaderMissing := parseNotation(table.Columns[variantIndex]); isHeaderMissing {
		table = moveHeaderToRows(table)
	}
	valueIndex, err := findValueColumn(table, variantIndex, valueColumn)
	if err != nil {
		return Assay{}, err
	}
	assay := Assay{ValueColumn: table.Columns[valueIndex]}
	var variants []Variant
	replicatesByVariant := map[string][]float64{}
	for _, row := range table.Rows {
		variant, err := ParseVariant(row[variantIndex], sequence)
		if mismatch, ok := errors.AsType[*MismatchError](err); ok {
			return Assay{}, mismatch
		}
		if err != nil || isMissingValue(row[valueIndex]) {
			assay.SkippedRows = append(assay.SkippedRows, row[variantIndex])
			continue
		}
		value, err := parseValue(table, row[valueIndex])
		if err != nil {
			return Assay{}, &NumberError{VariantText: row[variantIndex], Cell: row[valueIndex]}
		}
		name := variant.String()
		if replicatesByVariant[name] == nil {
			variants = append(variants, variant)
		}
		replicatesByVariant[name] = append(replicatesByVariant[name], value)
	}
	for _, variant := range variants {
		if mean := stat.Mean(replicatesByVariant[variant.String()], nil); len(variant) == 0 {
			assay.WildTypeValue = &mean
		} else {
			assay.Measurements = append(assay.Measurements, Measurement{Variant: variant, Value: mean})
		}
	}
	return assay, nil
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
	table.Columns = make([]string, len(table.Columns))
	for index := range table.Columns {
		table.Columns[index] = fmt.Sprintf("#%d", index+1)
	}
	return table
}

func findValueColumn(table bio.Table, variantIndex int, valueColumn string) (int, error) {
	var matchingIndexes []int
	var numericColumns []string
	for index, header := range table.Columns {
		numberCount := countCells(table, index, numericCellPattern.MatchString)
		presentCount := len(table.Rows) - countCells(table, index, isMissingValue)
		if index == variantIndex || numberCount*2 <= presentCount {
			continue
		}
		isCandidate := !auxiliaryColumnPattern.MatchString(header)
		if isCandidate {
			numericColumns = append(numericColumns, header)
		}
		if valueColumn == "" && isCandidate || valueColumn != "" && strings.EqualFold(header, valueColumn) {
			matchingIndexes = append(matchingIndexes, index)
		}
	}
	if len(matchingIndexes) != 1 {
		return 0, &ValueColumnError{NumericColumns: numericColumns}
	}
	return matchingIndexes[0], nil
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

// isMissingValue reports an empty cell, a remark such as "n.d.", or a formula error such as "#DIV/0!".
func isMissingValue(cell string) bool {
	return !strings.ContainsAny(cell, "0123456789") || strings.HasPrefix(cell, "#")
}

// parseValue also reads "85%" as 85 and "1.2 ± 0.1" as 1.2.
func parseValue(table bio.Table, cell string) (float64, error) {
	mean, _, _ := strings.Cut(cell, "±")
	return table.ParseNumber(strings.TrimRight(mean, "% "))
}
