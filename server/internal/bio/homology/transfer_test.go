package homology_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/internal/bio/homology"
)

// estimateFromHomolog uses a set with the homolog at 4 and an unrelated sequence at 10.
func estimateFromHomolog(t *testing.T, property homology.Property, query, homolog string) homology.Estimate {
	t.Helper()
	references := homology.NewReferenceSet(property)
	references.AddMeasurement("homolog", homolog, 4)
	references.AddMeasurement("unrelated", generateSequence(99, 200), 10)
	hits, err := references.Search(t.Context(), query)
	require.NoError(t, err)
	return references.EstimateValue(hits)
}

func TestEstimateWeightsByCubedIdentityAndShrinksToMean(t *testing.T) {
	query := generateSequence(1, 200)
	const weight, priorWeight, mean = 0.9 * 0.9 * 0.9, 0.05, 7
	const expected = (weight*4 + priorWeight*mean) / (weight + priorWeight)

	estimate := estimateFromHomolog(t, homology.OptimumPH, query, mutateSequence(query, 10))

	assert.InDeltaSlice(t, []float64{expected - 1, expected, expected + 1}, []float64{estimate.Low, estimate.Value, estimate.High}, 1e-9)
}

func TestEstimateIgnoresHitThatCoversLessThanHalf(t *testing.T) {
	query := generateSequence(1, 200)

	assert.False(t, estimateFromHomolog(t, homology.OptimumPH, query, query[:90]).IsAvailable)
}

func TestEstimateIsDeclinedBelowMinIdentity(t *testing.T) {
	query := generateSequence(1, 200)

	estimate := estimateFromHomolog(t, homology.Property{MinIdentity: 0.95}, query, mutateSequence(query, 10))

	assert.Len(t, estimate.Sources, 1)
	assert.False(t, estimate.IsAvailable)
}
