package affinity

import (
	"math"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gonum.org/v1/gonum/spatial/r3"

	"foldwell/server/dev/samplestructures"
	"foldwell/server/internal/bio/structure"
)

func newResidue(name string, x float64) structure.Residue {
	return structure.Residue{Name: name, Atoms: []structure.Atom{{Name: "CA", Element: "C", Position: r3.Vec{X: x}}}}
}

func TestAccessibleAreaOfOverlappingAtomsMatchesSphericalCapFormula(t *testing.T) {
	const radius, distance = maxAtomRadius + probeRadius, 4.0
	expected := 4*math.Pi*radius*radius - 2*math.Pi*radius*(radius-distance/2)

	actual := ComputeAccessibleAreas([]structure.Residue{newResidue("GLY", 0), newResidue("GLY", distance)})

	assert.InEpsilonSlice(t, []float64{expected, expected}, actual, 0.02)
}

func TestFreeEnergyFollowsPublishedCoefficients(t *testing.T) {
	testCases := []struct {
		first, second string
		expected      float64
	}{
		{"LYS", "GLU", -0.09459 + 0.13810*100 - 15.9433},
		{"LYS", "LEU", -0.10007 + 0.18681*50 + 0.13810*50 - 15.9433},
		{"SER", "ASN", 0.19577 - 15.9433},
		{"SER", "TYR", -0.22671 - 15.9433},
	}
	for _, testCase := range testCases {
		actual, isFound := AnalyzeInterface([]structure.Residue{newResidue(testCase.first, 0)}, []structure.Residue{newResidue(testCase.second, 5)})

		require.True(t, isFound)
		assert.InDelta(t, testCase.expected, actual.FreeEnergy, 1e-9, "%s with %s", testCase.first, testCase.second)
	}
}

// The expected values are from Biopython 1.80: NeighborSearch, and ShrakeRupley with its own radii.
func TestInterfaceOfProteaseDimerMatchesBiopython(t *testing.T) {
	chains := samplestructures.HIVProtease.MustParse().Chains

	actual, isFound := AnalyzeInterface(chains[0].Residues, chains[1].Residues)

	require.True(t, isFound)
	assert.Len(t, actual.Contacts, 156)
	assert.InEpsilon(t, 3662, actual.BuriedArea, 0.05)
}

func TestListTouchingChainsPutsLargestInterfaceFirst(t *testing.T) {
	a := structure.Chain{ID: "A", Residues: []structure.Residue{newResidue("ALA", 0)}}
	b := structure.Chain{ID: "B", Residues: []structure.Residue{newResidue("ALA", 5)}}
	c := structure.Chain{ID: "C", Residues: []structure.Residue{newResidue("ALA", 9), newResidue("ALA", 10)}}

	assert.Equal(t, [][2]structure.Chain{{b, c}, {a, b}}, ListTouchingChains([]structure.Chain{a, b, c}))
}

func TestDistantPartnersHaveNoInterface(t *testing.T) {
	_, isFound := AnalyzeInterface([]structure.Residue{newResidue("ALA", 0)}, []structure.Residue{newResidue("ALA", 5.6)})

	assert.False(t, isFound)
}

func TestDissociationConstantIsOneMicromolarAtKnownFreeEnergy(t *testing.T) {
	assert.InEpsilon(t, 1e-6, Interface{FreeEnergy: -8.18}.DissociationConstant(), 0.01)
}
