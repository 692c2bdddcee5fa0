package structure_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"foldwell/server/dev/samplestructures"
	"foldwell/server/internal/bio/structure"
)

func TestFindDisulfidesReturnsKnownBondsOfBPTI(t *testing.T) {
	residues := samplestructures.BPTI.MustParse().Chains[0].Residues

	var actual []string
	for _, bond := range structure.FindDisulfides(residues) {
		actual = append(actual, residues[bond.FirstIndex].ID()+"-"+residues[bond.SecondIndex].ID())
	}

	assert.Equal(t, []string{"5-55", "14-38", "30-51"}, actual)
}

func TestFindResiduesNearReturnsCatalyticAspartatesAroundInhibitor(t *testing.T) {
	protease := samplestructures.HIVProtease.MustParse()

	var actual []string
	for _, residue := range structure.FindResiduesNear(structure.ListResidues(protease.Chains), structure.ListPositions(protease.Ligands...), 3) {
		actual = append(actual, residue.ChainID+residue.ID())
	}

	assert.Equal(t, []string{"A25", "B25"}, actual)
}
