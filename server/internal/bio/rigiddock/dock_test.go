package rigiddock

import (
	"context"
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gonum.org/v1/gonum/spatial/r3"

	"foldwell/server/dev/samplestructures"
	"foldwell/server/internal/bio/structure"
)

// splitInhibitor cuts the buried Phe22-Tyr23 out of BPTI, and returns the rest, the fragment, and
// the fragment in another position and orientation.
func splitInhibitor() (receptor, nativeLigand, movedLigand []r3.Vec) {
	residues := samplestructures.BPTI.MustParse().Chains[0].Residues
	nativeLigand = structure.ListPositions(residues[21:23]...)
	displacement := identityMotion.addRotation(r3.NewRotation(2, r3.Vec{X: 1, Y: 2, Z: 3}))
	return structure.ListPositions(slices.Concat(residues[:20], residues[24:])...), nativeLigand, displacement.ApplyAll(nativeLigand)
}

func TestDockProteinsRanksNativePoseFirst(t *testing.T) {
	t.Parallel()
	receptor, expected, ligand := splitInhibitor()

	poses, err := DockProteins(t.Context(), Partner{Atoms: receptor}, Partner{Atoms: ligand}, 2)

	require.NoError(t, err)
	require.NotEmpty(t, poses)
	assert.Less(t, structure.ComputeRMSD(expected, poses[0].ApplyAll(ligand)), 1.5)
}

func TestDockProteinsKeepsOnlyPosesThatTouchKnownSite(t *testing.T) {
	t.Parallel()
	receptor, nativeLigand, ligand := splitInhibitor()
	site := structure.ListPositions(samplestructures.BPTI.MustParse().Chains[0].Residues[14])[:1]
	require.False(t, structure.NewNeighborIndex(nativeLigand, 12).HasNeighbor(site[0]))

	poses, err := DockProteins(t.Context(), Partner{Atoms: receptor, Site: site}, Partner{Atoms: ligand[:11]}, 2)

	require.NoError(t, err)
	require.NotEmpty(t, poses)
	for _, pose := range poses {
		assert.True(t, structure.NewNeighborIndex(pose.ApplyAll(ligand[:11]), 7.5).HasNeighbor(site[0]))
	}
}

func TestDockProteinsStopsWhenContextEnds(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := DockProteins(ctx, Partner{Atoms: []r3.Vec{{}}}, Partner{Atoms: []r3.Vec{{}}}, 2)

	assert.ErrorIs(t, err, context.Canceled)
}

func TestDockProteinsRejectsPartnersBeyondMaxSpan(t *testing.T) {
	_, err := DockProteins(t.Context(), Partner{Atoms: []r3.Vec{{}, {X: 200}}}, Partner{Atoms: []r3.Vec{{}}}, 2)

	assert.ErrorIs(t, err, ErrTooLarge)
}

func TestConvolutionWithImpulseShiftsGrid(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 2))
	original, impulse := new(complexGrid), new(complexGrid)
	for index := range original {
		original[index] = sample{random.Float32(), random.Float32()}
	}
	computeIndex := func(x, y, z int) int { return (x%gridSize*gridSize+y%gridSize)*gridSize + z%gridSize }
	impulse[computeIndex(5, 22, 63)].re = 1.0 / gridPointCount

	shifted := *original
	shifted.transformForward()
	impulse.transformForward()
	for index := range shifted {
		shifted[index] = shifted[index].multiply(impulse[index])
	}
	shifted.transformInverse()

	for range 1000 {
		x, y, z := random.IntN(gridSize), random.IntN(gridSize), random.IntN(gridSize)
		expected, actual := original[computeIndex(x, y, z)], shifted[computeIndex(x+5, y+22, z+63)]
		require.InDelta(t, expected.re, actual.re, 1e-4)
		require.InDelta(t, expected.im, actual.im, 1e-4)
	}
}

func BenchmarkDockProteins(b *testing.B) {
	receptor := Partner{Atoms: structure.ListPositions(samplestructures.Trypsin.MustParse().Chains[0].Residues...)}
	ligand := Partner{Atoms: structure.ListPositions(samplestructures.BPTI.MustParse().Chains[0].Residues...)}
	b.ReportAllocs()
	for b.Loop() {
		_, err := DockProteins(b.Context(), receptor, ligand, 2)
		require.NoError(b, err)
	}
}
