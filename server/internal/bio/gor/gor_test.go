package gor

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestPredictStatesFindsDominantStateOfKnownFolds(t *testing.T) {
	const leucineZipper = "RMKQLEDKVEELLSKNYHLENEVARLKKLVGER"
	const streptavidin = "GITGTWYNQLGSTFIVTAGADGALTGTYESAVGNAESRYVLTGRYDSAPATDGSGTALGWTVAWKNNYRNAHSATTWSGQYVGG"

	zipperStates, barrelStates := PredictStates(leucineZipper).States, PredictStates(streptavidin).States

	assert.Greater(t, strings.Count(zipperStates, "H"), len(leucineZipper)/2)
	assert.Greater(t, strings.Count(barrelStates, "E"), strings.Count(barrelStates, "H"))
}

func TestPredictStatesGivesProbabilitiesForEachResidue(t *testing.T) {
	prediction := PredictStates("MXUKV")

	require.Len(t, prediction.HelixProbabilities, 5)
	for _, helixProbability := range prediction.HelixProbabilities {
		assert.Positive(t, helixProbability)
		assert.Less(t, helixProbability, 1.0)
	}
}

func TestListSegmentsOmitsCoilAndShortRuns(t *testing.T) {
	actual := Prediction{States: "CHHHHCHHHEECEEE"}.ListSegments()

	assert.Equal(t, []Segment{{Helix, 2, 5}, {Strand, 13, 15}}, actual)
}
