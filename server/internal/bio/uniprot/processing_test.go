package uniprot

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestClassifyProcessingFollowsTheAnnotations(t *testing.T) {
	newChain := func(start, end int, name string) Feature {
		return Feature{Kind: MatureChain, Start: start, End: end, Name: name}
	}
	for name, testCase := range map[string]struct {
		lines          string
		expected       Processing
		expectedChains []Feature
	}{
		"no features":                       {"", ProcessingNone, nil},
		"removed start methionine":          {"FT   CHAIN 2..100", ProcessingNone, nil},
		"whole chain with a shorter form":   {"FT   CHAIN 1..100\nFT   CHAIN 40..100", ProcessingNone, nil},
		"signal peptide of another isoform": {"FT   SIGNAL X1-2:1..20", ProcessingNone, nil},
		"signal peptide without a chain":    {"FT   SIGNAL 1..20", ProcessingOneChain, []Feature{newChain(21, 100, "")}},
		"peptide before an unannotated amidation signal": {
			"FT   PROPEP 1..40\nFT   PEPTIDE 41..97\nFT      /note=\"Toxin\"", ProcessingOneChain, []Feature{newChain(41, 97, "Toxin")},
		},
		"chain in the older format": {
			"FT   CHAIN     21    100       Lysozyme C.\nFT      /FTId=PRO_1.", ProcessingOneChain, []Feature{newChain(21, 100, "Lysozyme C")},
		},
		"propeptide between two chains": {
			"FT   SIGNAL 1..20\nFT   PROPEP 51..80", ProcessingSeveralChains, []Feature{newChain(21, 50, ""), newChain(81, 100, "")},
		},
		"product within a longer chain": {
			"FT   CHAIN 21..100\nFT   CHAIN 40..90", ProcessingSeveralChains, []Feature{newChain(21, 100, ""), newChain(40, 90, "")},
		},
		"transit peptide of unknown length": {"FT   TRANSIT 1..?\nFT   CHAIN ?..100", ProcessingUnknownSite, nil},
		"one of two chains with known ends": {"FT   PROPEP 1..?\nFT   CHAIN ?..50\nFT   CHAIN 51..100", ProcessingUnknownSite, nil},
		"fragment":                          {"DE   Flags: Precursor; Fragment;\nFT   CHAIN 21..>100", ProcessingFragment, nil},
	} {
		t.Run(name, func(t *testing.T) {
			entry := requireEntries(t, "ID   TEST Reviewed; 100 AA.\nAC   X1;\n"+testCase.lines+"\n     "+strings.Repeat("M", 100)+"\n//\n")[0]

			actual, actualChains := entry.ClassifyProcessing()

			assert.Equal(t, testCase.expected, actual)
			assert.Equal(t, testCase.expectedChains, actualChains)
		})
	}
}
