package tools

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestNumberFormats(t *testing.T) {
	for expected, actual := range map[string]string{
		"14,313.0":  formatDecimal(14313.004, 1),
		"+7.8":      formatSignedDecimal(7.77, 1),
		"0.0":       formatSignedDecimal(-0.01, 1),
		"0.320":     formatSignificant(0.3204, 3),
		"1,230,000": formatSignificant(1_234_567, 3),
		"0.0000417": formatOptionalValue(new(0.15/3600), ""),
		"37 °C":     formatOptionalValue(new(37.0), " °C"),
		"99%":       formatPercent(convertToPercent(0.999)),
	} {
		assert.Equal(t, expected, actual)
	}
}
