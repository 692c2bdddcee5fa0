package mutation_test

import (
	"math"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/internal/bio"
	"foldwell/server/internal/bio/mutation"
	"foldwell/server/internal/bio/protein"
)

func newFamilyProfile(t *testing.T, homologVariants ...string) *mutation.Profile {
	t.Helper()
	var rows []string
	for _, text := range homologVariants {
		rows = append(rows, parseVariant(t, text).Apply(ubiquitin))
	}
	return mutation.NewProfile(ubiquitin, rows)
}

func TestConsensusResidueRanksFirst(t *testing.T) {
	profile := newFamilyProfile(t, "E24D/P19S", "E24D/A28S", "E24D/T22N", "E16D")

	best := profile.RankSubstitutions(mutation.GoalActivity, nil)[0]

	assert.Equal(t, "E24D", best.String())
	assert.Equal(t, 0.75, best.HomologFrequency)
}

func TestConservedPositionToleratesLessThanVariablePosition(t *testing.T) {
	profile := newFamilyProfile(t, "K6A", "K6E", "K6S", "K6T")

	assert.Less(t, profile.ScoreVariant(parseVariant(t, "K11G")), profile.ScoreVariant(parseVariant(t, "K6G")))
}

func TestConservationDropsAroundVariablePosition(t *testing.T) {
	conservation := newFamilyProfile(t, "K6A").ComputeConservation()

	assert.InDeltaSlice(t, []float64{100, 90, 90, 90, 90, 90, 100}, conservation[2:9], 1e-9)
}

func TestProfileWithoutHomologsFollowsBLOSUM62(t *testing.T) {
	profile := newFamilyProfile(t)

	assert.False(t, profile.IsReliable())
	assert.Less(t, profile.ScoreVariant(parseVariant(t, "I3D")), profile.ScoreVariant(parseVariant(t, "I3V")))
}

func TestManyNearIdenticalHomologsAreNotReliable(t *testing.T) {
	assert.False(t, newFamilyProfile(t, slices.Repeat([]string{"K6R"}, 50)...).IsReliable())
}

func TestStabilityGoalRewardsHydropathy(t *testing.T) {
	profile, substitution := newFamilyProfile(t), parseVariant(t, "S20A")[0]

	bonus := profile.ScoreSubstitution(substitution, mutation.GoalStability) - profile.ScoreSubstitution(substitution, mutation.GoalActivity)

	// Kyte–Doolittle hydropathy is 1.8 for alanine and −0.8 for serine.
	assert.InDelta(t, 0.4*(1.8+0.8), bonus, 1e-9)
}

func TestSolubilityGoalNeverRaisesHydropathy(t *testing.T) {
	candidates := newFamilyProfile(t).RankSubstitutions(mutation.GoalSolubility, nil)

	require.NotEmpty(t, candidates)
	for _, candidate := range candidates {
		assert.LessOrEqual(t, protein.GetHydropathy(candidate.Mutant), protein.GetHydropathy(candidate.WildType))
	}
}

func TestRankingSkipsLockedAndUnknownResidues(t *testing.T) {
	candidates := mutation.NewProfile("AXW", []string{"-CW"}).RankSubstitutions(mutation.GoalActivity, []int{3})

	require.Len(t, candidates, 19)
	for _, candidate := range candidates {
		assert.Equal(t, 1, candidate.Position)
		assert.False(t, math.IsNaN(candidate.Score))
	}
}

func TestSuggestionsSkipUnsuitableCandidates(t *testing.T) {
	newCandidate := func(wildType byte, position int, mutant byte, homologFrequency float64) mutation.Candidate {
		substitution := mutation.Substitution{WildType: wildType, Position: position, Mutant: mutant}
		return mutation.Candidate{Substitution: substitution, HomologFrequency: homologFrequency}
	}
	first, last := newCandidate('K', 6, 'R', 0), newCandidate('I', 3, 'V', 0)
	for name, unsuitable := range map[string]mutation.Candidate{
		"repeated position":                  newCandidate('K', 6, 'Q', 0.5),
		"new cysteine":                       newCandidate('A', 28, 'C', 0.5),
		"replaced cysteine":                  newCandidate('C', 77, 'V', 0.5),
		"dissimilar residue without homolog": newCandidate('Q', 2, 'L', 0),
	} {
		actual := mutation.SelectSuggestions([]mutation.Candidate{first, unsuitable, last}, 3)

		assert.Equal(t, []mutation.Candidate{first, last}, actual, name)
	}
}

func TestProjectAlignmentAllowsTagOnQuery(t *testing.T) {
	homolog := parseVariant(t, "K6R").Apply(ubiquitin)

	rows, err := mutation.ProjectAlignment("HHHHHH"+ubiquitin, []bio.SequenceRecord{{Sequence: ubiquitin}, {Sequence: homolog}})

	require.NoError(t, err)
	assert.Equal(t, []string{"------" + homolog}, rows)
}
