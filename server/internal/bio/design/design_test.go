package design

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"foldwell/server/dev/samplestructures"
	"foldwell/server/internal/bio/align"
	"foldwell/server/internal/bio/mutation"
)

func deriveSampleConstraints(sample samplestructures.Sample, tag string) Constraints {
	parsed := sample.MustParse()
	sequence := parsed.Chains[0].Sequence()
	return DeriveConstraints(parsed, parsed.Chains[0], align.AlignLocal(tag+sequence, sequence).MapSubjectPositions())
}

func newCandidates(positions ...int) []mutation.Candidate {
	candidates := make([]mutation.Candidate, len(positions))
	for index, position := range positions {
		candidates[index].Position = position
	}
	return candidates
}

func TestDisulfidesAreLockedInNumberingOfDesignedSequence(t *testing.T) {
	actual := deriveSampleConstraints(samplestructures.BPTI, "MG").LockedPositions

	assert.Equal(t, []int{7, 16, 32, 40, 53, 57}, actual)
}

func TestLigandContactsAreLocked(t *testing.T) {
	actual := deriveSampleConstraints(samplestructures.HIVProtease, "").LockedPositions

	assert.Subset(t, actual, []int{25, 27, 30, 50, 84})
	assert.NotContains(t, actual, 63)
}

func TestSelectSubstitutionsSkipsLockedAndContactingPositions(t *testing.T) {
	// Phe22 pairs with Gln31 across the β-hairpin, and Cys5 is in a disulfide.
	actual := deriveSampleConstraints(samplestructures.BPTI, "").SelectSubstitutions(newCandidates(22, 31, 5, 15), 3)

	assert.Equal(t, newCandidates(22, 15), actual)
}

func TestSelectSubstitutionsWithoutStructureSpacesPositions(t *testing.T) {
	actual := Constraints{}.SelectSubstitutions(newCandidates(22, 26, 31, 15), 2)

	assert.Equal(t, newCandidates(22, 31), actual)
}
