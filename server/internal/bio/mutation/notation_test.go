package mutation_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"foldwell/server/internal/bio/mutation"
)

const ubiquitin = "MQIFVKTLTGKTITLEVEPSDTIENVKAKIQDKEGIPPDQQRLIFAGKQLEDGRTLSDYNIQKESTLHLVLRLRGG"

func parseVariant(t *testing.T, text string) mutation.Variant {
	t.Helper()
	variant, err := mutation.ParseVariant(text, ubiquitin)
	require.NoError(t, err, text)
	return variant
}

func TestParseVariantNormalizesNotation(t *testing.T) {
	for expected, texts := range map[string][]string{
		"K6R":      {"K6R", "k6r", "Lys6Arg", "LYS6ARG", "p.(Lys6Arg)", " K6R ", "Ｋ６Ｒ", "K6R/G10G"},
		"K6R/G10A": {"K6R/G10A", "G10A:K6R", "K6R+G10A", "K6R + Gly10Ala", "K6R, G10A", "K6R_G10A", "K6R，G10A"},
		"":         {"WT", "wild-type", "野生型", "K6K"},
	} {
		for _, text := range texts {
			assert.Equal(t, expected, parseVariant(t, text).String(), text)
		}
	}
}

func TestParseVariantRejectsOtherText(t *testing.T) {
	for _, text := range []string{"", "K6", "6R", "K6*", "K6del", "K6B", "K6R/K6A", "blank"} {
		_, err := mutation.ParseVariant(text, ubiquitin)

		assert.Equal(t, &mutation.NotationError{Text: text}, err)
	}
}

func TestParseVariantReportsMismatchWithSequence(t *testing.T) {
	for text, expectedResidue := range map[string]byte{"A6R": 'K', "G77A": 0, "M0A": 0} {
		_, err := mutation.ParseVariant(text, ubiquitin)

		var mismatch *mutation.MismatchError
		require.ErrorAs(t, err, &mismatch, text)
		assert.Equal(t, expectedResidue, mismatch.ActualResidue, text)
	}
}

func TestApplyMakesEachSubstitution(t *testing.T) {
	assert.Equal(t, "AQIFVR"+ubiquitin[6:], parseVariant(t, "M1A/K6R").Apply(ubiquitin))
}

func TestParsedVariantRoundTrips(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		variant, err := mutation.ParseVariant(rapid.StringMatching(`([Aa]\d[A-Za-z*][/:+ ]){1,3}`).Draw(t, "text"), "AAAAAAAA")
		if err != nil || len(variant) == 0 {
			return
		}

		actual, err := mutation.ParseVariant(variant.String(), "AAAAAAAA")

		require.NoError(t, err)
		assert.Equal(t, variant, actual)
	})
}
