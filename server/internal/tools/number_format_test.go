package tools

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestFormatDecimalGroupsThousands(t *testing.T) {
	assert.Equal(t, "14,313.0", formatDecimal(14313.004, 1))
}

func TestFormatSignedDecimalGivesTheSignOfTheRoundedValue(t *testing.T) {
	for value, expected := range map[float64]string{7.77: "+7.8", -7.77: "-7.8", -0.01: "0.0"} {
		assert.Equal(t, expected, formatSignedDecimal(value, 1))
	}
}

func TestFormatSignificantPadsWithZeros(t *testing.T) {
	for value, expected := range map[float64]string{0.3204: "0.320", 1_234_567: "1,230,000"} {
		assert.Equal(t, expected, formatSignificant(value, 3))
	}
}

func TestFormatOptionalValueGivesAtMostThreeSignificantDigits(t *testing.T) {
	for value, expected := range map[float64]string{0.15 / 3600: "0.0000417 s⁻¹", 37: "37 s⁻¹"} {
		assert.Equal(t, expected, formatOptionalValue(&value, " s⁻¹"))
	}
}

func TestConvertToPercentGives100OnlyForExactlyOne(t *testing.T) {
	assert.Equal(t, 99, convertToPercent(0.999))
	assert.Equal(t, 100, convertToPercent(1))
}
