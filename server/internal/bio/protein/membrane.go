package protein

import (
	"cmp"
	"slices"
)

const (
	// A protein needs one window at or below firstHelixMaxEnergy. Its further helices may be less
	// hydrophobic, because they pack against each other.
	firstHelixMaxEnergy   = 0.2
	furtherHelixMaxEnergy = 0.4
	minHelixStartDistance = 21
	signalPeptideMaxStart = 20
)

// insertionEnergies is the apparent free energy of membrane insertion in kcal/mol (Hessa et al. 2005).
var insertionEnergies = residueScale{
	'A': 0.11, 'C': -0.13, 'D': 3.49, 'E': 2.68, 'F': -0.32, 'G': 0.74, 'H': 2.06, 'I': -0.60, 'K': 2.71, 'L': -0.55,
	'M': -0.10, 'N': 2.05, 'P': 2.23, 'Q': 2.36, 'R': 2.58, 'S': 0.84, 'T': 0.52, 'V': -0.31, 'W': 0.30, 'Y': 0.68,
	'X': 1.07, // The mean of the scale, so that a run of X is not a helix.
}

// MembraneHelix is a predicted transmembrane segment. Start and End are 1-based and inclusive.
type MembraneHelix struct {
	Start int `json:"start"`
	End   int `json:"end"`
}

// MayBeSignalPeptide reports whether the segment is close enough to the N-terminus to be the
// hydrophobic core of a signal peptide, which the scale cannot tell from a helix.
func (h MembraneHelix) MayBeSignalPeptide() bool {
	return h.Start <= signalPeptideMaxStart
}

// PredictMembraneHelices returns the non-overlapping windows with the lowest insertion energies,
// in sequence order.
func PredictMembraneHelices(sequence string) []MembraneHelix {
	energies := insertionEnergies.computeWindowMeans(sequence)
	if len(energies) == 0 || slices.Min(energies) > firstHelixMaxEnergy {
		return nil
	}
	var offsets []int
	for offset, energy := range energies {
		if energy <= furtherHelixMaxEnergy {
			offsets = append(offsets, offset)
		}
	}
	slices.SortStableFunc(offsets, func(a, b int) int { return cmp.Compare(energies[a], energies[b]) })

	var helices []MembraneHelix
	for _, offset := range offsets {
		start := offset + 1
		overlapsHelix := slices.ContainsFunc(helices, func(helix MembraneHelix) bool {
			return max(helix.Start-start, start-helix.Start) < minHelixStartDistance
		})
		if !overlapsHelix {
			helices = append(helices, MembraneHelix{Start: start, End: offset + WindowLength})
		}
	}
	slices.SortFunc(helices, func(a, b MembraneHelix) int { return a.Start - b.Start })
	return helices
}
