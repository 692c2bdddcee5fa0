package protein

import "math"

// SolubilityBand is a coarse class of the probability of soluble expression.
type SolubilityBand string

// The bands are separated at probabilities of 0.6 and 0.8.
const (
	SolubilityLow    SolubilityBand = "low"
	SolubilityMedium SolubilityBand = "medium"
	SolubilityHigh   SolubilityBand = "high"
)

var solubilityWeights = residueScale{
	'A': 0.835647, 'C': 0.520809, 'D': 0.907904, 'E': 0.987699, 'F': 0.584979,
	'G': 0.799717, 'H': 0.894791, 'I': 0.678412, 'K': 0.926710, 'L': 0.655422,
	'M': 0.629662, 'N': 0.859743, 'P': 0.823533, 'Q': 0.789435, 'R': 0.771247,
	'S': 0.744091, 'T': 0.809692, 'V': 0.735784, 'W': 0.637468, 'Y': 0.611280,
}

// Solubility is the predicted outcome of expression in Escherichia coli.
type Solubility struct {
	WeightedIndex float64
	Probability   float64
	Band          SolubilityBand
}

// PredictSolubility applies the Solubility-Weighted Index of Bhandari, Gardner and Lim (2020),
// which depends on amino acid composition alone.
func PredictSolubility(sequence string) Solubility {
	weightedIndex := solubilityWeights.computeMean(sequence)
	probability := 1 / (1 + math.Exp(62.7775-81.0581*weightedIndex))
	band := SolubilityLow
	switch {
	case probability >= 0.8:
		band = SolubilityHigh
	case probability >= 0.6:
		band = SolubilityMedium
	}
	return Solubility{WeightedIndex: weightedIndex, Probability: probability, Band: band}
}
