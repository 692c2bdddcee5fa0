package structure_test

import (
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/dev/samplestructures"
	"foldwell/server/internal/bio/structure"
)

func TestComputeLigandRMSDIgnoresAtomOrder(t *testing.T) {
	original, moved := samplestructures.HIVProtease.MustParse().Ligands[0], samplestructures.HIVProtease.MustParse().Ligands[0]
	rand.New(rand.NewPCG(1, 2)).Shuffle(len(moved.Atoms), func(i, j int) { moved.Atoms[i], moved.Atoms[j] = moved.Atoms[j], moved.Atoms[i] })
	for index := range moved.Atoms {
		moved.Atoms[index].Position.X += 3
	}

	actual, isSameMolecule := structure.ComputeLigandRMSD(moved, original)

	require.True(t, isSameMolecule)
	assert.InDelta(t, 3, actual, 1e-9)
}

func TestComputeLigandRMSDRejectsAnotherMolecule(t *testing.T) {
	original, changed := samplestructures.HIVProtease.MustParse().Ligands[0], samplestructures.HIVProtease.MustParse().Ligands[0]
	changed.Atoms[0].Element = "N"

	_, isSameMolecule := structure.ComputeLigandRMSD(changed, original)

	assert.False(t, isSameMolecule)
}
