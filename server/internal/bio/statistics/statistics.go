// Package statistics has the rank statistics that gonum lacks.
package statistics

import (
	"slices"
	"sort"

	"gonum.org/v1/gonum/stat"
)

// ComputeMedian returns the median of values, which must not be empty. For an even count it is the
// mean of the two middle values.
func ComputeMedian(values []float64) float64 {
	sorted := slices.Sorted(slices.Values(values))
	return (sorted[(len(sorted)-1)/2] + sorted[len(sorted)/2]) / 2
}

// ComputeSpearman returns the rank correlation of x and y, or NaN if either is constant.
func ComputeSpearman(x, y []float64) float64 {
	return stat.Correlation(computeRanks(x), computeRanks(y), nil)
}

// computeRanks returns 1-based ranks. Tied values share the mean of their ranks.
func computeRanks(values []float64) []float64 {
	sorted := slices.Sorted(slices.Values(values))
	ranks := make([]float64, len(values))
	for index, value := range values {
		start := sort.SearchFloat64s(sorted, value)
		end := sort.Search(len(sorted), func(offset int) bool { return sorted[offset] > value })
		ranks[index] = float64(start+1+end) / 2
	}
	return ranks
}
