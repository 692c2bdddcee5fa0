package tools

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/dev/samplestructures"
	"foldwell/server/internal/api"
	"foldwell/server/internal/bio/structure"
	"foldwell/server/internal/programs"
)

// summarizeShiftedInhibitor takes the protease's own inhibitor, moved by shift, for a docked pose.
func summarizeShiftedInhibitor(t *testing.T, shift float64, extraLigands ...structure.Residue) LigandDocking {
	t.Helper()
	receptor, pose := structureFile{Structure: *samplestructures.HIVProtease.MustParse()}, samplestructures.HIVProtease.MustParse().Ligands[0]
	receptor.Ligands = append(extraLigands, receptor.Ligands...)
	for index := range pose.Atoms {
		pose.Atoms[index].Position.X += shift
	}
	boundLigand, isFound := findSiteLigand(receptor, "")
	require.True(t, isFound)
	return summarizeLigandDocking(receptor, programs.Ligand{HeavyAtomCount: 35}, bindingSite{boundLigand: boundLigand}, []programs.LigandPose{{Score: -7, Ligand: pose}})
}

func TestRedockingThatMatchesBoundPoseHasMediumConfidence(t *testing.T) {
	docking := summarizeShiftedInhibitor(t, 0.5)

	assert.Equal(t, new(0.5), docking.RedockingRMSD)
	assert.Equal(t, api.ConfidenceMedium, docking.Confidence)
}

func TestRedockingThatMissesBoundPoseHasLowConfidence(t *testing.T) {
	assert.Equal(t, api.ConfidenceLow, summarizeShiftedInhibitor(t, 3).Confidence)
}

func TestCofactorRemovedNextToPoseIsReportedAndLowersConfidence(t *testing.T) {
	cofactor := samplestructures.HIVProtease.MustParse().Ligands[0]
	cofactor.Name = "FAD"

	docking := summarizeShiftedInhibitor(t, 0, cofactor)

	assert.Equal(t, []string{"FAD"}, docking.OmittedNearPose)
	assert.Equal(t, api.ConfidenceLow, docking.Confidence)
}
