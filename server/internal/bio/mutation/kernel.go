package mutation

import (
	"math"

	"gonum.org/v1/gonum/floats"
	"gonum.org/v1/gonum/stat"

	"foldwell/server/internal/bio/protein"
)

const (
	samePositionWeight        = 0.2
	samePositionResidueWeight = 0.2
	residueWeight             = 0.1
	proximityWeight           = 0.15
	proximityDecayLength      = 3
	profileScoreWeight        = 0.3
)

// residueVolumes are in cubic ångströms (Zamyatnin 1972), in the order of protein.Alphabet.
var residueVolumes = residueVector{
	88.6, 108.5, 111.1, 138.4, 189.9, 60.1, 153.2, 166.7, 168.6, 166.7,
	162.9, 114.1, 112.7, 143.8, 173.4, 89.0, 116.1, 140.0, 227.8, 193.6,
}

var residueSimilarities = computeResidueSimilarities()

func computeResidueSimilarities() (similarities [protein.AlphabetSize]residueVector) {
	for a := range protein.AlphabetSize {
		for b := range protein.AlphabetSize {
			distance := floats.Distance(getResidueFeatures(a), getResidueFeatures(b), 2)
			similarities[a][b] = math.Exp(-distance * distance / 4)
		}
	}
	return similarities
}

func getResidueFeatures(index int) []float64 {
	var charge, rigidity float64
	letter := protein.Alphabet[index]
	switch letter {
	case 'K', 'R':
		charge = 1
	case 'D', 'E':
		charge = -1
	case 'P':
		rigidity = 2
	}
	return []float64{protein.GetHydropathy(letter) / 3, residueVolumes[index] / 40, charge, rigidity}
}

// variantKernel measures how alike two variants are: by their positions, by the chemistry of their
// mutant residues and by their profile scores.
type variantKernel struct {
	profile                   *Profile
	scoreMean, scoreDeviation float64
	// proximities is indexed by the distance between two positions.
	proximities []float64
}

// kernelInput is a variant with the sum of its substitutions' standardized profile scores.
type kernelInput struct {
	variant Variant
	zScore  float64
}

func newVariantKernel(profile *Profile) *variantKernel {
	kernel := &variantKernel{profile: profile, proximities: make([]float64, len(profile.query))}
	for distance := range kernel.proximities {
		kernel.proximities[distance] = math.Exp(-float64(distance) / proximityDecayLength)
	}
	var scores []float64
	for _, candidate := range profile.RankSubstitutions(GoalActivity, nil) {
		scores = append(scores, candidate.Score)
	}
	kernel.scoreMean, kernel.scoreDeviation = stat.PopMeanStdDev(scores, nil)
	return kernel
}

func (k *variantKernel) encodeVariant(variant Variant) kernelInput {
	centeredScore := k.profile.ScoreVariant(variant) - k.scoreMean*float64(len(variant))
	return kernelInput{variant: variant, zScore: centeredScore / k.scoreDeviation}
}

// computeSimilarity sums over pairs of substitutions, so the model is additive: it has no epistasis.
func (k *variantKernel) computeSimilarity(x, y kernelInput) float64 {
	sum := profileScoreWeight * x.zScore * y.zScore
	for _, a := range x.variant {
		for _, b := range y.variant {
			residueSimilarity := residueSimilarities[protein.GetIndex(a.Mutant)][protein.GetIndex(b.Mutant)]
			distance := max(a.Position-b.Position, b.Position-a.Position)
			sum += residueWeight*residueSimilarity + proximityWeight*k.proximities[distance]
			if distance == 0 {
				sum += samePositionWeight + samePositionResidueWeight*residueSimilarity
			}
		}
	}
	return sum
}
