package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"foldwell/server/internal/database"
)

func TestNormalizeTextGivesEquivalentInputsOneForm(t *testing.T) {
	for _, input := range []string{" caf\u00e9 assay\n", "cafe\u0301 assay", "caf\u00e9\tassay", "caf\u00e9\u202eassay"} {
		assert.Equal(t, "caf\u00e9 assay", database.NormalizeText(input), "%+q", input)
	}
}

func TestTruncateTextCountsCodePoints(t *testing.T) {
	for maxRuneCount, expected := range map[int]string{0: "", 2: "a酶", 3: "a酶🧬", 4: "a酶🧬"} {
		assert.Equal(t, expected, database.TruncateText("a酶🧬", maxRuneCount))
	}
}

func TestSanitizeTextRemovesWhatPostgreSQLRejects(t *testing.T) {
	assert.Equal(t, "ab\uFFFD酶", database.SanitizeText("a\x00b\xff酶"))
}
