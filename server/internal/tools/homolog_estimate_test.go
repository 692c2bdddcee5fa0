package tools_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestOnlyAnIdenticalSequenceHasItsOwnMeasurement(t *testing.T) {
	t.Parallel()
	workspace := newCatalogWorkspace(openCatalog(t, lysozymeEntry))
	for residues, expected := range map[string]string{
		henLysozyme:                  "pH 6.0 · measured for this protein",
		henLysozyme[:30]:             "pH 6.0 · likely 5.0–7.0",
		humanUbiquitin + henLysozyme: "pH 6.0 · likely 5.0–7.0",
		strings.Replace(henLysozyme, "RHG", "RLG", 1): "pH 6.0 · likely 5.0–7.0",
	} {
		outcome := workspace.RunTool(t, "predict_optimum_ph", map[string]any{"sequence": workspace.AddProtein("Lysozyme", residues)})

		assert.Equal(t, expected, outcome.Summary)
	}
}
