package main

import (
	"context"
	"maps"
	"math"
	"path/filepath"
	"slices"
	"strconv"

	"foldwell/server/internal/bio/homology"
	"foldwell/server/internal/bio/statistics"
)

// transferEvaluation tests homolog transfer on test.csv, with train.csv as the reference set.
type transferEvaluation struct {
	metricPrefix string
	labelColumn  string
	property     homology.Property
	// Hits at or above excludedIdentity are dropped, because they are the test enzyme itself.
	excludedIdentity float64
}

func evaluateOptimumPH(ctx context.Context, directory string) ([]metric, error) {
	return transferEvaluation{"ph", "pHopt", homology.OptimumPH, math.Inf(1)}.measureErrors(ctx, directory)
}

func evaluateKcat(ctx context.Context, directory string) ([]metric, error) {
	return transferEvaluation{"kcat_log10", "log10kcat_max", homology.Log10Kcat, 0.99}.measureErrors(ctx, directory)
}

// measureErrors counts a declined estimate as the mean of the reference set.
func (e transferEvaluation) measureErrors(ctx context.Context, directory string) ([]metric, error) {
	references, err := e.readReferenceSet(filepath.Join(directory, "train.csv"))
	if err != nil {
		return nil, err
	}
	labelsBySequence, err := e.readLabelsBySequence(filepath.Join(directory, "test.csv"))
	if err != nil {
		return nil, err
	}
	var rowCount, estimatedCount, inRangeCount, squaredErrorSum, baselineSquaredErrorSum float64
	for sequence, labels := range labelsBySequence {
		sequence = sequence[:min(len(sequence), homology.MaxQueryLength)]
		hits, err := references.Search(ctx, sequence)
		if err != nil {
			return nil, err
		}
		hits = slices.DeleteFunc(hits, func(hit homology.Hit) bool { return hit.Identity() >= e.excludedIdentity })
		estimate := references.EstimateValue(hits)
		prediction := references.Mean()
		if estimate.IsAvailable {
			prediction = estimate.Value
			estimatedCount += float64(len(labels))
		}
		for _, label := range labels {
			rowCount++
			squaredErrorSum += (label - prediction) * (label - prediction)
			baselineSquaredErrorSum += (label - references.Mean()) * (label - references.Mean())
			if estimate.IsAvailable && estimate.Low <= label && label <= estimate.High {
				inRangeCount++
			}
		}
	}
	return []metric{
		{e.metricPrefix + "_rmse", math.Sqrt(squaredErrorSum / rowCount)},
		{e.metricPrefix + "_rmse_of_mean", math.Sqrt(baselineSquaredErrorSum / rowCount)},
		{e.metricPrefix + "_estimated_fraction", estimatedCount / rowCount},
		{e.metricPrefix + "_range_coverage", inRangeCount / estimatedCount},
	}, nil
}

// readReferenceSet keeps the median of each sequence, as the catalog does.
func (e transferEvaluation) readReferenceSet(path string) (*homology.ReferenceSet, error) {
	labelsBySequence, err := e.readLabelsBySequence(path)
	references := homology.NewReferenceSet(e.property)
	for index, sequence := range slices.Sorted(maps.Keys(labelsBySequence)) {
		references.AddMeasurement(strconv.Itoa(index), sequence, statistics.ComputeMedian(labelsBySequence[sequence]))
	}
	return references, err
}

func (e transferEvaluation) readLabelsBySequence(path string) (map[string][]float64, error) {
	rows, err := readLabeledRows(path, e.labelColumn)
	labelsBySequence := map[string][]float64{}
	for _, row := range rows {
		labelsBySequence[row.cells["sequence"]] = append(labelsBySequence[row.cells["sequence"]], row.label)
	}
	return labelsBySequence, err
}
