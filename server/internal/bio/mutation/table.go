package mutation

import (
	"errors"
	"fmt"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/width"
	"gonum.org/v1/gonum/stat"

	"foldwell/server/internal/bio"
)

// NumberError reports a cell that has digits but is not one unambiguous number.
type NumberError struct {
	LineNumber int
	Cell       string
}

func (e *NumberError) Error() string {
	return fmt.Sprintf("value %q on line %d is not an unambiguous number", e.Cell, e.LineNumber)
}

// Assay holds the measurements of a variant table.
type Assay struct {
	ValueColumn string
	// Measurements has the mean of each variant's replicates, without the wild type.
	Measurements  []Measurement
	WildTypeValue *float64
	// SkippedLineNumbers lists the rows without a substitution or without a value, such as a blank
	// control, a stop codon or "n.d.".
	SkippedLineNumbers []int
}

// ReadAssay reads the variants of sequence and their values from table. An empty valueColumn selects
// the only numeric column, a column of means, or all replicate columns. The error is
// ErrNoVariantColumn, a *ValueColumnError, a *NumberError or a *MismatchError.
func ReadAssay(table bio.Table, sequence, valueColumn string) (Assay, error) {
	variantIndex := findVariantColumn(table)
	if variantIndex < 0 {
		return Assay{}, ErrNoVariantColumn
	}
	if _, isHeaderMissing := parseNotation(table.Columns[variantIndex]); isHeaderMissing {
		table = moveHeaderToRows(table)
	}
	valueIndexes, err := findValueColumns(table, variantIndex, valueColumn)
	if err != nil {
		return Assay{}, err
	}
	assay := Assay{ValueColumn: strings.Join(selectCells(table.Columns, valueIndexes), ", ")}
	var replicates []Measurement
	for rowIndex, row := range table.Rows {
		variant, err := ParseVariant(row[variantIndex], sequence)
		if mismatch, ok := errors.AsType[*MismatchError](err); ok {
			mismatch.Shift = findNumberingShift(table, variantIndex, sequence)
			return Assay{}, mismatch
		}
		cells := slices.DeleteFunc(selectCells(row, valueIndexes), isMissingValue)
		if err != nil || len(cells) == 0 {
			assay.SkippedLineNumbers = append(assay.SkippedLineNumbers, table.LineNumbers[rowIndex])
			continue
		}
		for _, cell := range cells {
			value, err := parseValue(table, cell)
			if err != nil {
				return Assay{}, &NumberError{LineNumber: table.LineNumbers[rowIndex], Cell: cell}
			}
			replicates = append(replicates, Measurement{Variant: variant, Value: value})
		}
	}
	assay.addMeans(replicates)
	return assay, nil
}

func (a *Assay) addMeans(replicates []Measurement) {
	var variants []Variant
	valuesByVariant := map[string][]float64{}
	for _, replicate := range replicates {
		name := replicate.Variant.String()
		if valuesByVariant[name] == nil {
			variants = append(variants, replicate.Variant)
		}
		valuesByVariant[name] = append(valuesByVariant[name], replicate.Value)
	}
	for _, variant := range variants {
		if mean := stat.Mean(valuesByVariant[variant.String()], nil); len(variant) == 0 {
			a.WildTypeValue = &mean
		} else {
			a.Measurements = append(a.Measurements, Measurement{Variant: variant, Value: mean})
		}
	}
}

// findNumberingShift detects a table that is numbered from another start, as with a signal peptide.
func findNumberingShift(table bio.Table, variantIndex int, sequence string) int {
	const minPositionCount = 5
	wildTypesByPosition := map[int]byte{}
	for _, row := range table.Rows {
		variant, _ := parseNotation(row[variantIndex])
		for _, substitution := range variant {
			wildTypesByPosition[substitution.Position] = substitution.WildType
		}
	}
	matchCountsByShift := map[int]int{}
	for position, wildType := range wildTypesByPosition {
		for offset, residue := range []byte(sequence) {
			if residue != wildType {
				continue
			}
			shift := offset + 1 - position
			if matchCountsByShift[shift]++; matchCountsByShift[shift] == max(minPositionCount, len(wildTypesByPosition)) {
				return shift
			}
		}
	}
	return 0
}

// isMissingValue reports an empty cell, a remark such as "n.d.", or a formula error such as "#DIV/0!".
func isMissingValue(cell string) bool {
	return !strings.ContainsFunc(cell, unicode.IsDigit) || strings.HasPrefix(cell, "#")
}

// parseValue also reads "85%" as 85 and "1.2 ± 0.1" as 1.2.
func parseValue(table bio.Table, cell string) (float64, error) {
	mean, _, _ := strings.Cut(width.Fold.String(cell), "±")
	return table.ParseNumber(strings.TrimRight(mean, "% "))
}
