package pocket

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gonum.org/v1/gonum/spatial/r3"

	"foldwell/server/dev/samplestructures"
	"foldwell/server/internal/bio/structure"
)

func TestLargestPocketOfProteaseHoldsItsInhibitor(t *testing.T) {
	protease := samplestructures.HIVProtease.MustParse()
	expectedCenter := structure.ComputeCentroid(structure.ListPositions(protease.Ligands...))

	pockets, err := FindPockets(structure.ListPositions(structure.ListResidues(protease.Chains)...))

	require.NoError(t, err)
	require.NotEmpty(t, pockets)
	assert.Less(t, structure.MeasureDistance(expectedCenter, structure.ComputeCentroid(pockets[0].Points)), 2.0)
}

func TestShortPeptideHasNoPocket(t *testing.T) {
	peptide := samplestructures.BPTI.MustParse().Chains[0].Residues[:6]

	pockets, err := FindPockets(structure.ListPositions(peptide...))

	require.NoError(t, err)
	assert.Empty(t, pockets)
}

func TestFindPocketsRejectsOversizedGrid(t *testing.T) {
	_, err := FindPockets([]r3.Vec{{}, {X: 9000, Y: 9000, Z: 9000}})

	assert.ErrorIs(t, err, ErrTooLarge)
}

func BenchmarkFindPockets(b *testing.B) {
	atoms := structure.ListPositions(samplestructures.Trypsin.MustParse().Chains[0].Residues...)
	for b.Loop() {
		_, err := FindPockets(atoms)
		require.NoError(b, err)
	}
}
