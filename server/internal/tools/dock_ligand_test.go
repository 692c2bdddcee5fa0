package tools_test

import (
	"context"
	"maps"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/dev/samplestructures"
	"foldwell/server/internal/api"
	"foldwell/server/internal/apitest"
	"foldwell/server/internal/programs"
	"foldwell/server/internal/programs/programstest"
	"foldwell/server/internal/tools"
	"foldwell/server/internal/tools/toolstest"
)

func TestDockLigandRefusesInvalidInputBeforeDocking(t *testing.T) {
	t.Parallel()
	programstest.SkipUnlessInstalled(t, programs.Vina, programs.OpenBabel)
	testCases := map[string]struct {
		arguments       map[string]any
		expectedError   error
		expectedMessage string
	}{
		"invalid SMILES":      {map[string]any{"smiles": "C1CC"}, tools.ErrInvalidSMILES, "ring numbers"},
		"option as SMILES":    {map[string]any{"smiles": "--help"}, tools.ErrInvalidSMILES, "SMILES"},
		"long chain":          {map[string]any{"smiles": "CCCCCCCCCCCCCCCCCCCCCC"}, tools.ErrLigandTooLarge, "15 rotatable bonds"},
		"metal complex":       {map[string]any{"smiles": "N[Pt](N)(Cl)Cl"}, tools.ErrUnsupportedElement, "element"},
		"absent residue":      {map[string]any{"siteResidues": []string{"999"}}, tools.ErrUnknownResidue, "no residue 999"},
		"other numbering":     {map[string]any{"siteResidues": []string{"S189"}}, tools.ErrResidueMismatch, "has Asp189 where you named S189"},
		"scattered residues":  {map[string]any{"siteResidues": []string{"147", "245"}}, tools.ErrScatteredResidues, "Ser147, Asn245"},
		"absent bound ligand": {map[string]any{"boundLigand": "BEN"}, tools.ErrUnknownBoundLigand, "no bound ligand called BEN"},
		"absent pocket":       {map[string]any{"pocket": 40}, tools.ErrNoPocket, "no pocket 40"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			workspace := toolstest.NewWorkspace()
			arguments := map[string]any{"fileId": addSampleStructure(t, workspace, samplestructures.Trypsin), "smiles": "CCO"}
			maps.Copy(arguments, testCase.arguments)

			outcome := workspace.RunTool(t, "dock_ligand", arguments)

			assertInvalidInput(t, outcome, testCase.expectedError)
			assert.Contains(t, outcome.Card.OutputSummary, testCase.expectedMessage)
		})
	}
}

func TestDockLigandIsWithheldWithoutItsPrograms(t *testing.T) {
	programstest.HidePrograms(t)

	reasons := tools.NewRegistry().ListUnavailableReasons()

	assert.Len(t, reasons, 1)
	assert.Contains(t, reasons["dock_ligand"], "AutoDock Vina")
}

func TestStoppedDockingLeavesNoTemporaryFile(t *testing.T) {
	programstest.SkipUnlessInstalled(t, programs.Vina, programs.OpenBabel)
	temporaryRoot := t.TempDir()
	t.Setenv("TMPDIR", temporaryRoot)
	workspace := toolstest.NewWorkspace()
	call := workspace.PrepareCall(t, "dock_ligand", map[string]any{"fileId": addSampleStructure(t, workspace, samplestructures.Trypsin), "smiles": "CCCCCCCCCCO"})
	ctx, stopTurn := context.WithCancel(t.Context())
	errs := make(chan error)
	go func() {
		_, err := call.Run(ctx, func(api.ToolCall) {})
		errs <- err
	}()
	require.Eventually(t, func() bool {
		paths, _ := filepath.Glob(filepath.Join(temporaryRoot, "*", "receptor.pdbqt"))
		return len(paths) > 0
	}, apitest.WaitTimeout, apitest.PollInterval)

	stopTurn()

	require.ErrorIs(t, <-errs, context.Canceled)
	entries, err := os.ReadDir(temporaryRoot)
	require.NoError(t, err)
	assert.Empty(t, entries)
}
