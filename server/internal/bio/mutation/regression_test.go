package mutation_test

import (
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/internal/bio/mutation"
)

// simulateScan measures the substitutions to A, C, H and W at the first 20 positions of ubiquitin.
func simulateScan(measureValue func(position int) float64) []mutation.Measurement {
	var measurements []mutation.Measurement
	for position := 1; position <= 20; position++ {
		for _, mutant := range []byte("ACHW") {
			variant := mutation.Variant{{WildType: ubiquitin[position-1], Position: position, Mutant: mutant}}
			measurements = append(measurements, mutation.Measurement{Variant: variant, Value: measureValue(position)})
		}
	}
	return measurements
}

func TestModelPredictsUntestedSubstitutionsInMeasuredUnit(t *testing.T) {
	model, err := mutation.TrainModel(newFamilyProfile(t), simulateScan(func(position int) float64 { return 1000 + 10*float64(position) }))

	require.NoError(t, err)
	assert.Greater(t, model.CrossValidatedSpearman, 0.95)
	assert.InDelta(t, 1030, model.PredictValue(parseVariant(t, "I3N")), 20)
	assert.InDelta(t, 1170, model.PredictValue(parseVariant(t, "V17N")), 20)
}

func TestCrossValidationFindsNoSignalInNoise(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 1))

	model, err := mutation.TrainModel(newFamilyProfile(t), simulateScan(func(int) float64 { return random.NormFloat64() }))

	require.NoError(t, err)
	assert.Less(t, model.CrossValidatedSpearman, 0.25)
}

func TestTrainModelRefusesConstantValues(t *testing.T) {
	_, err := mutation.TrainModel(newFamilyProfile(t), simulateScan(func(int) float64 { return 1 }))

	assert.ErrorIs(t, err, mutation.ErrConstantValues)
}

func TestTrainModelRefusesTooFewMeasurements(t *testing.T) {
	measurements := simulateScan(func(position int) float64 { return float64(position) })

	_, err := mutation.TrainModel(newFamilyProfile(t), measurements[:mutation.MinTrainingCount-1])

	assert.ErrorIs(t, err, mutation.ErrTrainingCount)
}

func BenchmarkTrainLargestModel(b *testing.B) {
	profile := mutation.NewProfile(ubiquitin+ubiquitin, nil)
	var measurements []mutation.Measurement
	for _, candidate := range profile.RankSubstitutions(mutation.GoalStability, nil)[:mutation.MaxTrainingCount] {
		measurements = append(measurements, mutation.Measurement{Variant: mutation.Variant{candidate.Substitution}, Value: candidate.Score})
	}
	for b.Loop() {
		_, err := mutation.TrainModel(profile, measurements)
		require.NoError(b, err)
	}
}
