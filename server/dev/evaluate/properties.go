package main

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"path/filepath"
	"regexp"
	"slices"
	"strings"

	"gonum.org/v1/gonum/integrate"
	"gonum.org/v1/gonum/stat"

	"foldwell/server/internal/bio/protein"
	"foldwell/server/internal/bio/uniprot"
)

const minHelixOverlap = 5

var helixLabelPattern = regexp.MustCompile(`H+|h+`)

func evaluateUniProtReader(_ context.Context, directory string) ([]metric, error) {
	paths, err := listDataFiles(directory, "*.dat")
	if err != nil {
		return nil, err
	}
	entryCount := 0.0
	for _, path := range paths {
		content, err := readDataFile(path)
		if err != nil {
			return nil, err
		}
		for _, err := range uniprot.ScanEntries(bytes.NewReader(content)) {
			if err != nil {
				return nil, fmt.Errorf("read %s: %w", path, err)
			}
			entryCount++
		}
	}
	return []metric{{"swissprot_entry_count", entryCount}}, nil
}

// helixCounts counts helices. A prediction matches one observed helix at most.
type helixCounts struct {
	matched, observed, predicted float64
}

func evaluateMembraneHelices(_ context.Context, directory string) ([]metric, error) {
	paths, err := listDataFiles(directory, "*.3line")
	if err != nil {
		return nil, err
	}
	var membrane, globular helixCounts
	for _, path := range paths {
		content, err := readDataFile(path)
		if err != nil {
			return nil, err
		}
		for lines := range slices.Chunk(strings.Split(strings.TrimSpace(string(content)), "\n"), 3) {
			if len(lines) != 3 || len(lines[1]) != len(lines[2]) {
				return nil, fmt.Errorf("record %s of %s lacks a label for each residue", lines[0], path)
			}
			if helixLabelPattern.MatchString(lines[2]) {
				membrane.addProtein(lines[1], lines[2])
			} else {
				globular.addProtein(lines[1], lines[2])
			}
		}
	}
	if membrane.observed == 0 {
		return nil, errors.New("no *.3line file has a labeled helix")
	}
	return []metric{
		{"helix_recall", membrane.matched / membrane.observed},
		{"helix_precision", membrane.matched / membrane.predicted},
		{"helix_precision_with_globular", membrane.matched / (membrane.predicted + globular.predicted)},
	}, nil
}

// addProtein ignores an unmatched prediction whose center is unresolved (U) in the structure.
func (c *helixCounts) addProtein(sequence, labels string) {
	observedRanges := helixLabelPattern.FindAllStringIndex(labels, -1)
	c.observed += float64(len(observedRanges))
	for _, helix := range protein.PredictMembraneHelices(sequence) {
		index := slices.IndexFunc(observedRanges, func(observed []int) bool {
			return min(observed[1], helix.End)-max(observed[0], helix.Start-1) >= minHelixOverlap
		})
		if index >= 0 {
			observedRanges = slices.Delete(observedRanges, index, index+1)
			c.matched++
		}
		if index >= 0 || labels[(helix.Start+helix.End)/2-1] != 'U' {
			c.predicted++
		}
	}
}

func evaluateSolubility(_ context.Context, directory string) ([]metric, error) {
	paths, err := listDataFiles(directory, "*.csv")
	if err != nil {
		return nil, err
	}
	var metrics []metric
	for _, path := range paths {
		rows, err := readLabeledRows(path, "soluble")
		if err != nil {
			return nil, err
		}
		probabilities, classes := make([]float64, len(rows)), make([]bool, len(rows))
		for index, row := range rows {
			probabilities[index] = protein.PredictSolubility(row.cells["sequence"]).Probability
			classes[index] = row.label == 1
		}
		stat.SortWeightedLabeled(probabilities, classes, nil)
		truePositiveRates, falsePositiveRates, _ := stat.ROC(nil, probabilities, classes, nil)
		name := "solubility_auc_" + strings.TrimSuffix(filepath.Base(path), ".csv")
		metrics = append(metrics, metric{name, integrate.Trapezoidal(falsePositiveRates, truePositiveRates)})
	}
	return metrics, nil
}
