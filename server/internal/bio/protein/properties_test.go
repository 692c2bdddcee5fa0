package protein_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/internal/bio/protein"
)

const (
	lysozyme = "KVFGRCELAAAMKRHGLDNYRGYSLGNWVCAAKFESNFNTQATNRNTDGSTDYGILQINSRWWCNDGRTPGSRNLCNIPCSALLSSDITASVNCAKKIVS" +
		"DGNGMNAWVAWRNRCKGTDVQAWIRGCRL"
	ubiquitin = "MQIFVKTLTGKTITLEVEPSDTIENVKAKIQDKEGIPPDQQRLIFAGKQLEDGRTLSDYNIQKESTLHLVLRLRGG"
)

// The expected values are those of Bio.SeqUtils.ProtParam in Biopython 1.80.
func TestComputePropertiesEqualsProtParam(t *testing.T) {
	for sequence, expected := range map[string][]float64{
		lysozyme:                {14313.0040, 9.3238, 7.7724, 37470, 37970, 16.0915, -0.4721},
		ubiquitin:               {8564.7357, 6.5616, -0.3980, 1490, 1490, 36.0553, -0.4895},
		"ACDEFGHIKLMNPQRSTVWYD": {2510.8008, 5.4940, -1.1206, 6990, 6990, 92.4571, -0.6333},
	} {
		actual := protein.ComputeProperties(sequence)

		assert.InDeltaSlice(t, expected, []float64{
			actual.MassDaltons, actual.IsoelectricPoint, actual.ChargeAtPH7,
			float64(actual.ReducedExtinction), float64(actual.OxidizedExtinction), actual.InstabilityIndex, actual.GRAVY,
		}, 0.001, sequence)
	}
}

func TestIsoelectricPointOfAcidicPeptideIsNotClamped(t *testing.T) {
	assert.InDelta(t, 3.0, protein.ComputeProperties("DDDDDDDDDD").IsoelectricPoint, 0.2)
}

func TestUnknownResidueAddsAverageMass(t *testing.T) {
	expected := protein.ComputeProperties(ubiquitin).MassDaltons + 110

	assert.InDelta(t, expected, protein.ComputeProperties(ubiquitin+"X").MassDaltons, 1e-6)
}

func TestHydropathyProfileIsCenteredOnEachResidue(t *testing.T) {
	profile := protein.ComputeHydropathyProfile(strings.Repeat("R", 10) + strings.Repeat("I", 19) + strings.Repeat("R", 10))

	assert.Len(t, profile, 39)
	assert.InDeltaSlice(t, []float64{-4.5, 4.5, -4.5}, []float64{profile[0], profile[19], profile[38]}, 1e-9)
}

func TestPredictSolubilityAssignsBands(t *testing.T) {
	for sequence, expected := range map[string]protein.Solubility{
		"CW": {WeightedIndex: 0.5791, Probability: 0, Band: protein.SolubilityLow},
		"QQ": {WeightedIndex: 0.7894, Probability: 0.7708, Band: protein.SolubilityMedium},
		"GT": {WeightedIndex: 0.8047, Probability: 0.9206, Band: protein.SolubilityHigh},
	} {
		actual := protein.PredictSolubility(sequence)

		assert.Equal(t, expected.Band, actual.Band, sequence)
		assert.InDelta(t, expected.WeightedIndex, actual.WeightedIndex, 1e-4, sequence)
		assert.InDelta(t, expected.Probability, actual.Probability, 1e-3, sequence)
	}
}

// UniProt P02724 annotates a signal peptide at 1–19 and a transmembrane helix at 92–114.
func TestPredictMembraneHelicesFindsBothSegmentsOfGlycophorin(t *testing.T) {
	helices := protein.PredictMembraneHelices("MYGKIIFVLLLSEIVSISASSTTGVAMHTSTSSSVTKSYISSQTNDTHKRDTYAATPRAHEVSEISVRTVYPPEEE" +
		"TGERVQLAHHFSEPEITLIIFGVMAGVIGTILLISYGIRRLIKKSPSDVKPLPSPDTDVPLSSVEIENPETSDQ")

	require.Len(t, helices, 2)
	assert.True(t, helices[0].MayBeSignalPeptide())
	assert.InDelta(t, 92, helices[1].Start, 4)
	assert.InDelta(t, 114, helices[1].End, 4)
}

func TestPredictMembraneHelicesFindsNoneInOtherSequences(t *testing.T) {
	for _, sequence := range []string{lysozyme, "LLLLL", strings.Repeat("X", 40)} {
		assert.Empty(t, protein.PredictMembraneHelices(sequence), sequence)
	}
}
