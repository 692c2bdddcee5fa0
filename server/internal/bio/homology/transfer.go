package homology

import (
	"context"
	"math"
)

const (
	maxSourceCount    = 10
	minSourceCoverage = 0.5
	// priorWeight pulls an estimate from remote homologs towards the mean of all measurements.
	priorWeight = 0.05
)

// Property describes how a measured quantity carries over between homologs.
type Property struct {
	// Margin is the half-width of the range that holds about 80% of the true values.
	Margin float64
	// MinIdentity is the identity that the closest homolog needs for an estimate to be made.
	MinIdentity float64
}

var (
	// OptimumPH is in pH units.
	OptimumPH = Property{Margin: 1}
	// Log10Kcat is the decimal logarithm of the turnover number in s⁻¹.
	Log10Kcat = Property{Margin: math.Log10(45), MinIdentity: 0.4}
)

// ReferenceSet holds sequences with one measured value of Property each.
type ReferenceSet struct {
	Property Property
	database Database
	values   map[string]float64
	valueSum float64
}

// NewReferenceSet returns an empty set for measurements of property.
func NewReferenceSet(property Property) *ReferenceSet {
	return &ReferenceSet{Property: property, values: map[string]float64{}}
}

// AddMeasurement stores sequence and its value under id, which must be unique in the set.
func (s *ReferenceSet) AddMeasurement(id, sequence string, value float64) {
	s.database.AddSequence(id, sequence)
	s.values[id] = value
	s.valueSum += value
}

// MeasurementCount returns the number of sequences in the set.
func (s *ReferenceSet) MeasurementCount() int {
	return len(s.values)
}

// Mean returns the mean of all values in the set.
func (s *ReferenceSet) Mean() float64 {
	return s.valueSum / float64(max(1, len(s.values)))
}

// Estimate is a value transferred from Sources, with its 80% range from Low to High.
type Estimate struct {
	// IsAvailable is false, and the values are zero, when no source reaches Property.MinIdentity.
	IsAvailable      bool
	Value, Low, High float64
	Sources          []Hit
	BestIdentity     float64
}

// Search returns the sequences of the set that align to query, best first.
func (s *ReferenceSet) Search(ctx context.Context, query string) ([]Hit, error) {
	return s.database.Search(ctx, query)
}

// EstimateValue averages the values of the best hits that cover half of the query, weighted by the
// cube of their identity. hits is a result of Search.
func (s *ReferenceSet) EstimateValue(hits []Hit) Estimate {
	var estimate Estimate
	weightSum, weightedValueSum := priorWeight, priorWeight*s.Mean()
	for _, hit := range hits {
		if hit.QueryCoverage < minSourceCoverage || len(estimate.Sources) == maxSourceCount {
			continue
		}
		weight := math.Pow(hit.Identity(), 3)
		weightSum += weight
		weightedValueSum += weight * s.values[hit.ID]
		estimate.Sources = append(estimate.Sources, hit)
		estimate.BestIdentity = max(estimate.BestIdentity, hit.Identity())
	}
	if len(estimate.Sources) > 0 && estimate.BestIdentity >= s.Property.MinIdentity {
		estimate.IsAvailable = true
		estimate.Value = weightedValueSum / weightSum
		estimate.Low, estimate.High = estimate.Value-s.Property.Margin, estimate.Value+s.Property.Margin
	}
	return estimate
}
