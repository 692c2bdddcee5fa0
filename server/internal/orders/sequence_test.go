package orders

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/internal/api"
)

func TestParseSequenceIgnoresFormatting(t *testing.T) {
	expected := strings.Repeat("ACGT", 15)
	for name, input := range map[string]string{
		"lower case":         strings.ToLower(expected),
		"whitespace":         " " + expected[:9] + "\t\u00a0\u200b" + expected[9:] + "\n",
		"FASTA with CRLF":    "\ufeff>gfp variant\r\n" + expected + "\r\n",
		"Unicode line break": ">gfp\u2028" + expected,
	} {
		actual, err := parseSequence(input, api.OrderServiceSynthesis, api.SeqTypeDNA)

		require.NoError(t, err, name)
		assert.Equal(t, expected, actual, name)
	}
}

func TestLengthLimitsAreInclusive(t *testing.T) {
	for _, testCase := range []struct {
		service              api.OrderService
		seqType              api.SeqType
		minLength, maxLength int
	}{
		{"synthesis", "dna", 50, 10_000},
		{"expression", "dna", 90, 9_000},
		{"purification", "protein", 30, 3_000},
	} {
		for length, expectedError := range map[int]error{
			testCase.minLength - 1: errSequenceLength,
			testCase.minLength:     nil,
			testCase.maxLength:     nil,
			testCase.maxLength + 1: errSequenceLength,
		} {
			_, err := parseSequence(strings.Repeat("A", length), testCase.service, testCase.seqType)

			assert.ErrorIs(t, err, expectedError, "%s of length %d", testCase.service, length)
		}
	}
}
