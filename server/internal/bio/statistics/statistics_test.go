package statistics_test

import (
	"math"
	"testing"

	"github.com/stretchr/testify/assert"

	"foldwell/server/internal/bio/statistics"
)

func TestComputeMedianAveragesTheMiddleOfSortedValues(t *testing.T) {
	assert.Equal(t, 2.0, statistics.ComputeMedian([]float64{9, 1, 2}))
	assert.Equal(t, 2.5, statistics.ComputeMedian([]float64{9, 3, 1, 2}))
}

func TestComputeSpearmanAveragesTiedRanks(t *testing.T) {
	actual := statistics.ComputeSpearman([]float64{1, 2, 2, 100}, []float64{1, 3, 2, 4})

	assert.InDelta(t, math.Sqrt(0.9), actual, 1e-9)
}
