package main

import (
	"io"
	"os"
	"strings"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const ubiquitin = "MQIFVKTLTGKTITLEVEPSDTIENVKAKIQDKEGIPPDQQRLIFAGKQLEDGRTLSDYNIQKESTLHLVLRLRGG"

func evaluateFiles(t *testing.T, contentsByPath map[string]string) string {
	t.Helper()
	files, directory := fstest.MapFS{}, t.TempDir()
	for path, content := range contentsByPath {
		files[path] = &fstest.MapFile{Data: []byte(content)}
	}
	require.NoError(t, os.CopyFS(directory, files))
	var output strings.Builder
	require.NoError(t, runEvaluations(t.Context(), directory, &output))
	return output.String()
}

func TestSolubilityAUCIsTheFractionOfCorrectlyOrderedPairs(t *testing.T) {
	// Of the four pairs, only the soluble SSVV scores below the insoluble GGTT.
	actual := evaluateFiles(t, map[string]string{"solubility/small.csv": "soluble,sequence\n1,EEKG\n0,GGTT\n1,SSVV\n0,CCWW\n"})

	assert.Equal(t, "solubility_auc_small 0.75\n", actual)
}

func TestHelixMetricsCountMissedAndFalseHelices(t *testing.T) {
	formatRecord := func(residue, label string) string {
		return ">protein\n" + strings.Repeat(residue, 20) + "\n" + strings.Repeat(label, 20) + "\n"
	}
	found, missed, falsePositive, unresolved := formatRecord("L", "H"), formatRecord("D", "H"), formatRecord("L", "i"), formatRecord("L", "U")

	actual := evaluateFiles(t, map[string]string{"transmembrane/set.3line": found + missed + falsePositive + unresolved})

	assert.Equal(t, "helix_recall 0.5\nhelix_precision 1\nhelix_precision_with_globular 0.5\n", actual)
}

func TestKcatEvaluationExcludesTheTestEnzymeItself(t *testing.T) {
	table := "sequence,log10kcat_max\n" + ubiquitin + ",1\n"

	actual := evaluateFiles(t, map[string]string{"kcat/train.csv": table, "kcat/test.csv": table + strings.ReplaceAll(ubiquitin, "K", "R") + ",1\n"})

	assert.Contains(t, actual, "kcat_log10_estimated_fraction 0.5\n")
}

func TestRunEvaluationsRefusesDirectoryWithoutData(t *testing.T) {
	assert.ErrorContains(t, runEvaluations(t.Context(), t.TempDir(), io.Discard), "no known data set")
}
