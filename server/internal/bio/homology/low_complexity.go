package homology

import (
	"math"

	"gonum.org/v1/gonum/stat"

	"foldwell/server/internal/bio/align"
	"foldwell/server/internal/bio/protein"
)

const (
	// These are the window length and the trigger complexity of SEG (Wootton and Federhen 1993).
	complexityWindowLength = 12
	maxLowComplexityBits   = 2.2

	// Some families, such as protamines, have only low-complexity regions. An alignment with this
	// identity and this coverage of the shorter sequence is therefore exempt from the filter.
	minExemptIdentity = 0.4
	minExemptCoverage = 0.7
)

// maskLowComplexity returns, for each offset of query, whether it is in a low-complexity window.
func maskLowComplexity(query []uint8) []bool {
	mask := make([]bool, len(query))
	for start := 0; start+complexityWindowLength <= len(query); start++ {
		if computeEntropyBits(query[start:start+complexityWindowLength]) <= maxLowComplexityBits {
			for offset := range complexityWindowLength {
				mask[start+offset] = true
			}
		}
	}
	return mask
}

func computeEntropyBits(residues []uint8) float64 {
	var frequencies [protein.AlphabetSize + 1]float64
	for _, residue := range residues {
		frequencies[residue] += 1 / float64(len(residues))
	}
	return stat.Entropy(frequencies[:]) / math.Ln2
}

// isLowComplexityMatch reports an alignment that, without the query's masked residues, falls below
// the score of a candidate. Unrelated proteins share such regions, such as proline-rich linkers.
func isLowComplexityMatch(alignment align.Alignment, queryMask []bool, subjectLength int) bool {
	subjectCoverage := float64(alignment.SubjectEnd-alignment.SubjectStart) / float64(subjectLength)
	coverage := max(alignment.Coverage(len(queryMask)), subjectCoverage)
	isExempt := coverage >= minExemptCoverage && alignment.Identity() >= minExemptIdentity
	return !isExempt && alignment.ComputeUnmaskedScore(queryMask) < minUngappedScore
}
