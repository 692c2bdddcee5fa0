package coiledcoil

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gonum.org/v1/gonum/spatial/r3"

	"foldwell/server/internal/bio/structure"
)

func generateChains(t *testing.T, helixCount int) []structure.Chain {
	t.Helper()
	backbone, err := GenerateBackbone(helixCount, 28)
	require.NoError(t, err)
	require.Len(t, backbone.Chains, helixCount)
	return backbone.Chains
}

func getPosition(residue structure.Residue, atomName string) r3.Vec {
	atom, _ := residue.FindAtom(atomName)
	return atom.Position
}

// The expected lengths are those of an ideal N–Cα bond, peptide bond and i to i+4 hydrogen bond, in Å.
func TestBackboneHasPeptideBondsAndHelicalHydrogenBonds(t *testing.T) {
	for helixCount := MinHelixCount; helixCount <= MaxHelixCount; helixCount++ {
		residues := generateChains(t, helixCount)[1].Residues
		for index, residue := range residues[:len(residues)-4] {
			assert.InDelta(t, 1.46, structure.MeasureDistance(getPosition(residue, "N"), getPosition(residue, "CA")), 0.03)
			assert.InDelta(t, 1.33, structure.MeasureDistance(getPosition(residue, "C"), getPosition(residues[index+1], "N")), 0.03)
			assert.InDelta(t, 3.0, structure.MeasureDistance(getPosition(residue, "O"), getPosition(residues[index+4], "N")), 0.2)
		}
	}
}

func TestHelixIsRightHandedInLeftHandedSupercoil(t *testing.T) {
	trace := generateChains(t, 2)[0].Traces()[0]

	helixTorsion := r3.Dot(r3.Cross(r3.Sub(trace[1], trace[0]), r3.Sub(trace[2], trace[1])), r3.Sub(trace[3], trace[2]))
	supercoilTurn := r3.Cross(trace[0], trace[21]).Z

	assert.Positive(t, helixTorsion)
	assert.Negative(t, supercoilTurn)
}

func TestCoreResiduesFaceTheSupercoilAxis(t *testing.T) {
	for helixCount, parameters := range parametersByHelixCount {
		for _, residue := range generateChains(t, helixCount)[0].Residues {
			position := getPosition(residue, "CA")
			isInCore := structure.MeasureDistance(position, r3.Vec{Z: position.Z}) < parameters.Radius-1.5

			assert.Equal(t, slices.Contains([]string{"ILE", "LEU", "ASN"}, residue.Name), isInCore, "%d helices, residue %s", helixCount, residue.ID())
		}
	}
}

func TestDimerHasCentralAsparagine(t *testing.T) {
	assert.Equal(t, "EIAALKQEIAALKQENAALKQEIAALKQ", generateChains(t, 2)[0].Sequence())
}

func TestGenerateBackboneRejectsCountsOutsideLimits(t *testing.T) {
	for _, counts := range [][2]int{{1, 28}, {5, 28}, {2, MinResidueCount - 1}, {2, MaxResidueCount + 1}} {
		_, err := GenerateBackbone(counts[0], counts[1])

		assert.ErrorContains(t, err, "is outside", "%v", counts)
	}
}
