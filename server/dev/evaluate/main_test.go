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

func TestRunEvaluationsMeasuresOnlyTheSetsThatExist(t *testing.T) {
	directory := t.TempDir()
	require.NoError(t, os.CopyFS(directory, fstest.MapFS{
		"solubility/small.csv": {Data: []byte("id,soluble,sequence\na,1,EEKG\nb,0,GGTT\nc,1,SSVV\nd,0,CCWW\n")},
	}))
	var output strings.Builder

	require.NoError(t, runEvaluations(t.Context(), directory, &output))

	assert.Equal(t, "solubility_auc_small 0.75\n", output.String())
}

func TestRunEvaluationsRefusesDirectoryWithoutData(t *testing.T) {
	assert.ErrorContains(t, runEvaluations(t.Context(), t.TempDir(), io.Discard), "no known data set")
}
