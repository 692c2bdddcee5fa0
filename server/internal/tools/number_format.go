package tools

import (
	"fmt"
	"math"

	"golang.org/x/text/language"
	"golang.org/x/text/message"
	"golang.org/x/text/number"
	"gonum.org/v1/gonum/floats/scalar"
)

// numberPrinter groups thousands with commas, as both English and Chinese do.
var numberPrinter = message.NewPrinter(language.English)

func formatCount(count int) string {
	return numberPrinter.Sprint(count)
}

func formatDecimal(value float64, decimalCount int) string {
	return numberPrinter.Sprint(number.Decimal(scalar.Round(value, decimalCount), number.Scale(decimalCount)))
}

func formatSignedDecimal(value float64, decimalCount int) string {
	if scalar.Round(value, decimalCount) > 0 {
		return "+" + formatDecimal(value, decimalCount)
	}
	return formatDecimal(value, decimalCount)
}

// formatSignificant writes value with digitCount significant digits and no exponent.
func formatSignificant(value float64, digitCount int) string {
	rounded := roundSignificant(value, digitCount)
	return formatDecimal(rounded, max(0, countDecimals(rounded, digitCount)))
}

func roundSignificant(value float64, digitCount int) float64 {
	decimalCount := countDecimals(value, digitCount)
	return scalar.Round(scalar.Round(value, decimalCount), max(0, decimalCount))
}

func countDecimals(value float64, digitCount int) int {
	if value == 0 {
		return 0
	}
	return digitCount - 1 - int(math.Floor(math.Log10(math.Abs(value))))
}

// convertToPercent rounds a fraction, but gives 100 only for exactly 1.
func convertToPercent(fraction float64) int {
	if fraction < 1 {
		fraction = min(fraction, 0.99)
	}
	return int(math.Round(100 * fraction))
}

func formatPercent(percent int) string {
	return formatCount(percent) + "%"
}

// formatOptionalValue writes three significant digits and unit, or nothing for a nil value.
func formatOptionalValue(value *float64, unit string) string {
	if value == nil {
		return ""
	}
	return numberPrinter.Sprint(number.Decimal(roundSignificant(*value, 3), number.MaxFractionDigits(10))) + unit
}

func formatOptionalPH(pH *float64) string {
	if pH == nil {
		return ""
	}
	return formatDecimal(*pH, 1)
}

func formatResidueRange(first, last int) string {
	return fmt.Sprintf("%d–%d", first, last)
}
