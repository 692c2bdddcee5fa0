package mutation

import (
	"cmp"
	"math"
	"slices"

	"foldwell/server/internal/bio/align"
	"foldwell/server/internal/bio/protein"
)

// Goal is the property that a ranking aims at.
type Goal string

const (
	// GoalActivity ranks by the profile score alone.
	GoalActivity Goal = "activity"
	// GoalStability also rewards a gain in hydropathy.
	GoalStability Goal = "stability"
	// GoalSolubility keeps only substitutions that do not raise hydropathy.
	GoalSolubility Goal = "solubility"
)

const (
	conservationWeight = 2
	similarityWeight   = 0.4
	similarityOffset   = 4
	hydropathyWeight   = 0.4
)

// Candidate is a scored substitution.
type Candidate struct {
	Substitution
	Score float64
	// HomologFrequency is the fraction of all homologs that have the mutant residue at the position.
	HomologFrequency float64
}

// ScoreSubstitution returns how well the family tolerates substitution; higher is better. The score
// adds the log odds of the mutant residue, a penalty for a conserved position where only distant
// homologs have that residue, and the residues' BLOSUM62 similarity.
func (p *Profile) ScoreSubstitution(substitution Substitution, goal Goal) float64 {
	column := &p.columns[substitution.Position-1]
	wildType, mutant := protein.GetIndex(substitution.WildType), protein.GetIndex(substitution.Mutant)
	score := math.Log(column.probabilities[mutant]/column.probabilities[wildType]) -
		conservationWeight*column.information*(1-column.closestIdentities[mutant]) +
		similarityWeight*float64(align.ScoreIndexes(wildType, mutant)-similarityOffset)
	if goal == GoalStability {
		score += hydropathyWeight * computeHydropathyChange(substitution)
	}
	return score
}

// ScoreVariant returns the sum of the GoalActivity scores of the variant's substitutions.
func (p *Profile) ScoreVariant(variant Variant) float64 {
	sum := 0.0
	for _, substitution := range variant {
		sum += p.ScoreSubstitution(substitution, GoalActivity)
	}
	return sum
}

// RankSubstitutions returns every single substitution that suits goal, best first, except those at
// the 1-based lockedPositions.
func (p *Profile) RankSubstitutions(goal Goal, lockedPositions []int) []Candidate {
	var candidates []Candidate
	for offset, wildType := range []byte(p.query) {
		if protein.GetIndex(wildType) == protein.UnknownIndex || slices.Contains(lockedPositions, offset+1) {
			continue
		}
		for mutantIndex, mutant := range []byte(protein.Alphabet) {
			substitution := Substitution{WildType: wildType, Position: offset + 1, Mutant: mutant}
			if mutant == wildType || goal == GoalSolubility && computeHydropathyChange(substitution) > 0 {
				continue
			}
			candidates = append(candidates, Candidate{
				Substitution:     substitution,
				Score:            p.ScoreSubstitution(substitution, goal),
				HomologFrequency: p.columns[offset].counts[mutantIndex] / float64(max(1, p.homologCount)),
			})
		}
	}
	slices.SortStableFunc(candidates, func(a, b Candidate) int { return cmp.Compare(b.Score, a.Score) })
	return candidates
}

func computeHydropathyChange(substitution Substitution) float64 {
	return protein.GetHydropathy(substitution.Mutant) - protein.GetHydropathy(substitution.WildType)
}

// SelectSuggestions returns the first count of candidates at distinct positions. It skips a change
// to or from cysteine, which may form or break a disulfide, and dissimilar residues that no homolog has.
func SelectSuggestions(candidates []Candidate, count int) []Candidate {
	var suggestions []Candidate
	for _, candidate := range candidates {
		isPositionUsed := slices.ContainsFunc(suggestions, func(other Candidate) bool { return other.Position == candidate.Position })
		isPlausible := candidate.HomologFrequency > 0 || align.ScorePair(candidate.WildType, candidate.Mutant) > 0
		involvesCysteine := candidate.WildType == 'C' || candidate.Mutant == 'C'
		if len(suggestions) < count && !involvesCysteine && isPlausible && !isPositionUsed {
			suggestions = append(suggestions, candidate)
		}
	}
	return suggestions
}
