// Command evaluate measures the research tools' algorithms on public data sets, and prints one
// "name value" line for each figure. docs/research-tools.md describes the directory's layout.
package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"math"
	"os"
	"path/filepath"
)

type metric struct {
	name  string
	value float64
}

// evaluations maps each subdirectory to the function that measures on it.
var evaluations = []struct {
	subdirectory string
	evaluate     func(ctx context.Context, directory string) ([]metric, error)
}{
	{"swissprot", evaluateUniProtReader},
	{"transmembrane", evaluateMembraneHelices},
	{"solubility", evaluateSolubility},
	{"dms", evaluateMutationalScans},
	{"stability", evaluateStability},
	{"ph", evaluateOptimumPH},
	{"kcat", evaluateKcat},
	{"structures", evaluateStructures},
}

func main() {
	if len(os.Args) != 2 {
		fmt.Fprintln(os.Stderr, "usage: evaluate DIRECTORY")
		os.Exit(2)
	}
	if err := runEvaluations(context.Background(), os.Args[1], os.Stdout); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runEvaluations(ctx context.Context, rootDirectory string, output io.Writer) error {
	metricCount := 0
	for _, evaluation := range evaluations {
		directory := filepath.Join(rootDirectory, evaluation.subdirectory)
		if _, err := os.Stat(directory); errors.Is(err, fs.ErrNotExist) {
			continue
		}
		metrics, err := evaluation.evaluate(ctx, directory)
		if err != nil {
			return fmt.Errorf("evaluate %s: %w", directory, err)
		}
		for _, metric := range metrics {
			if _, err := fmt.Fprintf(output, "%s %g\n", metric.name, math.Round(metric.value*1e4)/1e4); err != nil {
				return err
			}
		}
		metricCount += len(metrics)
	}
	if metricCount == 0 {
		return fmt.Errorf("directory %s has no known data set", rootDirectory)
	}
	return nil
}
