package bio

import (
	"fmt"
	"regexp"
	"strconv"
	"strings"

	"golang.org/x/text/unicode/norm"
)

var (
	decimalPointPattern  = regexp.MustCompile(`^[-+]?([1-9]\d{0,2}(,\d{3})+|\d*)(\.\d*)?([eE][-+]?\d+)?$`)
	decimalCommaPattern  = regexp.MustCompile(`^[-+]?([1-9]\d{0,2}(\.\d{3})+|\d*)(,\d*)?([eE][-+]?\d+)?$`)
	numberSymbolReplacer = strings.NewReplacer(" ", "", "'", "", "−", "-")
)

// ParseNumber parses a cell written with a decimal point or a decimal comma. The table's other
// cells determine the value of "1,234"; without such evidence it returns an error.
func (t Table) ParseNumber(cell string) (float64, error) {
	text := numberSymbolReplacer.Replace(norm.NFKC.String(cell))
	isPointForm, isCommaForm := decimalPointPattern.MatchString(text), decimalCommaPattern.MatchString(text)
	switch {
	case isPointForm && isCommaForm && t.decimalSeparator == "" && strings.Contains(text, ","):
		return 0, fmt.Errorf("number %q is ambiguous: write it with a decimal point and no comma", cell)
	case isCommaForm && (!isPointForm || t.decimalSeparator == ","):
		text = strings.ReplaceAll(strings.ReplaceAll(text, ".", ""), ",", ".")
	default:
		text = strings.ReplaceAll(text, ",", "")
	}
	number, err := strconv.ParseFloat(text, 64)
	if err != nil || (!isPointForm && !isCommaForm) {
		return 0, fmt.Errorf("%q is not a number", cell)
	}
	return number, nil
}

// detectDecimalSeparator returns the separator of the unambiguous numbers in rows, or "" when
// there are none or they disagree.
func detectDecimalSeparator(rows [][]string) string {
	hasPoint, hasComma := false, false
	for _, row := range rows[:min(len(rows), 1000)] {
		for _, cell := range row {
			if !strings.ContainsAny(cell, ".,") {
				continue
			}
			isPointForm, isCommaForm := decimalPointPattern.MatchString(cell), decimalCommaPattern.MatchString(cell)
			hasPoint = hasPoint || (isPointForm && !isCommaForm)
			hasComma = hasComma || (isCommaForm && !isPointForm)
		}
	}
	switch {
	case hasPoint == hasComma:
		return ""
	case hasComma:
		return ","
	default:
		return "."
	}
}
