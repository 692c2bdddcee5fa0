package main

import (
	"context"
	"fmt"
	"math/rand/v2"
	"path/filepath"

	"gonum.org/v1/gonum/stat"

	"foldwell/server/internal/bio/mutation"
	"foldwell/server/internal/bio/statistics"
)

const (
	// trainingCount is one microplate of variants.
	trainingCount = 96
	splitCount    = 20
)

func evaluateMutationalScans(_ context.Context, directory string) ([]metric, error) {
	paths, err := listDataFiles(directory, "*/variants.csv")
	if err != nil || len(paths) == 0 {
		return nil, err
	}
	var metrics []metric
	var profileSpearmans, modelSpearmans []float64
	for _, path := range paths {
		scanName := filepath.Base(filepath.Dir(path))
		profile, query, err := readProfile(filepath.Join(directory, scanName, "alignment.afa"))
		if err != nil {
			return nil, err
		}
		rows, err := readLabeledRows(path, "score")
		if err != nil {
			return nil, err
		}
		measurements, err := parseSingleMutants(rows, query)
		if err != nil {
			return nil, fmt.Errorf("read %s: %w", path, err)
		}
		profileSpearman := measureProfileSpearman(profile, mutation.GoalActivity, measurements)
		profileSpearmans = append(profileSpearmans, profileSpearman)
		modelSpearman, err := measureModelSpearman(profile, measurements)
		if err != nil {
			return nil, fmt.Errorf("train on %s: %w", path, err)
		}
		modelSpearmans = append(modelSpearmans, modelSpearman)
		metrics = append(metrics,
			metric{"mutation_spearman_" + scanName, profileSpearman},
			metric{"activity_spearman_" + scanName, modelSpearman})
	}
	return append(metrics,
		metric{"mutation_spearman", stat.Mean(profileSpearmans, nil)},
		metric{"activity_spearman", stat.Mean(modelSpearmans, nil)}), nil
}

func evaluateStability(_ context.Context, directory string) ([]metric, error) {
	rows, err := readLabeledRows(filepath.Join(directory, "ddg.csv"), "ddg_kcal_per_mol")
	if err != nil {
		return nil, err
	}
	rowsByProtein := map[string][]labeledRow{}
	for _, row := range rows {
		rowsByProtein[row.cells["protein"]] = append(rowsByProtein[row.cells["protein"]], row)
	}
	var spearmans []float64
	for proteinName, proteinRows := range rowsByProtein {
		profile, query, err := readProfile(filepath.Join(directory, proteinName+".afa"))
		if err != nil {
			return nil, err
		}
		measurements, err := parseSingleMutants(proteinRows, query)
		if err != nil {
			return nil, fmt.Errorf("read mutants of %s: %w", proteinName, err)
		}
		// A negative ΔΔG is stabilizing.
		spearmans = append(spearmans, -measureProfileSpearman(profile, mutation.GoalStability, measurements))
	}
	return []metric{{"stability_spearman", stat.Mean(spearmans, nil)}}, nil
}

func parseSingleMutants(rows []labeledRow, sequence string) ([]mutation.Measurement, error) {
	var measurements []mutation.Measurement
	for _, row := range rows {
		variant, err := mutation.ParseVariant(row.cells["mutant"], sequence)
		if err != nil {
			return nil, err
		}
		if len(variant) == 1 {
			measurements = append(measurements, mutation.Measurement{Variant: variant, Value: row.label})
		}
	}
	return measurements, nil
}

func measureProfileSpearman(profile *mutation.Profile, goal mutation.Goal, measurements []mutation.Measurement) float64 {
	return measureSpearman(measurements, func(variant mutation.Variant) float64 {
		return profile.ScoreSubstitution(variant[0], goal)
	})
}

// measureModelSpearman trains on seeded random samples, and tests on the remaining measurements.
func measureModelSpearman(profile *mutation.Profile, measurements []mutation.Measurement) (float64, error) {
	random := rand.New(rand.NewPCG(1, 1))
	splitIndex := min(trainingCount, len(measurements)/2)
	spearmans := make([]float64, splitCount)
	for index := range spearmans {
		random.Shuffle(len(measurements), func(a, b int) {
			measurements[a], measurements[b] = measurements[b], measurements[a]
		})
		model, err := mutation.TrainModel(profile, measurements[:splitIndex])
		if err != nil {
			return 0, err
		}
		spearmans[index] = measureSpearman(measurements[splitIndex:], model.PredictValue)
	}
	return stat.Mean(spearmans, nil), nil
}

func measureSpearman(measurements []mutation.Measurement, predictValue func(mutation.Variant) float64) float64 {
	values, predictions := make([]float64, len(measurements)), make([]float64, len(measurements))
	for index, measurement := range measurements {
		values[index], predictions[index] = measurement.Value, predictValue(measurement.Variant)
	}
	return statistics.ComputeSpearman(values, predictions)
}
